import type { Page } from '@playwright/test';

import { getInstant } from '@/lib/time/zones';

export const SCHOOL_TIME_ZONE = 'America/Chicago';

/** A Wednesday. Seeded schools are dated from it, so results do not depend on the real date. */
export const TODAY = '2026-10-14';

/** The instant of the clock time `time` on `date` in the school's zone. */
export function getSchoolInstant(time: string, date = TODAY): number {
  return getInstant(date, time, SCHOOL_TIME_ZONE);
}

/** The default start of the browser's clock. The emulators keep the real clock. */
export const DEFAULT_NOW = getSchoolInstant('09:50');

/** Pauses the timers of `page`. `pauseAt` alone needs a later time, which expires network timeouts. */
export async function pauseClock(page: Page): Promise<void> {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}
