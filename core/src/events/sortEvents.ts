import type { CatalogEvent } from '../schemas/event';
import { compareStrings } from '../text/compareStrings';

/** Returns a copy of events ordered by startAt, then by title. */
export function sortEventsByStart(events: readonly CatalogEvent[]): CatalogEvent[] {
  return [...events].sort(
    (a, b) => a.startAt.getTime() - b.startAt.getTime() || compareStrings(a.title, b.title),
  );
}
