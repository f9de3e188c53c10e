import { testWithFunctions as test } from '@/test/support/browser';
import { DESKTOP_VIEWPORT } from '@/test/support/browser/config';

import {
  COLOR_SCHEMES,
  getScreenAccount,
  getScreenPath,
  loadScreenCatalog,
  waitForScreen,
} from './screenCatalog';

for (const screen of loadScreenCatalog()) {
  test(screen.name, async ({ openApp, sampleSchool: school, viewport }) => {
    test.skip(Boolean(screen.isPhoneOnly) && viewport?.width === DESKTOP_VIEWPORT.width);
    const page = await openApp(getScreenAccount(screen, school), getScreenPath(screen, school));
    await screen.setUp?.(page, school);
    await screen.openSheet?.(page);

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForScreen(page, screen);
      await page.screenshot({
        path: `screenshots/${screen.name}-${viewport?.width}-${colorScheme}.png`,
        animations: 'disabled',
      });
    }
  });
}
