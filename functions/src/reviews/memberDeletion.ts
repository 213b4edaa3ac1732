import { reviewReportSchema } from '@bramble/core';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { deleteReviewWithReports, getReportsQuery, getReview } from './reviewDocuments';
import { collections, readPages, runTransaction } from '../shared/firestore';

const MAX_CONCURRENT_TRANSACTIONS = 25;

/** Deletes the member's reviews and the reports about them, and updates the bars' totals. */
export async function deleteMemberReviews(userId: string): Promise<void> {
  const query = collections.reviews.where('userId', '==', userId).select();
  for await (const page of readPages(query, MAX_CONCURRENT_TRANSACTIONS)) {
    await Promise.all(
      page.map(({ id }) =>
        runTransaction((transaction) => deleteReviewWithReports(transaction, id)),
      ),
    );
  }
}

function deleteReport(report: QueryDocumentSnapshot): Promise<void> {
  const { reviewId } = reviewReportSchema.parse(report.data());
  return runTransaction(async (transaction) => {
    const review = await getReview(transaction, reviewId);
    const reports = await transaction.get(getReportsQuery(reviewId).limit(2));
    const isLastReport = reports.docs.every(({ id }) => id === report.id);

    transaction.delete(report.ref);
    if (isLastReport && review?.status === 'reported') {
      transaction.update(collections.reviews.doc(reviewId), { status: 'visible' });
    }
  });
}

/** Deletes the reports that the member made. A review that loses its last report becomes visible. */
export async function deleteMemberReports(userId: string): Promise<void> {
  const query = collections.reviewReports.where('userId', '==', userId);
  for await (const page of readPages(query, MAX_CONCURRENT_TRANSACTIONS)) {
    await Promise.all(page.map(deleteReport));
  }
}
