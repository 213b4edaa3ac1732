import { getEventState, splitEventsByEnd } from './eventState';
import { buildEvent } from '../../../tests/support/builders';

test.each([
  ['published', '2027-01-10', '2027-01-12', 'upcoming'],
  ['published', '2027-01-10', '2027-01-20', 'ended'],
  ['cancelled', '2027-01-10', '2027-01-12', 'cancelled'],
  ['cancelled', '2027-01-10', '2027-01-20', 'cancelled'],
  ['archived', '2027-01-10', '2027-01-12', 'cancelled'],
  ['archived', '2027-01-10', '2027-01-20', 'cancelled'],
  ['archived', '2027-01-18', '2027-01-20', 'ended'],
])(
  'getEventState of a 15 January event that was %s on %s is, on %s, %s',
  (status, updatedAt, now, expected) => {
    const event = buildEvent({
      startAt: new Date('2027-01-15T19:00Z'),
      status,
      updatedAt: new Date(updatedAt),
    });

    expect(getEventState(event, new Date(now))).toBe(expected);
  },
);

test('splitEventsByEnd orders upcoming events soonest first and past events latest first', () => {
  const [oldest, yesterday, inProgress, tomorrow] = ['01', '14', '15', '16'].map((day) =>
    buildEvent({ startAt: new Date(`2027-01-${day}T19:00Z`) }),
  );
  const now = new Date('2027-01-15T20:00Z');

  expect(splitEventsByEnd([tomorrow, oldest, inProgress, yesterday], now)).toEqual({
    upcoming: [inProgress, tomorrow],
    past: [yesterday, oldest],
  });
});
