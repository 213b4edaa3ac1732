const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Keeps Node's fetch. Expo would replace it with expo/fetch, whose native module Jest lacks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Stops firebase-admin from probing for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const ESM_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'uuid',
];

const TIME_ZONES = ['Europe/London', 'America/New_York', 'Asia/Tokyo'];

function createNodeProject(displayName, testMatch) {
  return { displayName, testMatch, testEnvironment: 'node' };
}

function createTimeZoneProject(timeZone) {
  return {
    displayName: timeZone,
    testMatch: ['<rootDir>/core/**/*.timeZone.test.ts'],
    testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
  };
}

function createNativeProject(displayName, platform, testMatch) {
  const preset = platform === 'ios' ? iosPreset : androidPreset;
  return {
    preset: `jest-expo/${platform}`,
    displayName,
    testMatch,
    testEnvironment: 'node',
    // The "node" condition selects Firestore's gRPC build; the react-native one needs XMLHttpRequest.
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupNative.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{core,functions,scripts,dev}/**/*.test.ts',
      '!**/*.timeZone.test.ts',
    ]),
    ...TIME_ZONES.map(createTimeZoneProject),
    createNativeProject('ios', 'ios', ['<rootDir>/mobile/**/*.test.{ts,tsx}']),
    createNativeProject('android', 'android', ['<rootDir>/mobile/**/*.test.{ts,tsx}']),
    createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    createNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
    createNativeProject('acceptance', 'ios', ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}']),
  ],
};
