import { expect, type Page } from '@playwright/test';

import { captureScreen, test } from './capture';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreview, openPreviewAs, openTab, pressButton } from '../support/preview';

const LONG_BAR_NAME =
  'The Copper Heron Cocktail Parlour, Supper Rooms and Late-Night Listening Lounge';

/**
 * Runs in the page. A browser has no system font scale, so this applies a scale of 200%: each text
 * grows up to its component's maxFontSizeMultiplier. Layouts that read fontScale still see 1.
 */
function installFontScale() {
  function getMultiplier(element: Element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1]
      ?.return;
    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps;
        return allowFontScaling ? maxFontSizeMultiplier : 1;
      }
      fiber = fiber.return;
    }
    return 1;
  }

  const scaledElements = new WeakSet<Element>();
  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], span')) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${getMultiplier(element)})`;
        element.style.lineHeight = `calc(${lineHeight} * ${getMultiplier(element)})`;
      }
    }
  });
  observer.observe(document, { childList: true, subtree: true });
}

async function renameCopperHeron(page: Page) {
  await page.getByRole('searchbox').fill('Copper Heron');
  await pressButton(page, /^The Copper Heron/);
  await page.getByLabel('Name', { exact: true }).fill(LONG_BAR_NAME);
  await captureScreen(page, 'large-text-editor-bar');
  await pressButton(page, /^Save/);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('alert')).not.toBeInViewport();
}

test.beforeEach(({ page }) => page.addInitScript(installFontScale));

test('large text in onboarding', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByLabel('Page 1 of 3')).toBeVisible();
  await captureScreen(page, 'large-text-onboarding');
});

test("large text on a guest's screens", async ({ page }) => {
  await openPreview(page, '/?location=denied');
  await expect(page.getByRole('button', { name: /Price level/ })).toBeVisible();
  await captureScreen(page, 'large-text-map');
  await pressButton(page, 'Show list');
  await captureScreen(page, 'large-text-list');
  await openTab(page, 'Calendar');
  await captureScreen(page, 'large-text-calendar');
  await pressButton(page, /^The Soho Negroni Trail/);
  await captureScreen(page, 'large-text-event');
  await pressButton(page, 'Follow');
  await captureScreen(page, 'large-text-sign-in');
});

test("large text on a member's screens", async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.member);
  await expect(page.getByText('New bars')).toBeVisible();
  await captureScreen(page, 'large-text-profile');
  await openTab(page, 'My Guide');
  await captureScreen(page, 'large-text-saved-bars');
  await pressButton(page, /^Plan a night/);
  await captureScreen(page, 'large-text-plan-form');
});

test('large text with a long bar name', async ({ page }) => {
  await openPreviewAs(page, TEST_LOGINS.editor);
  await pressButton(page, 'Editor Console');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'large-text-editor');
  await renameCopperHeron(page);
  await page.goto('/');
  await expect(page.getByText(LONG_BAR_NAME)).toBeVisible();
  await captureScreen(page, 'large-text-long-name-map');
  await pressButton(page, new RegExp(`^${LONG_BAR_NAME}, Soho`));
  await captureScreen(page, 'large-text-long-name-bar');
  await pressButton(page, 'Write review');
  await captureScreen(page, 'large-text-review-editor');
});
