import { reviewSchema, type Review } from '@bramble/core';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { parseDocuments, subscribeToQuery, type Observer } from './snapshots';
import type { FirebaseHandles, Unsubscribe } from '../services';

const REVIEW_PAGE_SIZE = 20;

export type ReviewCursor = QueryDocumentSnapshot;

export interface ReviewPage {
  reviews: Review[];
  /** Null on the last page. */
  nextCursor: ReviewCursor | null;
}

/** Fetches a bar's public reviews after cursor, newest first. A null cursor selects the first page. */
export async function fetchReviewPage(
  { firestore }: FirebaseHandles,
  barId: string,
  cursor: ReviewCursor | null,
): Promise<ReviewPage> {
  const firstPageQuery = query(
    collection(firestore, 'reviews'),
    where('barId', '==', barId),
    where('status', 'in', ['visible', 'reported']),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(REVIEW_PAGE_SIZE),
  );
  const snapshot = await getDocsFromServer(
    cursor === null ? firstPageQuery : query(firstPageQuery, startAfter(cursor)),
  );
  return {
    reviews: parseDocuments(snapshot, reviewSchema),
    // Read from the unparsed documents, so that a malformed one does not end the paging.
    nextCursor: snapshot.docs[REVIEW_PAGE_SIZE - 1] ?? null,
  };
}

export function subscribeToOwnReviews(
  { firestore }: FirebaseHandles,
  userId: string,
  observer: Observer<Review[]>,
): Unsubscribe {
  const ownReviewsQuery = query(collection(firestore, 'reviews'), where('userId', '==', userId));
  return subscribeToQuery(ownReviewsQuery, reviewSchema, observer);
}
