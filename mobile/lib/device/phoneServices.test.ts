import '@rnmapbox/maps/setup-jest';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { NativeModules, Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { MapboxMapView } from './map/MapboxMapView';
import { createPhoneServices } from './phoneServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
}));
// Jest loads the Node build of firebase/auth, which lacks getReactNativePersistence.
jest.mock('firebase/auth', () => {
  const auth = jest.requireActual('firebase/auth');
  return { ...auth, getReactNativePersistence: jest.fn(() => auth.inMemoryPersistence) };
});

const CONFIG = {
  firebaseOptions: { apiKey: 'api-key', projectId: 'demo-project' },
  contactEmail: 'contact@example.com',
  mapboxToken: null,
  googleClientId: null,
};

beforeEach(() => jest.clearAllMocks());
afterEach(() => deleteApp(getApp()));

test('functions are called in the London region of the configured project', () => {
  const { functions } = createPhoneServices(CONFIG).firebase;

  expect(functions.app.options.projectId).toBe('demo-project');
  expect(functions.region).toBe('europe-west2');
});

test('the auth session persists in AsyncStorage', () => {
  createPhoneServices(CONFIG);

  expect(getReactNativePersistence).toHaveBeenCalledWith(AsyncStorage);
});

test.each([
  [null, null],
  ['pk.token', MapboxMapView],
])('mapboxToken %p gives MapView %p', (mapboxToken, expected) => {
  expect(createPhoneServices({ ...CONFIG, mapboxToken }).MapView).toBe(expected);
});

test('Mapbox starts with mapboxToken and without telemetry', async () => {
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;

  createPhoneServices({ ...CONFIG, mapboxToken: 'pk.token' });

  expect(setAccessToken).toHaveBeenCalledWith('pk.token');
  await waitFor(() => expect(setTelemetryEnabled).toHaveBeenCalledWith(false));
});

test.each([
  [null, null],
  ['client-id', { requestCredential: expect.any(Function) }],
])('providerSignIn follows googleClientId %p', (googleClientId, expected) => {
  expect(createPhoneServices({ ...CONFIG, googleClientId }).providerSignIn).toEqual(expected);
});

test('DateTimePicker is the picker of the platform', () => {
  expect(createPhoneServices(CONFIG).DateTimePicker).toBe(
    Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
  );
});
