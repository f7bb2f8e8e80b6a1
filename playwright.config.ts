import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './scripts/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // '100%' would count cores that this process may not use.
  workers: availableParallelism(),
  // Jest shares the cores.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions },
});
