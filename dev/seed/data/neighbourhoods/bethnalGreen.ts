import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const BETHNAL_GREEN: SeedNeighbourhood = {
  id: 'bethnal-green',
  name: 'Bethnal Green',
  boundsNE: { lat: 51.5345, lng: -0.047 },
  boundsSW: { lat: 51.522, lng: -0.0699 },
  bars: [
    {
      id: 'stem-and-thorn',
      name: 'Stem & Thorn',
      description:
        'A florist’s back room where whatever is left from the market ends up in a glass. On Sundays it opens early for people carrying ferns.',
      addressText: '118 Columbia Road',
      postcode: 'E2 7RG',
      lat: 51.5297,
      lng: -0.069,
      priceLevel: 2,
      tags: ['Gin', 'Terrace', 'Alcohol-free list'],
      photos: ['last-word', 'clover-club', 'gimlet'],
      signatureDrink: {
        name: 'Nettle Last Word',
        tastingNote: 'Green and peppery, with gin, nettle and lime',
      },
      hours: [
        { days: 'Mon-Sat', open: '17:00', close: '23:00' },
        { days: 'Sun', open: '09:00', close: '22:00' },
      ],
      reviewCountByRating: { 5: 6, 4: 3, 3: 1 },
    },
    {
      id: 'arch-nineteen',
      name: 'Arch Nineteen',
      description:
        'A small rum distillery pours its own under the railway. The glasses rattle every seven minutes and nobody looks up.',
      addressText: '255 Cambridge Heath Road',
      postcode: 'E2 9NN',
      lat: 51.5299,
      lng: -0.0562,
      priceLevel: 1,
      tags: ['Rum', 'Walk-ins', 'Live music'],
      photos: ['bar-tools', 'mojito'],
      signatureDrink: {
        name: 'Railway Daiquiri',
        tastingNote: 'Just rum, lime and sugar, shaken very cold',
      },
      hours: [{ days: 'Mon-Sun', open: '16:00', close: '00:00' }],
      reviewCountByRating: { 5: 3, 4: 4, 3: 1 },
    },
    {
      id: 'the-wandering-jigger',
      name: 'The Wandering Jigger',
      description:
        'A different guest bartender borrows this shopfront each month and keeps whatever hours suit them. If the green lamp is on, go in.',
      addressText: '310 Bethnal Green Road',
      postcode: 'E2 0AG',
      lat: 51.5263,
      lng: -0.0653,
      priceLevel: 2,
      tags: ['Experimental', 'Speakeasy'],
      photos: ['three-drinks', 'bar-tools'],
      signatureDrink: {
        name: 'Bartender’s Choice',
        tastingNote: 'Name three flavours you love and see what arrives',
      },
      hours: [],
      reviewCountByRating: { 5: 2, 4: 1 },
    },
  ],
};
