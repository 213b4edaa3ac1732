import { expect } from '@playwright/test';

import { openPreview, pressButton, test } from '../support/preview';

test('a new guest goes from onboarding to the nearest bar', async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Skip');
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Not now');
  await pressButton(page, /^The Copper Heron, Soho/);

  await expect(page.getByText('Order the Smoked Negroni', { exact: true })).toBeVisible();
});

test('a search with a typo shows the matching card', async ({ page }) => {
  await openPreview(page);

  await page.getByRole('searchbox').fill('lumeire');

  await expect(page.getByRole('button', { name: /^Café Lumière,.*Price level/ })).toBeInViewport();
});
