import { Camera, MapView, setAccessToken, setTelemetryEnabled, StyleURL } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildCameraStop, toViewport } from './mapboxCamera';
import { getCoincidentPinIds } from './mapFeatures';
import { CAMERA_ANIMATION_MS, NO_INSETS } from './mapOptions';
import { PinLayers } from './PinLayers';
import { RouteLayers } from './RouteLayers';
import { SelectedPinMarker } from './SelectedPinMarker';
import { UserPositionLayers } from './UserPositionLayers';
import { ZOOM_LEVELS } from '../../mapZoom';
import type { MapCamera, MapPin, MapViewProps } from '../../services';
import { useTheme } from '../../theme';

const LOGO_MARGIN_PT = 8;
/** Beside the logo, since the locate button covers the opposite corner. */
const ATTRIBUTION_LEFT_PT = 96;

/** Must be called before MapboxMapView mounts. */
export async function initializeMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

export function MapboxMapView({
  accessibilityLabel,
  camera,
  insets = NO_INSETS,
  pins,
  selectedPin,
  routeStops,
  userPosition,
  isInteractive = true,
  onPinsPress,
  onViewportChange,
}: MapViewProps): ReactElement {
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef<Camera>(null);

  // Camera's own props would also move the map on a change of insets, and ignore an equal target.
  function moveCamera(nextCamera: MapCamera): void {
    const isAnimated = nextCamera.isAnimated && !isMotionReduced;
    cameraRef.current?.setCamera({
      ...buildCameraStop(nextCamera, insets),
      animationMode: isAnimated ? 'easeTo' : 'none',
      animationDuration: isAnimated ? CAMERA_ANIMATION_MS : 0,
    });
  }
  const handleCameraChange = useEffectEvent(moveCamera);
  useEffect(() => handleCameraChange(camera), [camera]);

  function handleSelectedPinPress(pin: MapPin): void {
    // Zooming in uncovers the pins and clusters under the tile.
    moveCamera({ centre: pin, zoomLevel: ZOOM_LEVELS.building, isAnimated: true });
    onPinsPress?.(getCoincidentPinIds(pin, pins));
  }

  const logoBottom = insets.bottom + LOGO_MARGIN_PT;
  return (
    <MapView
      accessibilityLabel={accessibilityLabel}
      style={styles.map}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Light}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      requestDisallowInterceptTouchEvent={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: logoBottom, left: LOGO_MARGIN_PT }}
      attributionPosition={{ bottom: logoBottom, left: ATTRIBUTION_LEFT_PT }}
      onMapIdle={(state) => onViewportChange?.(toViewport(state))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={buildCameraStop(camera, insets)}
        minZoomLevel={ZOOM_LEVELS.minimum}
        maxZoomLevel={ZOOM_LEVELS.maximum}
      />
      <UserPositionLayers position={userPosition} />
      <PinLayers
        pins={pins}
        selectedPinId={selectedPin?.id}
        onPinsPress={onPinsPress}
        onClusterExpand={(clusterCamera) => moveCamera({ ...clusterCamera, isAnimated: true })}
      />
      {routeStops && <RouteLayers stops={routeStops} />}
      {selectedPin && (
        <SelectedPinMarker
          key={selectedPin.id}
          pin={selectedPin}
          onPress={() => handleSelectedPinPress(selectedPin)}
        />
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
