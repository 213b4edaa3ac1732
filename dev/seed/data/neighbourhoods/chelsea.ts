import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const CHELSEA: SeedNeighbourhood = {
  id: 'chelsea',
  name: 'Chelsea',
  boundsNE: { lat: 51.4945, lng: -0.153 },
  boundsSW: { lat: 51.482, lng: -0.183 },
  bars: [
    {
      id: 'the-physic-cabinet',
      name: 'The Physic Cabinet',
      description:
        'Ninety herbs grow in the walled garden, each with a label and a drink of its own. You are handed scissors to cut your garnish.',
      addressText: '152 King’s Road',
      postcode: 'SW3 4UT',
      lat: 51.4879,
      lng: -0.1672,
      priceLevel: 3,
      tags: ['Gin', 'Terrace', 'Alcohol-free list'],
      photos: ['gimlet', 'dry-martini', 'bar-tools'],
      signatureDrink: {
        name: 'Verbena Gimlet',
        tastingNote: 'Gin and lemon verbena, clean and leafy',
      },
      hours: [{ days: 'Mon-Sun', open: '12:00', close: '23:00' }],
      reviewCountByRating: { 5: 5, 4: 3, 3: 1 },
    },
    {
      id: 'admirals-folly',
      name: 'Admiral’s Folly',
      description:
        'A hotel bar panelled like the cabin of a 1930s yacht. White jackets, heavy glasses and the best salted almonds in the borough.',
      addressText: '95 Fulham Road',
      postcode: 'SW3 6RH',
      lat: 51.4913,
      lng: -0.1715,
      priceLevel: 4,
      tags: ['Hotel bar', 'Classics', 'Rum'],
      photos: ['boulevardier', 'lamplit-counter', 'old-fashioned'],
      signatureDrink: {
        name: 'Navy Boulevardier',
        tastingNote: 'Dark rum, bitter orange and sweet vermouth',
      },
      hours: [{ days: 'Mon-Sun', open: '15:00', close: '00:30' }],
      reviewCountByRating: { 5: 3, 4: 2, 3: 1 },
    },
  ],
};
