import { getEventPhase } from './eventPhase';
import type { CatalogEvent, EventCategory } from '../schemas/event';
import { addDaysToDate, addMonthsToMonth } from '../time/dates';

const MIN_MONTH_COUNT = 12;

/** What the calendar shows. Only the days that are read are filtered, so nothing is regrouped. */
export interface CalendarQuery {
  /** The result of groupEventsByDay. */
  eventsByDate: ReadonlyMap<string, CatalogEvent[]>;
  /** Empty for every category. */
  categories: readonly EventCategory[];
  /** Null for every event. */
  eventIds: ReadonlySet<string> | null;
  now: Date;
  /** The London date of now. */
  today: string;
}

function matchesQuery(event: CatalogEvent, { categories, eventIds, now }: CalendarQuery): boolean {
  return (
    getEventPhase(event, now) !== 'ended' &&
    (categories.length === 0 || categories.includes(event.category)) &&
    (eventIds === null || eventIds.has(event.id))
  );
}

/** Returns the matching events of date that have not ended, ordered by startAt. */
export function getDayEvents(query: CalendarQuery, date: string): CatalogEvent[] {
  if (date < query.today) {
    return [];
  }
  // An event that ends by 06:00 is grouped under yesterday only, but can still be in progress.
  const dates = date === query.today ? [addDaysToDate(date, -1), date] : [date];
  const events = new Set(dates.flatMap((groupDate) => query.eventsByDate.get(groupDate) ?? []));
  return [...events].filter((event) => matchesQuery(event, query));
}

/** Returns the first date on or after startDate that has a matching event, or null. */
export function findNextEventDate(query: CalendarQuery, startDate: string): string | null {
  const dates = [...query.eventsByDate.keys()].sort();
  return dates.find((date) => date >= startDate && getDayEvents(query, date).length > 0) ?? null;
}

/** Returns the yyyy-MM month of a yyyy-MM-dd date. */
export function getMonthOfDate(date: string): string {
  return date.slice(0, 'yyyy-MM'.length);
}

/** Returns today for the current month; otherwise the month's first date with events, or its 1st. */
export function getDefaultDate(query: CalendarQuery, month: string): string {
  if (month === getMonthOfDate(query.today)) {
    return query.today;
  }
  const firstDate = `${month}-01`;
  const eventDate = findNextEventDate(query, firstDate);
  return eventDate?.startsWith(month) ? eventDate : firstDate;
}

/** Returns the months from today's to the last event's, and at least MIN_MONTH_COUNT of them. */
export function getCalendarMonths(
  eventsByDate: CalendarQuery['eventsByDate'],
  today: string,
): string[] {
  const lastMonth = getMonthOfDate([...eventsByDate.keys()].sort().at(-1) ?? today);
  const months: string[] = [];
  let month = getMonthOfDate(today);
  while (months.length < MIN_MONTH_COUNT || month <= lastMonth) {
    months.push(month);
    month = addMonthsToMonth(month, 1);
  }
  return months;
}
