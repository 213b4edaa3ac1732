import { FUNCTIONS_REGION } from '@bramble/core';
import { FieldValue, type Query } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { deleteAuthRecord } from './authRecords';
import { deleteMemberReports, deleteMemberReviews } from '../reviews/memberDeletion';
import { getProfile, requireUserId } from '../shared/authorisation';
import { collections, firestore, readPages, runTransaction } from '../shared/firestore';

const DELETES_PER_BATCH = 500;

async function deleteQueryResults(query: Query): Promise<void> {
  for await (const page of readPages(query.select(), DELETES_PER_BATCH)) {
    const batch = firestore.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

/** The rules and the callables refuse every write by a member whose profile has this mark. */
function markDeletionStarted(userId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const profile = await getProfile(transaction, userId);
    if (profile?.deletionStartedAt === null) {
      transaction.update(collections.users.doc(userId), {
        deletionStartedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

/** Each step deletes whatever remains, so a repeated call finishes an interrupted one. */
async function deleteMemberData(userId: string): Promise<void> {
  await markDeletionStarted(userId);
  // Tokens are deleted before push messages: without a token, no new message can be written.
  await deleteQueryResults(collections.deviceTokens.where('userId', '==', userId));
  await deleteMemberReviews(userId);
  await deleteMemberReports(userId);
  await deleteQueryResults(collections.hiddenReviews.where('userId', '==', userId));
  await deleteQueryResults(
    firestore.collectionGroup('blockedUsers').where('blockedUserId', '==', userId),
  );
  await firestore.recursiveDelete(collections.users.doc(userId));
}

export const deleteAccount = onCall<unknown>({ region: FUNCTIONS_REGION }, async (request) => {
  const userId = requireUserId(request);
  await deleteMemberData(userId);
  await deleteAuthRecord(userId);
  // A phone that sees the profile disappear can call createProfile between the two steps above.
  await deleteMemberData(userId);
});
