import { findNeighbourhoodAt, getBoundsOfPoints } from './bounds';
import { buildNeighbourhood } from '../../../tests/support/builders';

describe('getBoundsOfPoints', () => {
  test('returns the extremes of each axis', () => {
    const points = [
      { lat: 51.5, lng: -0.2 },
      { lat: 51.6, lng: -0.1 },
      { lat: 51.4, lng: 0.1 },
    ];

    expect(getBoundsOfPoints(points)).toEqual({
      boundsNE: { lat: 51.6, lng: 0.1 },
      boundsSW: { lat: 51.4, lng: -0.2 },
    });
  });

  test('returns null for no points', () => {
    expect(getBoundsOfPoints([])).toBeNull();
  });
});

describe('findNeighbourhoodAt', () => {
  function buildNeighbourhoodBetween(id, southLat, northLat) {
    return buildNeighbourhood({
      id,
      boundsSW: { lat: southLat, lng: -0.2 },
      boundsNE: { lat: northLat, lng: 0 },
    });
  }

  const neighbourhoods = [
    buildNeighbourhoodBetween('large', 51.4, 51.5),
    buildNeighbourhoodBetween('nested', 51.41, 51.42),
    buildNeighbourhoodBetween('small', 51.51, 51.52),
  ];

  test.each([
    ['containing bounds over a nearer centre', 51.499, 'large'],
    ['the nearer centre where bounds overlap', 51.415, 'nested'],
    ['the nearest edge over a nearer centre', 51.502, 'large'],
    ['the nearest bounds for a distant position', 51.6, 'small'],
  ])('selects %s', (_, lat, expectedId) => {
    expect(findNeighbourhoodAt({ lat, lng: -0.1 }, neighbourhoods).id).toBe(expectedId);
  });

  test('returns null for no neighbourhoods', () => {
    expect(findNeighbourhoodAt({ lat: 51.5, lng: -0.1 }, [])).toBeNull();
  });
});
