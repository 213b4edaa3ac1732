import type { SeedNeighbourhood } from '../types';

/** The streets are real; the bars are fictional. */
export const COVENT_GARDEN: SeedNeighbourhood = {
  id: 'covent-garden',
  name: 'Covent Garden',
  boundsNE: { lat: 51.517, lng: -0.1165 },
  boundsSW: { lat: 51.5085, lng: -0.1289 },
  bars: [
    {
      id: 'cafe-lumiere',
      name: 'Café Lumière',
      description:
        'A zinc-topped Parisian café that slips from coffee to cocktails without anyone noticing. Silent films flicker on the back wall after dark.',
      addressText: '31 Floral Street',
      postcode: 'WC2E 9DP',
      lat: 51.5125,
      lng: -0.1244,
      priceLevel: 3,
      tags: ['Champagne', 'Aperitivo', 'Terrace'],
      photos: ['french-75', 'coupe-tower', 'lamplit-counter'],
      signatureDrink: { name: 'French 75', tastingNote: 'Gin and lemon, topped up with Champagne' },
      hours: [{ days: 'Mon-Sun', open: '10:00', close: '23:30' }],
      reviewCountByRating: { 5: 9, 4: 7, 3: 1 },
    },
    {
      id: 'the-prompt-corner',
      name: 'The Prompt Corner',
      description:
        'A corridor of a bar between two stage doors, papered with programmes from shows that closed in a week. Bring a ticket stub for a free refill of olives.',
      addressText: '9 Maiden Lane',
      postcode: 'WC2E 7NA',
      lat: 51.5106,
      lng: -0.1232,
      priceLevel: 2,
      tags: ['Classics', 'Late night', 'Walk-ins'],
      photos: ['manhattan', 'lamplit-counter'],
      signatureDrink: {
        name: 'Perfect Manhattan',
        tastingNote: 'Rich rye whiskey, softened with two vermouths',
      },
      hours: [{ days: 'Mon-Sat', open: '16:00', close: '02:00' }],
      reviewCountByRating: { 5: 4, 4: 5, 3: 2 },
    },
    {
      id: 'coster-and-lime',
      name: 'Coster & Lime',
      description:
        'A former fruit warehouse that turns the day’s unsold produce into cordials. Every drink comes with or without alcohol, in the same handsome glass.',
      addressText: '47 Neal Street',
      postcode: 'WC2H 9PZ',
      lat: 51.5143,
      lng: -0.1256,
      priceLevel: 2,
      tags: ['Gin', 'Alcohol-free list', 'Walk-ins'],
      photos: ['gimlet', 'bar-tools', 'mojito'],
      signatureDrink: {
        name: 'Market Gimlet',
        tastingNote: 'Short and zesty, with gin and home-made lime cordial',
      },
      hours: [{ days: 'Mon-Sun', open: '13:00', close: '23:00' }],
      reviewCountByRating: { 5: 5, 4: 3, 3: 1 },
    },
    {
      id: 'the-eighth-dial',
      name: 'The Eighth Dial',
      description:
        'Behind a clock repairer’s counter is a midnight-blue room in which no two clocks agree. The drinks rest in small oak casks for six weeks.',
      addressText: '26 Monmouth Street',
      postcode: 'WC2H 9DD',
      lat: 51.5133,
      lng: -0.1271,
      priceLevel: 3,
      tags: ['Speakeasy', 'Whisky'],
      photos: ['boulevardier', 'bottle-shelf', 'negroni'],
      signatureDrink: {
        name: 'Boulevardier',
        tastingNote: 'A warmer Negroni, with bourbon in place of gin',
      },
      hours: [{ days: 'Tue-Sat', open: '18:00', close: '01:00' }],
      reviewCountByRating: { 5: 8, 4: 3, 3: 1 },
    },
    {
      id: 'salt-cellar-cantina',
      name: 'Salt Cellar Cantina',
      description:
        'Loud, red and down a steep flight of stairs. Choose from nine salts for your rim and expect to share a table.',
      addressText: '18 Tavistock Street',
      postcode: 'WC2E 7PA',
      lat: 51.5121,
      lng: -0.1206,
      priceLevel: 1,
      tags: ['Agave', 'Walk-ins', 'Late night'],
      photos: ['margarita', 'paloma'],
      signatureDrink: {
        name: 'House Margarita',
        tastingNote: 'Tequila and fresh lime with a salty edge',
      },
      hours: [
        { days: 'Sun-Thu', open: '15:00', close: '00:00' },
        { days: 'Fri-Sat', open: '15:00', close: '02:00' },
      ],
      reviewCountByRating: { 5: 2, 4: 4, 3: 3, 2: 1 },
    },
  ],
};
