import type { Bar, CatalogCollection, Neighbourhood } from '@bramble/core';
import { useMemo } from 'react';

import { useIsOffline } from './useDevice';
import { useAppStore } from './useRuntime';
import type { CatalogItems } from '../api/catalog';
import type { ItemMaps } from '../sync/catalog/catalog';

/** "offline" and "error" occur only while nothing is cached. */
export function useCatalogStatus(): 'ready' | 'loading' | 'offline' | 'error' {
  const isLoaded = useAppStore('catalog', ({ fullFetchAt }) => fullFetchAt !== null);
  const isFailing = useAppStore('connection', ({ serverStatus }) => serverStatus === 'failing');
  const isOffline = useIsOffline();
  if (isLoaded) {
    return 'ready';
  }
  if (isOffline) {
    return 'offline';
  }
  return isFailing ? 'error' : 'loading';
}

/** The published items of one collection, in no particular order. */
export function useCatalogItems<Name extends CatalogCollection>(name: Name): CatalogItems[Name][] {
  const itemsById = useAppStore('catalog', (catalog: ItemMaps) => catalog[name]);
  return useMemo(() => [...itemsById.values()], [itemsById]);
}

export function useBar(barId: string | null): Bar | undefined {
  return useAppStore('catalog', ({ bars }) => (barId === null ? undefined : bars.get(barId)));
}

export function useNeighbourhood(neighbourhoodId: string | null): Neighbourhood | undefined {
  return useAppStore('catalog', ({ neighbourhoods }) =>
    neighbourhoodId === null ? undefined : neighbourhoods.get(neighbourhoodId),
  );
}
