import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './scripts/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions },
});
