import { expect, type Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { SampleSchool } from '@/dev/seed';

const CATALOG_DIRECTORY = path.join(__dirname, 'catalog');

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface CatalogScreen {
  /** Unique, in kebab case. It is the prefix of the screenshots' file names. */
  name: string;
  /** An account of the sample school. */
  role: keyof SampleSchool['accounts'] | 'signedOut';
  path: string | ((school: SampleSchool) => string);
  /** Steps from `path` to the state to capture. Such a screen gets a page and a school of its own. */
  setUp?: (page: Page, school: SampleSchool) => Promise<void>;
  /** Steps that only open a sheet, which Escape closes. Such a screen can share a page. */
  openSheet?: (page: Page) => Promise<void>;
  /** The state does not exist in the wide layout. */
  isPhoneOnly?: boolean;
  /** Text that is visible only once the screen has its data. */
  readyText: string | RegExp;
}

/** Returns the `screens` of every file in catalog/ whose names match the pattern in `SCREENS`. */
export function loadScreenCatalog(): CatalogScreen[] {
  const namePattern = new RegExp(process.env.SCREENS ?? '');
  return readdirSync(CATALOG_DIRECTORY)
    .flatMap((fileName) => require(path.join(CATALOG_DIRECTORY, fileName)).screens)
    .filter(({ name }) => namePattern.test(name));
}

export function getScreenAccount({ role }: CatalogScreen, school: SampleSchool) {
  return role === 'signedOut' ? null : school.accounts[role];
}

export function getScreenPath(screen: CatalogScreen, school: SampleSchool): string {
  return typeof screen.path === 'string' ? screen.path : screen.path(school);
}

/** Waits for `readyText`, fonts, and the two frames that lay out a resize or a theme change. */
export async function waitForScreen(page: Page, { readyText }: CatalogScreen): Promise<void> {
  await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByText('Loading…').filter({ visible: true })).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}
