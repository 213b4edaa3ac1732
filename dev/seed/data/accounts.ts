import type { SeedAccount } from './types';
import { TEST_LOGINS } from '../../testLogins';

export const MEMBER_ACCOUNT: SeedAccount = {
  ...TEST_LOGINS.member,
  displayName: 'Maya Okafor',
  role: 'member',
  homeNeighbourhoodId: 'shoreditch',
  savedBarIds: [
    'violet-ledger',
    'the-gilt-room',
    'palm-house-social',
    'ninth-floor',
    'the-prompt-corner',
    'coster-and-lime',
    'third-shift',
  ],
  followedEventIds: [
    'stirred-classics',
    'one-night-in-osaka',
    'thames-cocktail-weekender',
    'cocktails-on-the-canal',
    'clear-ice-at-home',
  ],
};

/** These people are fictional. */
export const SEED_ACCOUNTS: SeedAccount[] = [
  MEMBER_ACCOUNT,
  {
    ...TEST_LOGINS.newMember,
    displayName: 'Sam Reid',
    role: 'member',
    homeNeighbourhoodId: null,
    savedBarIds: [],
    followedEventIds: [],
  },
  {
    ...TEST_LOGINS.editor,
    displayName: 'Edie Marsh',
    role: 'editor',
    homeNeighbourhoodId: 'soho',
    savedBarIds: [],
    followedEventIds: [],
  },
];
