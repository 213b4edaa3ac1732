import type { CatalogEvent } from '../schemas/event';
import type { Preferences, ReminderLead } from '../schemas/profile';
import { compareStrings } from '../text/compareStrings';
import { DAY_MS, HOUR_MS } from '../time/units';

/** iOS keeps at most 64 scheduled notifications per app. */
const MAX_REMINDER_COUNT = 60;

type SingleLead = Exclude<ReminderLead, 'both'>;

const LEAD_DURATIONS_MS: Record<SingleLead, number> = { '1h': HOUR_MS, '1d': DAY_MS };

export interface PlannedReminder {
  /** The local notification id, which is the same on every phone. */
  id: string;
  lead: SingleLead;
  triggerAt: Date;
  event: CatalogEvent;
}

export type ReminderPreferences = Pick<Preferences, 'notifyReminders' | 'reminderLead'>;

interface PlanRemindersOptions {
  /** The events that the member follows. */
  events: readonly CatalogEvent[];
  preferences: ReminderPreferences;
  now: Date;
}

function expandLead(reminderLead: ReminderLead): SingleLead[] {
  return reminderLead === 'both' ? ['1d', '1h'] : [reminderLead];
}

function getReminderId(eventId: string, lead: SingleLead): string {
  return `${eventId}:${lead}`;
}

export function getReminderIds(eventId: string, reminderLead: ReminderLead): string[] {
  return expandLead(reminderLead).map((lead) => getReminderId(eventId, lead));
}

/** Returns the reminders of a published event that are due after now, soonest first. */
export function getEventReminders(
  event: CatalogEvent,
  reminderLead: ReminderLead,
  now: Date,
): PlannedReminder[] {
  if (event.status !== 'published') {
    return [];
  }
  return expandLead(reminderLead)
    .map((lead) => ({
      id: getReminderId(event.id, lead),
      lead,
      triggerAt: new Date(event.startAt.getTime() - LEAD_DURATIONS_MS[lead]),
      event,
    }))
    .filter(({ triggerAt }) => triggerAt > now);
}

/** Returns the reminders that should be scheduled, soonest first, at most MAX_REMINDER_COUNT. */
export function planReminders({
  events,
  preferences,
  now,
}: PlanRemindersOptions): PlannedReminder[] {
  if (!preferences.notifyReminders) {
    return [];
  }
  return events
    .flatMap((event) => getEventReminders(event, preferences.reminderLead, now))
    .sort((a, b) => a.triggerAt.getTime() - b.triggerAt.getTime() || compareStrings(a.id, b.id))
    .slice(0, MAX_REMINDER_COUNT);
}
