import { getEventPhase } from './eventPhase';

test.each([
  ['2027-01-15T18:59:59Z', 'upcoming'],
  ['2027-01-15T19:00:00Z', 'inProgress'],
  ['2027-01-15T21:00:00Z', 'inProgress'],
  ['2027-01-15T21:00:01Z', 'ended'],
])('getEventPhase of a 19:00-21:00 event at %s is %s', (now, expected) => {
  const event = { startAt: new Date('2027-01-15T19:00Z'), endAt: new Date('2027-01-15T21:00Z') };

  expect(getEventPhase(event, new Date(now))).toBe(expected);
});
