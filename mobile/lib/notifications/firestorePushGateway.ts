import { idSchema, type PushMessage } from '@bramble/core';

import { buildPushNotifications } from './pushNotifications';
import { getCurrentUserId } from '../api/auth';
import { createPushInbox, type PushInbox } from '../api/pushMessages';
import { createId } from '../createId';
import { logError, runDetached } from '../logging';
import type { KeyValueStorage, PushGateway, Services, Unsubscribe } from '../services';
import { createStoredValue } from '../storage/storedValue';

async function loadInstallationToken(storage: KeyValueStorage): Promise<string> {
  const storedToken = createStoredValue({
    storage,
    key: 'installationToken',
    formatVersion: 1,
    schema: idSchema,
  });
  const existingToken = await storedToken.read();
  if (existingToken !== null) {
    return existingToken;
  }
  const token = createId();
  runDetached('Installation token write', storedToken.write(token));
  return token;
}

/** Delivers pushes without a vendor: it presents the messages that the server writes to Firestore. */
export function createFirestorePushGateway({
  firebase,
  storage,
  notifications,
}: Pick<Services, 'firebase' | 'storage' | 'notifications'>): PushGateway {
  /** Snapshots repeat a message until the server has stored its receivedAt. */
  const presentedIds = new Set<string>();
  let tokenPromise: Promise<string> | undefined;

  function register(): Promise<string> {
    tokenPromise ??= loadInstallationToken(storage);
    return tokenPromise;
  }

  /** Resolves to null for a guest. */
  async function openInbox(): Promise<PushInbox | null> {
    const token = await register();
    const userId = getCurrentUserId(firebase);
    return userId === null ? null : createPushInbox(firebase, userId, token);
  }

  /** Presents and acknowledges the messages that are new, and returns them. */
  async function presentMessages(
    inbox: PushInbox,
    messages: PushMessage[],
  ): Promise<PushMessage[]> {
    const newMessages = messages.filter(({ id }) => !presentedIds.has(id));
    newMessages.forEach(({ id }) => presentedIds.add(id));
    for (const notification of buildPushNotifications(newMessages)) {
      await notifications.presentNotification(notification);
    }
    await Promise.all(newMessages.map(({ id }) => inbox.markReceived(id)));
    return newMessages;
  }

  return {
    register,

    onReceive(handler) {
      let isSubscribed = true;
      let unsubscribeFromInbox: Unsubscribe | undefined;

      async function receiveMessages(inbox: PushInbox, messages: PushMessage[]): Promise<void> {
        const newMessages = await presentMessages(inbox, messages);
        newMessages.forEach((message) => handler(message));
      }

      async function subscribeToInbox(): Promise<void> {
        const inbox = await openInbox();
        if (inbox !== null && isSubscribed) {
          unsubscribeFromInbox = inbox.subscribeToUnreceived({
            onValue: (messages) => runDetached('Push delivery', receiveMessages(inbox, messages)),
            onError: (error) => logError('The push listener failed', error),
          });
        }
      }

      runDetached('Push subscription', subscribeToInbox());
      return () => {
        isSubscribed = false;
        unsubscribeFromInbox?.();
      };
    },

    onOpen: (handler) => notifications.onOpen(['newContent', 'eventChanges'], handler),

    async collectMessages() {
      const inbox = await openInbox();
      if (inbox !== null) {
        await presentMessages(inbox, await inbox.fetchUnreceived());
      }
    },
  };
}
