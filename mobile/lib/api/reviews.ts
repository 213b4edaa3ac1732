import { reviewSchema, type Review } from '@bramble/core';
import { collection, query, where } from 'firebase/firestore';

import { subscribeToQuery, type Observer } from './snapshots';
import type { FirebaseHandles, Unsubscribe } from '../services';

export function subscribeToOwnReviews(
  { firestore }: FirebaseHandles,
  userId: string,
  observer: Observer<Review[]>,
): Unsubscribe {
  const ownReviewsQuery = query(collection(firestore, 'reviews'), where('userId', '==', userId));
  return subscribeToQuery(ownReviewsQuery, reviewSchema, observer);
}
