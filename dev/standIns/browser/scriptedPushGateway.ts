import type { PushPayload } from '@bramble/core';

import { buildPushNotifications } from '../../../mobile/lib/notifications/pushNotifications';
import type { NotificationService, PushGateway } from '../../../mobile/lib/services';
import { createFakePushGateway, FAKE_PUSH_TOKEN } from '../fakePushGateway';

const MESSAGE_INTERVAL_MS = 8000;

/** The ids are those of a seeded bar and event. */
const SCRIPTED_MESSAGES: PushPayload[] = [
  { type: 'newBar', itemId: 'violet-ledger', itemName: 'Violet Ledger' },
  { type: 'newEvent', itemId: 'oaxaca-calling', itemName: 'Oaxaca Calling' },
];

/** Presents SCRIPTED_MESSAGES one by one, with no editor or server involved. */
export function createScriptedPushGateway(notifications: NotificationService): PushGateway {
  const gateway = createFakePushGateway(SCRIPTED_MESSAGES);
  gateway.onReceive((payload) => {
    const now = new Date();
    const message = {
      ...payload,
      id: payload.itemId,
      token: FAKE_PUSH_TOKEN,
      createdAt: now,
      expiresAt: now,
      receivedAt: null,
    };
    for (const notification of buildPushNotifications([message])) {
      void notifications.presentNotification(notification);
    }
  });
  notifications.onOpen(['newContent'], gateway.emitOpen);
  setInterval(() => void gateway.collectMessages(), MESSAGE_INTERVAL_MS);
  return gateway;
}
