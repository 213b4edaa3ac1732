import { findOpenPeriod, getEntryPeriod } from './openPeriods';
import type { OpeningHours } from '../schemas/bar';
import type { LondonTime } from '../time/londonTime';
import { formatTime } from '../time/timeOfDay';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../time/units';

const CLOSING_SOON_MINUTES = 45;
const MIDNIGHT = '00:00';
/** An entry that opens before this time is a late-night one, not a breakfast one. */
const EARLIEST_MORNING_OPEN = '04:00';

/** Times are "HH:mm". opensOnWeekday is null when the bar opens later today; 0 is Sunday. */
export type OpenStatus =
  | { kind: 'unlisted' }
  | { kind: 'alwaysOpen' }
  | { kind: 'open' | 'closingSoon'; closesAt: string }
  | { kind: 'closed'; opensAt: string; opensOnWeekday: number | null };

export function isOpenAt(hours: readonly OpeningHours[], londonTime: LondonTime): boolean {
  const today = londonTime.weekday;
  const yesterday = (today + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  // Runs for every bar on each keystroke, so the entries of other days are skipped unparsed.
  return hours.some(
    (entry) =>
      (entry.day === today || entry.day === yesterday) &&
      getEntryPeriod(entry, londonTime).minutesUntilOpen <= 0,
  );
}

export function getOpenStatus(hours: readonly OpeningHours[], londonTime: LondonTime): OpenStatus {
  const period = findOpenPeriod(hours, londonTime);
  if (period === null) {
    return { kind: 'unlisted' };
  }

  const { minutesUntilOpen, minutesUntilClose } = period;
  if (minutesUntilClose - minutesUntilOpen >= MINUTES_PER_WEEK) {
    return { kind: 'alwaysOpen' };
  }
  if (minutesUntilOpen <= 0) {
    return {
      kind: minutesUntilClose <= CLOSING_SOON_MINUTES ? 'closingSoon' : 'open',
      closesAt: formatTime(londonTime.minuteOfDay + minutesUntilClose),
    };
  }

  const openMinute = londonTime.minuteOfDay + minutesUntilOpen;
  const dayCount = Math.floor(openMinute / MINUTES_PER_DAY);
  return {
    kind: 'closed',
    opensAt: formatTime(openMinute),
    opensOnWeekday: dayCount === 0 ? null : (londonTime.weekday + dayCount) % DAYS_PER_WEEK,
  };
}

/** Returns whether the bar is open after midnight on at least one night of the week. */
export function isOpenAfterMidnight(hours: readonly OpeningHours[]): boolean {
  return hours.some(
    ({ open, close }) => open < EARLIEST_MORNING_OPEN || (close <= open && close !== MIDNIGHT),
  );
}
