import { findOpenPeriod, getEntryPeriod } from '../bars/openPeriods';
import type { OpeningHours } from '../schemas/bar';
import type { LondonTime } from '../time/londonTime';
import { formatTime, NIGHT_END_MINUTE } from '../time/timeOfDay';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../time/units';

/** Why a bar is not open for a whole stay. Times are "HH:mm". */
export type HoursConflict =
  | { kind: 'opensLater'; opensAt: string }
  | { kind: 'closesTooEarly'; closesAt: string }
  | { kind: 'closedThatDay' };

/** Describes a bar that is closed at arrival. A day runs from 06:00 to 06:00 for this purpose. */
function describeClosure(
  hours: readonly OpeningHours[],
  arrival: LondonTime,
  minutesUntilOpen: number,
): HoursConflict {
  const minutesSinceDayStart =
    (arrival.minuteOfDay - NIGHT_END_MINUTE + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  if (minutesSinceDayStart + minutesUntilOpen < MINUTES_PER_DAY) {
    return { kind: 'opensLater', opensAt: formatTime(arrival.minuteOfDay + minutesUntilOpen) };
  }

  // Hours repeat weekly, so the entry that closed most recently is the last to close again.
  const minutesUntilLastClose = Math.max(
    ...hours.map((entry) => getEntryPeriod(entry, arrival).minutesUntilClose),
  );
  const minutesSinceClose = MINUTES_PER_WEEK - minutesUntilLastClose;
  if (minutesSinceClose < minutesSinceDayStart) {
    const closesAt = formatTime(arrival.minuteOfDay + minutesUntilLastClose);
    return { kind: 'closesTooEarly', closesAt };
  }
  return { kind: 'closedThatDay' };
}

/** Returns null when hours is empty or covers a stay, which must be shorter than 24 hours. */
export function findHoursConflict(
  hours: readonly OpeningHours[],
  arrival: LondonTime,
  departure: LondonTime,
): HoursConflict | null {
  const period = findOpenPeriod(hours, arrival);
  if (period === null) {
    return null;
  }
  if (period.minutesUntilOpen > 0) {
    return describeClosure(hours, arrival, period.minutesUntilOpen);
  }

  const closeMinute = arrival.minuteOfDay + period.minutesUntilClose;
  const departureMinute =
    departure.minuteOfDay + (departure.date === arrival.date ? 0 : MINUTES_PER_DAY);
  return departureMinute <= closeMinute
    ? null
    : { kind: 'closesTooEarly', closesAt: formatTime(closeMinute) };
}
