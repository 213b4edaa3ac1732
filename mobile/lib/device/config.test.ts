import { Platform } from 'react-native';

import { parseConfig } from './config';

function buildEnvironment(overrides = {}) {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
    EXPO_PUBLIC_CONTACT_EMAIL: 'contact@example.com',
    ...overrides,
  };
}

test('parseConfig needs only the Firebase options and the contact email', () => {
  expect(parseConfig(buildEnvironment())).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'project-id' },
    contactEmail: 'contact@example.com',
    mapboxToken: null,
    googleClientId: null,
  });
});

test('parseConfig names every missing variable in one error', () => {
  expect(() => parseConfig({ EXPO_PUBLIC_CONTACT_EMAIL: ' ' })).toThrow(
    new Error(
      [
        'Invalid configuration; see mobile/.env.example:',
        'EXPO_PUBLIC_FIREBASE_API_KEY is not set',
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set',
        'EXPO_PUBLIC_CONTACT_EMAIL is not set',
      ].join('\n'),
    ),
  );
});

test.each([
  ['EXPO_PUBLIC_CONTACT_EMAIL', 'example.com', 'EXPO_PUBLIC_CONTACT_EMAIL is not an email address'],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', 'sk.token', 'EXPO_PUBLIC_MAPBOX_TOKEN is not a public token'],
])('parseConfig rejects %s=%s', (name, value, expectedMessage) => {
  expect(() => parseConfig(buildEnvironment({ [name]: value }))).toThrow(expectedMessage);
});

test('parseConfig treats an empty optional variable as unset', () => {
  const config = parseConfig(buildEnvironment({ EXPO_PUBLIC_MAPBOX_TOKEN: '' }));

  expect(config.mapboxToken).toBeNull();
});

test('parseConfig selects the Google client id of the platform', () => {
  const environment = buildEnvironment({
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  });

  expect(parseConfig(environment).googleClientId).toBe(
    Platform.select({ ios: 'ios-client', android: 'android-client' }),
  );
});
