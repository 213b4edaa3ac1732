import type { Page } from '@playwright/test';

import { test as previewTest } from '../support/preview';

/** The safe areas of a phone with a notch, and of a small phone with a plain status bar. */
const INSETS_BY_WIDTH = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };

/** Springs and photo fades run in JavaScript, so Playwright cannot skip or observe them. */
const ANIMATION_MS = 600;

function getViewportWidth(page: Page) {
  return page.viewportSize()?.width as keyof typeof INSETS_BY_WIDTH;
}

export const test = previewTest.extend({
  page: async ({ page }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: INSETS_BY_WIDTH[getViewportWidth(page)],
    });
    await runTest(page);
  },
});

/** Writes screenshots/{name}-{theme}-{width}.png for both themes. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_MS);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () =>
        new Promise((resolve) =>
          requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })),
        ),
    );
    await page.screenshot({
      path: `screenshots/${name}-${colorScheme}-${getViewportWidth(page)}.png`,
      animations: 'disabled',
    });
  }
}

const FIRESTORE_URL_PATTERN = /google\.firestore/;

/** Leaves Firestore's requests unanswered, which holds a screen in its loading state. */
export function stallFirestore(page: Page) {
  return page.route(FIRESTORE_URL_PATTERN, () => {});
}

/** Fails Firestore's requests, as on a connection that does not reach the server. */
export function blockFirestore(page: Page) {
  return page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
}
