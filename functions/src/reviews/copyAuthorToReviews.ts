import { FUNCTIONS_REGION } from '@bramble/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { getAuthorFields } from './reviewDocuments';
import { getProfile } from '../shared/authorisation';
import { collections, readPages, runTransaction } from '../shared/firestore';

const COPIED_PROFILE_FIELDS = ['displayName', 'avatarUrl'];
const REVIEWS_PER_TRANSACTION = 100;

function updateAuthorFields(userId: string, reviewRefs: DocumentReference[]): Promise<void> {
  return runTransaction(async (transaction) => {
    // Trigger events repeat and arrive out of order, so the values come from the stored profile.
    const profile = await getProfile(transaction, userId);
    if (profile === null) {
      return;
    }
    const reviews = await transaction.getAll(...reviewRefs);
    for (const review of reviews.filter(({ exists }) => exists)) {
      transaction.update(review.ref, getAuthorFields(profile));
    }
  });
}

export const copyAuthorToReviews = onDocumentUpdated(
  { document: 'users/{userId}', region: FUNCTIONS_REGION, retry: true },
  async ({ data: change, params: { userId } }) => {
    const hasAuthorChanged = COPIED_PROFILE_FIELDS.some(
      (field) => change?.before.get(field) !== change?.after.get(field),
    );
    if (!hasAuthorChanged) {
      return;
    }
    const query = collections.reviews.where('userId', '==', userId).select();
    for await (const page of readPages(query, REVIEWS_PER_TRANSACTION)) {
      const reviewRefs = page.map(({ ref }) => ref);
      await updateAuthorFields(userId, reviewRefs);
    }
  },
);
