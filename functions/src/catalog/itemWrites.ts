import type { CatalogCollection } from '@bramble/core';
import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CatalogItem } from './items';
import { collections } from '../shared/firestore';

/** Phones sync by updatedAt, so every update of a catalog item goes through this function. */
export function updateItem(
  transaction: Transaction,
  collection: CatalogCollection,
  id: string,
  fields: DocumentData,
): void {
  transaction.update(collections[collection].doc(id), {
    ...fields,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

function getTombstoneRef(collection: CatalogCollection, id: string): DocumentReference {
  return collections.tombstones.doc(`${collection}_${id}`);
}

export function publishItem(
  transaction: Transaction,
  collection: CatalogCollection,
  item: CatalogItem,
): void {
  updateItem(transaction, collection, item.id, {
    status: 'published',
    publishedAt: item.publishedAt ?? FieldValue.serverTimestamp(),
  });
  transaction.delete(getTombstoneRef(collection, item.id));
}

export function unpublishItem(
  transaction: Transaction,
  collection: CatalogCollection,
  item: CatalogItem,
  status: 'archived' | 'cancelled',
): void {
  if (item.status === status) {
    return;
  }
  updateItem(transaction, collection, item.id, { status });
  if (item.status === 'published') {
    transaction.set(getTombstoneRef(collection, item.id), {
      collection,
      itemId: item.id,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
}
