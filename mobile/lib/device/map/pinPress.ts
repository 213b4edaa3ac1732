import { getDistanceKm, type LatLng } from '@bramble/core';
import type { ShapeSource } from '@rnmapbox/maps';
import { z } from 'zod';

import { fromPosition } from './mapFeatures';
import { CLUSTER_MAX_ZOOM_LEVEL } from './mapOptions';
import type { MapCamera } from '../../services';

type PointFeature = GeoJSON.Feature<GeoJSON.Point>;
type PinPress = { pinIds: string[] } | { camera: MapCamera };

const pinSchema = z.object({ properties: z.object({ id: z.string() }) });
const clusterSchema = z.object({ properties: z.object({ point_count: z.number() }) });
const leavesSchema = z.object({ features: z.array(pinSchema) });

/** A press reports every feature inside its hitbox, in no useful order. */
export function findNearestFeature(
  features: GeoJSON.Feature[],
  pressPosition: LatLng,
): PointFeature | undefined {
  function getPressDistanceKm({ geometry }: PointFeature): number {
    return getDistanceKm(pressPosition, fromPosition(geometry.coordinates));
  }

  return features
    .filter((feature): feature is PointFeature => feature.geometry.type === 'Point')
    .sort((first, second) => getPressDistanceKm(first) - getPressDistanceKm(second))[0];
}

/** Returns the camera that splits a cluster or, when zooming cannot split feature, its pin ids. */
export async function resolvePinPress(
  source: ShapeSource,
  feature: PointFeature,
): Promise<PinPress> {
  const cluster = clusterSchema.safeParse(feature);
  if (!cluster.success) {
    return { pinIds: [pinSchema.parse(feature).properties.id] };
  }
  const zoomLevel = await source.getClusterExpansionZoom(feature);
  if (zoomLevel <= CLUSTER_MAX_ZOOM_LEVEL) {
    return { camera: { centre: fromPosition(feature.geometry.coordinates), zoomLevel } };
  }
  const leaves = leavesSchema.parse(
    await source.getClusterLeaves(feature, cluster.data.properties.point_count, 0),
  );
  return { pinIds: leaves.features.map((leaf) => leaf.properties.id) };
}
