import type { LatLng } from '@bramble/core';
import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { HALO_OPACITY, OUTLINE_STYLE } from './layerStyles';
import { buildPointFeature } from './mapFeatures';
import { brandColors } from '../../theme';

interface UserPositionLayersProps {
  position?: LatLng | null;
}

/** Stays mounted without a position, because Mapbox draws a layer added later above the pins. */
export function UserPositionLayers({ position }: UserPositionLayersProps): ReactElement {
  const features = position ? [buildPointFeature(position, {})] : [];
  return (
    <ShapeSource id="userPosition" shape={{ type: 'FeatureCollection', features }}>
      <CircleLayer
        id="userHalo"
        style={{
          circleColor: brandColors.userPosition,
          circleRadius: 22,
          circleOpacity: HALO_OPACITY,
        }}
      />
      <CircleLayer
        id="userDot"
        style={{ ...OUTLINE_STYLE, circleColor: brandColors.userPosition, circleRadius: 7 }}
      />
    </ShapeSource>
  );
}
