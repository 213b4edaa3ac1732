import { expect, type Page } from '@playwright/test';

import { captureScreen, stallFirestore, test } from './capture';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreview, openPreviewAs, openTab, pressButton, submitSignIn } from '../support/preview';

function selectSegment(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('guest screens', async ({ page }) => {
  await openPreview(page, '/guide?location=granted');
  await expect(page.getByText('Keep your favourites close')).toBeVisible();
  await captureScreen(page, 'guide-guest');
  await selectSegment(page, 'My Events');
  await captureScreen(page, 'guide-events-guest');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-guest');
  await pressButton(page, 'About');
  await captureScreen(page, 'about');
});

test('sign in, register and reset password', async ({ page }) => {
  await openPreview(page, '/bar/the-copper-heron');
  await pressButton(page, 'Save The Copper Heron');
  await captureScreen(page, 'sign-in');
  await pressButton(page, 'Forgot password?');
  await page.getByRole('textbox', { name: 'Email' }).fill(TEST_LOGINS.member.email);
  await captureScreen(page, 'reset-password');
  await pressButton(page, 'Send reset link');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'reset-password-sent');
  await pressButton(page, 'Back to sign in');
  await selectSegment(page, 'Register');
  await captureScreen(page, 'register');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'register-errors');
  await selectSegment(page, 'Sign in');
  await page.getByLabel('Email').fill(TEST_LOGINS.member.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_LOGINS.member.password);
  await page.context().setOffline(true);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-offline');
});

test('saved bars and profile of a member', async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.member);
  await expect(page.getByText('Home: Shoreditch')).toBeVisible();
  await captureScreen(page, 'profile');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirmation');
  await pressButton(page, 'Keep my account');
  await pressButton(page, 'Back');
  await openTab(page, 'My Guide');
  await captureScreen(page, 'saved-bars');
  await pressButton(page, /^Violet Ledger,/);
  await page.context().setOffline(true);
  await pressButton(page, 'Unsave Violet Ledger');
  await pressButton(page, 'Save Violet Ledger');
  await pressButton(page, 'Back');
  await captureScreen(page, 'saved-bars-offline');
  await openTab(page, 'Profile');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account-offline');
});

test('empty guide and profile editing', async ({ page }) => {
  await openPreview(page, '/guide?notifications=blocked');
  await pressButton(page, 'Sign in');
  await submitSignIn(page, TEST_LOGINS.editor);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'saved-bars-empty');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-notifications-off');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile');
  await pressButton(page, /Soho$/);
  await captureScreen(page, 'edit-profile-home');
  await pressButton(page, 'Brixton');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles('dev/public/photos/negroni.jpg');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await captureScreen(page, 'edit-profile-photo');
  await page.context().setOffline(true);
  await pressButton(page, 'Save profile');
  await page.getByRole('switch', { name: 'New bars' }).click();
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await captureScreen(page, 'profile-pending');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-warning');
});

test('blocked members', async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.newMember);
  await pressButton(page, 'Blocked members');
  await captureScreen(page, 'blocked-members-empty');
  await pressButton(page, 'Back to Profile');
  await openTab(page, 'Map');
  await pressButton(page, /^The Copper Heron,.*Price level/);
  await page
    .getByRole('button', { name: /^Block / })
    .first()
    .click();
  await pressButton(page, 'Block member');
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await pressButton(page, 'Blocked members');
  await expect(page.getByRole('alert')).not.toBeInViewport();
  await captureScreen(page, 'blocked-members');
});

test('guide and profile without a cache', async ({ page }) => {
  await stallFirestore(page);
  await openPreviewAs(page, TEST_LOGINS.member);
  await captureScreen(page, 'profile-loading');
  await openTab(page, 'My Guide');
  await captureScreen(page, 'saved-bars-loading');
  await selectSegment(page, 'My Events');
  await captureScreen(page, 'guide-events-loading');
  // setOffline would also block the artwork, which a phone has in its bundle.
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await captureScreen(page, 'guide-offline-uncached');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-offline-uncached');
});
