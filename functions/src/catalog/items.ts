import {
  barSchema,
  eventSchema,
  neighbourhoodSchema,
  type Bar,
  type CatalogEvent,
  type Neighbourhood,
} from '@bramble/core';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { createError } from '../shared/errors';
import { collections, parseSnapshot } from '../shared/firestore';

export type CatalogItem = Bar | CatalogEvent | Neighbourhood;

type ItemType = 'bar' | 'event' | 'neighbourhood';

export function requireItem<Item>(
  itemType: ItemType,
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Item>,
): Item {
  const item = parseSnapshot(snapshot, schema);
  if (item === null) {
    throw createError(`${itemType}NotFound`, `${itemType}Id "${snapshot.id}" does not exist`);
  }
  return item;
}

export function requirePublished(itemType: ItemType, { id, status }: CatalogItem): void {
  if (status !== 'published') {
    throw createError(
      `${itemType}NotPublished`,
      `${itemType}Id "${id}" has status "${status}"; expected "published"`,
    );
  }
}

export async function requireBar(transaction: Transaction, id: string): Promise<Bar> {
  const snapshot = await transaction.get(collections.bars.doc(id));
  return requireItem('bar', snapshot, barSchema);
}

export async function requireEvent(transaction: Transaction, id: string): Promise<CatalogEvent> {
  const snapshot = await transaction.get(collections.events.doc(id));
  return requireItem('event', snapshot, eventSchema);
}

export async function requireNeighbourhood(
  transaction: Transaction,
  id: string,
): Promise<Neighbourhood> {
  const snapshot = await transaction.get(collections.neighbourhoods.doc(id));
  return requireItem('neighbourhood', snapshot, neighbourhoodSchema);
}
