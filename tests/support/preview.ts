import { test as baseTest, expect, type Page } from '@playwright/test';

import { seedEmulators } from '../../dev/seed/seedEmulators';
import { getPhotoBaseUrl, LOOPBACK_HOST } from '../../dev/server/addresses';
import { EMULATOR_ENVIRONMENT } from '../../dev/server/emulatorSuite';
import type { TestLogin } from '../../dev/testLogins';

const ONBOARDED_SETTINGS = JSON.stringify({
  formatVersion: 1,
  value: { hasCompletedOnboarding: true, guestDistanceUnit: null, lastUserId: null },
});

Object.assign(process.env, EMULATOR_ENVIRONMENT);

const LISTEN_URL = `http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}/google.firestore.v1.Firestore/Listen/channel`;

function trackListenSessions(page: Page) {
  const sessionIds = new Set<string>();
  page.on('request', (request) => {
    const sessionId = new URL(request.url()).searchParams.get('SID');
    if (request.url().startsWith(LISTEN_URL) && sessionId !== null) {
      sessionIds.add(sessionId);
    }
  });
  return sessionIds;
}

/** The emulator keeps serving the listeners of a closed page, which slows every later write. */
function terminateListenSession(sessionId: string) {
  return fetch(
    `${LISTEN_URL}?${new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' })}`,
  );
}

/** Playwright's test, with freshly seeded emulators for each page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await seedEmulators(getPhotoBaseUrl(LOOPBACK_HOST));
    // Without Metro's sockets, saving a file during a run does not reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    const sessionIds = trackListenSessions(page);

    await runTest(page);

    await page.close();
    await Promise.all([...sessionIds].map(terminateListenSession));
  },
});

/** Opens the preview at path with onboarding completed. */
export async function openPreview(page: Page, path = '/') {
  await page.addInitScript((settings) => {
    localStorage.setItem('settings', localStorage.getItem('settings') ?? settings);
  }, ONBOARDED_SETTINGS);
  await page.goto(path);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Map' | 'Calendar' | 'My Guide' | 'Profile') {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Fills in and submits the Sign In screen, which must be open. */
export async function submitSignIn(page: Page, { email, password }: TestLogin) {
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
}

/** Signs in from the Profile tab with both permissions granted, and stays on that tab. */
export async function openPreviewAs(page: Page, login: TestLogin) {
  await openPreview(page, '/profile?location=granted&notifications=granted');
  await pressButton(page, 'Sign in');
  await submitSignIn(page, login);
}
