import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { SCHOOL_TIME_ZONE } from './clock';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each context otherwise loads the address bar's two popups, for about a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own, so these repeat the entries that the tests rely on.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 844 };

/** For `expect.poll`. The queue sends one edit at a time, and each reruns the emulator's listeners. */
export const LONG_QUEUE_POLLING = { timeout: 120_000 };

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Shared by the e2e tests, the screenshots and the benchmark. */
export const BASE_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  workers: availableParallelism() >= 4 ? 3 : 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    // Otherwise each context would download and cache the whole export.
    serviceWorkers: 'block',
    locale: 'en-US',
    timezoneId: SCHOOL_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
};
