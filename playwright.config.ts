import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { getMetroUrl, LOOPBACK_HOST } from './dev/server/addresses';

const baseURL = getMetroUrl(LOOPBACK_HOST);

function findChromium() {
  try {
    return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch (cause) {
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable', { cause });
  }
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // Every test reseeds the one set of emulators.
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  webServer: {
    command: 'npm run dev',
    url: `${baseURL}/status`,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
  },
  use: {
    baseURL,
    actionTimeout: 20_000,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'tests/e2e' },
    { name: 'screenshots-390', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-320',
      testDir: 'tests/screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
});
