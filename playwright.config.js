import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/render/chromium';
import { APP_URL, WEB_SERVERS } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: 'output/playwright',
  globalSetup: require.resolve('./e2e/support/buildBundle'),
  // The dev server has one monitoring clock, which the monitoring journeys move.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Denver',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  webServer: WEB_SERVERS,
});
