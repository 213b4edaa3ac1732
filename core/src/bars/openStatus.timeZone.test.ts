import { getOpenStatus, isOpenAfterMidnight, isOpenAt } from './openStatus';
import { buildDailyHours } from '../../../tests/support/builders';
import { getLondonTime } from '../time/londonTime';

// 8 January 2027 is a Friday.
const FRIDAY = 5;
const SATURDAY = 6;
const SUNDAY = 0;

function parseLondonTime(instant) {
  return getLondonTime(new Date(instant));
}

describe('isOpenAt', () => {
  test.each([
    ['Saturday 01:00', false, '2027-01-09T01:00Z'],
    ['Saturday 17:59', false, '2027-01-09T17:59Z'],
    ['Saturday 18:00', true, '2027-01-09T18:00Z'],
    ['Sunday 01:00', true, '2027-01-10T01:00Z'],
    ['Sunday 02:00', false, '2027-01-10T02:00Z'],
  ])('Saturday 18:00-02:00 at %s is %s', (_, expected, instant) => {
    const hours = [{ day: SATURDAY, open: '18:00', close: '02:00' }];

    expect(isOpenAt(hours, parseLondonTime(instant))).toBe(expected);
  });

  test.each([
    ['2027-01-08T10:00Z', false],
    ['2027-01-08T23:59Z', true],
    ['2027-01-09T00:00Z', false],
  ])('Friday 18:00-00:00 at %s is %s', (instant, expected) => {
    const hours = [{ day: FRIDAY, open: '18:00', close: '00:00' }];

    expect(isOpenAt(hours, parseLondonTime(instant))).toBe(expected);
  });

  test.each([
    ['2027-01-09T11:59Z', true],
    ['2027-01-09T12:00Z', false],
  ])('the 24 hours of Friday 12:00-12:00 at %s is %s', (instant, expected) => {
    const hours = [{ day: FRIDAY, open: '12:00', close: '12:00' }];

    expect(isOpenAt(hours, parseLondonTime(instant))).toBe(expected);
  });

  test.each([
    ['2027-10-31T00:30Z', true],
    ['2027-10-31T01:30Z', true],
    ['2027-10-31T02:00Z', false],
  ])('Saturday 20:00-02:00 as summer time ends, at %s, is %s', (instant, expected) => {
    const hours = [{ day: SATURDAY, open: '20:00', close: '02:00' }];

    expect(isOpenAt(hours, parseLondonTime(instant))).toBe(expected);
  });

  test('reads hours as London summer time in July', () => {
    const hours = [{ day: FRIDAY, open: '18:00', close: '23:00' }];

    expect(isOpenAt(hours, parseLondonTime('2027-07-09T17:30Z'))).toBe(true);
  });

  test('is false without hours', () => {
    expect(isOpenAt([], parseLondonTime('2027-01-08T20:00Z'))).toBe(false);
  });
});

describe('getOpenStatus', () => {
  test.each([
    ['2027-01-07T20:00Z', { kind: 'closed', opensAt: '18:00', opensOnWeekday: FRIDAY }],
    ['2027-01-08T12:00Z', { kind: 'closed', opensAt: '18:00', opensOnWeekday: null }],
    ['2027-01-08T22:14Z', { kind: 'open', closesAt: '23:00' }],
    ['2027-01-08T22:15Z', { kind: 'closingSoon', closesAt: '23:00' }],
    ['2027-01-08T23:00Z', { kind: 'closed', opensAt: '18:00', opensOnWeekday: FRIDAY }],
  ])('Friday 18:00-23:00 at %s is %j', (instant, expected) => {
    const hours = [{ day: FRIDAY, open: '18:00', close: '23:00' }];

    expect(getOpenStatus(hours, parseLondonTime(instant))).toEqual(expected);
  });

  test.each([
    [FRIDAY, SATURDAY, '2027-01-08T23:30Z'],
    [SATURDAY, SUNDAY, '2027-01-09T23:30Z'],
  ])('merges entries of days %i and %i that touch at midnight', (day, nextDay, instant) => {
    const hours = [
      { day: nextDay, open: '00:00', close: '03:00' },
      { day, open: '18:00', close: '00:00' },
    ];

    const status = getOpenStatus(hours, parseLondonTime(instant));

    expect(status).toEqual({ kind: 'open', closesAt: '03:00' });
  });

  test('ignores an entry nested in another', () => {
    const hours = [
      { day: FRIDAY, open: '12:00', close: '02:00' },
      { day: FRIDAY, open: '17:00', close: '19:00' },
    ];

    const status = getOpenStatus(hours, parseLondonTime('2027-01-08T18:30Z'));

    expect(status).toEqual({ kind: 'open', closesAt: '02:00' });
  });

  test('gives the second opening between split shifts', () => {
    const hours = [...buildDailyHours('12:00', '15:00'), ...buildDailyHours('18:00', '23:00')];

    const status = getOpenStatus(hours, parseLondonTime('2027-01-08T16:00Z'));

    expect(status).toEqual({ kind: 'closed', opensAt: '18:00', opensOnWeekday: null });
  });

  test.each([
    ['unlisted', []],
    ['alwaysOpen', buildDailyHours('06:00', '06:00')],
  ])('recognises %s hours', (kind, hours) => {
    expect(getOpenStatus(hours, parseLondonTime('2027-01-08T05:30Z'))).toEqual({ kind });
  });
});

test.each([
  ['18:00', '00:30', true],
  ['00:00', '03:00', true],
  ['00:00', '00:00', true],
  ['12:00', '12:00', true],
  ['18:00', '00:00', false],
  ['05:00', '23:00', false],
])('isOpenAfterMidnight for %s-%s is %s', (open, close, expected) => {
  expect(isOpenAfterMidnight([{ day: FRIDAY, open, close }])).toBe(expected);
});
