import type { Bar } from '@bramble/core';

import { usePublishedBars } from '../../lib/hooks/useCatalog';
import { useAppStore } from '../../lib/hooks/useRuntime';

/** The member's saved bars that are published, most recently saved first. */
export function useSavedBars(): Bar[] {
  const savedBars = useAppStore('member', ({ data }) => data.savedBars);
  const newestFirst = [...savedBars].sort((a, b) => b.savedAt.getTime() - a.savedAt.getTime());
  return usePublishedBars(newestFirst.map(({ barId }) => barId));
}
