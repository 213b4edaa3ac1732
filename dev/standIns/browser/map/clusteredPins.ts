import L from 'leaflet';
import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';

import { LEAFLET_ZOOM_OFFSET } from './camera';
import { createButtonMarker, createTextElement } from './markers';
import { fromPosition, type PinProperties } from '../../../../mobile/lib/device/map/mapFeatures';
import {
  CLUSTER_RADIUS_PT,
  CLUSTER_MAX_ZOOM_LEVEL,
} from '../../../../mobile/lib/device/map/mapOptions';
import type { MapCamera } from '../../../../mobile/lib/services';

const WORLD_BBOX: GeoJSON.BBox = [-180, -85, 180, 85];

interface PinHandlers {
  onPinsPress: (pinIds: string[]) => void;
  onClusterExpand: (camera: MapCamera) => void;
}

/** Draws features on map, clustered again after each zoom. Returns the function that removes them. */
export function addClusteredPins(
  map: L.Map,
  features: PointFeature<PinProperties>[],
  { onPinsPress, onClusterExpand }: PinHandlers,
): () => void {
  const clusterIndex = new Supercluster<PinProperties, object>({
    radius: CLUSTER_RADIUS_PT,
    maxZoom: CLUSTER_MAX_ZOOM_LEVEL,
  }).load(features);
  const markerGroup = L.layerGroup().addTo(map);

  function handleClusterPress({ geometry, properties }: ClusterFeature<object>): void {
    const zoomLevel = clusterIndex.getClusterExpansionZoom(properties.cluster_id);
    if (zoomLevel <= CLUSTER_MAX_ZOOM_LEVEL) {
      onClusterExpand({ centre: fromPosition(geometry.coordinates), zoomLevel });
      return;
    }
    const leaves = clusterIndex.getLeaves(properties.cluster_id, properties.point_count);
    onPinsPress(leaves.map((leaf) => leaf.properties.id));
  }

  function createMarker(feature: ClusterFeature<object> | PointFeature<PinProperties>): L.Marker {
    const { geometry, properties } = feature;
    const position = fromPosition(geometry.coordinates);
    if ('cluster' in properties) {
      return createButtonMarker(position, {
        className: 'cluster',
        label: `Group of ${properties.point_count} bars`,
        content: createTextElement(String(properties.point_count_abbreviated)),
        onPress: () => handleClusterPress({ ...feature, properties }),
      });
    }
    return createButtonMarker(position, {
      className: properties.isSaved ? 'pin savedPin' : 'pin',
      label: `${properties.isSaved ? 'Saved pin' : 'Pin'}: ${properties.name}`,
      onPress: () => onPinsPress([properties.id]),
    });
  }

  function drawMarkers(): void {
    markerGroup.clearLayers();
    for (const feature of clusterIndex.getClusters(
      WORLD_BBOX,
      map.getZoom() - LEAFLET_ZOOM_OFFSET,
    )) {
      markerGroup.addLayer(createMarker(feature));
    }
  }

  drawMarkers();
  map.on('zoomend', drawMarkers);
  return () => {
    map.off('zoomend', drawMarkers);
    markerGroup.remove();
  };
}
