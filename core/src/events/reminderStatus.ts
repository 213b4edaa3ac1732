import { getEventReminders, type PlannedReminder, type ReminderPreferences } from './reminders';
import type { CatalogEvent } from '../schemas/event';

/** Those of a new member. */
export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  notifyReminders: true,
  reminderLead: 'both',
};

export interface ReminderStatus {
  /** "scheduled", or the reason why a follower gets no reminder. */
  kind: 'scheduled' | 'passed' | 'disabled' | 'permissionMissing';
  /** The future reminders that preferences ask for, with or without the permission. */
  reminders: PlannedReminder[];
}

interface ReminderStatusOptions {
  event: CatalogEvent;
  preferences: ReminderPreferences;
  hasPermission: boolean;
  now: Date;
}

export function getReminderStatus({
  event,
  preferences,
  hasPermission,
  now,
}: ReminderStatusOptions): ReminderStatus {
  const reminders = getEventReminders(event, preferences.reminderLead, now);
  // Checked first, because neither the toggle nor the permission would then schedule a reminder.
  if (reminders.length === 0) {
    return { kind: 'passed', reminders };
  }
  if (!preferences.notifyReminders) {
    return { kind: 'disabled', reminders: [] };
  }
  return { kind: hasPermission ? 'scheduled' : 'permissionMissing', reminders };
}
