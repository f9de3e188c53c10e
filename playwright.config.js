const { defineConfig } = require('@playwright/test');

const { BASE_CONFIG } = require('./test/support/browser/config');

module.exports = defineConfig(BASE_CONFIG, { testDir: 'test/e2e' });
