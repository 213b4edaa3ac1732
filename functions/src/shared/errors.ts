import type { ErrorDetails, ErrorReason } from '@bramble/core';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<ErrorReason, FunctionsErrorCode> = {
  signInRequired: 'unauthenticated',
  accountDeleted: 'unauthenticated',
  profileRequired: 'failed-precondition',
  editorRequired: 'permission-denied',
  invalidField: 'invalid-argument',
  barNotFound: 'not-found',
  barNotPublished: 'failed-precondition',
  eventNotFound: 'not-found',
  eventNotPublished: 'failed-precondition',
  eventEnded: 'failed-precondition',
  venueRequired: 'failed-precondition',
  neighbourhoodNotFound: 'not-found',
  neighbourhoodNotPublished: 'failed-precondition',
  neighbourhoodHasBars: 'failed-precondition',
  reviewNotFound: 'not-found',
  ownReview: 'failed-precondition',
  revisionConflict: 'failed-precondition',
};

/** Returns the error for a rejected call. field is the dotted path of an invalid payload field. */
export function createError(reason: ErrorReason, message: string, field?: string): HttpsError {
  const details: ErrorDetails = field ? { reason, field } : { reason };
  return new HttpsError(ERROR_CODES[reason], message, details);
}
