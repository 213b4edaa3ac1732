import { expect, type Page } from '@playwright/test';

import { blockFirestore, captureScreen, stallFirestore, test } from './capture';
import { openPreview, pressButton } from '../support/preview';

async function openMap(page: Page, query = 'location=granted') {
  await openPreview(page, `/?${query}`);
  await expect(page.getByRole('button', { name: /Price level/ }).first()).toBeVisible();
}

test('onboarding', async ({ page }) => {
  await page.goto('/');
  for (const slideNumber of [1, 2, 3]) {
    await expect(page.getByLabel(`Page ${slideNumber} of 3`)).toBeVisible();
    await captureScreen(page, `onboarding-${slideNumber}`);
    await pressButton(page, 'Next');
  }
  await captureScreen(page, 'onboarding-location');
  await pressButton(page, 'Not now');
  await captureScreen(page, 'onboarding-notifications');
});

test('map and list', async ({ page }) => {
  await openMap(page);
  await captureScreen(page, 'map');
  await pressButton(page, 'Filters');
  await pressButton(page, 'Speakeasy');
  await captureScreen(page, 'map-filters');
  await pressButton(page, /^Show \d+ bars/);
  await captureScreen(page, 'map-filtered');
  await pressButton(page, /Clear search and filters/);
  await pressButton(page, /choose a neighbourhood/);
  await captureScreen(page, 'neighbourhoods');
  await pressButton(page, /^Soho,/);
  await pressButton(page, 'Show list');
  await captureScreen(page, 'list');
  await page.getByRole('searchbox').fill('M1 1AE');
  await captureScreen(page, 'list-unknown-postcode');
  await page.getByRole('searchbox').fill('xylophone');
  await pressButton(page, 'Show map');
  await captureScreen(page, 'map-no-matches');
  await pressButton(page, 'Show all bars');
  await page.context().setOffline(true);
  await captureScreen(page, 'map-offline');
});

for (const [name, query] of [
  ['map-location-off', 'location=denied'],
  ['map-far-from-london', 'location=far'],
  ['list-without-map', 'location=granted&map=none'],
]) {
  test(name, async ({ page }) => {
    await openMap(page, query);
    await captureScreen(page, name);
  });
}

test('map and list while loading', async ({ page }) => {
  await stallFirestore(page);
  await openPreview(page, '/?location=granted');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'map-loading');
  await pressButton(page, 'Show list');
  await captureScreen(page, 'list-loading');
});

test('map and list offline without a cache', async ({ page }) => {
  await blockFirestore(page);
  await openPreview(page, '/?location=granted');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'map-offline-uncached');
  await pressButton(page, 'Show list');
  await captureScreen(page, 'list-offline-uncached');
});

test('bar detail', async ({ page }) => {
  await openPreview(page, '/bar/the-copper-heron?location=granted');
  await expect(page.getByRole('heading', { name: 'The Copper Heron' })).toBeVisible();
  await captureScreen(page, 'bar');
  await pressButton(page, /^Opening hours/);
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'bar-hours');
});

test('bar detail while loading', async ({ page }) => {
  await stallFirestore(page);
  await openPreview(page, '/bar/the-copper-heron');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'bar-loading');
});

test('bar detail of a missing bar', async ({ page }) => {
  await openPreview(page, '/bar/unknown');
  await expect(page.getByText('No longer listed')).toBeVisible();
  await captureScreen(page, 'bar-missing');
});

test('bar detail without photos', async ({ page }) => {
  await openPreview(page, '/bar/wet-paint');
  await expect(page.getByRole('heading', { name: 'Wet Paint' })).toBeVisible();
  await captureScreen(page, 'bar-without-photos');
});
