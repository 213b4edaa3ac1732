import type { SeedEvent } from '../types';

/** These events are fictional. */
export const TAKEOVERS: SeedEvent[] = [
  {
    id: 'milan-in-a-glass',
    title: 'Milan in a Glass',
    category: 'takeover',
    description:
      'A Navigli institution brought its enormous glasses and its even bigger plates of snacks to the roof.',
    start: { dayOffset: -13, time: '17:00' },
    end: { dayOffset: -13, time: '22:00' },
    barId: 'ninth-floor',
    priceText: 'Free entry',
    photo: 'spritz',
  },
  {
    id: 'oaxaca-calling',
    title: 'Oaxaca Calling',
    category: 'takeover',
    description:
      'Two bartenders have flown in with a suitcase of village mezcal. When the bottles are empty, the night is over.',
    start: { dayOffset: 0, time: '20:00' },
    end: { dayOffset: 1, time: '00:00' },
    barId: 'la-tobala',
    priceText: 'Free entry',
    photo: 'margarita',
  },
  {
    id: 'lisbon-after-dark',
    title: 'Lisbon After Dark',
    category: 'takeover',
    description:
      'White port, sour cherry liqueur and tinned sardines, served by a crew from the Bairro Alto.',
    start: { dayOffset: 1, time: '19:00' },
    end: { dayOffset: 1, time: '23:30' },
    barId: 'the-blue-pencil',
    priceText: 'Free entry',
    photo: 'manhattan',
  },
  {
    id: 'apprentices-night',
    title: 'Apprentices’ Night',
    category: 'takeover',
    description:
      'The barbacks put on the white jackets and serve a menu of their own, while the head bartender washes the glasses.',
    start: { dayOffset: 3, time: '18:00' },
    end: { dayOffset: 3, time: '22:00' },
    barId: 'the-gilt-room',
    priceText: 'All drinks £10',
    photo: 'last-word',
  },
  {
    id: 'the-paris-exchange',
    title: 'The Paris Exchange',
    category: 'takeover',
    description:
      'Our bartenders are in the Marais tonight and theirs are here. Expect cognac, gentian and strong opinions.',
    start: { dayOffset: 6, time: '18:00' },
    end: { dayOffset: 6, time: '23:00' },
    barId: 'cafe-lumiere',
    priceText: 'Free entry',
    photo: 'french-75',
  },
  {
    id: 'one-night-in-osaka',
    title: 'One Night in Osaka',
    category: 'takeover',
    description:
      'A guest team takes the bar for one night with five highballs, hand-carved ice and a crate of city pop records.',
    start: { dayOffset: 7, time: '20:00' },
    end: { dayOffset: 8, time: '00:00' },
    barId: 'violet-ledger',
    priceText: '£15, with a highball',
    photo: 'highball',
    ticketUrl: 'https://example.com/tickets/one-night-in-osaka',
  },
  {
    id: 'havana-hand-over',
    title: 'Havana Hand-Over',
    category: 'takeover',
    description:
      'Three veteran cantineros throw Daiquiris from tin to tin, as they have for thirty years.',
    start: { dayOffset: 9, time: '18:00' },
    end: { dayOffset: 9, time: '23:30' },
    barId: 'hierbabuena',
    priceText: 'Free entry',
    photo: 'mojito',
  },
  {
    id: 'edinburgh-comes-south',
    title: 'Edinburgh Comes South',
    category: 'takeover',
    description:
      'Single-cask Scotch in six new cocktails, from a Leith cellar bar making its first trip to London.',
    start: { dayOffset: 20, time: '18:00' },
    end: { dayOffset: 20, time: '23:30' },
    barId: 'mortise-and-malt',
    priceText: '£10',
    photo: 'old-fashioned',
    ticketUrl: 'https://example.com/tickets/edinburgh-comes-south',
  },
  {
    id: 'new-orleans-on-kingly-street',
    title: 'New Orleans on Kingly Street',
    category: 'takeover',
    description:
      'Sazeracs, milk punch and a seven-piece brass band in a room that comfortably holds a quartet.',
    start: { dayOffset: 24, time: '19:30' },
    end: { dayOffset: 25, time: '01:00' },
    barId: 'the-band-pit',
    priceText: '£12',
    photo: 'boulevardier',
    ticketUrl: 'https://example.com/tickets/new-orleans-on-kingly-street',
  },
  {
    id: 'seoul-session',
    title: 'Seoul Session',
    category: 'takeover',
    description:
      'Aged soju, green plum and perilla leaf, from a team that ferments nearly everything it pours.',
    start: { dayOffset: 37, time: '19:00' },
    end: { dayOffset: 38, time: '00:00' },
    barId: 'peel-and-pith',
    priceText: 'Free entry',
    photo: 'gimlet',
  },
];
