import { barSchema, eventSchema, instantSchema, neighbourhoodSchema } from '@bramble/core';
import { z } from 'zod';

import { EMPTY_CATALOG, indexCatalogLists, type Catalog } from './catalog';
import type { KeyValueStorage } from '../../services';
import { createChunkedStorage } from '../../storage/chunkedStorage';
import { createStoredValue } from '../../storage/storedValue';

const storedCatalogSchema = z.object({
  bars: z.array(barSchema),
  events: z.array(eventSchema),
  neighbourhoods: z.array(neighbourhoodSchema),
  cursors: z.object({
    bars: instantSchema,
    events: instantSchema,
    neighbourhoods: instantSchema,
    tombstones: instantSchema,
  }),
  fullFetchAt: instantSchema.nullable(),
});

interface CatalogCache {
  /** Resolves to the empty catalog when the cache is absent or unreadable. */
  read: () => Promise<Catalog>;
  write: (catalog: Catalog) => Promise<void>;
}

/** Items and cursors are one stored value, so a cursor is never ahead of its data. */
export function createCatalogCache(storage: KeyValueStorage): CatalogCache {
  const storedCatalog = createStoredValue({
    storage: createChunkedStorage(storage),
    key: 'catalog',
    formatVersion: 1,
    // The launch waits for this parse, which is several times faster when compiled.
    schema: z.compile(storedCatalogSchema),
  });
  return {
    async read() {
      const stored = await storedCatalog.read();
      return stored === null ? EMPTY_CATALOG : { ...stored, ...indexCatalogLists(stored) };
    },
    write: (catalog) =>
      storedCatalog.write({
        ...catalog,
        bars: [...catalog.bars.values()],
        events: [...catalog.events.values()],
        neighbourhoods: [...catalog.neighbourhoods.values()],
      }),
  };
}
