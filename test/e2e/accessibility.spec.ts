import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { groupBy } from 'es-toolkit/array';

import {
  COLOR_SCHEMES,
  getScreenAccount,
  getScreenPath,
  loadScreenCatalog,
  waitForScreen,
  type CatalogScreen,
} from '@/test/screens/screenCatalog';
import { expect, test } from '@/test/support/browser';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '@/test/support/browser/config';

const TIMEOUT_PER_SCREEN_MS = 20_000;

/** Navigates as the browser's Forward button does, without a page load. */
async function navigateInApp(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function listSeriousViolations(page: Page) {
  // Legacy mode skips the extra page that axe opens to merge the results of cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

async function auditScreen(page: Page, screen: CatalogScreen) {
  await page.setViewportSize(PHONE_VIEWPORT);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForScreen(page, screen);
    expect.soft(await listSeriousViolations(page), `${screen.name}, ${colorScheme}`).toEqual([]);
  }

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await waitForScreen(page, screen);
  const contentWidth = await page.evaluate(() => document.body.scrollWidth);
  expect
    .soft(contentWidth, `${screen.name}, content width`)
    .toBeLessThanOrEqual(SMALL_PHONE_VIEWPORT.width);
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
    await auditScreen(page, firstScreen);

    for (const screen of otherScreens) {
      await navigateInApp(page, getScreenPath(screen, school));
      await auditScreen(page, screen);
    }
  });
}
