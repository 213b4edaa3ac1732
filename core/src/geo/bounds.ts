import { getDistanceKm } from './distance';
import type { Bounds, LatLng } from './london';

/** Returns the smallest bounds that contain every point, or null when points is empty. */
export function getBoundsOfPoints(points: readonly LatLng[]): Bounds | null {
  if (points.length === 0) {
    return null;
  }
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return {
    boundsNE: { lat: Math.max(...lats), lng: Math.max(...lngs) },
    boundsSW: { lat: Math.min(...lats), lng: Math.min(...lngs) },
  };
}

function getBoundsCentre({ boundsNE, boundsSW }: Bounds): LatLng {
  return { lat: (boundsNE.lat + boundsSW.lat) / 2, lng: (boundsNE.lng + boundsSW.lng) / 2 };
}

function clampToBounds({ lat, lng }: LatLng, { boundsNE, boundsSW }: Bounds): LatLng {
  return {
    lat: Math.min(Math.max(lat, boundsSW.lat), boundsNE.lat),
    lng: Math.min(Math.max(lng, boundsSW.lng), boundsNE.lng),
  };
}

/**
 * Returns the neighbourhood whose bounds contain position, otherwise the one whose bounds are
 * nearest. Where bounds overlap, the nearest centre decides. Null when neighbourhoods is empty.
 */
export function findNeighbourhoodAt<Area extends Bounds>(
  position: LatLng,
  neighbourhoods: readonly Area[],
): Area | null {
  const candidates = neighbourhoods.map((neighbourhood) => ({
    neighbourhood,
    boundsDistanceKm: getDistanceKm(position, clampToBounds(position, neighbourhood)),
    centreDistanceKm: getDistanceKm(position, getBoundsCentre(neighbourhood)),
  }));
  candidates.sort(
    (a, b) => a.boundsDistanceKm - b.boundsDistanceKm || a.centreDistanceKm - b.centreDistanceKm,
  );
  return candidates[0]?.neighbourhood ?? null;
}
