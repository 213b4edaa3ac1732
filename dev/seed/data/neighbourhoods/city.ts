import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const CITY: SeedNeighbourhood = {
  id: 'city',
  name: 'City',
  boundsNE: { lat: 51.5184, lng: -0.0745 },
  boundsSW: { lat: 51.5095, lng: -0.111 },
  bars: [
    {
      id: 'the-weathervane',
      name: 'The Weathervane',
      description:
        'St Paul’s on one side, Tower Bridge on the other and a heated terrace all the way round. You pay for the view, but the drinks hold their own.',
      addressText: '30 Gracechurch Street',
      postcode: 'EC3V 0BT',
      lat: 51.5126,
      lng: -0.0847,
      priceLevel: 4,
      tags: ['Rooftop', 'Champagne'],
      photos: ['rooftop-dusk', 'french-75', 'spritz'],
      signatureDrink: {
        name: 'Thirty-Storey Fizz',
        tastingNote: 'English sparkling wine with pear and lemon',
      },
      hours: [{ days: 'Mon-Sun', open: '11:30', close: '00:00' }],
      reviewCountByRating: { 5: 5, 4: 5, 3: 2, 2: 1 },
    },
    {
      id: 'bearer-bond',
      name: 'Bearer Bond',
      description:
        'A bank’s strongroom, entered through its two-tonne door. Regulars keep their own bottles in the deposit boxes.',
      addressText: '21 Old Broad Street',
      postcode: 'EC2N 1HQ',
      lat: 51.5153,
      lng: -0.0852,
      priceLevel: 3,
      tags: ['Speakeasy', 'Whisky', 'Classics'],
      photos: ['lamplit-counter', 'old-fashioned', 'manhattan'],
      signatureDrink: {
        name: 'Reserve Old Fashioned',
        tastingNote: 'Aged rum and rye, dark, strong and lightly spiced',
      },
      hours: [{ days: 'Mon-Fri', open: '16:00', close: '00:00' }],
      reviewCountByRating: { 5: 4, 4: 4 },
    },
    {
      id: 'stop-press',
      name: 'Stop Press',
      description:
        'Highballs on tap in an old newspaper loading bay. The menu is set in metal type each morning, misprints included.',
      addressText: '88 Fleet Street',
      postcode: 'EC4Y 1DH',
      lat: 51.5142,
      lng: -0.1082,
      priceLevel: 2,
      tags: ['Whisky', 'Walk-ins'],
      photos: ['highball', 'whisky-sour'],
      signatureDrink: {
        name: 'Late Edition',
        tastingNote: 'Scotch and fiery ginger ale, tall and quick',
      },
      hours: [
        { days: 'Mon-Fri', open: '12:00', close: '15:00' },
        { days: 'Mon-Fri', open: '16:30', close: '23:00' },
      ],
      reviewCountByRating: { 5: 1, 4: 3, 3: 3, 2: 1 },
    },
    {
      id: 'the-counting-frame',
      status: 'archived',
      name: 'The Counting Frame',
      description: 'A spice merchant’s office where the bill was worked out on an abacus.',
      addressText: '7 Eastcheap',
      postcode: 'EC3M 1AE',
      lat: 51.5106,
      lng: -0.0846,
      priceLevel: 3,
      tags: ['Gin', 'Classics'],
      photos: ['dry-martini', 'lamplit-counter'],
      signatureDrink: { name: 'Gibson', tastingNote: 'A dry Martini with a pickled onion' },
      hours: [{ days: 'Mon-Fri', open: '16:00', close: '23:00' }],
      reviewCountByRating: {},
    },
  ],
};
