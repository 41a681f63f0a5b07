import {defineConfig} from '@playwright/test';

import {TIMEOUT_GRACE_PERIOD_MS} from './dev/fakes/clock';
import {CHROMIUM_LAUNCH_OPTIONS} from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: true,
  reporter: 'list',
  workers: 2,
  timeout: 300_000,
  expect: {timeout: 60_000},
  use: {launchOptions: CHROMIUM_LAUNCH_OPTIONS, actionTimeout: 60_000},
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '*.spec.js',
      use: {gracePeriodMs: TIMEOUT_GRACE_PERIOD_MS},
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.js',
      timeout: 600_000,
    },
  ],
});
