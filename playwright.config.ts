import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './scripts/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  // Jest shares the cores.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions },
});
