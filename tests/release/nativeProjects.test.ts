import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, MOBILE_DIRECTORY, runExpo } from './expoCli';
import lockfile from '../../package-lock.json';

const ROOT_DIRECTORY = path.dirname(MOBILE_DIRECTORY);
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/icons', 'plugins'];

const projectDirectory = createTemporaryDirectory();
const appManifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function findLibraryManifestPaths() {
  return Object.keys(lockfile.packages)
    .map((packagePath) =>
      path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges as Gradle does: every declared permission, less those marked tools:node="remove". */
async function mergePermissions(manifestPaths: string[]) {
  const documents = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $: attributes } of elements) {
    if (attributes['tools:node'] === 'remove') {
      names.delete(attributes['android:name']);
    }
  }
  return [...names].sort();
}

beforeAll(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(MOBILE_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  return runExpo(projectDirectory, ['prebuild', '--no-install']);
});

test('Android declares only the permissions that the app uses', async () => {
  expect(await mergePermissions([appManifestPath, ...findLibraryManifestPaths()])).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

test.each(['bramble', 'london.bramble.app'])('Android opens links with the scheme %s', (scheme) => {
  expect(readFileSync(appManifestPath, 'utf8')).toContain(`android:scheme="${scheme}"`);
});

test('Android allows AsyncStorage 50 MB', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=50$/m);
});

test('iOS describes only the permissions that the app uses', () => {
  const usageKeys = readProjectFile('ios/Bramble/Info.plist').match(/NS\w+UsageDescription/g);

  expect(usageKeys.sort()).toEqual([
    // A build phase of expo-dev-client removes this key from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS permits the background task', () => {
  expect(readProjectFile('ios/Bramble/Info.plist')).toContain(
    'com.expo.modules.backgroundtask.processing',
  );
});
