import { getDateParts, getLondonTime } from '@bramble/core';

import { monthNames, weekdayNames } from './en/dateNames';

type NameLength = 'long' | 'short';

const SHORT_NAME_LENGTH = 3;

function getName(names: string[], index: number, length: NameLength): string {
  const name = names[index];
  if (name === undefined) {
    throw new RangeError(`index is ${index}; expected 0 to ${names.length - 1}`);
  }
  return length === 'long' ? name : name.slice(0, SHORT_NAME_LENGTH);
}

/** Returns "Friday" or "Fri". weekday 0 is Sunday. */
export function formatWeekday(weekday: number, length: NameLength): string {
  return getName(weekdayNames, weekday, length);
}

/** Returns "January" or "Jan". monthIndex 0 is January. */
export function formatMonth(monthIndex: number, length: NameLength): string {
  return getName(monthNames, monthIndex, length);
}

/**
 * Returns "Friday 15 January" or "Fri 15 Jan". With today, a date in another year also gets its
 * year. Both dates are yyyy-MM-dd.
 */
export function formatDate(date: string, length: NameLength, today = date): string {
  const { weekday, dayOfMonth, monthIndex, year } = getDateParts(date);
  const text = `${formatWeekday(weekday, length)} ${dayOfMonth} ${formatMonth(monthIndex, length)}`;
  return year === getDateParts(today).year ? text : `${text} ${year}`;
}

/** Returns the London date of instant as "Fri 15 Jan", with the year unless it is the current one. */
export function formatLondonDate(instant: Date): string {
  return formatDate(getLondonTime(instant).date, 'short', getLondonTime(new Date()).date);
}
