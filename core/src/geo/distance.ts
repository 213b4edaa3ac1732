import { CENTRAL_LONDON, type LatLng } from './london';
import type { DistanceUnit } from '../schemas/profile';
import { MINUTES_PER_HOUR } from '../time/units';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MILES_PER_KM = 0.621371;
const NEAR_LONDON_RADIUS_KM = 50;
const WALKING_SPEED_KM_PER_HOUR = 4.8;
/** The ratio of the distance along streets to the straight-line distance. */
const DETOUR_FACTOR = 1.3;
const MILE_REGION_CODES = ['GB', 'US'];

/** Returns the haversine distance. */
export function getDistanceKm(origin: LatLng, destination: LatLng): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const destinationLat = destination.lat * RADIANS_PER_DEGREE;
  const lngDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) * Math.cos(destinationLat) * Math.sin(lngDelta / 2) ** 2;
  // Rounding can take haversine above 1 for antipodal points.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the distance to one decimal place, such as "1.0 mi", or "< 0.1 mi" below 0.05. */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = unit === 'mi' ? distanceKm * MILES_PER_KM : distanceKm;
  const roundedDistance = Math.round(distance * 10) / 10;
  return roundedDistance === 0 ? `< 0.1 ${unit}` : `${roundedDistance.toFixed(1)} ${unit}`;
}

/** Returns the walking time for a straight-line distanceKm in whole minutes, at least 1. */
export function getWalkingMinutes(distanceKm: number): number {
  const walkingHours = (distanceKm * DETOUR_FACTOR) / WALKING_SPEED_KM_PER_HOUR;
  return Math.max(1, Math.round(walkingHours * MINUTES_PER_HOUR));
}

export function isNearLondon(position: LatLng): boolean {
  return getDistanceKm(CENTRAL_LONDON, position) <= NEAR_LONDON_RADIUS_KM;
}

export function getDefaultDistanceUnit(regionCode: string | null): DistanceUnit {
  return regionCode !== null && MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km';
}
