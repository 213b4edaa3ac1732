import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/testLogins';
import {
  openPreview,
  openPreviewAs,
  openTab,
  pressButton,
  submitSignIn,
  test,
} from '../support/preview';

test('a bar saved through Sign In is in My Guide after a reload', async ({ page }) => {
  await openPreview(page, '/bar/the-copper-heron');
  await pressButton(page, 'Save The Copper Heron');
  await submitSignIn(page, TEST_LOGINS.newMember);
  await pressButton(page, 'Back');
  await openTab(page, 'My Guide');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Saved Bars' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^The Copper Heron,/ })).toBeVisible();
});

test('a photo from the library becomes a 128 px square JPEG avatar', async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.newMember);
  await pressButton(page, 'Edit profile');
  const fileChooser = page.waitForEvent('filechooser');

  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles('dev/public/photos/negroni.jpg');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await pressButton(page, 'Save profile');

  await expect(page.getByRole('button', { name: 'Save profile' })).toBeHidden();
  const avatar = page.locator('img[src^="data:image/jpeg;base64,"]');
  await expect(avatar).toHaveJSProperty('naturalWidth', 128);
  await expect(avatar).toHaveJSProperty('naturalHeight', 128);
});
