import type { LatLng } from './london';
import londonOutcodes from './londonOutcodes.json';

/** The first half of a postcode, with the centroid of its district. */
export interface Outcode extends LatLng {
  outcode: string;
}

/** [lat, lng] by outcode, computed from OS Code-Point Open (Open Government Licence v3.0). */
const CENTROIDS: Record<string, number[]> = londonOutcodes;

const POSTCODE_OR_OUTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(?:\s*\d[A-Z]{2})?$/i;
const POSTCODE_PREFIX_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(?:\s*\d[A-Z]{0,2})?$/i;
const POSTCODE_LIKE_PATTERN = /^[A-Z]{1,2}\d[A-Z\d]?\s*[A-Z\d]{0,4}$/i;

function matchOutcode(query: string, pattern: RegExp): Outcode | null {
  const outcode = pattern.exec(query.trim())?.[1]?.toUpperCase();
  if (outcode === undefined) {
    return null;
  }
  const [lat, lng] = CENTROIDS[outcode] ?? [];
  return lat === undefined || lng === undefined ? null : { outcode, lat, lng };
}

/** Returns the London outcode of a full postcode or a bare outcode, otherwise null. */
export function findOutcode(query: string): Outcode | null {
  return matchOutcode(query, POSTCODE_OR_OUTCODE_PATTERN);
}

/** As findOutcode, but also accepts a postcode whose second half is incomplete ("W1D 4"). */
export function findOutcodeOfPrefix(query: string): Outcode | null {
  return matchOutcode(query, POSTCODE_PREFIX_PATTERN);
}

/** Returns whether query resembles a postcode, valid or not. */
export function isPostcodeLike(query: string): boolean {
  return POSTCODE_LIKE_PATTERN.test(query.trim());
}
