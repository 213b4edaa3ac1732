import { errorDetailsSchema, type ErrorDetails } from '@bramble/core';
import { z } from 'zod';

import { TimeoutError } from '../async/timeout';

const PERMANENT_CODES = [
  'invalid-argument',
  'not-found',
  'failed-precondition',
  'permission-denied',
];

// The Functions SDK reports a dropped connection as "internal".
const NETWORK_CODES = ['unavailable', 'deadline-exceeded', 'internal', 'network-request-failed'];

const codedErrorSchema = z.object({ code: z.string() });
const callableErrorSchema = z.object({ details: errorDetailsSchema });

export class SignInOfflineError extends Error {
  constructor() {
    super('Sign-in requires a network connection');
    this.name = 'SignInOfflineError';
  }
}

/** Returns a Firebase error's code without its "auth/" or "functions/" prefix, or "unknown". */
export function getErrorCode(error: unknown): string {
  return codedErrorSchema.safeParse(error).data?.code.replace(/^\w+\//, '') ?? 'unknown';
}

/** Returns the details that a callable attached to error, or null for any other error. */
export function getErrorDetails(error: unknown): ErrorDetails | null {
  return callableErrorSchema.safeParse(error).data?.details ?? null;
}

/** Returns true when sending the same request again cannot succeed. */
export function isPermanentError(error: unknown): boolean {
  return PERMANENT_CODES.includes(getErrorCode(error));
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof TimeoutError || NETWORK_CODES.includes(getErrorCode(error));
}
