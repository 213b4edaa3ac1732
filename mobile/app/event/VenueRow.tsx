import type { CatalogEvent } from '@bramble/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { useBar, useCatalogStatus, useNeighbourhood } from '../../lib/hooks/useCatalog';
import { useDistanceText } from '../../lib/hooks/useDistance';
import { joinDetails, translate } from '../../lib/i18n';
import { useOpenBar } from '../../lib/navigation/useOpenBar';

interface VenueRowProps {
  event: CatalogEvent;
}

/** Links to the event's bar. Without a listed bar, it shows the free-text venue. */
export function VenueRow({ event }: VenueRowProps): ReactNode {
  const openBar = useOpenBar();
  const isCatalogReady = useCatalogStatus() === 'ready';
  const bar = useBar(event.barId);
  const neighbourhood = useNeighbourhood(bar?.neighbourhoodId ?? null);
  const distanceText = useDistanceText(bar);

  if (bar === undefined) {
    // A linked event can load before the first catalog sync, when a missing bar may still be listed.
    const fallback = translate(isCatalogReady ? 'events.detail.unlistedVenue' : 'common.loading');
    return <ListRow icon={MapPin} title={event.venueText ?? fallback} />;
  }
  return (
    <ListRow
      icon={MapPin}
      title={bar.name}
      subtitle={joinDetails([neighbourhood?.name, distanceText])}
      onPress={() => openBar(bar.id)}
    />
  );
}
