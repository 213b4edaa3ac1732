import type { CameraStop, MapState } from '@rnmapbox/maps';

import { fromPosition, toPosition } from './mapFeatures';
import { BOUNDS_MARGIN_POINTS } from './mapOptions';
import type { MapCamera, MapInsets, MapViewport } from '../../services';

export function buildCameraStop(camera: MapCamera, insets: MapInsets): CameraStop {
  const margin = 'bounds' in camera ? BOUNDS_MARGIN_POINTS : 0;
  const padding = {
    paddingTop: insets.top + margin,
    paddingBottom: insets.bottom + margin,
    paddingLeft: margin,
    paddingRight: margin,
  };
  if ('bounds' in camera) {
    const { boundsNE, boundsSW } = camera.bounds;
    return { bounds: { ne: toPosition(boundsNE), sw: toPosition(boundsSW) }, padding };
  }
  return { centerCoordinate: toPosition(camera.centre), zoomLevel: camera.zoomLevel, padding };
}

export function toViewport({ properties }: MapState): MapViewport {
  return {
    centre: fromPosition(properties.center),
    boundsNE: fromPosition(properties.bounds.ne),
    boundsSW: fromPosition(properties.bounds.sw),
  };
}
