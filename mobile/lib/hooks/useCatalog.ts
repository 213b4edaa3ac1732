import type { Bar, CatalogCollection, Neighbourhood } from '@bramble/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLoadStatus, type LoadStatus } from './useLoadStatus';
import { useAppStore } from './useRuntime';
import type { CatalogItems } from '../api/catalog';
import type { ItemMaps } from '../sync/catalog/catalog';

export function useCatalogStatus(): LoadStatus {
  const isLoaded = useAppStore('catalog', ({ fullFetchAt }) => fullFetchAt !== null);
  const hasFailed = useAppStore('connection', ({ serverStatus }) => serverStatus === 'failing');
  return useLoadStatus({ isLoaded, hasFailed });
}

/** The published items of one collection, in no particular order. */
export function useCatalogItems<Name extends CatalogCollection>(name: Name): CatalogItems[Name][] {
  const itemsById = useAppStore('catalog', (catalog: ItemMaps) => catalog[name]);
  return useMemo(() => [...itemsById.values()], [itemsById]);
}

export function useBar(barId: string | null): Bar | undefined {
  return useAppStore('catalog', ({ bars }) => (barId === null ? undefined : bars.get(barId)));
}

/** The published bars among barIds, in the same order. Changes to other bars do not re-render. */
export function usePublishedBars(barIds: Iterable<string>): Bar[] {
  return useAppStore(
    'catalog',
    useShallow(({ bars }) => [...barIds].flatMap((barId) => bars.get(barId) ?? [])),
  );
}

export function useNeighbourhood(neighbourhoodId: string | null): Neighbourhood | undefined {
  return useAppStore('catalog', ({ neighbourhoods }) =>
    neighbourhoodId === null ? undefined : neighbourhoods.get(neighbourhoodId),
  );
}
