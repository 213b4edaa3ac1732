import type { SeedEvent } from '../types';

/** These events are fictional. */
export const FESTIVALS: SeedEvent[] = [
  {
    id: 'the-soho-negroni-trail',
    title: 'The Soho Negroni Trail',
    category: 'festival',
    description:
      'Nine bars, nine twists on the Negroni and three days to try them. A wristband gets you each one for £7.',
    start: { dayOffset: -1, time: '12:00' },
    end: { dayOffset: 1, time: '23:00' },
    venueText: 'Bars across Soho, starting at Golden Square, W1',
    priceText: '£10 wristband',
    photo: 'negroni',
    ticketUrl: 'https://example.com/tickets/the-soho-negroni-trail',
  },
  {
    id: 'thames-cocktail-weekender',
    title: 'Thames Cocktail Weekender',
    category: 'festival',
    description:
      'Forty bars under one roof for three days, with talks, tastings and a whole aisle of alcohol-free drinks.',
    start: { dayOffset: 14, time: '12:00' },
    end: { dayOffset: 16, time: '22:00' },
    venueText: 'The Boiler Hall, Bankside, SE1',
    priceText: 'From £22',
    photo: 'three-drinks',
    ticketUrl: 'https://example.com/tickets/thames-cocktail-weekender',
  },
  {
    id: 'east-end-rum-fair',
    title: 'East End Rum Fair',
    category: 'festival',
    description:
      'More than a hundred rums from twenty countries, poured by the people who make them. Street food and steel pans outside.',
    start: { dayOffset: 30, time: '12:00' },
    end: { dayOffset: 30, time: '20:00' },
    venueText: 'The Cooperage Yard, Bethnal Green, E2',
    priceText: '£28, with tastings',
    photo: 'bottle-shelf',
    ticketUrl: 'https://example.com/tickets/east-end-rum-fair',
  },
  {
    id: 'juniper-days',
    title: 'Juniper Days',
    category: 'festival',
    description:
      'London’s small gin distillers set up among the flower beds for two days of tastings and garden walks.',
    start: { dayOffset: 57, time: '11:00' },
    end: { dayOffset: 58, time: '19:00' },
    venueText: 'The Orangery Lawn, Chelsea, SW3',
    priceText: 'From £18',
    photo: 'gimlet',
    ticketUrl: 'https://example.com/tickets/juniper-days',
  },
];
