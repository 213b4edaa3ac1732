import {
  formatDistance,
  getDefaultDistanceUnit,
  getDistanceKm,
  getWalkingMinutes,
  isNearLondon,
} from './distance';

test.each([
  ['identical points', { lat: 51.5, lng: 0 }, { lat: 51.5, lng: 0 }, 0],
  ['one degree of latitude', { lat: 51, lng: 0 }, { lat: 52, lng: 0 }, 111.195],
  ['London to Paris', { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 343.556],
  ['antipodal points', { lat: 51.5, lng: 0 }, { lat: -51.5, lng: 180 }, 20015.087],
])('getDistanceKm measures %s', (_, origin, destination, expected) => {
  expect(getDistanceKm(origin, destination)).toBeCloseTo(expected, 2);
});

test.each([
  [1.6, 'mi', '1.0 mi'],
  [1.6, 'km', '1.6 km'],
  [12, 'km', '12.0 km'],
  [0.05, 'km', '0.1 km'],
  [0.049, 'km', '< 0.1 km'],
  [0.08, 'mi', '< 0.1 mi'],
])('formatDistance(%d, %s) is "%s"', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});

test.each([
  [0, 1],
  [0.37, 6],
  [4.8, 78],
])('getWalkingMinutes(%d) is %i', (distanceKm, expected) => {
  expect(getWalkingMinutes(distanceKm)).toBe(expected);
});

test.each([
  [49, true, 51.948],
  [51, false, 51.966],
])('isNearLondon at %i km from the centre is %s', (_, expected, lat) => {
  expect(isNearLondon({ lat, lng: -0.1278 })).toBe(expected);
});

test.each([
  ['GB', 'mi'],
  ['US', 'mi'],
  ['FR', 'km'],
  [null, 'km'],
])('getDefaultDistanceUnit(%s) is %s', (regionCode, expected) => {
  expect(getDefaultDistanceUnit(regionCode)).toBe(expected);
});
