import { z } from 'zod';

import { idSchema } from '../schemas/common';
import { tagIssue } from '../schemas/issues';
import { addDaysToDate } from '../time/dates';
import { getLondonInstant, type LondonTime } from '../time/londonTime';
import { NIGHT_END_MINUTE } from '../time/timeOfDay';
import { MINUTE_MS, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/units';

export const MIN_PLAN_BARS = 2;
export const MAX_PLAN_BARS = 6;

const DEFAULT_START_MINUTE = 19 * MINUTES_PER_HOUR;
const START_STEP_MINUTES = 15;

/** The member's choices. The phone stores these and computes the route from the current catalog. */
export const planRequestSchema = z.object({
  barIds: z.array(idSchema).min(MIN_PLAN_BARS).max(MAX_PLAN_BARS),
  /** The London date on which the night begins, yyyy-MM-dd. */
  date: z.iso.date(),
  /** The London minuteOfDay of the arrival at the first bar. */
  startMinute: z.int().min(0).lt(MINUTES_PER_DAY),
  stayMinutes: z.int().min(1).lt(MINUTES_PER_DAY),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;
export type PlanStart = Pick<PlanRequest, 'date' | 'startMinute'>;

/** Returns the date of the night that contains londonTime: Saturday 01:00 is Friday night. */
export function getNightDate({ date, minuteOfDay }: LondonTime): string {
  return minuteOfDay < NIGHT_END_MINUTE ? addDaysToDate(date, -1) : date;
}

/** Returns the arrival at the first bar: 00:30 on Friday night falls on Saturday's date. */
export function getPlanStartAt({ date, startMinute }: PlanStart): Date {
  const calendarDate = startMinute < NIGHT_END_MINUTE ? addDaysToDate(date, 1) : date;
  return getLondonInstant(calendarDate, startMinute);
}

/** The current minute does not count as past, because a picker cannot select seconds. */
export function isStartInPast(start: PlanStart, now: Date): boolean {
  return now.getTime() - getPlanStartAt(start).getTime() >= MINUTE_MS;
}

/** Starts at 19:00 or, when that is too soon, on a quarter hour at least 15 minutes away. */
export function buildDefaultPlanRequest({ date, minuteOfDay }: LondonTime): PlanRequest {
  const earliestMinute = (Math.ceil(minuteOfDay / START_STEP_MINUTES) + 1) * START_STEP_MINUTES;
  return {
    barIds: [],
    date,
    startMinute: Math.max(DEFAULT_START_MINUTE, earliestMinute) % MINUTES_PER_DAY,
    stayMinutes: MINUTES_PER_HOUR,
  };
}

/** Rejects a past start other than storedStart, so that a night in progress can be edited. */
export function buildPlanFormSchema(storedStart?: PlanStart): typeof planRequestSchema {
  return planRequestSchema.refine(
    ({ date, startMinute }) => {
      const isUnchanged = date === storedStart?.date && startMinute === storedStart.startMinute;
      return isUnchanged || !isStartInPast({ date, startMinute }, new Date());
    },
    tagIssue('pastStart', ['startMinute']),
  );
}
