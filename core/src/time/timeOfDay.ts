import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './units';

const ZERO_CODE = '0'.charCodeAt(0);

/** The time from midnight to this minuteOfDay belongs to the previous evening. */
export const NIGHT_END_MINUTE = 6 * MINUTES_PER_HOUR;

/** Returns "HH:mm". A minuteOfDay of 1440 or more wraps into the following day. */
export function formatTime(minuteOfDay: number): string {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Allocates no substring, because the open-now filter parses the hours of every bar. */
function parseTwoDigits(text: string, index: number): number {
  return (text.charCodeAt(index) - ZERO_CODE) * 10 + (text.charCodeAt(index + 1) - ZERO_CODE);
}

/** Returns the minuteOfDay of a valid "HH:mm" time. */
export function parseTime(time: string): number {
  return parseTwoDigits(time, 0) * MINUTES_PER_HOUR + parseTwoDigits(time, 'HH:'.length);
}
