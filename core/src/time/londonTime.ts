import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { formatTime } from './timeOfDay';
import { HOUR_MS, MINUTES_PER_HOUR } from './units';

export const LONDON_TIME_ZONE = 'Europe/London';

/** The wall-clock time in London at one instant. */
export interface LondonTime {
  /** yyyy-MM-dd. */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  /** Minutes since midnight, 0 to 1439. */
  minuteOfDay: number;
}

// Cached because Intl constructors are slow on Hermes. date-fns-tz's toZonedTime is not used: it is
// an hour out during the phone's own daylight-saving gap.
const londonFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: LONDON_TIME_ZONE,
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** Returns London's wall-clock time at instant, whatever the time zone of the process. */
export function getLondonTime(instant: Date): LondonTime {
  const [day, month, year, hour, minute] = londonFormat.format(instant).split(/\D+/);
  const date = `${year}-${month}-${day}`;
  return {
    date,
    weekday: new Date(date).getUTCDay(),
    minuteOfDay: Number(hour) * MINUTES_PER_HOUR + Number(minute),
  };
}

/**
 * Returns the instant at which London's clocks show minuteOfDay on date. A time that a clock change
 * skips resolves one hour later; a time that it repeats resolves to the first occurrence.
 */
export function getLondonInstant(date: string, minuteOfDay: number): Date {
  const instant = fromZonedTime(`${date}T${formatTime(minuteOfDay)}`, LONDON_TIME_ZONE);
  // For a repeated time, fromZonedTime picks an occurrence by the time zone of the process.
  const hourEarlier = new Date(instant.getTime() - HOUR_MS);
  const firstOccurrence = [hourEarlier, instant].find(
    (candidate) => getLondonTime(candidate).minuteOfDay === minuteOfDay,
  );
  return firstOccurrence ?? new Date(instant.getTime() + HOUR_MS);
}

/** Stands for date where an instant is required: noon is furthest from both adjacent dates. */
export function getLondonNoon(date: string): Date {
  return getLondonInstant(date, 12 * MINUTES_PER_HOUR);
}

/** Returns London's wall-clock time at instant as "HH:mm". */
export function formatLondonTime(instant: Date): string {
  return formatTime(getLondonTime(instant).minuteOfDay);
}
