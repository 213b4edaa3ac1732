import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

const MAX_TRANSACTION_ATTEMPTS = 10;

export const firestore = getFirestore(initializeApp());

export const collections = {
  bars: firestore.collection('bars'),
  deviceTokens: firestore.collection('deviceTokens'),
  events: firestore.collection('events'),
  hiddenReviews: firestore.collection('hiddenReviews'),
  neighbourhoods: firestore.collection('neighbourhoods'),
  pushJobs: firestore.collection('pushJobs'),
  reviewReports: firestore.collection('reviewReports'),
  reviews: firestore.collection('reviews'),
  tombstones: firestore.collection('tombstones'),
  users: firestore.collection('users'),
};

/** Contention that outlasts every attempt reaches the app as `internal`, which it retries. */
export function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(update, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
}

/** Returns the document's id and fields, or null when the document does not exist. */
export function parseSnapshot<Item>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Item>,
): Item | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

/** Yields the results of query in non-empty pages of at most pageSize documents. */
export async function* readPages(
  query: Query,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const pageQuery = query.limit(pageSize);
  let page = await pageQuery.get();
  while (page.size === pageSize) {
    yield page.docs;
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
  if (!page.empty) {
    yield page.docs;
  }
}
