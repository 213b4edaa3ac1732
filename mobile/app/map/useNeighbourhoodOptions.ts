import { compareStrings, getCoverUrlsByNeighbourhoodId } from '@bramble/core';
import { useMemo } from 'react';

import { useCatalogItems } from '../../lib/hooks/useCatalog';
import { useProfile } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';

interface NeighbourhoodOption {
  /** Null for "All London". */
  id: string | null;
  name: string;
  barCount: number;
  photoUrl: string | undefined;
  isHome: boolean;
}

/** "All London", then the member's home neighbourhood, then the others by name. */
export function useNeighbourhoodOptions(): NeighbourhoodOption[] {
  const bars = useCatalogItems('bars');
  const neighbourhoods = useCatalogItems('neighbourhoods');
  const homeId = useProfile()?.homeNeighbourhoodId;

  return useMemo(() => {
    const photoUrls = getCoverUrlsByNeighbourhoodId(bars);
    const options = neighbourhoods
      .map(({ id, name, barCount }) => ({
        id,
        name,
        barCount,
        photoUrl: photoUrls.get(id),
        isHome: id === homeId,
      }))
      .sort((a, b) => Number(b.isHome) - Number(a.isHome) || compareStrings(a.name, b.name));
    const allLondon = {
      id: null,
      name: translate('map.allLondon'),
      barCount: bars.length,
      photoUrl: undefined,
      isHome: false,
    };
    return [allLondon, ...options];
  }, [bars, neighbourhoods, homeId]);
}
