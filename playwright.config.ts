import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/node/chromium';

export default defineConfig({
  globalSetup: './test/support/startEverything.ts',
  outputDir: 'out/browser-tests',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: chromiumOptions(),
    // Known once the global setup has run.
    baseURL: process.env.APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'test/browser' },
    { name: 'screens', testDir: 'test/screens' },
  ],
});
