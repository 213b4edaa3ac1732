// Dates are yyyy-MM-dd and months are yyyy-MM. Date parses both as UTC, which has no clock changes,
// so the results do not depend on the time zone of the process, as those of date-fns would.
import { DAY_MS, DAYS_PER_WEEK } from './units';

/** Weekday numbers in display order. 0 is Sunday. */
export const WEEKDAYS_FROM_MONDAY: readonly number[] = [1, 2, 3, 4, 5, 6, 0];

export interface DateParts {
  year: number;
  /** 0 is January. */
  monthIndex: number;
  dayOfMonth: number;
  /** 0 is Sunday. */
  weekday: number;
}

function formatUtcDate(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

export function getDateParts(date: string): DateParts {
  const utcMidnight = new Date(date);
  return {
    year: utcMidnight.getUTCFullYear(),
    monthIndex: utcMidnight.getUTCMonth(),
    dayOfMonth: utcMidnight.getUTCDate(),
    weekday: utcMidnight.getUTCDay(),
  };
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  const { year, monthIndex } = getDateParts(`${month}-01`);
  return formatUtcDate(Date.UTC(year, monthIndex + monthCount)).slice(0, 'yyyy-MM'.length);
}

/** Returns the dates of month in rows of seven, Monday first, with null outside the month. */
export function getMonthWeeks(month: string): (string | null)[][] {
  const firstDate = `${month}-01`;
  const nextMonthFirstDate = `${addMonthsToMonth(month, 1)}-01`;
  const leadingDayCount = WEEKDAYS_FROM_MONDAY.indexOf(getDateParts(firstDate).weekday);

  const weeks: (string | null)[][] = [];
  let monday = addDaysToDate(firstDate, -leadingDayCount);
  while (monday < nextMonthFirstDate) {
    const dates = WEEKDAYS_FROM_MONDAY.map((_, index) => addDaysToDate(monday, index));
    weeks.push(dates.map((date) => (date.startsWith(month) ? date : null)));
    monday = addDaysToDate(monday, DAYS_PER_WEEK);
  }
  return weeks;
}
