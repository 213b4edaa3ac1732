import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreview, openTab, pressButton, submitSignIn, test } from '../support/preview';

const FESTIVAL_CARD = /^The Soho Negroni Trail,/;

test('a guest follows an event from the calendar and finds it in My Events', async ({ page }) => {
  await openPreview(page, '/calendar');

  await pressButton(page, FESTIVAL_CARD);
  await pressButton(page, 'Follow');
  await submitSignIn(page, TEST_LOGINS.newMember);
  await pressButton(page, 'Back');
  await openTab(page, 'My Guide');
  await page.getByRole('tab', { name: 'My Events' }).click();

  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await expect(page.getByRole('button', { name: FESTIVAL_CARD })).toContainText('On now');
});

test('Today scrolls back from a month that was reached by swiping', async ({ page }) => {
  await openPreview(page, '/calendar');
  const todayCell = page.getByLabel(/^Today,/);
  await todayCell.hover();
  await page.mouse.wheel(390, 0);
  await expect(todayCell).not.toBeInViewport();

  await pressButton(page, 'Today');

  await expect(todayCell).toBeInViewport();
});
