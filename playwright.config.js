import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './test/support/webApp.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/webApp.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    permissions: ['camera'],
    screenshot: 'only-on-failure',
  },
});
