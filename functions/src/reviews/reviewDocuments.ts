import { reviewSchema, type Profile, type Review } from '@bramble/core';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { updateRatingTotals } from './ratingTotals';
import { collections, parseSnapshot } from '../shared/firestore';

/** Profiles are private, so each review carries a copy of these fields. */
export function getAuthorFields(profile: Profile): Pick<Review, 'authorName' | 'authorAvatarUrl'> {
  return { authorName: profile.displayName, authorAvatarUrl: profile.avatarUrl };
}

export async function getReview(
  transaction: Transaction,
  reviewId: string,
): Promise<Review | null> {
  return parseSnapshot(await transaction.get(collections.reviews.doc(reviewId)), reviewSchema);
}

export function getReportsQuery(reviewId: string): Query {
  return collections.reviewReports.where('reviewId', '==', reviewId).select();
}

/** Reads and then writes, so it must follow the other reads of transaction and precede its writes. */
export async function deleteReports(transaction: Transaction, reviewId: string): Promise<void> {
  const reports = await transaction.get(getReportsQuery(reviewId));
  reports.forEach(({ ref }) => transaction.delete(ref));
}

/** Also subtracts the rating from the bar's totals. Does nothing when the review does not exist. */
export async function deleteReviewWithReports(
  transaction: Transaction,
  reviewId: string,
): Promise<void> {
  const review = await getReview(transaction, reviewId);
  if (review === null) {
    return;
  }
  await deleteReports(transaction, reviewId);
  transaction.delete(collections.reviews.doc(reviewId));
  updateRatingTotals(transaction, review.barId, review, null);
}
