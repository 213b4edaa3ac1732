import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const BRIXTON: SeedNeighbourhood = {
  id: 'brixton',
  name: 'Brixton',
  boundsNE: { lat: 51.47, lng: -0.104 },
  boundsSW: { lat: 51.455, lng: -0.124 },
  bars: [
    {
      id: 'sorrel-and-smoke',
      name: 'Sorrel & Smoke',
      description:
        'Jamaican rums, a jerk pan in the yard and a sound system built by the owner’s father. The sorrel is brewed all year round.',
      addressText: '390 Coldharbour Lane',
      postcode: 'SW9 8LF',
      lat: 51.4619,
      lng: -0.1115,
      priceLevel: 2,
      tags: ['Rum', 'Live music', 'Late night'],
      photos: ['negroni', 'mojito', 'bottle-shelf'],
      signatureDrink: {
        name: 'Sorrel Negroni',
        tastingNote: 'Jamaican rum, hibiscus and warming spice',
      },
      hours: [
        { days: 'Sun-Thu', open: '17:00', close: '00:00' },
        { days: 'Fri-Sat', open: '15:00', close: '02:00' },
      ],
      reviewCountByRating: { 5: 10, 4: 4, 3: 1 },
    },
    {
      id: 'filament',
      name: 'Filament',
      description:
        'A market unit with eight stools and a great deal of neon. All the ingredients but the spirits are bought within a hundred metres.',
      addressText: '13 Electric Avenue',
      postcode: 'SW9 8JY',
      lat: 51.4622,
      lng: -0.1138,
      priceLevel: 1,
      tags: ['Experimental', 'Walk-ins'],
      photos: ['aviation', 'highball'],
      signatureDrink: {
        name: 'Live Wire',
        tastingNote: 'Violet, gin and a pepper that makes your tongue tingle',
      },
      hours: [{ days: 'Wed-Sun', open: '17:00', close: '23:30' }],
      reviewCountByRating: { 5: 3, 4: 3, 3: 1 },
    },
    {
      id: 'night-bus',
      name: 'Night Bus',
      description:
        'Upholstered in old bus seats, with live departures above the till. There is nearly always time for one more.',
      addressText: '444 Brixton Road',
      postcode: 'SW9 8EJ',
      lat: 51.4636,
      lng: -0.1146,
      priceLevel: 1,
      tags: ['Late night', 'Walk-ins'],
      photos: ['espresso-martini', 'mirror-ball-party'],
      signatureDrink: {
        name: 'Last Stop',
        tastingNote: 'Cold-brew coffee, rum and condensed milk',
      },
      hours: [{ days: 'Thu-Sat', open: '22:00', close: '04:00' }],
      reviewCountByRating: {},
    },
  ],
};
