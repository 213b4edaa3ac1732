import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile');
/** The Hermes compiler has no build for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch !== 'arm64';

/** Returns an empty directory that is deleted after the tests of the calling file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'bramble-release-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the Expo CLI in projectDirectory, offline and without the developer's .env. */
export function runExpo(projectDirectory: string, args: string[]) {
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      NODE_ENV: 'production',
    },
  });
}

/** Writes the production bundles of the app to outputDirectory. */
export function exportApp(outputDirectory: string, args: string[]) {
  const bytecodeArgs = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  return runExpo(MOBILE_DIRECTORY, [
    'export',
    '--output-dir',
    outputDirectory,
    ...args,
    ...bytecodeArgs,
  ]);
}

/** Returns the absolute path of the bundle that exportApp wrote for platform. */
export function getBundlePath(outputDirectory: string, platform: string) {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}
