import { DEFAULT_REMINDER_PREFERENCES, getReminderIds, getReminderStatus } from '@bramble/core';

import { useEnqueueAction } from './useMember';
import { useRuntime } from './useRuntime';
import { translate } from '../i18n';
import { describeReminderStatus } from '../i18n/events';
import type { Stores } from '../stores';
import { showToast } from '../toast';

/** Returns undefined when the message depends on an event or a profile that has not been synced. */
function getReminderMessage(stores: Stores, eventId: string): string | undefined {
  const event = stores.catalog.getState().events.get(eventId);
  if (event === undefined) {
    return undefined;
  }
  const { profile } = stores.member.getState().data;
  const status = getReminderStatus({
    event,
    preferences: profile ?? DEFAULT_REMINDER_PREFERENCES,
    hasPermission: stores.notifications.getState().permission === 'granted',
    now: new Date(),
  });
  const isUnconfirmed = profile === null && status.kind === 'scheduled';
  return isUnconfirmed ? undefined : describeReminderStatus(status);
}

/**
 * Returns a function that follows an event. It reads the stores when it is called: it also runs
 * straight after sign-in, and a subscription here would re-render every SaveButton.
 */
export function useFollowEvent(): (eventId: string) => void {
  const { stores } = useRuntime();
  const enqueueAction = useEnqueueAction();
  return (eventId) => {
    const { reminderLead } = stores.member.getState().data.profile ?? DEFAULT_REMINDER_PREFERENCES;
    const reminderIds = getReminderIds(eventId, reminderLead);
    enqueueAction({ type: 'followEvent', eventId, reminderIds });
    showToast('success', translate('events.follow.added'), getReminderMessage(stores, eventId));
  };
}
