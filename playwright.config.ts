import { defineConfig } from '@playwright/test';

import { BROWSER_FLAGS } from '@/dev/local/test-services';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  // Each test starts from an empty database.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM, args: BROWSER_FLAGS },
  },
});
