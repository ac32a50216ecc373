import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/support/chromium';
import { TEST_TIME_ZONE } from './test/support/testClock';
import { TEST_WORKER_COUNT } from './test/support/workerCount';

export default defineConfig({
  testDir: 'test/browser',
  tsconfig: 'tsconfig.json',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: TEST_WORKER_COUNT,
  reporter: 'dot',
  // Generous, so that a slow machine does not fail a correct test.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    launchOptions: getChromiumLaunchOptions(),
  },
});
