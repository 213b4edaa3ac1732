import { createBarSearch, findBars, type Bar, type Outcode } from '@bramble/core';
import { useDeferredValue, useMemo } from 'react';

import { useCatalogItems } from '../../lib/hooks/useCatalog';
import { useClock, useUserPosition } from '../../lib/hooks/useDevice';
import { useSavedBarIds } from '../../lib/hooks/useMember';
import { useAppStore } from '../../lib/hooks/useRuntime';
import type { BarSearchState } from '../../lib/stores';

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
  const savedBarIds = useSavedBarIds();
  const userPosition = useUserPosition();
  const { londonTime } = useClock();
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
