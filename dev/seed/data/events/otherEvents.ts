import type { SeedEvent } from '../types';

/** These events are fictional. */
export const OTHER_EVENTS: SeedEvent[] = [
  {
    id: 'the-big-cocktail-quiz',
    title: 'The Big Cocktail Quiz',
    category: 'other',
    description:
      'Six rounds, two of which you drink. Teams of up to six, and the winners’ bill is torn up.',
    start: { dayOffset: 5, time: '19:30' },
    end: { dayOffset: 5, time: '22:00' },
    barId: 'palm-house-social',
    priceText: '£3 each',
    photo: 'three-drinks',
  },
  {
    id: 'gin-lane-walking-tour',
    title: 'Gin Lane Walking Tour',
    category: 'other',
    description:
      'Three centuries of London drinking in a mile and a half, with two stops to sit down and do some research.',
    start: { dayOffset: 8, time: '14:00' },
    end: { dayOffset: 8, time: '16:30' },
    venueText: 'Meet at Seven Dials, WC2',
    priceText: '£26, with two drinks',
    photo: 'lamplit-counter',
    ticketUrl: 'https://example.com/tickets/gin-lane-walking-tour',
  },
  {
    id: 'young-bartender-final',
    title: 'Young Bartender Final',
    category: 'other',
    description:
      'Eight finalists get seven minutes and a mystery ingredient. The audience tastes everything and has a vote.',
    start: { dayOffset: 19, time: '18:00' },
    end: { dayOffset: 19, time: '22:00' },
    venueText: 'The Assembly Rooms, Holborn, WC1',
    priceText: '£12',
    photo: 'bar-tools',
    ticketUrl: 'https://example.com/tickets/young-bartender-final',
  },
  {
    id: 'vintage-glassware-market',
    title: 'Vintage Glassware Market',
    category: 'other',
    description:
      'A dozen dealers lay out coupes, shakers and old cocktail books. Buy a glass and the bar will fill it at half price.',
    start: { dayOffset: 23, time: '16:00' },
    end: { dayOffset: 23, time: '20:00' },
    barId: 'arch-nineteen',
    priceText: 'Free entry',
    photo: 'french-75',
  },
];
