import { reviewSchema, type CatalogCollection, type Review } from '@bramble/core';
import { collection, query, where } from 'firebase/firestore';

import { CATALOG_SCHEMAS, type CatalogLists } from './catalog';
import { subscribeToQuery, type Observer } from './snapshots';
import { combineSubscriptions } from '../async/subscriptions';
import type { FirebaseHandles, Unsubscribe } from '../services';

/** The catalog items of every status, and the reviews that await moderation. */
export interface EditorData extends CatalogLists {
  reportedReviews: Review[];
}

/** An ID token that was issued before the role was granted lacks the claim until it is refreshed. */
export async function ensureEditorClaim({ auth }: FirebaseHandles): Promise<void> {
  const token = await auth.currentUser?.getIdTokenResult();
  if (token?.claims.role !== 'editor') {
    await auth.currentUser?.getIdToken(true);
  }
}

/** Reports the first value once all four queries have a result, then one for each change. */
export function subscribeToEditorData(
  { firestore }: FirebaseHandles,
  { onValue, onError }: Observer<EditorData>,
): Unsubscribe {
  const results: Partial<EditorData> = {};

  function mergeResult(result: Partial<EditorData>): void {
    const { bars, events, neighbourhoods, reportedReviews } = Object.assign(results, result);
    if (bars && events && neighbourhoods && reportedReviews) {
      onValue({ bars, events, neighbourhoods, reportedReviews });
    }
  }

  function subscribeToCollection<Name extends CatalogCollection>(name: Name): Unsubscribe {
    return subscribeToQuery(collection(firestore, name), CATALOG_SCHEMAS[name], {
      onValue: (items) => mergeResult({ [name]: items }),
      onError,
    });
  }

  const reportsQuery = query(collection(firestore, 'reviews'), where('status', '==', 'reported'));
  return combineSubscriptions([
    subscribeToCollection('bars'),
    subscribeToCollection('events'),
    subscribeToCollection('neighbourhoods'),
    subscribeToQuery(reportsQuery, reviewSchema, {
      onValue: (reportedReviews) => mergeResult({ reportedReviews }),
      onError,
    }),
  ]);
}
