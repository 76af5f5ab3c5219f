const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/chromium');

const port = Number(process.env.TEST_PORT ?? 8643);

const LONG_WALKS = /(endurance|tours)\.spec\.js/;

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Real touches go by the real clock. A test that needs another try is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  // One more than the cores, since a test often waits for a frame or a finger.
  workers: availableParallelism() + 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  // The long tests start first, so that no worker is left alone with one at the end.
  projects: [
    { name: 'long', testMatch: LONG_WALKS },
    { name: 'short', testIgnore: LONG_WALKS },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 1180, height: 820 },
    actionTimeout: 15_000,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: launchOptions(),
  },
  webServer: { command: `node bin/family-command-center.js --port ${port}`, port },
});
