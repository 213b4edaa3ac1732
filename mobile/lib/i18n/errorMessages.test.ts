import { getErrorMessage } from './errorMessages';
import { TimeoutError } from '../async/timeout';

const NETWORK_MESSAGE = 'We couldn’t reach Bramble. Check your connection and try again.';

test.each([
  [
    'a callable reason',
    { code: 'functions/not-found', details: { reason: 'barNotFound' } },
    'That bar is no longer listed.',
  ],
  ['an Auth code', { code: 'auth/invalid-credential' }, 'That email and password don’t match.'],
  ['a dropped connection', { code: 'functions/internal' }, NETWORK_MESSAGE],
  ['a timeout', new TimeoutError(1), NETWORK_MESSAGE],
  ['an unknown error', new Error('technical text'), 'Something went wrong. Please try again.'],
])('%s is mapped to a user-facing sentence', (_description, error, expected) => {
  expect(getErrorMessage(error)).toBe(expected);
});
