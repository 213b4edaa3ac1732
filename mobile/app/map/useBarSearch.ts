import { EMPTY_BAR_FILTERS, type BarFilters } from '@bramble/core';

import { useAppStore, useRuntime } from '../../lib/hooks/useRuntime';
import type { BarSearchState } from '../../lib/stores';

interface BarSearchControls extends BarSearchState {
  /** The number of choices made in the Filters sheet. */
  sheetFilterCount: number;
  /** True when the query or any filter other than the neighbourhood is set. */
  isRefined: boolean;
  setQuery: (query: string) => void;
  updateFilters: (changes: Partial<BarFilters>) => void;
  clearSearch: () => void;
}

/** The query and the filters that the map, the list and Neighbourhoods share. */
export function useBarSearch(): BarSearchControls {
  const { setState } = useRuntime().stores.barSearch;
  const { query, filters } = useAppStore('barSearch', (search) => search);
  const sheetFilterCount =
    filters.priceLevels.length + filters.tags.length + (filters.isOpenAfterMidnight ? 1 : 0);
  return {
    query,
    filters,
    sheetFilterCount,
    isRefined:
      query.trim() !== '' || filters.isOpenNow || filters.isSavedOnly || sheetFilterCount > 0,
    setQuery: (newQuery) => setState({ query: newQuery }),
    updateFilters: (changes) =>
      setState((search) => ({ filters: { ...search.filters, ...changes } })),
    clearSearch: () => setState({ query: '', filters: EMPTY_BAR_FILTERS }),
  };
}
