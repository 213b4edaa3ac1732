import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreview, pressButton, submitSignIn, test } from '../support/preview';

test("a guest signs in and posts a bar's first review", async ({ page }) => {
  await openPreview(page, '/bar/wet-paint');
  await pressButton(page, 'Write review');
  await submitSignIn(page, TEST_LOGINS.newMember);

  await page.getByRole('radio', { name: '4 stars, Very good' }).click();
  await page.getByLabel('What stood out?').fill('The paint has dried.');
  await pressButton(page, 'Save review');

  await expect(page.getByLabel('Rated 4.0 from 1 rating', { exact: true })).toBeVisible();
  await expect(page.getByText('The paint has dried.')).toBeVisible();
});

test('scrolling reaches the oldest of 45 reviews', async ({ page }) => {
  await openPreview(page, '/bar/the-copper-heron');
  await page.getByRole('heading', { name: 'Reviews' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('Tariq A.', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
