import { getEventReminders } from '@bramble/core';

import {
  describeReminderStatus,
  describeSchedule,
  formatEventSpan,
  formatEventStart,
  formatReminderTimes,
} from './events';
import { buildEvent } from '../../../tests/support/builders';

const TODAY = '2027-01-08';

function buildTimes(startAt, endAt) {
  return { startAt: new Date(startAt), endAt: new Date(endAt) };
}

function buildReminders(reminderLead) {
  const event = buildEvent({ startAt: new Date('2027-01-15T20:00Z') });
  return getEventReminders(event, reminderLead, new Date(TODAY));
}

test('formatEventStart uses the London date and time', () => {
  const event = buildTimes('2027-07-09T23:30Z', '2027-07-10T01:00Z');

  expect(formatEventStart(event)).toBe('Sat 10 Jul · 00:30');
});

test.each([
  ['2027-01-15T18:30Z', '2027-01-15T20:30Z', '18:30–20:30'],
  ['2027-01-15T22:00Z', '2027-01-16T03:00Z', '22:00–03:00'],
  ['2027-01-30T12:00Z', '2027-02-02T22:00Z', '30 Jan–2 Feb'],
])('formatEventSpan from %s to %s is %s', (startAt, endAt, expected) => {
  expect(formatEventSpan(buildTimes(startAt, endAt))).toBe(expected);
});

test.each([
  ['2027-01-15T20:00Z', '2027-01-16T00:00Z', 'Friday 15 January', '20:00 to midnight'],
  ['2027-07-09T21:00Z', '2027-07-10T02:00Z', 'Friday 9 July', '22:00 to 03:00'],
  ['2026-12-31T20:00Z', '2027-01-01T02:00Z', 'Thursday 31 December 2026', '20:00 to 02:00'],
  [
    '2027-01-22T12:00Z',
    '2027-01-24T22:00Z',
    'Fri 22 Jan to Sun 24 Jan',
    'Starts Fri 12:00, ends Sun 22:00',
  ],
])('describeSchedule from %s to %s is "%s, %s"', (startAt, endAt, dateText, timeText) => {
  expect(describeSchedule(buildTimes(startAt, endAt), TODAY)).toEqual({ dateText, timeText });
});

test.each([
  ['both', 'Thu 20:00 and Fri 19:00'],
  ['1h', 'Fri 19:00'],
])('formatReminderTimes for reminderLead %s is "%s"', (reminderLead, expected) => {
  expect(formatReminderTimes(buildReminders(reminderLead))).toBe(expected);
});

test.each([
  ['both', 'We’ll remind you a day before and an hour before.'],
  ['1d', 'We’ll remind you a day before.'],
])('describeReminderStatus for reminderLead %s is "%s"', (reminderLead, expected) => {
  const status = { kind: 'scheduled', reminders: buildReminders(reminderLead) };

  expect(describeReminderStatus(status)).toBe(expected);
});
