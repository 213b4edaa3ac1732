import { createBarSearch, findBars, getLondonTime, type Bar, type Outcode } from '@bramble/core';
import { useDeferredValue, useMemo } from 'react';

import { useCatalogItems } from '../../lib/hooks/useCatalog';
import { useUserPosition } from '../../lib/hooks/useDevice';
import { useSavedBarIds } from '../../lib/hooks/useMember';
import { useAppStore } from '../../lib/hooks/useRuntime';
import type { BarSearchState } from '../../lib/stores';

// These replace the inputs of a filter that is off. Otherwise each clock tick and each Save would
// repeat the search and send every pin to the map again.
const UNUSED_BAR_IDS: ReadonlySet<string> = new Set();
const UNUSED_LONDON_TIME = getLondonTime(new Date(0));

export interface BarResults {
  /** The query and filters that produced these results. A new object for each change. */
  criteria: BarSearchState;
  bars: Bar[];
  outcode: Outcode | null;
  /** Why bars is empty, when it is. */
  emptyReason: 'noBars' | 'unknownPostcode' | 'noMatches';
}

export function useBarResults(): BarResults {
  const allBars = useCatalogItems('bars');
  // Deferred, so that typing never waits for the pins and the list.
  const criteria = useDeferredValue(useAppStore('barSearch', (search) => search));
  const { isSavedOnly, isOpenNow } = criteria.filters;
  const memberBarIds = useSavedBarIds();
  const savedBarIds = isSavedOnly ? memberBarIds : UNUSED_BAR_IDS;
  const londonTime = useAppStore('clock', (clock) =>
    isOpenNow ? clock.londonTime : UNUSED_LONDON_TIME,
  );
  const userPosition = useUserPosition();
  const search = useMemo(() => createBarSearch(allBars), [allBars]);

  return useMemo(() => {
    const { results, outcode, isUnknownPostcode } = findBars({
      ...criteria,
      bars: allBars,
      search,
      savedBarIds,
      londonTime,
      userPosition,
    });
    const mismatchReason = isUnknownPostcode ? 'unknownPostcode' : 'noMatches';
    return {
      criteria,
      bars: results.map(({ bar }) => bar),
      outcode,
      emptyReason: allBars.length === 0 ? 'noBars' : mismatchReason,
    };
  }, [criteria, allBars, search, savedBarIds, londonTime, userPosition]);
}
