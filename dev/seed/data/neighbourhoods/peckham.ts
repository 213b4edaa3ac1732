import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const PECKHAM: SeedNeighbourhood = {
  id: 'peckham',
  name: 'Peckham',
  boundsNE: { lat: 51.477, lng: -0.057 },
  boundsSW: { lat: 51.463, lng: -0.079 },
  bars: [
    {
      id: 'top-deck-aperitivo',
      name: 'Top Deck Aperitivo',
      description:
        'Deckchairs and tomato plants on the roof of an old department store. All of London lines up on the horizon at sunset.',
      addressText: '135 Rye Lane',
      postcode: 'SE15 4ST',
      lat: 51.47,
      lng: -0.068,
      priceLevel: 2,
      tags: ['Rooftop', 'Aperitivo', 'Walk-ins'],
      photos: ['spritz', 'rooftop-dusk', 'negroni'],
      signatureDrink: {
        name: 'Rhubarb Spritz',
        tastingNote: 'Tart, pink-orange and easy to drink',
      },
      hours: [
        { days: 'Mon-Fri', open: '16:00', close: '23:00' },
        { days: 'Sat-Sun', open: '12:00', close: '23:00' },
      ],
      reviewCountByRating: { 5: 7, 4: 5, 3: 2 },
    },
    {
      id: 'el-taller-verde',
      name: 'El Taller Verde',
      description:
        'A former garage with the shutter rolled up and one drink done five ways. Neighbours bring their own chairs when the benches fill.',
      addressText: '52 Bellenden Road',
      postcode: 'SE15 4QY',
      lat: 51.4678,
      lng: -0.0735,
      priceLevel: 1,
      tags: ['Agave', 'Terrace', 'Walk-ins'],
      photos: ['margarita', 'paloma'],
      signatureDrink: {
        name: 'Tommy’s Margarita',
        tastingNote: 'Tequila, lime and agave syrup, clean and simple',
      },
      hours: [{ days: 'Tue-Sun', open: '16:00', close: '23:00' }],
      reviewCountByRating: { 5: 4, 4: 3, 3: 1 },
    },
    {
      id: 'kiln-yard',
      status: 'draft',
      name: 'Kiln Yard',
      description:
        'A pottery studio that plans to serve drinks in cups thrown on the premises. Hours to be confirmed.',
      addressText: '20 Blenheim Grove',
      postcode: 'SE15 4QL',
      lat: 51.4692,
      lng: -0.0708,
      priceLevel: 2,
      tags: ['Experimental', 'Terrace'],
      photos: ['whisky-sour', 'bar-tools'],
      signatureDrink: { name: 'Baked Apple Sour', tastingNote: 'Apple brandy, lemon and cinnamon' },
      hours: [],
      reviewCountByRating: {},
    },
  ],
};
