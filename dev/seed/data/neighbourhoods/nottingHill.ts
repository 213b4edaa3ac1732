import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const NOTTING_HILL: SeedNeighbourhood = {
  id: 'notting-hill',
  name: 'Notting Hill',
  boundsNE: { lat: 51.521, lng: -0.191 },
  boundsSW: { lat: 51.507, lng: -0.214 },
  bars: [
    {
      id: 'calypso-arms',
      name: 'Calypso Arms',
      description:
        'Run by the same Trinidadian family for three generations. The punch recipe is secret and the steel band rehearses upstairs.',
      addressText: '214 Portobello Road',
      postcode: 'W11 1LJ',
      lat: 51.5146,
      lng: -0.2032,
      priceLevel: 2,
      tags: ['Rum', 'Live music', 'Walk-ins'],
      photos: ['three-drinks', 'mojito', 'mirror-ball-party'],
      signatureDrink: {
        name: 'Three Island Flight',
        tastingNote: 'Small rum cocktails from Trinidad, Jamaica and Barbados',
      },
      hours: [{ days: 'Mon-Sun', open: '12:00', close: '00:00' }],
      reviewCountByRating: { 5: 7, 4: 4, 3: 1 },
    },
    {
      id: 'pastel',
      name: 'Pastel',
      description:
        'Two thirds of the list has no alcohol, and you would struggle to say which. Sunny, tiled and at its best in the middle of the afternoon.',
      addressText: '131 Westbourne Grove',
      postcode: 'W11 2RS',
      lat: 51.5141,
      lng: -0.2015,
      priceLevel: 3,
      tags: ['Alcohol-free list', 'Aperitivo', 'Terrace'],
      photos: ['paloma', 'spritz', 'clover-club'],
      signatureDrink: {
        name: 'Clear-Headed Paloma',
        tastingNote: 'Grapefruit, rosemary and soda, with no alcohol',
      },
      hours: [{ days: 'Mon-Sun', open: '11:00', close: '22:00' }],
      reviewCountByRating: { 5: 4, 4: 4 },
    },
    {
      id: 'the-projectionist',
      name: 'The Projectionist',
      description:
        'The projection box of a lost cinema, reached by the fire escape. The list changes with the film that plays silently over the bar.',
      addressText: '60 Ladbroke Grove',
      postcode: 'W11 2PB',
      lat: 51.5103,
      lng: -0.2059,
      priceLevel: 3,
      tags: ['Speakeasy', 'Classics'],
      photos: ['manhattan', 'lamplit-counter'],
      signatureDrink: {
        name: 'Black and White Manhattan',
        tastingNote: 'Rye with a bittersweet, cola-like depth',
      },
      hours: [{ days: 'Tue-Sun', open: '18:00', close: '00:30' }],
      reviewCountByRating: { 5: 4, 4: 2, 3: 1 },
    },
  ],
};
