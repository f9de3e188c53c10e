import type { Page } from '@playwright/test';

/** Waits until the app's files are cached. `page` needs the option `serviceWorkers: 'allow'`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
