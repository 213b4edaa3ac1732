import { deviceTokenRequestSchema, registerDeviceTokenRequestSchema } from '@bramble/core';
import { FieldValue } from 'firebase-admin/firestore';

import { requireProfile } from '../shared/authorisation';
import { defineMemberCallable } from '../shared/callable';
import { collections, runTransaction } from '../shared/firestore';

/** The token is the document id, so registering it replaces its previous owner. */
export const registerDeviceToken = defineMemberCallable(
  registerDeviceTokenRequestSchema,
  ({ token, platform }, userId) =>
    runTransaction(async (transaction) => {
      await requireProfile(transaction, userId);
      transaction.set(collections.deviceTokens.doc(token), {
        userId,
        token,
        platform,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }),
);

export const unregisterDeviceToken = defineMemberCallable(
  deviceTokenRequestSchema,
  ({ token }, userId) =>
    runTransaction(async (transaction) => {
      const deviceToken = await transaction.get(collections.deviceTokens.doc(token));
      if (deviceToken.get('userId') === userId) {
        transaction.delete(deviceToken.ref);
      }
    }),
);
