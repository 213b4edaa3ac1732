import type { LatLng } from '@bramble/core';
import { CircleLayer, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { type ReactElement, useMemo, useRef } from 'react';

import { HALO_OPACITY, NUMBER_STYLE } from './layerStyles';
import { buildPinFeatures } from './mapFeatures';
import { CLUSTER_RADIUS_PT, CLUSTER_MAX_ZOOM_LEVEL } from './mapOptions';
import { findNearestFeature, resolvePinPress } from './pinPress';
import barPin from '../../../assets/pins/bar.png';
import savedPin from '../../../assets/pins/saved.png';
import { runDetached } from '../../logging';
import type { MapCamera, MapViewProps } from '../../services';
import { useTheme } from '../../theme';

const PIN_IMAGES = { barPin, savedPin };
const IS_CLUSTER = ['has', 'point_count'] as const;

interface PinLayersProps extends Pick<MapViewProps, 'pins' | 'onPinsPress'> {
  selectedPinId: string | undefined;
  onClusterExpand: (camera: MapCamera) => void;
}

export function PinLayers({
  pins,
  selectedPinId,
  onPinsPress,
  onClusterExpand,
}: PinLayersProps): ReactElement {
  const { colors } = useTheme();
  const sourceRef = useRef<ShapeSource>(null);
  const shape = useMemo(() => buildPinFeatures(pins ?? [], selectedPinId), [pins, selectedPinId]);

  async function handlePress(features: GeoJSON.Feature[], pressPosition: LatLng): Promise<void> {
    const feature = findNearestFeature(features, pressPosition);
    if (!feature || !sourceRef.current) {
      return;
    }
    const press = await resolvePinPress(sourceRef.current, feature);
    if ('camera' in press) {
      onClusterExpand(press.camera);
    } else {
      onPinsPress?.(press.pinIds);
    }
  }

  return (
    <>
      <Images images={PIN_IMAGES} />
      <ShapeSource
        ref={sourceRef}
        id="pins"
        shape={shape}
        cluster
        clusterRadius={CLUSTER_RADIUS_PT}
        clusterMaxZoomLevel={CLUSTER_MAX_ZOOM_LEVEL}
        // Mapbox requires a value above clusterMaxZoomLevel.
        maxZoomLevel={CLUSTER_MAX_ZOOM_LEVEL + 1}
        onPress={({ features, coordinates }) => {
          const pressPosition = { lat: coordinates.latitude, lng: coordinates.longitude };
          runDetached('resolvePinPress', handlePress(features, pressPosition));
        }}
      >
        <CircleLayer
          id="clusterHalos"
          filter={IS_CLUSTER}
          style={{ circleColor: colors.primary, circleRadius: 26, circleOpacity: HALO_OPACITY }}
        />
        <CircleLayer
          id="clusters"
          filter={IS_CLUSTER}
          style={{ circleColor: colors.primary, circleRadius: 19 }}
        />
        <SymbolLayer
          id="clusterCounts"
          filter={IS_CLUSTER}
          style={{ ...NUMBER_STYLE, textField: ['get', 'point_count_abbreviated'] }}
        />
        <SymbolLayer
          id="barPins"
          filter={['!', IS_CLUSTER]}
          style={{
            iconImage: ['case', ['get', 'isSaved'], 'savedPin', 'barPin'],
            iconAllowOverlap: true,
          }}
        />
      </ShapeSource>
    </>
  );
}
