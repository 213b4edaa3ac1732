import { expect, type Page } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { captureScreen, stallFirestore, test } from './capture';
import { EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulators';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreview, pressButton, submitSignIn } from '../support/preview';

const REPORT_LABEL_PATTERN = /^Report the review/;
const TEXT_LABEL = 'What stood out?';

/** Captures Bar Detail with the Reviews heading scrolled to just under the toolbar. */
async function captureReviews(page: Page, name: string) {
  await page.getByRole('heading', { name: 'Reviews' }).evaluate((heading) => {
    heading.style.scrollMarginTop = '15vh';
    heading.scrollIntoView();
  });
  await captureScreen(page, name);
}

async function openEditor(page: Page, barId: string) {
  await openPreview(page, `/bar/${barId}`);
  await pressButton(page, 'Write review');
  await submitSignIn(page, TEST_LOGINS.member);
  await expect(page.getByLabel(TEXT_LABEL)).toBeVisible();
}

async function hideReview(reviewId: string) {
  const adminApp = initializeApp(EMULATOR_FIREBASE_OPTIONS, 'reviews');
  await getFirestore(adminApp).doc(`reviews/${reviewId}`).update({ status: 'hidden' });
  await deleteApp(adminApp);
}

test('review editor', async ({ page }) => {
  await openEditor(page, 'the-copper-heron');
  await captureScreen(page, 'review-editor-empty');
  await page.getByLabel(TEXT_LABEL).fill('One more round. '.repeat(64));
  await pressButton(page, 'Save review');
  await captureScreen(page, 'review-editor-errors');
  await page.getByRole('radio', { name: '4 stars, Very good' }).click();
  await page
    .getByLabel(TEXT_LABEL)
    .fill('Went early and got the last two stools. The smoked Negroni is worth the stairs.');
  await captureScreen(page, 'review-editor');
  await pressButton(page, /^Visited,/);
  await captureScreen(page, 'review-editor-date');
  await pressButton(page, 'Done');
  await page.context().setOffline(true);
  await pressButton(page, 'Save review');
  await captureReviews(page, 'reviews-pending');
});

test('own review and confirmations', async ({ page }) => {
  await openEditor(page, 'violet-ledger');
  await expect(page.getByLabel(TEXT_LABEL)).not.toBeEmpty();
  await pressButton(page, 'Close');
  await captureReviews(page, 'reviews');
  await page.getByRole('button', { name: REPORT_LABEL_PATTERN }).first().click();
  await captureScreen(page, 'reviews-report');
  await pressButton(page, 'Cancel');
  await page
    .getByRole('button', { name: /^Block / })
    .first()
    .click();
  await captureScreen(page, 'reviews-block');
  await pressButton(page, 'Cancel');
  await hideReview(`violet-ledger_${TEST_LOGINS.member.userId}`);
  await expect(page.getByText('Hidden', { exact: true })).toBeVisible();
  await captureReviews(page, 'reviews-hidden');
  await page.context().setOffline(true);
  await pressButton(page, 'Delete your review');
  await captureScreen(page, 'reviews-delete');
  await pressButton(page, 'Delete review');
  await captureReviews(page, 'reviews-deleting');
});

test('rejected draft', async ({ page }) => {
  const error = { status: 'FAILED_PRECONDITION', details: { reason: 'barNotPublished' } };
  await page.route('**/saveReview', (route) => route.fulfill({ status: 400, json: { error } }));
  await openEditor(page, 'the-copper-heron');
  await page.getByRole('radio', { name: '5 stars, Outstanding' }).click();
  await page.getByLabel(TEXT_LABEL).fill('The smoked Negroni is worth the stairs.');
  await pressButton(page, 'Save review');
  await expect(page.getByRole('button', { name: 'Open draft' })).toBeVisible();
  await captureReviews(page, 'reviews-draft');
});

test('no ratings', async ({ page }) => {
  await openPreview(page, '/bar/wet-paint');
  await captureReviews(page, 'reviews-empty');
});

test('reviews while loading and offline', async ({ page }) => {
  await openPreview(page, '/?location=granted');
  await expect(page.getByRole('button', { name: /Price level/ }).first()).toBeVisible();
  await stallFirestore(page);
  await page.goto('/bar/the-copper-heron');
  await captureReviews(page, 'reviews-loading');
  await page.context().setOffline(true);
  await captureReviews(page, 'reviews-offline');
});
