import { reviewRequestSchema, type Review } from '@bramble/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { updateRatingTotals } from './ratingTotals';
import { getReview } from './reviewDocuments';
import { requireProfile } from '../shared/authorisation';
import { defineEditorCallable, defineMemberCallable } from '../shared/callable';
import { createError } from '../shared/errors';
import { collections, runTransaction } from '../shared/firestore';

async function requireReview(transaction: Transaction, reviewId: string): Promise<Review> {
  const review = await getReview(transaction, reviewId);
  if (review === null) {
    throw createError('reviewNotFound', `reviewId "${reviewId}" does not exist`);
  }
  return review;
}

export const reportReview = defineMemberCallable(reviewRequestSchema, ({ reviewId }, userId) =>
  runTransaction(async (transaction) => {
    await requireProfile(transaction, userId);
    const review = await requireReview(transaction, reviewId);
    if (review.userId === userId) {
      throw createError('ownReview', `userId "${userId}" is the author of reviewId "${reviewId}"`);
    }
    const report = await transaction.get(collections.reviewReports.doc(`${reviewId}_${userId}`));
    if (report.exists || review.status === 'hidden') {
      return;
    }

    transaction.create(report.ref, {
      reviewId,
      userId,
      authorId: review.userId,
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.update(collections.reviews.doc(reviewId), { status: 'reported' });
  }),
);

export const hideReview = defineEditorCallable(reviewRequestSchema, ({ reviewId }) =>
  runTransaction(async (transaction) => {
    const review = await requireReview(transaction, reviewId);
    if (review.status === 'hidden') {
      return;
    }

    transaction.update(collections.reviews.doc(reviewId), { status: 'hidden' });
    // This document outlives the review, so deleting and posting again does not unhide it.
    transaction.set(collections.hiddenReviews.doc(reviewId), {
      userId: review.userId,
      hiddenAt: FieldValue.serverTimestamp(),
    });
    updateRatingTotals(transaction, review.barId, review, { ...review, status: 'hidden' });
  }),
);

/** The reports are retained, so their members cannot report the review again until it is edited. */
export const keepReview = defineEditorCallable(reviewRequestSchema, ({ reviewId }) =>
  runTransaction(async (transaction) => {
    const review = await requireReview(transaction, reviewId);
    if (review.status === 'reported') {
      transaction.update(collections.reviews.doc(reviewId), { status: 'visible' });
    }
  }),
);
