import type { CameraStop, MapState } from '@rnmapbox/maps';

import { fromPosition, toPosition } from './mapFeatures';
import { BOUNDS_MARGIN_PT } from './mapOptions';
import type { MapCamera, MapInsets, MapViewport } from '../../services';

const NO_PADDING = { paddingTop: 0, paddingBottom: 0, paddingLeft: 0, paddingRight: 0 };

export function buildCameraStop(camera: MapCamera, insets: MapInsets): CameraStop {
  if ('centre' in camera) {
    // Mapbox retains the padding of a centred stop, and would add it to the next bounds fit.
    return {
      centerCoordinate: toPosition(camera.centre),
      zoomLevel: camera.zoomLevel,
      padding: NO_PADDING,
    };
  }
  const { boundsNE, boundsSW } = camera.bounds;
  return {
    bounds: { ne: toPosition(boundsNE), sw: toPosition(boundsSW) },
    padding: {
      paddingTop: insets.top + BOUNDS_MARGIN_PT,
      paddingBottom: insets.bottom + BOUNDS_MARGIN_PT,
      paddingLeft: BOUNDS_MARGIN_PT,
      paddingRight: BOUNDS_MARGIN_PT,
    },
  };
}

export function toViewport({ properties }: MapState): MapViewport {
  return {
    centre: fromPosition(properties.center),
    boundsNE: fromPosition(properties.bounds.ne),
    boundsSW: fromPosition(properties.bounds.sw),
  };
}
