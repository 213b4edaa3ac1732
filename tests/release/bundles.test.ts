import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, MOBILE_DIRECTORY, runExpo } from './expoCli';
import { EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulators';
import { SEED_NEIGHBOURHOODS } from '../../dev/seed/data/neighbourhoods';
import { FAKE_PUSH_TOKEN } from '../../dev/standIns/fakePushGateway';
import { TEST_LOGINS } from '../../dev/testLogins';

const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|functions|scripts|tests|node_modules\/(leaflet|supercluster|react-native-web))\//;

const DEVELOPMENT_STRINGS = [
  EMULATOR_FIREBASE_OPTIONS.projectId,
  FAKE_PUSH_TOKEN,
  ...Object.values(TEST_LOGINS).flatMap(({ email, password }) => [email, password]),
  ...SEED_NEIGHBOURHOODS.flatMap(({ bars }) => bars.map((bar) => bar.description)),
];

const outputDirectory = createTemporaryDirectory();

function readOutputFile(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function getBundlePath(platform: string): string {
  return JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
}

beforeAll(() => {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  return runExpo(MOBILE_DIRECTORY, [
    'export',
    '--output-dir',
    outputDirectory,
    '--source-maps',
    ...bytecodeArgs,
  ]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds no development or server module', () => {
    const { sources } = JSON.parse(readOutputFile(`${getBundlePath(platform)}.map`));

    expect(sources).toContain('/mobile/index.ts');
    expect(sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source))).toEqual([]);
  });

  test('holds no emulator project, fake token, test login or seed data', () => {
    const bundle = readOutputFile(getBundlePath(platform));

    // Shows that a text search can find a string in the compiled bundle.
    expect(bundle.includes('EXPO_PUBLIC_CONTACT_EMAIL')).toBe(true);
    expect(DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text))).toEqual([]);
  });
});
