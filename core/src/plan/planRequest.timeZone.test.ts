import {
  buildDefaultPlanRequest,
  buildPlanFormSchema,
  getNightDate,
  getPlanStartAt,
  isStartInPast,
  planRequestSchema,
} from './planRequest';
import { getLondonTime } from '../time/londonTime';
import { parseTime } from '../time/timeOfDay';

const REQUEST = { barIds: ['a', 'b'], date: '2027-01-08', startMinute: 1140, stayMinutes: 60 };

test('planRequestSchema accepts a valid request', () => {
  expect(planRequestSchema.parse(REQUEST)).toEqual(REQUEST);
});

test.each([
  ['barIds', ['a']],
  ['barIds', ['a', 'b', 'c', 'd', 'e', 'f', 'g']],
  ['date', '2027-02-30'],
  ['startMinute', 1440],
  ['stayMinutes', 0],
])('planRequestSchema rejects %s %j', (field, value) => {
  const { error } = planRequestSchema.safeParse({ ...REQUEST, [field]: value });

  expect(error.issues).toMatchObject([{ path: [field] }]);
});

test.each([
  ['2027-07-09T23:59+01:00', '2027-07-09'],
  ['2027-07-10T05:59+01:00', '2027-07-09'],
  ['2027-07-10T06:00+01:00', '2027-07-10'],
])('getNightDate at %s is %s', (now, expected) => {
  expect(getNightDate(getLondonTime(new Date(now)))).toBe(expected);
});

test.each([
  ['06:00', '2027-07-09T06:00+01:00'],
  ['19:00', '2027-07-09T19:00+01:00'],
  ['00:30', '2027-07-10T00:30+01:00'],
])('getPlanStartAt for %s on the night of 9 July is %s', (time, expected) => {
  const startAt = getPlanStartAt({ date: '2027-07-09', startMinute: parseTime(time) });

  expect(startAt).toEqual(new Date(expected));
});

test.each([
  ['2027-01-08T19:00:59Z', false],
  ['2027-01-08T19:01:00Z', true],
])('isStartInPast for a 19:00 start at %s is %s', (now, expected) => {
  expect(isStartInPast(REQUEST, new Date(now))).toBe(expected);
});

test.each([
  ['2027-01-08T02:00Z', '2027-01-08T19:00Z'],
  ['2027-01-08T18:45Z', '2027-01-08T19:00Z'],
  ['2027-01-08T18:46Z', '2027-01-08T19:15Z'],
  ['2027-01-08T23:50Z', '2027-01-09T00:15Z'],
])('buildDefaultPlanRequest at %s starts at %s', (now, expected) => {
  const request = buildDefaultPlanRequest(getLondonTime(new Date(now)));

  expect(getPlanStartAt(request)).toEqual(new Date(expected));
});

describe('buildPlanFormSchema', () => {
  const pastRequest = { ...REQUEST, date: '2020-01-03' };

  test('rejects a start that was moved into the past', () => {
    const { error } = buildPlanFormSchema(REQUEST).safeParse(pastRequest);

    expect(error.issues).toMatchObject([{ path: ['startMinute'] }]);
  });

  test('accepts a past start that is unchanged', () => {
    expect(buildPlanFormSchema(pastRequest).parse(pastRequest)).toEqual(pastRequest);
  });
});
