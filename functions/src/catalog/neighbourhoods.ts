import {
  neighbourhoodRequestSchema,
  neighbourhoodSchema,
  saveNeighbourhoodRequestSchema,
} from '@bramble/core';
import type { Transaction } from 'firebase-admin/firestore';

import { buildDraftNeighbourhood } from './drafts';
import { requireNeighbourhood } from './items';
import { publishItem, unpublishItem } from './itemWrites';
import { saveItem } from './saveItem';
import { defineEditorCallable } from '../shared/callable';
import { createError } from '../shared/errors';
import { runTransaction } from '../shared/firestore';

export const saveNeighbourhood = defineEditorCallable(
  saveNeighbourhoodRequestSchema,
  ({ id, expectedRevision, ...fields }) =>
    saveItem({
      collection: 'neighbourhoods',
      schema: neighbourhoodSchema,
      id,
      expectedRevision,
      fields,
      buildDraft: buildDraftNeighbourhood,
    }),
);

export const publishNeighbourhood = defineEditorCallable(
  neighbourhoodRequestSchema,
  ({ neighbourhoodId }) =>
    runTransaction(async (transaction) => {
      const neighbourhood = await requireNeighbourhood(transaction, neighbourhoodId);
      if (neighbourhood.status !== 'published') {
        publishItem(transaction, 'neighbourhoods', neighbourhood);
      }
    }),
);

export async function archiveNeighbourhood(
  transaction: Transaction,
  neighbourhoodId: string,
): Promise<void> {
  const neighbourhood = await requireNeighbourhood(transaction, neighbourhoodId);
  if (neighbourhood.barCount > 0) {
    throw createError(
      'neighbourhoodHasBars',
      `neighbourhoodId "${neighbourhoodId}" has barCount ${neighbourhood.barCount}; expected 0`,
    );
  }
  unpublishItem(transaction, 'neighbourhoods', neighbourhood, 'archived');
}
