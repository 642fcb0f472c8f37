import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/support/globalSetup.js',
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
});
