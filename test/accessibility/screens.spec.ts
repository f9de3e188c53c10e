import type { Page } from '@playwright/test';
import type { RunOptions } from 'axe-core';
import { groupBy } from 'es-toolkit/array';

import {
  COLOR_SCHEMES,
  getScreenAccount,
  getScreenPath,
  loadScreenCatalog,
  waitForScreen,
  type CatalogScreen,
} from '@/test/screens/screenCatalog';
import { expect, testWithFunctions as test } from '@/test/support/browser';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '@/test/support/browser/config';

const TIMEOUT_PER_SCREEN_MS = 20_000;

/** Navigates as the browser's Forward button does, without a page load. */
async function navigateInApp(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Only the color rules depend on the theme, so the dark theme runs no others. */
const AXE_OPTIONS: Record<(typeof COLOR_SCHEMES)[number], RunOptions> = {
  light: { resultTypes: ['violations'] },
  dark: { resultTypes: ['violations'], runOnly: ['color-contrast', 'link-in-text-block'] },
};

async function listSeriousViolations(page: Page, runOptions: RunOptions) {
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    runOptions,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

async function auditScreen(page: Page, screen: CatalogScreen) {
  await screen.openSheet?.(page);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForScreen(page, screen);
    const violations = await listSeriousViolations(page, AXE_OPTIONS[colorScheme]);
    expect.soft(violations, `${screen.name}, ${colorScheme}`).toEqual([]);
  }

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await waitForScreen(page, screen);
  const contentWidth = await page.evaluate(() => document.body.scrollWidth);
  expect
    .soft(contentWidth, `${screen.name}, content width`)
    .toBeLessThanOrEqual(SMALL_PHONE_VIEWPORT.width);
}

async function resetPage(page: Page, previousScreen: CatalogScreen) {
  if (previousScreen.openSheet) {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog'), `${previousScreen.name} after Escape`).toBeHidden();
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
}

// Screens without set-up steps share one page load per role.
const screenGroups = groupBy(loadScreenCatalog(), ({ name, role, setUp }) =>
  setUp ? name : `${role} screens`,
);

for (const [groupName, [firstScreen, ...otherScreens]] of Object.entries(screenGroups)) {
  test(`${groupName}: no serious axe violation or horizontal overflow`, async ({
    openApp,
    sampleSchool: school,
  }, testInfo) => {
    test.setTimeout(testInfo.timeout + otherScreens.length * TIMEOUT_PER_SCREEN_MS);
    const page = await openApp(
      getScreenAccount(firstScreen, school),
      getScreenPath(firstScreen, school),
    );
    await firstScreen.setUp?.(page, school);
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
    await auditScreen(page, firstScreen);

    let previousScreen = firstScreen;
    for (const screen of otherScreens) {
      await resetPage(page, previousScreen);
      await navigateInApp(page, getScreenPath(screen, school));
      await auditScreen(page, screen);
      previousScreen = screen;
    }
  });
}
