import { getEventPhase, type EventPhase } from './eventPhase';
import { sortEventsByStart } from './sortEvents';
import type { CatalogEvent } from '../schemas/event';

export type EventState = EventPhase | 'cancelled';

/** An event that was archived before its endAt counts as cancelled. */
export function getEventState(event: CatalogEvent, now: Date): EventState {
  const isArchivedEarly = event.status === 'archived' && event.updatedAt <= event.endAt;
  return event.status === 'cancelled' || isArchivedEarly ? 'cancelled' : getEventPhase(event, now);
}

/** True while the event can be attended and followed. */
export function isActiveState(state: EventState): state is 'upcoming' | 'inProgress' {
  return state === 'upcoming' || state === 'inProgress';
}

/** Splits events by endAt, whatever their status. upcoming is soonest first; past is latest first. */
export function splitEventsByEnd(
  events: readonly CatalogEvent[],
  now: Date,
): { upcoming: CatalogEvent[]; past: CatalogEvent[] } {
  const sortedEvents = sortEventsByStart(events);
  return {
    upcoming: sortedEvents.filter((event) => getEventPhase(event, now) !== 'ended'),
    past: sortedEvents.filter((event) => getEventPhase(event, now) === 'ended').reverse(),
  };
}
