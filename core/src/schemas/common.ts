import { z } from 'zod';

import { tagIssue } from './issues';
import { GREATER_LONDON_BOUNDS } from '../geo/london';

const ID_PATTERN = /^(?!__)[\w-]{1,300}$/;
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#]+\S*$/i;
const MAX_URL_LENGTH = 2000;

/** A Firestore document id. A slash would address another path; Firestore reserves `__name__`. */
export const idSchema = z.string().refine((id) => ID_PATTERN.test(id), tagIssue('invalidId'));

export const httpUrlSchema = z
  .string()
  .trim()
  .max(MAX_URL_LENGTH)
  .refine((url) => HTTP_URL_PATTERN.test(url), tagIssue('invalidUrl'));

interface FirestoreTimestamp {
  toDate(): Date;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toDate' in value &&
    typeof value.toDate === 'function'
  );
}

/** A Date, read from a Firestore Timestamp or from the ISO string of a payload or a cache. */
export const instantSchema = z.preprocess((value: Date | string | FirestoreTimestamp) => {
  if (typeof value === 'string') {
    return new Date(value);
  }
  return isFirestoreTimestamp(value) ? value.toDate() : value;
}, z.date());

const { boundsNE, boundsSW } = GREATER_LONDON_BOUNDS;

export const londonLatLngSchema = z.object({
  lat: z
    .number()
    .refine((lat) => lat >= boundsSW.lat && lat <= boundsNE.lat, tagIssue('outsideLondon')),
  lng: z
    .number()
    .refine((lng) => lng >= boundsSW.lng && lng <= boundsNE.lng, tagIssue('outsideLondon')),
});
