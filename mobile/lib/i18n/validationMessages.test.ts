import { displayNameSchema, httpUrlSchema } from '@bramble/core';
import { z } from 'zod';

import { getValidationMessage } from './validationMessages';

test.each([
  ['an empty value', displayNameSchema, '', 'This can’t be empty.'],
  ['a short value', displayNameSchema, 'A', 'Use at least 2 characters.'],
  ['a long value', displayNameSchema, 'A'.repeat(41), 'Use at most 40 characters.'],
  ['NaN', z.number(), NaN, 'Enter a number.'],
  [
    'a tagged issue',
    httpUrlSchema,
    'javascript:alert(1)',
    'Enter a link that starts with https:// or http://.',
  ],
])('%s has its own message', (_description, schema, value, expected) => {
  const { error } = schema.safeParse(value, { error: getValidationMessage });

  expect(error?.issues[0]?.message).toBe(expected);
});
