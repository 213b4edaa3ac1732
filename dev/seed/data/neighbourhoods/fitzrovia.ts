import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const FITZROVIA: SeedNeighbourhood = {
  id: 'fitzrovia',
  name: 'Fitzrovia',
  boundsNE: { lat: 51.525, lng: -0.1305 },
  boundsSW: { lat: 51.5163, lng: -0.144 },
  bars: [
    {
      id: 'the-blue-pencil',
      name: 'The Blue Pencil',
      description:
        'A publisher’s old post room where no recipe runs past four ingredients. Everything comes in half sizes too, so it is a fine place to learn what you like.',
      addressText: '58 Charlotte Street',
      postcode: 'W1T 4NF',
      lat: 51.5207,
      lng: -0.1367,
      priceLevel: 2,
      tags: ['Classics', 'Walk-ins', 'Terrace'],
      photos: ['three-drinks', 'last-word', 'whisky-sour'],
      signatureDrink: {
        name: 'Short Story Flight',
        tastingNote: 'Three small classics: one herbal, one bitter, one sour',
      },
      hours: [{ days: 'Mon-Sun', open: '15:00', close: '23:30' }],
      reviewCountByRating: { 5: 6, 4: 5, 3: 1 },
    },
    {
      id: 'hierbabuena',
      name: 'Hierbabuena',
      description:
        'Mint grows under lamps along one wall and is picked as you order. A Cuban trio squeezes into the window most evenings.',
      addressText: '33 Goodge Street',
      postcode: 'W1T 2PS',
      lat: 51.5194,
      lng: -0.1356,
      priceLevel: 2,
      tags: ['Rum', 'Live music', 'Walk-ins'],
      photos: ['mojito', 'bar-tools'],
      signatureDrink: {
        name: 'Garden Mojito',
        tastingNote: 'Cool mint, lime and white rum over crushed ice',
      },
      hours: [
        { days: 'Sun-Thu', open: '16:00', close: '00:00' },
        { days: 'Fri-Sat', open: '14:00', close: '02:00' },
      ],
      reviewCountByRating: { 5: 4, 4: 5, 3: 1 },
    },
    {
      id: 'the-aerial-loft',
      name: 'The Aerial Loft',
      description:
        'A glasshouse on top of a former radio workshop, right under the Tower. Blankets come out at dusk and the west-facing seats go first.',
      addressText: '71 Cleveland Street',
      postcode: 'W1T 4JH',
      lat: 51.5203,
      lng: -0.1387,
      priceLevel: 3,
      tags: ['Rooftop', 'Aperitivo'],
      photos: ['rooftop-dusk', 'spritz', 'gimlet'],
      signatureDrink: {
        name: 'Elderflower Royale',
        tastingNote: 'Light and floral, with sparkling wine and lemon',
      },
      hours: [{ days: 'Mon-Sun', open: '16:00', close: '23:00' }],
      reviewCountByRating: { 5: 4, 4: 4, 3: 2 },
    },
    {
      id: 'bench-notes',
      name: 'Bench Notes',
      description:
        'The test kitchen of a drinks consultancy, newly open to the public. Six works in progress are poured each week, and your scorecard decides which survive.',
      addressText: '12 Eastcastle Street',
      postcode: 'W1T 3AZ',
      lat: 51.5168,
      lng: -0.1369,
      priceLevel: 3,
      tags: ['Experimental', 'Alcohol-free list'],
      photos: ['bar-tools', 'gimlet', 'three-drinks'],
      signatureDrink: {
        name: 'Green Apple Daiquiri',
        tastingNote: 'Rum, sharp apple and a whisper of basil',
      },
      hours: [{ days: 'Wed-Sat', open: '17:30', close: '00:00' }],
      reviewCountByRating: {},
    },
  ],
};
