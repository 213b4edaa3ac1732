import { addDaysToDate, FUNCTIONS_REGION, getLondonTime } from '@bramble/core';
import { expect, type Page } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { captureScreen, test } from './capture';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulators';
import { LOOPBACK_HOST } from '../../dev/server/addresses';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreviewAs, openTab, pressButton } from '../support/preview';

async function toggleBars(page: Page, names: string[]) {
  for (const name of names) {
    await pressButton(page, new RegExp(`^${name},`));
  }
}

async function confirmPicker(page: Page, title: string, value: string) {
  await page.getByLabel(title, { exact: true }).fill(value);
  await pressButton(page, 'Done');
}

/** Starts tomorrow, so that time is never in the past. */
async function selectStart(page: Page, time: string) {
  await pressButton(page, /^Day,/);
  await confirmPicker(page, 'Day', addDaysToDate(getLondonTime(new Date()).date, 1));
  await pressButton(page, /^Start,/);
  await confirmPicker(page, 'Start', time);
}

/** Archives a bar as the editor, from outside the page. */
async function archiveBar(id: string) {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, id);
  const auth = getAuth(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectEmulators({ auth, functions, firestore: getFirestore(app) }, LOOPBACK_HOST);
  await signInWithEmailAndPassword(auth, TEST_LOGINS.editor.email, TEST_LOGINS.editor.password);
  await httpsCallable(functions, 'archive')({ collection: 'bars', id });
  await deleteApp(app);
}

test('plan a night', async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.member);
  await openTab(page, 'Map');
  await page.getByRole('searchbox').fill('Wandering Jigger');
  await pressButton(page, 'Save The Wandering Jigger');
  await openTab(page, 'My Guide');
  await expect(page.getByText('Plan a night')).toBeVisible();
  await captureScreen(page, 'plan-entry');

  await pressButton(page, /^Plan a night/);
  await captureScreen(page, 'plan-form');
  await selectStart(page, '15:00');
  await toggleBars(page, ['Third Shift']);
  await pressButton(page, 'Find my route');
  await captureScreen(page, 'plan-form-error');
  await toggleBars(page, ['Coster & Lime', 'The Gilt Room', 'The Wandering Jigger']);
  await captureScreen(page, 'plan-form-bars');

  await pressButton(page, 'Find my route');
  await captureScreen(page, 'plan-conflict');
  await pressButton(page, 'Remove Third Shift');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Clear plan' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-timeline-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Back');
  await captureScreen(page, 'plan-entry-stored');

  await pressButton(page, /^Your plan/);
  await archiveBar('the-wandering-jigger');
  await expect(page.getByText('A bar has left the guide')).toBeVisible();
  await captureScreen(page, 'plan-archived-bar');
  await archiveBar('the-gilt-room');
  await expect(page.getByText('2 bars have left the guide')).toBeVisible();
  await captureScreen(page, 'plan-too-few-bars');
});

test('an evening of three nearby bars', async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.member);
  await openTab(page, 'Map');
  await pressButton(page, 'Saved');
  await captureScreen(page, 'map-saved-pins');
  await openTab(page, 'My Guide');
  await pressButton(page, /^Plan a night/);
  await selectStart(page, '19:00');
  await toggleBars(page, ['Violet Ledger', 'Coster & Lime', 'The Gilt Room']);
  await pressButton(page, 'Find my route');
  await captureScreen(page, 'plan');
});
