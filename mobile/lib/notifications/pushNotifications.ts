import type { PushMessage } from '@bramble/core';

import { translate } from '../i18n';
import type { LocalNotification } from '../services';

/** A backlog with more new bars and events than this becomes one summary. */
const MAX_SEPARATE_NEW_CONTENT_COUNT = 3;
const SUMMARY_NAME_COUNT = 2;

function isNewContent({ type }: PushMessage): boolean {
  return type === 'newBar' || type === 'newEvent';
}

function buildNotification(message: PushMessage): LocalNotification {
  const { id, type, itemId, itemName } = message;
  return {
    id,
    channel: isNewContent(message) ? 'newContent' : 'eventChanges',
    title: translate(`notifications.push.${type}.title`, { name: itemName }),
    body: translate(`notifications.push.${type}.body`),
    target:
      type === 'newBar' ? { screen: 'bar', barId: itemId } : { screen: 'event', eventId: itemId },
  };
}

function buildSummary(messages: PushMessage[]): LocalNotification {
  const names = messages.slice(0, SUMMARY_NAME_COUNT).map(({ itemName }) => itemName);
  const hasBars = messages.some(({ type }) => type === 'newBar');
  return {
    id: 'newContentSummary',
    channel: 'newContent',
    title: translate('notifications.summary.title', { count: messages.length }),
    body: translate('notifications.summary.body', {
      names: names.join(', '),
      remainingCount: messages.length - names.length,
    }),
    target: { screen: hasBars ? 'map' : 'calendar' },
  };
}

/** Returns the notifications for messages, oldest first. Event changes are never summarised. */
export function buildPushNotifications(messages: PushMessage[]): LocalNotification[] {
  const sortedMessages = [...messages].sort(
    (a, b) => a.createdAt.getTime() - b.createdAt.getTime(),
  );
  const newContent = sortedMessages.filter(isNewContent);
  if (newContent.length <= MAX_SEPARATE_NEW_CONTENT_COUNT) {
    return sortedMessages.map(buildNotification);
  }
  const eventChanges = sortedMessages.filter((message) => !isNewContent(message));
  return [buildSummary(newContent), ...eventChanges.map(buildNotification)];
}
