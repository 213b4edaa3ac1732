import { getDateParts } from '@bramble/core';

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

/** Returns "Friday 15 January" or "Fri 15 Jan" for a yyyy-MM-dd date. */
export function formatDate(date: string, length: NameLength): string {
  const { weekday, dayOfMonth, monthIndex } = getDateParts(date);
  return `${formatWeekday(weekday, length)} ${dayOfMonth} ${formatMonth(monthIndex, length)}`;
}
