import { z } from 'zod';

import { idSchema } from '../schemas/common';
import { MINUTES_PER_DAY } from '../time/units';

export const MIN_PLAN_BARS = 2;
export const MAX_PLAN_BARS = 6;

/** The member's choices. The phone stores these and computes the route from the current catalog. */
export const planRequestSchema = z.object({
  barIds: z.array(idSchema).min(MIN_PLAN_BARS).max(MAX_PLAN_BARS),
  /** A London date, yyyy-MM-dd. */
  date: z.iso.date(),
  /** The London minuteOfDay of the arrival at the first bar. */
  startMinute: z.int().min(0).lt(MINUTES_PER_DAY),
  stayMinutes: z.int().min(1).lt(MINUTES_PER_DAY),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;
