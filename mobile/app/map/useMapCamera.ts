import { CENTRAL_LONDON, type LatLng, type Neighbourhood } from '@bramble/core';
import { useState } from 'react';

import type { BarResults } from './useBarResults';
import { useNeighbourhood } from '../../lib/hooks/useCatalog';
import { useUserPosition } from '../../lib/hooks/useDevice';
import { ZOOM_LEVELS } from '../../lib/mapZoom';
import type { MapCamera } from '../../lib/services';

/** What the map should show. The camera moves only when key changes. */
interface MapFocus {
  key: string;
  camera: MapCamera;
}

function buildAnimatedCamera({ lat, lng }: LatLng, zoomLevel: number): MapCamera {
  return { centre: { lat, lng }, zoomLevel, isAnimated: true };
}

function getMapFocus(
  { criteria, bars, outcode }: BarResults,
  neighbourhood: Neighbourhood | undefined,
  userPosition: LatLng | null,
): MapFocus {
  const [firstBar] = bars;
  if (outcode !== null) {
    return {
      key: `outcode:${outcode.outcode}`,
      camera: buildAnimatedCamera(outcode, ZOOM_LEVELS.district),
    };
  }
  if (criteria.query.trim() !== '' && firstBar !== undefined) {
    return { key: `bar:${firstBar.id}`, camera: buildAnimatedCamera(firstBar, ZOOM_LEVELS.street) };
  }
  if (neighbourhood !== undefined) {
    const { id, boundsNE, boundsSW } = neighbourhood;
    return { key: `neighbourhood:${id}`, camera: { bounds: { boundsNE, boundsSW } } };
  }
  if (userPosition !== null) {
    return { key: 'user', camera: { centre: userPosition, zoomLevel: ZOOM_LEVELS.street } };
  }
  return {
    key: 'centralLondon',
    camera: { centre: CENTRAL_LONDON, zoomLevel: ZOOM_LEVELS.centralLondon },
  };
}

/** The camera follows the search. A later position fix or a catalog change does not move it. */
export function useMapCamera(results: BarResults): {
  camera: MapCamera;
  centreCamera: (position: LatLng) => void;
} {
  const neighbourhood = useNeighbourhood(results.criteria.filters.neighbourhoodId);
  const userPosition = useUserPosition();
  const focus = getMapFocus(results, neighbourhood, userPosition);
  const [appliedFocus, setAppliedFocus] = useState(focus);
  if (appliedFocus.key !== focus.key) {
    setAppliedFocus(focus);
  }
  return {
    camera: appliedFocus.camera,
    centreCamera: (position) =>
      setAppliedFocus({
        key: focus.key,
        camera: buildAnimatedCamera(position, ZOOM_LEVELS.street),
      }),
  };
}
