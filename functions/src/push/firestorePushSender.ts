import type { DeviceToken } from '@bramble/core';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import type { OutgoingMessage, PushSender } from './pushSender';

/** Longer than the trigger's retry period, so a retry always finds the messages already sent. */
const MESSAGE_TTL_MS = 14 * 24 * 60 * 60 * 1000;

/** Delivers a message as one pushMessages document per device, which the phone listens for. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  function getMessageRef({ userId, token }: DeviceToken, jobId: string): DocumentReference {
    return firestore.doc(`users/${userId}/pushMessages/${jobId}_${token}`);
  }

  /**
   * Returns the tokens that have no message for jobId and still have the same owner. Reading them
   * within transaction prevents a write for a member whose tokens deleteAccount has deleted.
   */
  async function getPendingTokens(
    transaction: Transaction,
    deviceTokens: DeviceToken[],
    jobId: string,
  ): Promise<DeviceToken[]> {
    const storedTokens = await transaction.getAll(
      ...deviceTokens.map(({ token }) => firestore.doc(`deviceTokens/${token}`)),
    );
    const storedMessages = await transaction.getAll(
      ...deviceTokens.map((deviceToken) => getMessageRef(deviceToken, jobId)),
    );
    return deviceTokens.filter(
      ({ userId }, index) =>
        storedTokens[index]?.get('userId') === userId && !storedMessages[index]?.exists,
    );
  }

  async function sendMessage(
    deviceTokens: DeviceToken[],
    { jobId, payload }: OutgoingMessage,
  ): Promise<void> {
    if (deviceTokens.length === 0) {
      return;
    }
    await firestore.runTransaction(async (transaction) => {
      for (const deviceToken of await getPendingTokens(transaction, deviceTokens, jobId)) {
        transaction.create(getMessageRef(deviceToken, jobId), {
          ...payload,
          token: deviceToken.token,
          createdAt: FieldValue.serverTimestamp(),
          receivedAt: null,
          expiresAt: new Date(Date.now() + MESSAGE_TTL_MS),
        });
      }
    });
  }

  return { sendMessage };
}
