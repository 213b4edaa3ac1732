import type { CatalogCollection, CatalogEvent, Tombstone } from '@bramble/core';

import type { CatalogItems, CatalogLists } from '../../api/catalog';

const EARLIEST_CURSOR = new Date(0);

export type ItemMaps = { [Name in CatalogCollection]: ReadonlyMap<string, CatalogItems[Name]> };

/** The highest server timestamp that each listener has received. */
export type Cursors = Record<CatalogCollection | 'tombstones', Date>;

/** The published items by id, and how far they have been synced. */
export interface Catalog extends ItemMaps {
  cursors: Cursors;
  /** Null until the first full fetch. */
  fullFetchAt: Date | null;
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function indexCatalogLists({ bars, events, neighbourhoods }: CatalogLists): ItemMaps {
  return {
    bars: indexById(bars),
    events: indexById(events),
    neighbourhoods: indexById(neighbourhoods),
  };
}

function advanceCursor(cursor: Date, items: { updatedAt: Date }[]): Date {
  return items.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), cursor);
}

/** Returns the catalog that a full fetch produces. */
export function createCatalog(
  lists: CatalogLists,
  latestTombstone: Tombstone | null,
  fullFetchAt: Date | null,
): Catalog {
  const cursors = {
    bars: advanceCursor(EARLIEST_CURSOR, lists.bars),
    events: advanceCursor(EARLIEST_CURSOR, lists.events),
    neighbourhoods: advanceCursor(EARLIEST_CURSOR, lists.neighbourhoods),
    tombstones: latestTombstone?.updatedAt ?? EARLIEST_CURSOR,
  };
  return { ...indexCatalogLists(lists), cursors, fullFetchAt };
}

export const EMPTY_CATALOG = createCatalog(
  { bars: [], events: [], neighbourhoods: [] },
  null,
  null,
);

/** Adds the new and newer items. Returns catalog itself when there are none. */
export function mergeItems<Name extends CatalogCollection>(
  catalog: Catalog,
  name: Name,
  items: CatalogItems[Name][],
): Catalog {
  const itemMaps: ItemMaps = catalog;
  const storedItems = itemMaps[name];
  const changedItems = items.filter(({ id, updatedAt }) => {
    const storedItem = storedItems.get(id);
    return storedItem === undefined || updatedAt > storedItem.updatedAt;
  });
  if (changedItems.length === 0) {
    return catalog;
  }
  return {
    ...catalog,
    [name]: new Map([...storedItems, ...indexById(changedItems)]),
    cursors: { ...catalog.cursors, [name]: advanceCursor(catalog.cursors[name], changedItems) },
  };
}

/** An item that is newer than its tombstone has been published again, and stays. */
function applyTombstone(catalog: Catalog, { collection, itemId, updatedAt }: Tombstone): Catalog {
  const item = catalog[collection].get(itemId);
  if (item === undefined || item.updatedAt > updatedAt) {
    return catalog;
  }
  const remainingItems = new Map<string, unknown>(catalog[collection]);
  remainingItems.delete(itemId);
  return { ...catalog, [collection]: remainingItems };
}

export function applyTombstones(catalog: Catalog, tombstones: Tombstone[]): Catalog {
  if (tombstones.length === 0) {
    return catalog;
  }
  return {
    ...tombstones.reduce(applyTombstone, catalog),
    cursors: {
      ...catalog.cursors,
      tombstones: advanceCursor(catalog.cursors.tombstones, tombstones),
    },
  };
}

/** Returns the name of the event's bar, or its free-text venue when it has no listed bar. */
export function getVenueName({ bars }: Catalog, { barId, venueText }: CatalogEvent): string | null {
  const bar = barId === null ? undefined : bars.get(barId);
  return bar?.name ?? venueText;
}
