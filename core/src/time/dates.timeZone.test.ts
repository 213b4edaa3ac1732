import { addDaysToDate, addMonthsToMonth, getDateParts, getMonthWeeks } from './dates';

test('getDateParts splits a date', () => {
  expect(getDateParts('2027-01-01')).toEqual({
    year: 2027,
    monthIndex: 0,
    dayOfMonth: 1,
    weekday: 5,
  });
});

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-28', 1, '2027-03-29'],
  ['2027-10-31', 1, '2027-11-01'],
  ['2028-02-28', 1, '2028-02-29'],
])('addDaysToDate(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01', -1, '2026-12'],
  ['2027-01', 1, '2027-02'],
  ['2027-12', 13, '2029-01'],
])('addMonthsToMonth(%s, %i) is %s', (month, monthCount, expected) => {
  expect(addMonthsToMonth(month, monthCount)).toBe(expected);
});

describe('getMonthWeeks', () => {
  test.each([
    ['2027-02', 4],
    ['2027-03', 5],
    ['2027-08', 6],
  ])('%s has %i weeks', (month, expected) => {
    expect(getMonthWeeks(month)).toHaveLength(expected);
  });

  test('pads the first week from Monday', () => {
    expect(getMonthWeeks('2027-08')[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
  });

  test('pads the last week to Sunday', () => {
    const lastWeek = getMonthWeeks('2027-05').at(-1);

    expect(lastWeek).toEqual(['2027-05-31', null, null, null, null, null, null]);
  });
});
