import {
  barSchema,
  getReviewId,
  saveReviewRequestSchema,
  type Profile,
  type Review,
  type ReviewFields,
} from '@bramble/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { updateRatingTotals } from './ratingTotals';
import { deleteReports, getAuthorFields, getReview } from './reviewDocuments';
import { requireItem, requirePublished } from '../catalog/items';
import { requireProfile } from '../shared/authorisation';
import { defineMemberCallable } from '../shared/callable';
import { collections, runTransaction } from '../shared/firestore';

async function createReview(
  transaction: Transaction,
  author: Profile,
  fields: ReviewFields,
): Promise<void> {
  const reviewId = getReviewId(fields.barId, author.id);
  const hiddenReview = await transaction.get(collections.hiddenReviews.doc(reviewId));
  const status = hiddenReview.exists ? 'hidden' : 'visible';

  transaction.create(collections.reviews.doc(reviewId), {
    ...fields,
    ...getAuthorFields(author),
    userId: author.id,
    status,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
  updateRatingTotals(transaction, fields.barId, null, { rating: fields.rating, status });
}

async function editReview(
  transaction: Transaction,
  review: Review,
  { rating, text, visitDate }: ReviewFields,
): Promise<void> {
  // A repeated call is not an edit, so it must not clear the reports.
  if (rating === review.rating && text === review.text && visitDate === review.visitDate) {
    return;
  }
  const status = review.status === 'hidden' ? 'hidden' : 'visible';

  await deleteReports(transaction, review.id);
  transaction.update(collections.reviews.doc(review.id), {
    rating,
    text,
    visitDate,
    status,
    updatedAt: FieldValue.serverTimestamp(),
  });
  updateRatingTotals(transaction, review.barId, review, { rating, status });
}

export const saveReview = defineMemberCallable(saveReviewRequestSchema, async (fields, userId) => {
  // Read outside the transaction, because a read lock on the bar would make concurrent reviewers
  // abort each other. The totals stay exact if the bar is archived after this check.
  const barSnapshot = await collections.bars.doc(fields.barId).get();
  requirePublished('bar', requireItem('bar', barSnapshot, barSchema));

  await runTransaction(async (transaction) => {
    const author = await requireProfile(transaction, userId);
    const review = await getReview(transaction, getReviewId(fields.barId, userId));
    if (review === null) {
      await createReview(transaction, author, fields);
    } else {
      await editReview(transaction, review, fields);
    }
  });
});
