import type { Bar } from '@bramble/core';
import { useMemo } from 'react';

import { useAppStore } from '../../lib/hooks/useRuntime';

/** The member's saved bars that are published, most recently saved first. */
export function useSavedBars(): Bar[] {
  const savedBars = useAppStore('member', ({ data }) => data.savedBars);
  const barsById = useAppStore('catalog', ({ bars }) => bars);
  return useMemo(
    () =>
      [...savedBars]
        .sort((a, b) => b.savedAt.getTime() - a.savedAt.getTime())
        .flatMap(({ barId }) => barsById.get(barId) ?? []),
    [savedBars, barsById],
  );
}
