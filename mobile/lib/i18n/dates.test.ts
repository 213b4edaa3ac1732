import { formatDate } from './dates';

test.each([
  ['2027-01-07', 'long', 'Thursday 7 January'],
  ['2027-01-07', 'short', 'Thu 7 Jan'],
  ['2026-12-31', 'short', 'Thu 31 Dec 2026'],
] as const)('in 2027, formatDate(%s, %s) returns "%s"', (date, length, expected) => {
  expect(formatDate(date, length, '2027-01-08')).toBe(expected);
});
