import { combineDateAndTime, getDefaultTimes, getEndForStart } from './eventTimes';

test("getDefaultTimes returns the evening after London's current day", () => {
  expect(getDefaultTimes(new Date('2027-07-09T23:30:00Z'))).toEqual({
    startAt: new Date('2027-07-11T19:00:00+01:00'),
    endAt: new Date('2027-07-11T22:00:00+01:00'),
  });
});

test('combineDateAndTime keeps the London time of day across a clock change', () => {
  expect(
    combineDateAndTime(new Date('2027-07-10T09:00:00Z'), new Date('2027-01-15T19:00:00Z')),
  ).toEqual(new Date('2027-07-10T19:00:00+01:00'));
});

describe('getEndForStart', () => {
  const startAt = new Date('2027-01-15T19:00:00Z');
  const nextStartAt = new Date('2027-01-15T16:00:00Z');

  test('keeps a positive duration', () => {
    const endAt = new Date('2027-01-15T21:00:00Z');

    expect(getEndForStart({ startAt, endAt }, nextStartAt)).toEqual(
      new Date('2027-01-15T18:00:00Z'),
    );
  });

  test('does not move an endAt that is before startAt', () => {
    const endAt = new Date('2027-01-15T17:00:00Z');

    expect(getEndForStart({ startAt, endAt }, nextStartAt)).toEqual(endAt);
  });
});
