import type { PlaywrightTestConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { SCHOOL_TIME_ZONE } from './clock';
import { getLaunchOptions } from './launchOptions';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 844 };

/** One step can include a first sync, which takes a minute on a cold emulator and a loaded machine. */
const STEP_TIMEOUT_MS = 120_000;

/** Shared by the e2e tests, the screenshots and the benchmark. */
export const BASE_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  workers: availableParallelism() >= 4 ? 3 : 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 600_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    // Otherwise each context would download and cache the whole export.
    serviceWorkers: 'block',
    locale: 'en-US',
    timezoneId: SCHOOL_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
};
