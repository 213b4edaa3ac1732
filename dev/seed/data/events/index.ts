import type { SeedEvent } from '../types';
import { FESTIVALS } from './festivals';
import { MASTERCLASSES } from './masterclasses';
import { OTHER_EVENTS } from './otherEvents';
import { PARTIES } from './parties';
import { TAKEOVERS } from './takeovers';

export const SEED_EVENTS: SeedEvent[] = [
  ...FESTIVALS,
  ...MASTERCLASSES,
  ...OTHER_EVENTS,
  ...PARTIES,
  ...TAKEOVERS,
];
