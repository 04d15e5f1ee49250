const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./dev/local/chromium.mjs');

const RESTART = '**/restart.spec.js';

module.exports = defineConfig({
  testDir: 'tests/acceptance',
  outputDir: '.local/test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'app', testIgnore: RESTART },
    // It takes the server away, so it waits until the others are done.
    { name: 'restart', testMatch: RESTART, dependencies: ['app'] },
  ],
});
