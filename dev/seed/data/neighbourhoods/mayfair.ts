import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const MAYFAIR: SeedNeighbourhood = {
  id: 'mayfair',
  name: 'Mayfair',
  boundsNE: { lat: 51.5142, lng: -0.1416 },
  boundsSW: { lat: 51.504, lng: -0.158 },
  bars: [
    {
      id: 'the-gilt-room',
      name: 'The Gilt Room',
      description:
        'Gold leaf on the ceiling, a pianist from six and forty Champagnes by the glass. Dress up a little; the staff will treat you like a regular either way.',
      addressText: '40 Mount Street',
      postcode: 'W1K 2RX',
      lat: 51.51,
      lng: -0.1482,
      priceLevel: 4,
      tags: ['Hotel bar', 'Champagne', 'Live music'],
      photos: ['french-75', 'coupe-tower', 'dry-martini'],
      signatureDrink: {
        name: 'Gilded 75',
        tastingNote: 'Champagne, cognac and lemon with a touch of honey',
      },
      hours: [{ days: 'Mon-Sun', open: '12:00', close: '01:00' }],
      reviewCountByRating: { 5: 15, 4: 4, 3: 1 },
    },
    {
      id: 'mr-pellows-library',
      name: 'Mr Pellow’s Library',
      description:
        'Six hundred whiskies, shelved by region and reached by ladder. Say what you usually drink and a librarian will fetch three to compare.',
      addressText: '22 Albemarle Street',
      postcode: 'W1S 4HS',
      lat: 51.51,
      lng: -0.1426,
      priceLevel: 4,
      tags: ['Whisky', 'Classics'],
      photos: ['old-fashioned', 'bottle-shelf', 'lamplit-counter'],
      signatureDrink: {
        name: 'Walnut Old Fashioned',
        tastingNote: 'Slow-sipping bourbon with toasted walnut and orange',
      },
      hours: [{ days: 'Mon-Sun', open: '16:00', close: '00:00' }],
      reviewCountByRating: { 5: 8, 4: 4 },
    },
    {
      id: 'the-fifth-coupe',
      name: 'The Fifth Coupe',
      description:
        'Red velvet, low lamps and a tower of glasses that is poured at midnight on the dot. Made for birthdays and sudden good news.',
      addressText: '15 Curzon Street',
      postcode: 'W1J 5HN',
      lat: 51.5072,
      lng: -0.1461,
      priceLevel: 4,
      tags: ['Champagne', 'Late night'],
      photos: ['coupe-tower', 'french-75', 'mirror-ball-party'],
      signatureDrink: {
        name: 'Champagne Cocktail',
        tastingNote: 'Bubbles, brandy and a sugar cube soaked in bitters',
      },
      hours: [{ days: 'Mon-Sun', open: '19:00', close: '03:00' }],
      reviewCountByRating: { 5: 3, 4: 3, 3: 2, 2: 1 },
    },
    {
      id: 'glovers-mews',
      name: 'Glover’s Mews',
      description:
        'One lamp, one bartender and nine seats in a former coach house. There is no music, which is why people come here to talk.',
      addressText: '8 Davies Street',
      postcode: 'W1K 3DW',
      lat: 51.5117,
      lng: -0.1478,
      priceLevel: 3,
      tags: ['Classics', 'Terrace'],
      photos: ['lamplit-counter', 'dry-martini'],
      signatureDrink: {
        name: 'Vesper',
        tastingNote: 'Gin and vodka, ice cold, with a hint of orange',
      },
      hours: [
        { days: 'Mon-Fri', open: '12:00', close: '15:00' },
        { days: 'Mon-Fri', open: '17:00', close: '23:00' },
      ],
      reviewCountByRating: { 5: 3, 4: 3 },
    },
  ],
};
