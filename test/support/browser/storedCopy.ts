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
