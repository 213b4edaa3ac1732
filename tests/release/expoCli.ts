import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile');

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
