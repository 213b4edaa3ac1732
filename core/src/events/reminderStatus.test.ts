import { getReminderStatus } from './reminderStatus';
import { buildEvent } from '../../../tests/support/builders';

test.each([
  ['2027-01-12T12:00Z', true, true, 'scheduled', ['1d', '1h']],
  ['2027-01-15T12:00Z', true, true, 'scheduled', ['1h']],
  ['2027-01-12T12:00Z', true, false, 'permissionMissing', ['1d', '1h']],
  ['2027-01-12T12:00Z', false, false, 'disabled', []],
  ['2027-01-15T18:30Z', true, true, 'passed', []],
  ['2027-01-15T18:30Z', false, false, 'passed', []],
])(
  'getReminderStatus at %s with notifyReminders %s and hasPermission %s is %s',
  (now, notifyReminders, hasPermission, expectedKind, expectedLeads) => {
    const { kind, reminders } = getReminderStatus({
      event: buildEvent({ startAt: new Date('2027-01-15T19:00Z') }),
      preferences: { notifyReminders, reminderLead: 'both' },
      hasPermission,
      now: new Date(now),
    });

    expect(kind).toBe(expectedKind);
    expect(reminders.map(({ lead }) => lead)).toEqual(expectedLeads);
  },
);
