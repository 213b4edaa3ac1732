import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './units';

/** The time from midnight to this minuteOfDay belongs to the previous evening. */
export const NIGHT_END_MINUTE = 6 * MINUTES_PER_HOUR;

/** Returns "HH:mm". A minuteOfDay of 1440 or more wraps into the following day. */
export function formatTime(minuteOfDay: number): string {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Returns the minuteOfDay of a valid "HH:mm" time. */
export function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}
