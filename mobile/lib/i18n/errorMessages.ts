import { translate, type TranslationKey } from '.';
import { getErrorCode, getErrorDetails, isNetworkError, SignInOfflineError } from '../api/errors';

const MESSAGE_KEYS_BY_CODE: Partial<Record<string, TranslationKey>> = {
  'invalid-credential': 'errors.invalidCredential',
  // Projects without email enumeration protection send these two instead of invalid-credential.
  'user-not-found': 'errors.invalidCredential',
  'wrong-password': 'errors.invalidCredential',
  'email-already-in-use': 'errors.emailInUse',
  'account-exists-with-different-credential': 'errors.emailInUse',
  'invalid-email': 'errors.invalidEmail',
  'weak-password': 'errors.weakPassword',
  'too-many-requests': 'errors.tooManyRequests',
  'user-disabled': 'errors.accountDisabled',
  'permission-denied': 'errors.notAllowed',
};

/** Returns the sentence that explains error to the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof SignInOfflineError) {
    return translate('errors.signInOffline');
  }
  const details = getErrorDetails(error);
  if (details !== null) {
    return translate(`errors.reasons.${details.reason}`);
  }
  if (isNetworkError(error)) {
    return translate('errors.network');
  }
  return translate(MESSAGE_KEYS_BY_CODE[getErrorCode(error)] ?? 'errors.unknown');
}
