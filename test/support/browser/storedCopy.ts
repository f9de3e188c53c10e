import { expect, type Page } from '@playwright/test';

const TODAY_COLLECTIONS = [
  'schools',
  'memberships',
  'semesters',
  'periodTimes',
  'bellSchedules',
  'schoolClasses',
  'students',
  'slots',
];

/** Waits until the device has stored each collection that Today's lessons depend on. */
export async function waitForStoredCopy(page: Page): Promise<void> {
  const expectedKeys = TODAY_COLLECTIONS.map((name) => expect.stringContaining(`:scope:${name}/`));
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(expect.arrayContaining(expectedKeys));
}

/** Returns every key and value of localStorage as one string. */
export function readLocalStorage(page: Page): Promise<string> {
  return page.evaluate(() => Object.entries(localStorage).join('\n'));
}

/** Truncates each value whose key contains `keySubstring`, which makes it invalid JSON. */
export async function truncateStoredEntries(page: Page, keySubstring: string): Promise<void> {
  const entryCount = await page.evaluate((substring) => {
    const entries = Object.entries(localStorage).filter(([key]) => key.includes(substring));
    for (const [key, value] of entries) localStorage.setItem(key, value.slice(0, -10));
    return entries.length;
  }, keySubstring);
  expect(entryCount, `entries whose key contains "${keySubstring}"`).toBeGreaterThan(0);
}
