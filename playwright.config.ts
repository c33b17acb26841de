import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    {
      name: 'app',
      testIgnore: 'release.spec.ts',
      outputDir: 'test-results/app',
      // Each test starts with no cache, and the server would compress the whole app for it again.
      use: { extraHTTPHeaders: { 'accept-encoding': 'identity' } },
    },
    { name: 'release', testMatch: 'release.spec.ts', outputDir: 'test-results/release' },
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'dot',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
