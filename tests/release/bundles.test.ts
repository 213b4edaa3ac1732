import { readFileSync } from 'node:fs';

import { createTemporaryDirectory, exportApp, getBundlePath } from './expoCli';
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

beforeAll(() => exportApp(outputDirectory, ['--source-maps']));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds no development or server module', () => {
    const sourceMapPath = `${getBundlePath(outputDirectory, platform)}.map`;
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

    expect(sources).toContain('/mobile/index.ts');
    expect(sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source))).toEqual([]);
  });

  test('holds no emulator project, fake token, test login or seed data', () => {
    const bundle = readFileSync(getBundlePath(outputDirectory, platform), 'utf8');

    // Shows that a text search can find a string in the compiled bundle.
    expect(bundle.includes('EXPO_PUBLIC_CONTACT_EMAIL')).toBe(true);
    expect(DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text))).toEqual([]);
  });
});
