import { avatarUrlSchema, displayNameSchema } from './profile';

test.each([
  [1, false],
  [2, true],
  [40, true],
  [41, false],
])('displayNameSchema success for %i characters between spaces is %s', (length, expected) => {
  expect(displayNameSchema.safeParse(` ${'a'.repeat(length)} `).success).toBe(expected);
});

test.each([
  ['a JPEG data URI of 16 KB', true, 'data:image/jpeg;base64,'.padEnd(16_384, 'A')],
  ['a JPEG data URI over 16 KB', false, 'data:image/jpeg;base64,'.padEnd(16_385, 'A')],
  ['an SVG data URI', false, 'data:image/svg+xml;base64,AAAA'],
  ['an https URL', false, 'https://example.com/avatar.jpg'],
])('avatarUrlSchema success for %s is %s', (_, expected, avatarUrl) => {
  expect(avatarUrlSchema.safeParse(avatarUrl).success).toBe(expected);
});
