import {defineConfig} from '@playwright/test';

import {CHROMIUM_LAUNCH_OPTIONS} from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: true,
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {launchOptions: CHROMIUM_LAUNCH_OPTIONS, actionTimeout: 30_000},
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.js',
      timeout: 600_000,
    },
  ],
});
