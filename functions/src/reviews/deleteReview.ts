import { barRequestSchema, getReviewId } from '@bramble/core';

import { deleteReviewWithReports } from './reviewDocuments';
import { requireProfile } from '../shared/authorisation';
import { defineMemberCallable } from '../shared/callable';
import { runTransaction } from '../shared/firestore';

export const deleteReview = defineMemberCallable(barRequestSchema, ({ barId }, userId) =>
  runTransaction(async (transaction) => {
    await requireProfile(transaction, userId);
    await deleteReviewWithReports(transaction, getReviewId(barId, userId));
  }),
);
