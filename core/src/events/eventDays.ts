import { sortEventsByStart } from './sortEvents';
import type { CatalogEvent } from '../schemas/event';
import { addDaysToDate } from '../time/dates';
import { getLondonTime } from '../time/londonTime';
import { NIGHT_END_MINUTE } from '../time/timeOfDay';

/** Returns the London dates that the event covers, except a final one on which it ends by 06:00. */
export function getEventDays({
  startAt,
  endAt,
}: Pick<CatalogEvent, 'startAt' | 'endAt'>): string[] {
  const firstDate = getLondonTime(startAt).date;
  const end = getLondonTime(endAt);
  const lastDate = end.minuteOfDay <= NIGHT_END_MINUTE ? addDaysToDate(end.date, -1) : end.date;

  const dates = [firstDate];
  let date = firstDate;
  while (date < lastDate) {
    date = addDaysToDate(date, 1);
    dates.push(date);
  }
  return dates;
}

/** Returns the events of each London date, ordered by startAt. */
export function groupEventsByDay(events: readonly CatalogEvent[]): Map<string, CatalogEvent[]> {
  const eventsByDate = new Map<string, CatalogEvent[]>();
  for (const event of sortEventsByStart(events)) {
    for (const date of getEventDays(event)) {
      const dayEvents = eventsByDate.get(date) ?? [];
      dayEvents.push(event);
      eventsByDate.set(date, dayEvents);
    }
  }
  return eventsByDate;
}
