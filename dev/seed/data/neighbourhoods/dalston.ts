import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const DALSTON: SeedNeighbourhood = {
  id: 'dalston',
  name: 'Dalston',
  boundsNE: { lat: 51.556, lng: -0.065 },
  boundsSW: { lat: 51.54, lng: -0.083 },
  bars: [
    {
      id: 'glitter-tax',
      name: 'Glitter Tax',
      description:
        'Eleven mirror balls in a room built for one. Everyone is welcome, everyone dances, and you will find glitter in your coat for weeks.',
      addressText: '103 Kingsland High Street',
      postcode: 'E8 2PB',
      lat: 51.5484,
      lng: -0.0752,
      priceLevel: 1,
      tags: ['Late night', 'Live music', 'Walk-ins'],
      photos: ['mirror-ball-party', 'clover-club', 'aviation'],
      signatureDrink: {
        name: 'Disco Sour',
        tastingNote: 'Passion fruit, vodka and a shimmer of gold',
      },
      hours: [{ days: 'Mon-Sun', open: '20:00', close: '04:00' }],
      reviewCountByRating: { 5: 6, 4: 4, 3: 2, 1: 1 },
    },
    {
      id: 'nar-and-sumac',
      name: 'Nar & Sumac',
      description:
        'Two sisters mix drinks from the pantry of their parents’ grill next door. Expect sour cherry, pickled chilli and bread hot from the coals.',
      addressText: '24 Dalston Lane',
      postcode: 'E8 3AZ',
      lat: 51.5461,
      lng: -0.073,
      priceLevel: 2,
      tags: ['Experimental', 'Agave', 'Alcohol-free list'],
      photos: ['paloma', 'margarita'],
      signatureDrink: {
        name: 'Pomegranate Paloma',
        tastingNote: 'Tequila, pomegranate and soda with a tangy rim',
      },
      hours: [{ days: 'Tue-Sun', open: '17:00', close: '00:00' }],
      reviewCountByRating: { 5: 6, 4: 3 },
    },
    {
      id: 'b-side-listening-room',
      name: 'B-Side Listening Room',
      description:
        'Albums are played from start to finish on speakers the size of wardrobes. Talk at the front, listen at the back.',
      addressText: '9 Bradbury Street',
      postcode: 'N16 8JN',
      lat: 51.5487,
      lng: -0.0763,
      priceLevel: 2,
      tags: ['Whisky', 'Live music'],
      photos: ['highball', 'bottle-shelf'],
      signatureDrink: {
        name: 'Needle Drop',
        tastingNote: 'Whisky, cold jasmine tea and fine bubbles',
      },
      hours: [{ days: 'Wed-Sun', open: '18:00', close: '01:00' }],
      reviewCountByRating: { 5: 4, 4: 2, 3: 1 },
    },
    {
      id: 'cordial',
      status: 'draft',
      name: 'Cordial',
      description:
        'Opening soon in a former jam factory, with twenty cordials made on the premises.',
      addressText: '31 Ashwin Street',
      postcode: 'E8 3DL',
      lat: 51.547,
      lng: -0.0742,
      priceLevel: 2,
      tags: ['Gin', 'Alcohol-free list'],
      photos: ['gimlet', 'bar-tools'],
      signatureDrink: { name: 'Gooseberry Gimlet', tastingNote: 'Gin and sharp green fruit' },
      hours: [{ days: 'Wed-Sun', open: '17:00', close: '23:30' }],
      reviewCountByRating: {},
    },
  ],
};
