import {
  addDaysToDate,
  getLondonInstant,
  getLondonTime,
  parseTime,
  type EventFields,
} from '@bramble/core';

export type EventTimes = Pick<EventFields, 'startAt' | 'endAt'>;

const DEFAULT_START_TIME = '19:00';
const DEFAULT_END_TIME = '22:00';

/** Returns the evening of the London day after now. */
export function getDefaultTimes(now: Date): EventTimes {
  const date = addDaysToDate(getLondonTime(now).date, 1);
  return {
    startAt: getLondonInstant(date, parseTime(DEFAULT_START_TIME)),
    endAt: getLondonInstant(date, parseTime(DEFAULT_END_TIME)),
  };
}

/** Returns the instant with the London date of dateSource and the London time of timeSource. */
export function combineDateAndTime(dateSource: Date, timeSource: Date): Date {
  return getLondonInstant(getLondonTime(dateSource).date, getLondonTime(timeSource).minuteOfDay);
}

/** Returns the endAt that keeps the duration. An invalid duration is not kept, so it can be fixed. */
export function getEndForStart({ startAt, endAt }: EventTimes, nextStartAt: Date): Date {
  const durationMs = endAt.getTime() - startAt.getTime();
  return durationMs > 0 ? new Date(nextStartAt.getTime() + durationMs) : endAt;
}
