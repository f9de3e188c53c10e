const { defineConfig } = require('@playwright/test');

const { BASE_CONFIG } = require('./test/support/browser/config');
const { getLaunchOptions } = require('./test/support/browser/launchOptions');

/** The headless shell costs less CPU time per test, but it denies the notification permission. */
const FULL_BROWSER_TESTS = ['mainJob.spec.ts', 'notifications.spec.ts'];

module.exports = defineConfig(BASE_CONFIG, {
  testDir: 'test/e2e',
  projects: [
    { name: 'browser', testMatch: FULL_BROWSER_TESTS },
    {
      name: 'shell',
      testIgnore: FULL_BROWSER_TESTS,
      use: { launchOptions: getLaunchOptions(['chromium-headless-shell']) },
    },
  ],
});
