import { formatVisitDate } from './formatVisitDate';

test.each([
  ['2027-01-07', 'Thu 7 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('formatVisitDate formats %s as "%s" in 2027', (visitDate, expected) => {
  expect(formatVisitDate(visitDate, '2027-01-08')).toBe(expected);
});
