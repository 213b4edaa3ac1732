import { compareStrings, sortBars, type Bar } from '@bramble/core';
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

/** Returns the first photo of the top-rated bar with photos in each neighbourhood. */
function getPhotoUrlsByNeighbourhood(bars: Bar[]): Map<string, string | undefined> {
  const photoUrls = new Map<string, string | undefined>();
  for (const { bar } of sortBars(bars, null)) {
    photoUrls.set(bar.neighbourhoodId, photoUrls.get(bar.neighbourhoodId) ?? bar.photoUrls[0]);
  }
  return photoUrls;
}

/** "All London", then the member's home neighbourhood, then the others by name. */
export function useNeighbourhoodOptions(): NeighbourhoodOption[] {
  const bars = useCatalogItems('bars');
  const neighbourhoods = useCatalogItems('neighbourhoods');
  const homeId = useProfile()?.homeNeighbourhoodId;

  return useMemo(() => {
    const photoUrls = getPhotoUrlsByNeighbourhood(bars);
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
