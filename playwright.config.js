import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@pora/dev/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 15_000 },
});
