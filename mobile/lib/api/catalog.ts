import {
  barSchema,
  eventSchema,
  idSchema,
  neighbourhoodSchema,
  tombstoneSchema,
  type Bar,
  type CatalogCollection,
  type CatalogEvent,
  type Neighbourhood,
  type Tombstone,
} from '@bramble/core';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { getErrorCode } from './errors';
import { parseDocument, parseDocuments, subscribeToQuery, type Observer } from './snapshots';
import type { FirebaseHandles, Unsubscribe } from '../services';

/** The item type of each catalog collection. */
export interface CatalogItems {
  bars: Bar;
  events: CatalogEvent;
  neighbourhoods: Neighbourhood;
}

export const CATALOG_SCHEMAS: { [Name in CatalogCollection]: z.ZodType<CatalogItems[Name]> } = {
  bars: barSchema,
  events: eventSchema,
  neighbourhoods: neighbourhoodSchema,
};

export type CatalogLists = { [Name in CatalogCollection]: CatalogItems[Name][] };

function getPublishedQuery({ firestore }: FirebaseHandles, name: CatalogCollection): Query {
  return query(collection(firestore, name), where('status', '==', 'published'));
}

/** Fetches every published bar and neighbourhood, and the published events that have not ended. */
export async function fetchCatalogLists(
  firebase: FirebaseHandles,
  now: Date,
): Promise<CatalogLists> {
  const [bars, events, neighbourhoods] = await Promise.all([
    getDocsFromServer(getPublishedQuery(firebase, 'bars')),
    getDocsFromServer(query(getPublishedQuery(firebase, 'events'), where('endAt', '>=', now))),
    getDocsFromServer(getPublishedQuery(firebase, 'neighbourhoods')),
  ]);
  return {
    bars: parseDocuments(bars, barSchema),
    events: parseDocuments(events, eventSchema),
    neighbourhoods: parseDocuments(neighbourhoods, neighbourhoodSchema),
  };
}

export async function fetchLatestTombstone({
  firestore,
}: FirebaseHandles): Promise<Tombstone | null> {
  const snapshot = await getDocsFromServer(
    query(collection(firestore, 'tombstones'), orderBy('updatedAt', 'desc'), limit(1)),
  );
  return parseDocuments(snapshot, tombstoneSchema)[0] ?? null;
}

/** Resolves to null when id is malformed, the item does not exist, or the user may not read it. */
export async function fetchCatalogItem<Name extends CatalogCollection>(
  { firestore }: FirebaseHandles,
  name: Name,
  id: string,
): Promise<CatalogItems[Name] | null> {
  if (!idSchema.safeParse(id).success) {
    return null;
  }
  try {
    const snapshot = await getDocFromServer(doc(firestore, name, id));
    return parseDocument(snapshot, CATALOG_SCHEMAS[name]);
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') {
      return null;
    }
    throw error;
  }
}

export function subscribeToCatalogChanges<Name extends CatalogCollection>(
  firebase: FirebaseHandles,
  name: Name,
  cursor: Date,
  observer: Observer<CatalogItems[Name][]>,
): Unsubscribe {
  const changesQuery = query(getPublishedQuery(firebase, name), where('updatedAt', '>', cursor));
  return subscribeToQuery(changesQuery, CATALOG_SCHEMAS[name], observer);
}

export function subscribeToTombstones(
  { firestore }: FirebaseHandles,
  cursor: Date,
  observer: Observer<Tombstone[]>,
): Unsubscribe {
  const changesQuery = query(collection(firestore, 'tombstones'), where('updatedAt', '>', cursor));
  return subscribeToQuery(changesQuery, tombstoneSchema, observer);
}
