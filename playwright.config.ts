import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './scripts/browser/chromium';

/** A test's page is gone before optimising its code has paid for itself. */
const NO_OPTIMISERS = '--js-flags=--no-opt --no-maglev --liftoff-only';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // '100%' would count cores that this process may not use.
  workers: availableParallelism(),
  // Jest shares the cores.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: { ...launchOptions, args: [...launchOptions.args, NO_OPTIMISERS] } },
});
