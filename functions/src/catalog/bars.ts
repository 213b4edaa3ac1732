import {
  barRequestSchema,
  barSchema,
  saveBarRequestSchema,
  type Bar,
  type BarFields,
} from '@bramble/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { buildDraftBar } from './drafts';
import { requireBar, requireNeighbourhood, requirePublished } from './items';
import { publishItem, unpublishItem, updateItem } from './itemWrites';
import { saveItem } from './saveItem';
import { createPushJob } from '../push/createPushJob';
import { defineEditorCallable } from '../shared/callable';
import { runTransaction } from '../shared/firestore';

function changeBarCount(transaction: Transaction, neighbourhoodId: string, delta: 1 | -1): void {
  updateItem(transaction, 'neighbourhoods', neighbourhoodId, {
    barCount: FieldValue.increment(delta),
  });
}

async function prepareBarSave(
  transaction: Transaction,
  storedBar: Bar | null,
  { neighbourhoodId }: BarFields,
): Promise<void> {
  const neighbourhood = await requireNeighbourhood(transaction, neighbourhoodId);
  if (storedBar?.status !== 'published' || storedBar.neighbourhoodId === neighbourhoodId) {
    return;
  }
  requirePublished('neighbourhood', neighbourhood);
  changeBarCount(transaction, storedBar.neighbourhoodId, -1);
  changeBarCount(transaction, neighbourhoodId, 1);
}

export const saveBar = defineEditorCallable(
  saveBarRequestSchema,
  ({ id, expectedRevision, ...fields }) =>
    saveItem({
      collection: 'bars',
      schema: barSchema,
      id,
      expectedRevision,
      fields,
      buildDraft: buildDraftBar,
      prepareSave: prepareBarSave,
    }),
);

export const publishBar = defineEditorCallable(barRequestSchema, ({ barId }) =>
  runTransaction(async (transaction) => {
    const bar = await requireBar(transaction, barId);
    if (bar.status === 'published') {
      return;
    }
    requirePublished('neighbourhood', await requireNeighbourhood(transaction, bar.neighbourhoodId));

    publishItem(transaction, 'bars', bar);
    changeBarCount(transaction, bar.neighbourhoodId, 1);
    if (bar.pushedAt === null) {
      updateItem(transaction, 'bars', barId, { pushedAt: FieldValue.serverTimestamp() });
      createPushJob(transaction, { type: 'newBar', itemId: barId, itemName: bar.name });
    }
  }),
);

export async function archiveBar(transaction: Transaction, barId: string): Promise<void> {
  const bar = await requireBar(transaction, barId);
  unpublishItem(transaction, 'bars', bar, 'archived');
  if (bar.status === 'published') {
    changeBarCount(transaction, bar.neighbourhoodId, -1);
  }
}
