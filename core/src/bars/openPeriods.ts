import type { OpeningHours } from '../schemas/bar';
import type { LondonTime } from '../time/londonTime';
import { parseTime } from '../time/timeOfDay';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../time/units';

/** An interval in which a bar is open, in wall-clock minutes from a given LondonTime. */
export interface OpenPeriod {
  /** Zero or negative when the period is in progress. */
  minutesUntilOpen: number;
  /** Exclusive, and always positive. */
  minutesUntilClose: number;
}

/** Returns the first weekly occurrence of entry that has not ended at londonTime. */
export function getEntryPeriod(entry: OpeningHours, londonTime: LondonTime): OpenPeriod {
  const openMinute = parseTime(entry.open);
  const closeMinute = parseTime(entry.close) + (entry.close <= entry.open ? MINUTES_PER_DAY : 0);
  const minutesSinceClose =
    (londonTime.weekday - entry.day) * MINUTES_PER_DAY + londonTime.minuteOfDay - closeMinute;
  const weekCount = Math.floor(minutesSinceClose / MINUTES_PER_WEEK) + 1;
  const minutesUntilClose = weekCount * MINUTES_PER_WEEK - minutesSinceClose;
  return { minutesUntilOpen: minutesUntilClose - (closeMinute - openMinute), minutesUntilClose };
}

/**
 * Returns the period in progress at londonTime, otherwise the next one, extended through every entry
 * that touches or overlaps it. Null when hours is empty.
 */
export function findOpenPeriod(
  hours: readonly OpeningHours[],
  londonTime: LondonTime,
): OpenPeriod | null {
  const [firstPeriod, ...laterPeriods] = hours
    .map((entry) => getEntryPeriod(entry, londonTime))
    .sort((a, b) => a.minutesUntilOpen - b.minutesUntilOpen);
  if (firstPeriod === undefined) {
    return null;
  }

  let { minutesUntilClose } = firstPeriod;
  for (const period of laterPeriods) {
    if (period.minutesUntilOpen <= minutesUntilClose) {
      minutesUntilClose = Math.max(minutesUntilClose, period.minutesUntilClose);
    }
  }
  return { minutesUntilOpen: firstPeriod.minutesUntilOpen, minutesUntilClose };
}
