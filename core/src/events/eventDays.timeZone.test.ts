import { getEventDays, groupEventsByDay } from './eventDays';
import { buildEvent } from '../../../tests/support/builders';

test.each([
  ['2027-01-15T19:00Z', '2027-01-15T21:00Z', ['2027-01-15']],
  ['2027-01-15T20:00Z', '2027-01-16T03:00Z', ['2027-01-15']],
  ['2027-01-15T20:00Z', '2027-01-16T06:00Z', ['2027-01-15']],
  ['2027-01-15T20:00Z', '2027-01-16T06:01Z', ['2027-01-15', '2027-01-16']],
  ['2027-01-16T01:00Z', '2027-01-16T03:00Z', ['2027-01-16']],
  ['2027-07-09T23:30Z', '2027-07-10T01:00Z', ['2027-07-10']],
  ['2027-10-30T12:00Z', '2027-11-01T12:00Z', ['2027-10-30', '2027-10-31', '2027-11-01']],
  [
    '2027-01-30T12:00Z',
    '2027-02-02T22:00Z',
    ['2027-01-30', '2027-01-31', '2027-02-01', '2027-02-02'],
  ],
])('getEventDays from %s to %s is %j', (startAt, endAt, expected) => {
  expect(getEventDays({ startAt: new Date(startAt), endAt: new Date(endAt) })).toEqual(expected);
});

test('groupEventsByDay lists each event on each of its days, ordered by startAt', () => {
  const party = buildEvent({ startAt: new Date('2027-01-16T20:00Z') });
  const festival = buildEvent({
    startAt: new Date('2027-01-15T12:00Z'),
    endAt: new Date('2027-01-16T22:00Z'),
  });

  expect(Object.fromEntries(groupEventsByDay([party, festival]))).toEqual({
    '2027-01-15': [festival],
    '2027-01-16': [festival, party],
  });
});
