import type { CatalogEvent } from '../schemas/event';

export type EventPhase = 'upcoming' | 'inProgress' | 'ended';

/** An event is in progress from startAt to endAt, both inclusive. */
export function getEventPhase(
  { startAt, endAt }: Pick<CatalogEvent, 'startAt' | 'endAt'>,
  now: Date,
): EventPhase {
  if (now < startAt) {
    return 'upcoming';
  }
  return now <= endAt ? 'inProgress' : 'ended';
}
