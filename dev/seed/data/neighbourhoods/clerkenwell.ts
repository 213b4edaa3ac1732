import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const CLERKENWELL: SeedNeighbourhood = {
  id: 'clerkenwell',
  name: 'Clerkenwell',
  boundsNE: { lat: 51.5295, lng: -0.096 },
  boundsSW: { lat: 51.5185, lng: -0.114 },
  bars: [
    {
      id: 'escapement',
      name: 'Escapement',
      description:
        'In a watchmaker’s workshop, drinks are weighed to the tenth of a gram. The house gin comes from a copper still in the window.',
      addressText: '64 St John Street',
      postcode: 'EC1V 4JX',
      lat: 51.5243,
      lng: -0.1028,
      priceLevel: 3,
      tags: ['Gin', 'Classics'],
      photos: ['dry-martini', 'bar-tools', 'gimlet'],
      signatureDrink: {
        name: 'Fifty-Fifty Martini',
        tastingNote: 'Half gin, half vermouth and gentler than it looks',
      },
      hours: [{ days: 'Mon-Sun', open: '16:00', close: '23:30' }],
      reviewCountByRating: { 5: 7, 4: 3, 3: 1 },
    },
    {
      id: 'nonna-amara',
      name: 'Nonna Amara',
      description:
        'A family delicatessen with sixty bitter liqueurs behind the ham slicer. Each round arrives with something to eat, whether you ask or not.',
      addressText: '27 Exmouth Market',
      postcode: 'EC1R 4QL',
      lat: 51.5255,
      lng: -0.1094,
      priceLevel: 1,
      tags: ['Aperitivo', 'Terrace', 'Walk-ins'],
      photos: ['negroni', 'spritz'],
      signatureDrink: {
        name: 'Negroni Sbagliato',
        tastingNote: 'A lighter Negroni, with prosecco in place of gin',
      },
      hours: [
        { days: 'Mon-Sun', open: '11:00', close: '14:30' },
        { days: 'Mon-Sun', open: '17:00', close: '22:30' },
      ],
      reviewCountByRating: { 5: 8, 4: 5, 3: 1 },
    },
    {
      id: 'cold-store-no-4',
      name: 'Cold Store No. 4',
      description:
        'A brick vault that once chilled meat for Smithfield and still keeps market hours. Bacon rolls are served from four.',
      addressText: '49 Charterhouse Street',
      postcode: 'EC1M 6HA',
      lat: 51.5192,
      lng: -0.1033,
      priceLevel: 2,
      tags: ['Late night', 'Whisky'],
      photos: ['boulevardier', 'highball'],
      signatureDrink: {
        name: 'Porter’s Boulevardier',
        tastingNote: 'Bourbon, bitter orange and a dash of stout',
      },
      hours: [{ days: 'Thu-Sat', open: '21:00', close: '06:00' }],
      reviewCountByRating: { 5: 2, 4: 4, 3: 1 },
    },
  ],
};
