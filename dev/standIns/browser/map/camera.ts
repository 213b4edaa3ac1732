import type { LatLng } from '@bramble/core';
import L from 'leaflet';

import {
  BOUNDS_MARGIN_PT,
  CAMERA_ANIMATION_MS,
} from '../../../../mobile/lib/device/map/mapOptions';
import type { MapCamera, MapInsets, MapViewport } from '../../../../mobile/lib/services';

/** Leaflet's tiles are half the size of Mapbox's, so the same scale is one level higher. */
export const LEAFLET_ZOOM_OFFSET = 1;

export function moveCamera(
  map: L.Map,
  camera: MapCamera,
  insets: MapInsets,
  isAnimated: boolean,
): void {
  const hasBounds = 'bounds' in camera;
  const points = hasBounds ? [camera.bounds.boundsSW, camera.bounds.boundsNE] : [camera.centre];
  const margin = hasBounds ? BOUNDS_MARGIN_PT : 0;
  map.flyToBounds(L.latLngBounds(points), {
    paddingTopLeft: [margin, insets.top + margin],
    paddingBottomRight: [margin, insets.bottom + margin],
    // A single point fits at every zoom, so maxZoom becomes its zoom.
    maxZoom: hasBounds ? undefined : camera.zoomLevel + LEAFLET_ZOOM_OFFSET,
    animate: isAnimated,
    duration: CAMERA_ANIMATION_MS / 1000,
  });
}

/** Returns the region of map that insets leave uncovered. */
export function getViewport(map: L.Map, insets: MapInsets): MapViewport {
  function getPositionAt(x: number, y: number): LatLng {
    const { lat, lng } = map.containerPointToLatLng([x, y]);
    return { lat, lng };
  }

  const { x: width, y: height } = map.getSize();
  const bottom = height - insets.bottom;
  return {
    centre: getPositionAt(width / 2, (insets.top + bottom) / 2),
    boundsNE: getPositionAt(width, insets.top),
    boundsSW: getPositionAt(0, bottom),
  };
}
