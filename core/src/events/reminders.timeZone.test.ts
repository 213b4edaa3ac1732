import { addDays } from 'date-fns/addDays';

import { getEventReminders, getReminderIds, planReminders } from './reminders';
import { buildEvent } from '../../../tests/support/builders';

const NOW = new Date('2027-01-12T12:00Z');
const START_AT = new Date('2027-01-15T19:00Z');

test.each([
  ['1h', ['event-1:1h']],
  ['1d', ['event-1:1d']],
  ['both', ['event-1:1d', 'event-1:1h']],
])('getReminderIds for reminderLead %s is %j', (reminderLead, expected) => {
  expect(getReminderIds('event-1', reminderLead)).toEqual(expected);
});

describe('getEventReminders', () => {
  test.each([
    ['2027-01-15T19:00Z', '2027-01-14T19:00Z', '2027-01-15T18:00Z'],
    ['2027-01-15T21:00Z', '2027-01-14T21:00Z', '2027-01-15T20:00Z'],
  ])('startAt %s triggers at %s and %s, with the same ids', (startAt, dayBefore, hourBefore) => {
    const event = buildEvent({ id: 'event-1', startAt: new Date(startAt) });

    expect(getEventReminders(event, 'both', NOW)).toEqual([
      { id: 'event-1:1d', lead: '1d', triggerAt: new Date(dayBefore), event },
      { id: 'event-1:1h', lead: '1h', triggerAt: new Date(hourBefore), event },
    ]);
  });

  test.each([
    ['2027-01-15T12:00Z', ['1h']],
    ['2027-01-15T18:00Z', []],
  ])('skips trigger times that are not after %s', (now, expectedLeads) => {
    const reminders = getEventReminders(buildEvent({ startAt: START_AT }), 'both', new Date(now));

    expect(reminders.map(({ lead }) => lead)).toEqual(expectedLeads);
  });

  test.each(['draft', 'cancelled', 'archived'])('returns none for status %s', (status) => {
    expect(getEventReminders(buildEvent({ startAt: START_AT, status }), 'both', NOW)).toEqual([]);
  });
});

describe('planReminders', () => {
  test('returns none when notifyReminders is false', () => {
    const events = [buildEvent({ startAt: START_AT })];
    const preferences = { notifyReminders: false, reminderLead: 'both' };

    expect(planReminders({ events, preferences, now: NOW })).toEqual([]);
  });

  test('keeps the soonest 60 reminders of 100 events', () => {
    const events = Array.from({ length: 100 }, (_, index) =>
      buildEvent({ id: `event-${index}`, startAt: addDays(START_AT, index) }),
    ).reverse();
    const preferences = { notifyReminders: true, reminderLead: 'both' };

    const reminders = planReminders({ events, preferences, now: NOW });

    expect(reminders).toHaveLength(60);
    expect([reminders[0].id, reminders[59].id]).toEqual(['event-0:1d', 'event-29:1h']);
  });
});
