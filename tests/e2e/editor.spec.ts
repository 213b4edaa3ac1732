import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreviewAs, openTab, pressButton, test } from '../support/preview';

test('a bar that an editor publishes appears on the map', async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.editor);
  await pressButton(page, 'Editor Console');
  await pressButton(page, 'New bar');
  await page.getByLabel('Name', { exact: true }).fill('The Quince Tree');
  await page.getByLabel('Address').fill('8 Rivington Street');
  await page.getByLabel('Postcode', { exact: true }).fill('ec2a3du');
  await pressButton(page, 'Set position on map');
  await pressButton(page, 'Use this position');
  await pressButton(page, /^Use Shoreditch,/);

  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');
  await expect(page.getByText('Published to the guide')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Map');
  await page.getByRole('searchbox').fill('quince tree');

  await expect(page.getByRole('button', { name: /^The Quince Tree, Shoreditch,/ })).toBeVisible();
});
