import { addDaysToDate, getLondonTime, getMonthOfDate } from '@bramble/core';
import { expect, type Page } from '@playwright/test';

import { blockFirestore, captureScreen, stallFirestore, test } from './capture';
import { TEST_LOGINS } from '../../dev/testLogins';
import { formatDate } from '../../mobile/lib/i18n/dates';
import { openPreview, openPreviewAs, openTab, pressButton, submitSignIn } from '../support/preview';

/** Selects the seed's busiest day, which is a week from today. */
async function selectNextWeek(page: Page) {
  const today = getLondonTime(new Date()).date;
  const date = addDaysToDate(today, 7);
  if (getMonthOfDate(date) !== getMonthOfDate(today)) {
    await pressButton(page, 'Next month');
  }
  await pressButton(page, new RegExp(`^${formatDate(date, 'long')},`));
}

async function openMyEvents(page: Page) {
  await openTab(page, 'My Guide');
  await page.getByRole('tab', { name: 'My Events' }).click();
}

test('calendar and event detail of a guest', async ({ page }) => {
  await openPreview(page, '/calendar?location=granted');
  await expect(page.getByText('The Soho Negroni Trail')).toBeVisible();
  await captureScreen(page, 'calendar-today');
  await pressButton(page, /^The Soho Negroni Trail,/);
  await captureScreen(page, 'event-in-progress');
  await pressButton(page, 'Back');
  await pressButton(page, 'Saved only');
  await captureScreen(page, 'calendar-saved-guest');
  await pressButton(page, 'Saved only');
  await pressButton(page, 'Next month');
  await captureScreen(page, 'calendar-next-month');
  await pressButton(page, 'Today');
  await pressButton(page, 'Other');
  await page.context().setOffline(true);
  await captureScreen(page, 'calendar-empty-day-offline');
});

test('events on bar detail', async ({ page }) => {
  await openPreview(page, '/event/stirred-classics?location=granted');
  await expect(page.getByRole('button', { name: /^The Copper Heron,/ })).toBeVisible();
  await captureScreen(page, 'event');
  await pressButton(page, /^The Copper Heron,/);
  await page.getByRole('button', { name: /^Stirred Classics,/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bar-events');
});

test('events of a member', async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.member);
  await openTab(page, 'Calendar');
  await selectNextWeek(page);
  await captureScreen(page, 'calendar');
  await pressButton(page, /^One Night in Osaka,/);
  await captureScreen(page, 'event-following');
  await pressButton(page, 'Back');
  await openMyEvents(page);
  await captureScreen(page, 'my-events');
  await pressButton(page, /^Cocktails on the Canal,/);
  await captureScreen(page, 'event-cancelled');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Clear Ice at Home,/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-events-past');
  await pressButton(page, /^Clear Ice at Home,/);
  await captureScreen(page, 'event-ended');
});

test('first follow of a member, offline and without notifications', async ({ page }) => {
  await openPreview(page, '/guide?notifications=denied');
  await pressButton(page, 'Sign in');
  await submitSignIn(page, TEST_LOGINS.newMember);
  await openMyEvents(page);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'my-events-empty');
  await pressButton(page, 'See what’s on');
  await selectNextWeek(page);
  await pressButton(page, /^Stirred Classics,/);
  await page.context().setOffline(true);
  await pressButton(page, 'Follow');
  await page.getByRole('heading', { name: 'About' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-pending');
});

test('calendar while loading', async ({ page }) => {
  await stallFirestore(page);
  await openPreview(page, '/calendar');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'calendar-loading');
});

test('calendar offline without a cache', async ({ page }) => {
  await blockFirestore(page);
  await openPreview(page, '/calendar');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'calendar-offline-uncached');
});

test('event detail of a missing event', async ({ page }) => {
  await openPreview(page, '/event/unknown');
  await expect(page.getByText('No longer listed')).toBeVisible();
  await captureScreen(page, 'event-missing');
});
