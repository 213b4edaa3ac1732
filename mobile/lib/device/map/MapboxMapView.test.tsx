import '@rnmapbox/maps/setup-jest';

import { Camera } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MapboxMapView } from './MapboxMapView';
import { buildPointFeature } from './mapFeatures';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const { updateCameraStop } = NativeModules.RNMBXCameraModule;
const { getClusterExpansionZoom, getClusterLeaves } = NativeModules.RNMBXShapeSourceModule;

const HERON = {
  id: 'heron',
  name: 'The Copper Heron',
  lat: 51.51,
  lng: -0.13,
  photoUrl: null,
  isSaved: false,
};
const LEDGER = { ...HERON, id: 'ledger', name: 'Violet Ledger', lng: -0.131 };
const CAMERA = { centre: { lat: 51.51, lng: -0.13 }, zoomLevel: 14 };
const CLUSTER = buildPointFeature(HERON, { cluster: true, cluster_id: 7, point_count: 2 });

function buildMap(props = {}) {
  return (
    <MapboxMapView
      accessibilityLabel="Map of bars"
      camera={CAMERA}
      pins={[HERON, LEDGER]}
      {...props}
    />
  );
}

function renderMap(props = {}) {
  render(buildMap(props));
  // MapView renders its children after its first layout.
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

async function pressFeatures(features, { lat, lng } = HERON) {
  const { onPress } = screen.UNSAFE_getByProps({ id: 'pins' }).props;
  await act(async () => onPress({ features, coordinates: { latitude: lat, longitude: lng } }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  // Mapbox addresses its native views by handle, and the test renderer creates none.
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
});

describe('camera', () => {
  test('the initial bounds fit inside the insets', () => {
    const bounds = { boundsNE: { lat: 51.53, lng: -0.07 }, boundsSW: { lat: 51.52, lng: -0.09 } };

    renderMap({ camera: { bounds }, insets: { top: 100, bottom: 200 } });

    expect(screen.UNSAFE_getByType(Camera.type).props.defaultSettings).toEqual({
      bounds: { ne: [-0.07, 51.53], sw: [-0.09, 51.52] },
      padding: { paddingTop: 132, paddingBottom: 232, paddingLeft: 32, paddingRight: 32 },
    });
  });

  test('a new camera object moves the map even when its values are equal', () => {
    renderMap();

    screen.rerender(buildMap({ camera: { ...CAMERA } }));

    expect(updateCameraStop.mock.calls).toMatchObject([[1, { zoom: 14 }]]);
  });

  test('a change of insets does not move the map', () => {
    renderMap();

    screen.rerender(buildMap({ insets: { top: 100, bottom: 200 } }));

    expect(updateCameraStop).not.toHaveBeenCalled();
  });

  test.each([
    [true, 500],
    [false, 0],
  ])('isAnimated %s moves the map in %i ms', (isAnimated, duration) => {
    renderMap();

    screen.rerender(buildMap({ camera: { ...CAMERA, isAnimated } }));

    expect(updateCameraStop.mock.calls).toMatchObject([[1, { duration }]]);
  });

  test('a centred camera has no padding', () => {
    renderMap({ insets: { top: 100, bottom: 200 } });

    expect(screen.UNSAFE_getByType(Camera.type).props.defaultSettings.padding).toMatchObject({
      paddingTop: 0,
      paddingBottom: 0,
    });
  });

  test('Reduce Motion disables the animation', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    renderMap();

    screen.rerender(buildMap({ camera: { ...CAMERA, isAnimated: true } }));

    expect(updateCameraStop.mock.calls).toMatchObject([[1, { mode: 'None', duration: 0 }]]);
  });

  test('an idle map reports its viewport', () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });

    fireEvent(screen.getByLabelText('Map of bars'), 'mapIdle', {
      properties: { center: [-0.13, 51.51], bounds: { ne: [-0.12, 51.52], sw: [-0.14, 51.5] } },
    });

    expect(onViewportChange).toHaveBeenCalledWith({
      centre: { lat: 51.51, lng: -0.13 },
      boundsNE: { lat: 51.52, lng: -0.12 },
      boundsSW: { lat: 51.5, lng: -0.14 },
    });
  });
});

describe('pins', () => {
  test('a press on several pins reports the nearest', async () => {
    const onPinsPress = jest.fn();
    renderMap({ onPinsPress });

    await pressFeatures(
      [buildPointFeature(HERON, { id: 'heron' }), buildPointFeature(LEDGER, { id: 'ledger' })],
      LEDGER,
    );

    expect(onPinsPress.mock.calls).toEqual([[['ledger']]]);
  });

  test('a press on a cluster zooms to the level that splits it', async () => {
    getClusterExpansionZoom.mockResolvedValue({ data: 18 });
    renderMap();

    await pressFeatures([CLUSTER]);

    expect(updateCameraStop.mock.calls).toMatchObject([[1, { zoom: 18 }]]);
  });

  test('a press on a cluster that no zoom level splits reports all of its pins', async () => {
    const leaves = {
      features: [{ properties: { id: 'heron' } }, { properties: { id: 'upstairs' } }],
    };
    getClusterExpansionZoom.mockResolvedValue({ data: 19 });
    getClusterLeaves.mockResolvedValue({
      data: Platform.select({ ios: leaves, android: JSON.stringify(leaves) }),
    });
    const onPinsPress = jest.fn();
    renderMap({ onPinsPress });

    await pressFeatures([CLUSTER]);

    expect(onPinsPress).toHaveBeenCalledWith(['heron', 'upstairs']);
  });

  test('a press on the selected pin zooms in on it', () => {
    renderMap({ selectedPin: HERON });

    fireEvent.press(screen.getByRole('button', { name: 'Selected pin: The Copper Heron' }));

    expect(updateCameraStop.mock.calls).toMatchObject([[1, { zoom: 16 }]]);
  });

  test('a press on the selected pin also reports the pin that it covers', () => {
    const onPinsPress = jest.fn();
    renderMap({
      pins: [HERON, LEDGER, { ...HERON, id: 'upstairs' }],
      selectedPin: HERON,
      onPinsPress,
    });

    fireEvent.press(screen.getByRole('button', { name: 'Selected pin: The Copper Heron' }));

    expect(onPinsPress).toHaveBeenCalledWith(['heron', 'upstairs']);
  });
});

describe('appearance', () => {
  test.each([
    ['light', 'mapbox://styles/mapbox/light-v10'],
    ['dark', 'mapbox://styles/mapbox/dark-v10'],
  ])('the %s theme uses the style %s', (colorScheme, expectedUrl) => {
    jest.mocked(useColorScheme).mockReturnValue(colorScheme);

    renderMap();

    expect(screen.getByLabelText('Map of bars')).toHaveProp('styleURL', expectedUrl);
  });

  test('the logo and the attribution stay above the bottom inset', () => {
    renderMap({ insets: { top: 100, bottom: 200 } });

    expect(screen.getByLabelText('Map of bars').props).toMatchObject({
      logoPosition: { bottom: 208 },
      attributionPosition: { bottom: 208 },
    });
  });

  test.each([
    ['pins', { pins: [HERON] }],
    ['route', { routeStops: [HERON] }],
    ['userPosition', { userPosition: HERON }],
  ])('the %s source receives its point', (sourceId, props) => {
    renderMap(props);

    expect(screen.UNSAFE_getByProps({ id: sourceId }).props.shape.features).toMatchObject([
      { geometry: { coordinates: [-0.13, 51.51] } },
    ]);
  });
});
