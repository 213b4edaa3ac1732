// The bar importer shares this module, so it imports neither firebase-functions nor an app instance.
import type { BarFields, EventFields, NeighbourhoodFields } from '@bramble/core';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';

const NEW_DRAFT_FIELDS = {
  status: 'draft',
  revision: 1,
  publishedAt: null,
  updatedAt: FieldValue.serverTimestamp(),
};

/** Returns the document of a new bar, for the `create` method of a transaction or a batch. */
export function buildDraftBar(fields: BarFields): DocumentData {
  return { ...fields, ...NEW_DRAFT_FIELDS, ratingSum: 0, ratingCount: 0, pushedAt: null };
}

export function buildDraftEvent(fields: EventFields): DocumentData {
  return { ...fields, ...NEW_DRAFT_FIELDS, pushedAt: null };
}

export function buildDraftNeighbourhood(fields: NeighbourhoodFields): DocumentData {
  return { ...fields, ...NEW_DRAFT_FIELDS, barCount: 0 };
}
