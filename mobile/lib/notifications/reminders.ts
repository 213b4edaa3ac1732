import {
  formatLondonTime,
  getLondonTime,
  HOUR_MS,
  planReminders,
  type PlannedReminder,
} from '@bramble/core';

import { createSerialRunner } from '../async/serialRunner';
import { combineSubscriptions } from '../async/subscriptions';
import { joinDetails, translate } from '../i18n';
import { formatWeekday } from '../i18n/dates';
import { runDetached } from '../logging';
import type { ScheduledNotification, Unsubscribe } from '../services';
import type { AppContext, Stores } from '../stores';
import { getVenueName, type Catalog } from '../sync/catalog/catalog';
import { getFollowedEvents } from '../sync/member/followedEvents';

/** Without the exact-alarm permission, Android can deliver a notification this late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

function buildNotification(
  { id, triggerAt, event }: PlannedReminder,
  catalog: Catalog,
): ScheduledNotification {
  const start = getLondonTime(event.startAt);
  const isSameDay = getLondonTime(triggerAt).date === start.date;
  const startText = translate(`notifications.reminder.${isSameDay ? 'sameDay' : 'laterDay'}`, {
    time: formatLondonTime(event.startAt),
    weekday: formatWeekday(start.weekday, 'long'),
  });
  return {
    id,
    triggerAt,
    channel: 'reminders',
    title: event.title,
    body: joinDetails([startText, getVenueName(catalog, event)]),
    target: { screen: 'event', eventId: event.id },
  };
}

function getExpectedNotifications(stores: Stores, now: Date): ScheduledNotification[] {
  const { data } = stores.member.getState();
  if (data.profile === null || stores.notifications.getState().permission !== 'granted') {
    return [];
  }
  const catalog = stores.catalog.getState();
  const events = getFollowedEvents(data, catalog.events);
  return planReminders({ events, preferences: data.profile, now }).map((reminder) =>
    buildNotification(reminder, catalog),
  );
}

function getSignature({ id, triggerAt, title, body }: ScheduledNotification): string {
  return JSON.stringify([id, triggerAt, title, body]);
}

/** Returns the notifications that have no identical one in others. */
function subtractNotifications(
  notifications: ScheduledNotification[],
  others: ScheduledNotification[],
): ScheduledNotification[] {
  const signatures = new Set(others.map(getSignature));
  return notifications.filter((notification) => !signatures.has(getSignature(notification)));
}

/** False while an empty plan would only mean that something has not loaded yet. */
function isStateRestored(stores: Stores): boolean {
  const { isCacheRestored, isAuthRestored } = stores.startup.getState();
  const { userId, data } = stores.member.getState();
  const isMemberLoaded = userId === null || data.profile !== null;
  return (
    isCacheRestored &&
    isAuthRestored &&
    isMemberLoaded &&
    stores.notifications.getState().permission !== null
  );
}

/** Makes the operating system's scheduled notifications equal to the planned reminders. */
export async function reconcileReminders({
  services: { notifications },
  stores,
}: AppContext): Promise<void> {
  const scheduled = await notifications.getScheduledNotifications();
  if (!isStateRestored(stores)) {
    return;
  }
  const now = new Date();
  const expected = getExpectedNotifications(stores, now);
  const overdue = getExpectedNotifications(
    stores,
    new Date(now.getTime() - MAX_DELIVERY_DELAY_MS),
  ).filter(({ triggerAt }) => triggerAt <= now);

  for (const { id } of subtractNotifications(scheduled, [...expected, ...overdue])) {
    await notifications.cancelNotification(id);
  }
  for (const notification of subtractNotifications(expected, scheduled)) {
    await notifications.scheduleNotification(notification);
  }
}

/** Reconciles whenever an input changes. Each return to the foreground rewrites the permission. */
export function watchReminders(context: AppContext): Unsubscribe {
  const { startup, member, catalog, notifications } = context.stores;
  const reconcileSerially = createSerialRunner(() => reconcileReminders(context));
  return combineSubscriptions(
    [startup, member, catalog, notifications].map((store) =>
      store.subscribe(() => runDetached('reconcileReminders', reconcileSerially())),
    ),
  );
}
