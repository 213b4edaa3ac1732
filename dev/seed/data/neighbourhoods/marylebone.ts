import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const MARYLEBONE: SeedNeighbourhood = {
  id: 'marylebone',
  name: 'Marylebone',
  boundsNE: { lat: 51.524, lng: -0.1441 },
  boundsSW: { lat: 51.5143, lng: -0.165 },
  bars: [
    {
      id: 'herons-rest',
      name: "Heron's Rest",
      description:
        'The Copper Heron’s quieter relation has armchairs, a real fire and a courtyard with one fig tree. Dogs are offered water before you see a menu.',
      addressText: '36 Chiltern Street',
      postcode: 'W1U 7QJ',
      lat: 51.5203,
      lng: -0.1553,
      priceLevel: 3,
      tags: ['Whisky', 'Classics', 'Terrace'],
      photos: ['whisky-sour', 'old-fashioned', 'lamplit-counter'],
      signatureDrink: {
        name: 'Heather Honey Sour',
        tastingNote: 'Gentle Scotch, honey and lemon under a soft foam',
      },
      hours: [{ days: 'Mon-Sun', open: '14:00', close: '23:00' }],
      reviewCountByRating: { 5: 8, 4: 5 },
    },
    {
      id: 'dr-fenwicks-drawers',
      name: 'Dr Fenwick’s Drawers',
      description:
        'A Victorian chemist’s with its mahogany drawers intact, now full of roots and barks for the house bitters. Describe your mood and they will prescribe.',
      addressText: '54 Wigmore Street',
      postcode: 'W1U 2RZ',
      lat: 51.5165,
      lng: -0.1489,
      priceLevel: 3,
      tags: ['Experimental', 'Gin', 'Alcohol-free list'],
      photos: ['last-word', 'bottle-shelf'],
      signatureDrink: {
        name: 'Green Remedy',
        tastingNote: 'Alpine herbs, gin and lime, bracing and bright',
      },
      hours: [{ days: 'Mon-Sat', open: '17:00', close: '00:00' }],
      reviewCountByRating: { 5: 4, 4: 3, 3: 1 },
    },
    {
      id: 'rosalinds-parlour',
      name: 'Rosalind’s Parlour',
      description:
        'A townhouse hotel’s drawing room, where afternoon tea turns into cocktails at about four. The scones stay on the menu all night.',
      addressText: '83 Marylebone High Street',
      postcode: 'W1U 4QW',
      lat: 51.5207,
      lng: -0.1517,
      priceLevel: 4,
      tags: ['Hotel bar', 'Champagne', 'Alcohol-free list'],
      photos: ['clover-club', 'french-75', 'coupe-tower'],
      signatureDrink: {
        name: 'Rose Clover Club',
        tastingNote: 'Raspberries, rose and gin, as light as a meringue',
      },
      hours: [{ days: 'Mon-Sun', open: '11:30', close: '23:00' }],
      reviewCountByRating: { 5: 4, 4: 3 },
    },
  ],
};
