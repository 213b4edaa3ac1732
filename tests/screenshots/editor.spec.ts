import { expect, type Locator, type Page } from '@playwright/test';

import { captureScreen, stallFirestore, test } from './capture';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreviewAs, pressButton } from '../support/preview';

async function openConsole(page: Page) {
  await openPreviewAs(page, TEST_LOGINS.editor);
  await pressButton(page, 'Editor Console');
  await expect(page.getByRole('button', { name: 'New bar' })).toBeVisible();
}

function openSection(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

/** Sends each saveBar request with an old revision, which the server refuses as a conflict. */
function forceRevisionConflict(page: Page) {
  return page.route(/\/saveBar$/, (route) => {
    const { data } = route.request().postDataJSON();
    return route.continue({ postData: { data: { ...data, expectedRevision: 0 } } });
  });
}

test('console', async ({ page, context }) => {
  await openConsole(page);
  await captureScreen(page, 'editor-bars');
  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(page, 'editor-no-matches');
  await openSection(page, 'Events');
  await captureScreen(page, 'editor-events');
  await openSection(page, 'Neighbourhoods');
  await captureScreen(page, 'editor-neighbourhoods');
  await openSection(page, 'Reports');
  await captureScreen(page, 'editor-reports');
  await page.getByRole('button', { name: 'Hide' }).first().click();
  await captureScreen(page, 'editor-hide-review');
  await pressButton(page, 'Hide review');
  await expect(page.getByRole('tab', { name: 'Reports 1' })).toBeVisible();
  await pressButton(page, 'Keep');
  await expect(page.getByText('No reported reviews')).toBeVisible();
  await captureScreen(page, 'editor-reports-empty');
  await context.setOffline(true);
  await captureScreen(page, 'editor-offline');
});

test('console while loading', async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.editor);
  await expect(page.getByRole('button', { name: 'Editor Console' })).toBeVisible();
  await stallFirestore(page);
  await pressButton(page, 'Editor Console');
  await captureScreen(page, 'editor-loading');
});

test('bar form', async ({ page }) => {
  await openConsole(page);
  await page.getByRole('searchbox').fill('Violet Ledger');
  await pressButton(page, /^Violet Ledger,/);
  await captureScreen(page, 'editor-bar');
  await scrollToTop(page.getByText('Where and when'));
  await captureScreen(page, 'editor-bar-location');
  await pressButton(page, 'Set position on map');
  await captureScreen(page, 'editor-bar-map');
  await pressButton(page, 'Use this position');
  await pressButton(page, /^Wednesday,/);
  await pressButton(page, 'Add hours');
  await scrollToTop(page.getByText('Opening hours'));
  await captureScreen(page, 'editor-bar-hours');
  await pressButton(page, 'Copy to other days');
  await pressButton(page, 'Thursday');
  await captureScreen(page, 'editor-bar-copy-hours');
  await pressButton(page, 'Copy hours');
  await scrollToTop(page.getByText('What it’s like'));
  await captureScreen(page, 'editor-bar-tags');
  await scrollToTop(page.getByText(/^Photos/));
  await captureScreen(page, 'editor-bar-photos');
  await forceRevisionConflict(page);
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('button', { name: 'Keep my edits' })).toBeVisible();
  await captureScreen(page, 'editor-conflict');
  await pressButton(page, 'Discard my edits');
  await pressButton(page, 'Back');
  await pressButton(page, 'New bar');
  await page.getByLabel('Latitude').fill('51.5131');
  await page.getByLabel('Longitude').fill('-0.1353');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'editor-bar-errors');
  await scrollToTop(page.getByText('Postcode', { exact: true }));
  await captureScreen(page, 'editor-bar-suggestion');
});

test('event and neighbourhood forms', async ({ page, context }) => {
  await openConsole(page);
  await openSection(page, 'Events');
  await page.getByRole('searchbox').fill('Stirred Classics');
  await pressButton(page, /^Stirred Classics/);
  await captureScreen(page, 'editor-event');
  await scrollToTop(page.getByText('Where and when'));
  await captureScreen(page, 'editor-event-schedule');
  await pressButton(page, /^The Copper Heron,/);
  await captureScreen(page, 'editor-event-bar-picker');
  await pressButton(page, 'Close');
  await scrollToTop(page.getByText('Ticket link'));
  await captureScreen(page, 'editor-event-tickets');
  await pressButton(page, 'Cancel event');
  await captureScreen(page, 'editor-event-cancel');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await openSection(page, 'Neighbourhoods');
  await pressButton(page, 'New neighbourhood');
  await page.getByLabel('Name', { exact: true }).fill('Westminster');
  await pressButton(page, 'Set bounds on map');
  await captureScreen(page, 'editor-neighbourhood-map');
  await pressButton(page, 'Use this view');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'editor-neighbourhood-publish');
  await pressButton(page, 'Not now');
  await context.setOffline(true);
  await captureScreen(page, 'editor-neighbourhood-offline');
});
