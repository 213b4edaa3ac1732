import { openingHoursSchema, type OpeningHours } from '@bramble/core';
import { z } from 'zod';

const MAX_RANGES_PER_DAY = 4;

const DASH_PATTERN = /\s*(?:[-\u2010-\u2015\u2212]|\bto\b)\s*/gi;
const RANGE_SEPARATOR_PATTERN = /[\s,;&/]+/;
const RANGE_PATTERN = /^\d{1,2}:\d\d-\d{1,2}:\d\d$/;
/** A range such as "5:00-11:00", in which neither time shows that the clock is a 24-hour one. */
const AMBIGUOUS_RANGE_PATTERN = /^[1-9]:\d\d-(?:[1-9]|1[0-2]):\d\d$/;

const rangeSchema = z
  .string()
  .regex(RANGE_PATTERN, 'expected "closed" or 24-hour ranges such as "12:00-15:00 18:00-01:00"')
  .refine(
    (range) => !AMBIGUOUS_RANGE_PATTERN.test(range),
    'ambiguous between am and pm; expected two-digit 24-hour times such as "05:00" or "17:00"',
  );

function splitRanges(cell: string): string[] {
  if (cell.toLowerCase() === 'closed') {
    return [];
  }
  return cell
    .replace(DASH_PATTERN, '-')
    .replaceAll('.', ':')
    .split(RANGE_SEPARATOR_PATTERN)
    .filter(Boolean);
}

function parseRange(range: string, day: number): OpeningHours {
  const [open = '', close = ''] = range
    .split('-')
    .map((time) => time.padStart('HH:mm'.length, '0'));
  return { day, open, close };
}

/** Returns the schema of the cell that holds the hours of day. 0 is Sunday. */
export function createHoursCellSchema(day: number): z.ZodType<OpeningHours[]> {
  const entrySchema = rangeSchema
    .transform((range) => parseRange(range, day))
    .pipe(openingHoursSchema);
  return z
    .string()
    .default('')
    .transform(splitRanges)
    .pipe(z.array(entrySchema).max(MAX_RANGES_PER_DAY));
}
