import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const ISLINGTON: SeedNeighbourhood = {
  id: 'islington',
  name: 'Islington',
  boundsNE: { lat: 51.5475, lng: -0.09 },
  boundsSW: { lat: 51.5305, lng: -0.114 },
  bars: [
    {
      id: 'the-marionette',
      name: 'The Marionette',
      description:
        'Retired puppets hang from the rafters and the little stage now belongs to singers. Sweet without being twee, and good for a first date.',
      addressText: '142 Upper Street',
      postcode: 'N1 1QP',
      lat: 51.5348,
      lng: -0.1042,
      priceLevel: 2,
      tags: ['Gin', 'Live music'],
      photos: ['clover-club', 'aviation', 'three-drinks'],
      signatureDrink: {
        name: 'Pink Punchinello',
        tastingNote: 'Gin, rhubarb and raspberry with a cloud of foam',
      },
      hours: [{ days: 'Mon-Sun', open: '17:00', close: '00:30' }],
      reviewCountByRating: { 5: 5, 4: 4, 3: 1 },
    },
    {
      id: 'lock-keepers-daughter',
      name: 'Lock Keeper’s Daughter',
      description:
        'A cottage above the Regent’s Canal with a garden that tumbles towards the water. Jugs serve four and muddy boots are welcome.',
      addressText: '6 Danbury Street',
      postcode: 'N1 8JU',
      lat: 51.533,
      lng: -0.0997,
      priceLevel: 2,
      tags: ['Rum', 'Terrace', 'Walk-ins'],
      photos: ['mojito', 'highball'],
      signatureDrink: {
        name: 'Towpath Cooler',
        tastingNote: 'Rum, mint and cucumber, long and refreshing',
      },
      hours: [{ days: 'Mon-Sun', open: '12:00', close: '22:30' }],
      reviewCountByRating: { 5: 4, 4: 4, 3: 1 },
    },
    {
      id: 'lot-forty-nine',
      name: 'Lot Forty-Nine',
      description:
        'An antiques dealer’s collection of unopened bottles, some from the 1950s, finally being drunk. The chair you sit on is probably for sale.',
      addressText: '77 Essex Road',
      postcode: 'N1 2SF',
      lat: 51.5383,
      lng: -0.0997,
      priceLevel: 3,
      tags: ['Classics', 'Whisky'],
      photos: ['bottle-shelf', 'manhattan', 'negroni'],
      signatureDrink: {
        name: 'Vintage Rob Roy',
        tastingNote: 'Old Scotch and vermouth, deep and raisiny',
      },
      hours: [{ days: 'Wed-Sun', open: '18:00', close: '00:00' }],
      reviewCountByRating: { 5: 5, 4: 1 },
    },
  ],
};
