import { idSchema, instantSchema } from '@bramble/core';
import type { NotificationContentInput, NotificationRequest } from 'expo-notifications';
import { z } from 'zod';

import type { LocalNotification } from '../services';

type StoredNotification = LocalNotification & { triggerAt?: Date };

const contentSchema = z.object({
  title: z.string(),
  body: z.string().catch(''),
  data: z.object({
    channel: z.enum(['reminders', 'eventChanges', 'newContent']),
    target: z.discriminatedUnion('screen', [
      z.object({ screen: z.literal('bar'), barId: idSchema }),
      z.object({ screen: z.literal('event'), eventId: idSchema }),
      z.object({ screen: z.literal(['map', 'calendar']) }),
    ]),
    triggerAt: instantSchema.optional(),
  }),
});

/** iOS has no channels and reads a date trigger back as an interval, so data carries both values. */
export function buildNotificationContent(
  notification: StoredNotification,
): NotificationContentInput {
  const { title, body, channel, target, triggerAt } = notification;
  return {
    title,
    body,
    sound: true,
    data: { channel, target, ...(triggerAt && { triggerAt: triggerAt.toISOString() }) },
  };
}

/** Returns null when the content of request was not built by buildNotificationContent. */
export function parseNotificationRequest(request: NotificationRequest): StoredNotification | null {
  const result = contentSchema.safeParse(request.content);
  if (!result.success) {
    return null;
  }
  const { title, body, data } = result.data;
  return { id: request.identifier, title, body, ...data };
}
