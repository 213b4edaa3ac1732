import {
  buildPinFeatures,
  buildRouteFeatures,
  fromPosition,
  getCoincidentPinIds,
} from './mapFeatures';

function buildPin(overrides = {}) {
  return {
    id: 'heron',
    name: 'The Copper Heron',
    lat: 51.51,
    lng: -0.13,
    photoUrl: null,
    isSaved: false,
    ...overrides,
  };
}

test('buildPinFeatures puts the longitude first', () => {
  expect(buildPinFeatures([buildPin({ isSaved: true })], undefined).features).toEqual([
    {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [-0.13, 51.51] },
      properties: { id: 'heron', name: 'The Copper Heron', isSaved: true },
    },
  ]);
});

test('buildPinFeatures omits the selected pin', () => {
  const { features } = buildPinFeatures([buildPin(), buildPin({ id: 'ledger' })], 'heron');

  expect(features).toMatchObject([{ properties: { id: 'ledger' } }]);
});

test('buildRouteFeatures numbers the stops and joins them in order', () => {
  const { features } = buildRouteFeatures([
    { lat: 51.51, lng: -0.13 },
    { lat: 51.52, lng: -0.08 },
  ]);

  expect(features).toMatchObject([
    { geometry: { coordinates: [-0.13, 51.51] }, properties: { label: '1' } },
    { geometry: { coordinates: [-0.08, 51.52] }, properties: { label: '2' } },
    {
      geometry: {
        type: 'LineString',
        coordinates: [
          [-0.13, 51.51],
          [-0.08, 51.52],
        ],
      },
    },
  ]);
});

test('buildRouteFeatures builds no line for one stop', () => {
  expect(buildRouteFeatures([{ lat: 51.51, lng: -0.13 }]).features).toMatchObject([
    { geometry: { type: 'Point' } },
  ]);
});

test('fromPosition rejects a position without a latitude', () => {
  expect(() => fromPosition([-0.13])).toThrow('position is [-0.13]; expected [lng, lat]');
});

test('getCoincidentPinIds returns the selected pin, then the others at its coordinates', () => {
  const pins = [buildPin({ id: 'upstairs' }), buildPin(), buildPin({ id: 'ledger', lng: -0.14 })];

  expect(getCoincidentPinIds(buildPin(), pins)).toEqual(['heron', 'upstairs']);
});
