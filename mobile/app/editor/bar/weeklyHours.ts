import type { OpeningHours } from '@bramble/core';

const EVENING_PERIOD = { open: '17:00', close: '00:00' };
const LUNCH_PERIOD = { open: '12:00', close: '15:00' };

export function getDayPeriods(hours: OpeningHours[], weekday: number): OpeningHours[] {
  return hours.filter(({ day }) => day === weekday);
}

/** Returns hours in which each of weekdays has exactly the times of periods. */
export function setDayPeriods(
  hours: OpeningHours[],
  weekdays: readonly number[],
  periods: OpeningHours[],
): OpeningHours[] {
  return [
    ...hours.filter(({ day }) => !weekdays.includes(day)),
    ...weekdays.flatMap((day) => periods.map((period) => ({ ...period, day }))),
  ].sort((a, b) => a.day - b.day);
}

/** A day's first period defaults to the evening, and a split shift to lunchtime. */
export function appendPeriod(periods: OpeningHours[], weekday: number): OpeningHours[] {
  return [...periods, { day: weekday, ...(periods.length === 0 ? EVENING_PERIOD : LUNCH_PERIOD) }];
}
