import type L from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getViewport, moveCamera } from './camera';
import { addClusteredPins } from './clusteredPins';
import { createLabelMarker, createRouteLayer, createSelectedMarker } from './markers';
import {
  buildPinFeatures,
  getCoincidentPinIds,
} from '../../../../mobile/lib/device/map/mapFeatures';
import { NO_INSETS } from '../../../../mobile/lib/device/map/mapOptions';
import { translate } from '../../../../mobile/lib/i18n';
import { ZOOM_LEVELS } from '../../../../mobile/lib/mapZoom';
import type { MapCamera, MapPin, MapViewProps } from '../../../../mobile/lib/services';

interface MapContentProps extends MapViewProps {
  map: L.Map;
}

/** Returns the function that removes layer again. */
function addLayer(map: L.Map, layer: L.Layer): () => void {
  layer.addTo(map);
  return () => layer.remove();
}

/** Applies the camera, pins and route to map. Leaflet owns their elements, so this renders none. */
export function MapContent({
  map,
  camera,
  insets = NO_INSETS,
  pins,
  selectedPin,
  routeStops,
  userPosition,
  onPinsPress,
  onViewportChange,
}: MapContentProps): null {
  const hasCameraRef = useRef(false);
  const selectedPinId = selectedPin?.id;

  const reportViewport = useEffectEvent(() => onViewportChange?.(getViewport(map, insets)));
  const reportPins = useEffectEvent((pinIds: string[]) => onPinsPress?.(pinIds));
  const applyCamera = useEffectEvent((nextCamera: MapCamera) => {
    const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
    moveCamera(map, nextCamera, insets, hasCameraRef.current && !isMotionReduced);
    hasCameraRef.current = true;
  });
  const handleSelectedPinPress = useEffectEvent((pin: MapPin) => {
    applyCamera({ centre: pin, zoomLevel: ZOOM_LEVELS.building });
    onPinsPress?.(getCoincidentPinIds(pin, pins));
  });

  useEffect(() => {
    const handlers = { moveend: () => reportViewport() };
    map.on(handlers);
    return () => {
      map.off(handlers);
    };
  }, [map]);

  useEffect(() => applyCamera(camera), [camera]);

  useEffect(
    () =>
      addClusteredPins(map, buildPinFeatures(pins ?? [], selectedPinId).features, {
        onPinsPress: (pinIds) => reportPins(pinIds),
        onClusterExpand: (nextCamera) => applyCamera(nextCamera),
      }),
    [map, pins, selectedPinId],
  );

  useEffect(() => {
    if (selectedPin) {
      const label = translate('device.selectedPin', { name: selectedPin.name });
      return addLayer(
        map,
        createSelectedMarker(selectedPin, label, () => handleSelectedPinPress(selectedPin)),
      );
    }
  }, [map, selectedPin]);

  useEffect(() => {
    if (routeStops) {
      return addLayer(map, createRouteLayer(routeStops));
    }
  }, [map, routeStops]);

  useEffect(() => {
    if (userPosition) {
      return addLayer(
        map,
        createLabelMarker(userPosition, { className: 'userDot', pane: 'shadowPane' }),
      );
    }
  }, [map, userPosition]);

  return null;
}
