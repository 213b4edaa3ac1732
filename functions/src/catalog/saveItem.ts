import { isDeepStrictEqual } from 'node:util';

import type { CatalogCollection, SaveResponse } from '@bramble/core';
import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { CatalogItem } from './items';
import { updateItem } from './itemWrites';
import { createError } from '../shared/errors';
import { collections, parseSnapshot, runTransaction } from '../shared/firestore';

interface SaveItemOptions<Item, Fields> {
  collection: CatalogCollection;
  schema: z.ZodType<Item>;
  id: string;
  expectedRevision: number;
  fields: Fields;
  buildDraft: (fields: Fields) => DocumentData;
  /** Checks and updates the related documents. storedItem is null for a new item. */
  prepareSave?: (
    transaction: Transaction,
    storedItem: Item | null,
    fields: Fields,
  ) => Promise<void>;
}

/** Creates a draft or updates an item, unless another save has advanced its revision. */
export function saveItem<Item extends CatalogItem, Fields extends object>(
  options: SaveItemOptions<Item, Fields>,
): Promise<SaveResponse> {
  const { collection, schema, id, expectedRevision, fields, buildDraft, prepareSave } = options;
  const itemRef = collections[collection].doc(id);
  const revision = expectedRevision + 1;

  return runTransaction(async (transaction) => {
    const storedItem = parseSnapshot(await transaction.get(itemRef), schema);
    const storedRevision = storedItem?.revision ?? 0;
    const isRepeatedSave =
      storedRevision === revision && isDeepStrictEqual(storedItem, { ...storedItem, ...fields });
    if (isRepeatedSave) {
      return { revision };
    }
    if (storedRevision !== expectedRevision) {
      throw createError(
        'revisionConflict',
        `${itemRef.path} has revision ${storedRevision}; expectedRevision is ${expectedRevision}`,
      );
    }

    await prepareSave?.(transaction, storedItem, fields);
    if (storedItem === null) {
      transaction.create(itemRef, buildDraft(fields));
    } else {
      updateItem(transaction, collection, id, { ...fields, revision });
    }
    return { revision };
  });
}
