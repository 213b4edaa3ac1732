import { applyReviewChange, type Review } from '@bramble/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { updateItem } from '../catalog/itemWrites';

type RatedReview = Pick<Review, 'rating' | 'status'>;

/**
 * Applies one review's change to its bar's totals; null means that the review does not exist.
 * Increments need no read of the bar, so concurrent reviews of one bar do not abort each other.
 */
export function updateRatingTotals(
  transaction: Transaction,
  barId: string,
  before: RatedReview | null,
  after: RatedReview | null,
): void {
  const delta = applyReviewChange({ ratingSum: 0, ratingCount: 0 }, before, after);
  if (delta.ratingSum === 0 && delta.ratingCount === 0) {
    return;
  }
  updateItem(transaction, 'bars', barId, {
    ratingSum: FieldValue.increment(delta.ratingSum),
    ratingCount: FieldValue.increment(delta.ratingCount),
  });
}
