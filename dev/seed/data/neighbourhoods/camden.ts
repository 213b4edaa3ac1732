import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const CAMDEN: SeedNeighbourhood = {
  id: 'camden',
  name: 'Camden',
  boundsNE: { lat: 51.546, lng: -0.134 },
  boundsSW: { lat: 51.533, lng: -0.154 },
  bars: [
    {
      id: 'palm-house-social',
      name: 'Palm House Social',
      description:
        'A conservatory so full of palms that it has its own weather. Eighty rums, big shared tables and dominoes behind the bar.',
      addressText: '45 Parkway',
      postcode: 'NW1 7PN',
      lat: 51.5378,
      lng: -0.1447,
      priceLevel: 2,
      tags: ['Rum', 'Terrace', 'Walk-ins'],
      photos: ['mojito', 'paloma', 'three-drinks'],
      signatureDrink: {
        name: 'Pineapple Mojito',
        tastingNote: 'Mint, rum and roasted pineapple over crushed ice',
      },
      hours: [{ days: 'Mon-Sun', open: '13:00', close: '00:00' }],
      reviewCountByRating: { 5: 7, 4: 6, 3: 2 },
    },
    {
      id: 'feedback-loop',
      name: 'Feedback Loop',
      description:
        'It looks like a dive and sounds like one, with three bands a night. Then somebody hands you a properly made sour.',
      addressText: '190 Camden High Street',
      postcode: 'NW1 8QP',
      lat: 51.5405,
      lng: -0.1443,
      priceLevel: 1,
      tags: ['Live music', 'Whisky', 'Late night'],
      photos: ['whisky-sour', 'highball'],
      signatureDrink: {
        name: 'Roadie’s Sour',
        tastingNote: 'Bourbon, lemon and a spoonful of marmalade',
      },
      hours: [{ days: 'Mon-Sun', open: '18:00', close: '02:30' }],
      reviewCountByRating: { 5: 2, 4: 3, 3: 3, 2: 1, 1: 1 },
    },
    {
      id: 'wet-paint',
      name: 'Wet Paint',
      description:
        'A new canal-side room with ten classics on a blackboard. The paint is barely dry and the photographer has yet to call.',
      addressText: '16 Kentish Town Road',
      postcode: 'NW1 9NX',
      lat: 51.5421,
      lng: -0.1422,
      priceLevel: 2,
      tags: ['Classics', 'Walk-ins'],
      photos: [],
      signatureDrink: {
        name: 'Tom Collins',
        tastingNote: 'Gin and sparkling lemonade, made from scratch',
      },
      hours: [{ days: 'Wed-Sun', open: '17:00', close: '23:00' }],
      reviewCountByRating: {},
    },
    {
      id: 'platform-nine',
      status: 'archived',
      name: 'Platform Nine',
      description: 'A dining car parked in a goods yard, with luggage racks full of bottles.',
      addressText: '28 Camden Road',
      postcode: 'NW1 9DP',
      lat: 51.5405,
      lng: -0.1406,
      priceLevel: 2,
      tags: ['Classics', 'Walk-ins'],
      photos: ['manhattan', 'bottle-shelf'],
      signatureDrink: {
        name: 'Sleeper Manhattan',
        tastingNote: 'Scotch, vermouth and a brandied cherry',
      },
      hours: [{ days: 'Mon-Sat', open: '16:00', close: '23:00' }],
      reviewCountByRating: { 5: 2, 4: 2, 3: 1 },
    },
  ],
};
