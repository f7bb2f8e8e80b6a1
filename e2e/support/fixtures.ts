import { test as base, expect } from '@playwright/test';

import { PHONE } from '../../scripts/browser/chromium';
import { serve } from '../../scripts/browser/serve';

/** Notes every error, and every request for anything but the app's own files. */
async function watch(context, siteUrl, faults) {
  await context.route(
    (url) => url.origin !== siteUrl && url.protocol.startsWith('http'),
    (route) => {
      faults.push(`request to ${route.request().url()}`);
      return route.abort();
    },
  );
  context.on('weberror', (error) => faults.push(error.error().stack));
  context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
}

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await serve();
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
  // eslint-disable-next-line no-empty-pattern -- As above.
  faults: async ({}, provide) => {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },
  context: async ({ context, site, faults }, provide) => {
    await watch(context, site.url, faults);
    await provide(context);
  },
  /** Each call ends the browser and starts it again on the same profile, and gives its page. */
  launch: async ({ playwright, launchOptions, site, faults }, provide, info) => {
    let context;
    await provide(async (path = '/') => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(info.outputPath('profile'), {
        ...launchOptions,
        ...PHONE,
        baseURL: site.url,
      });
      await watch(context, site.url, faults);
      const [page] = context.pages();
      await page.goto(path);
      return page;
    });
    await context?.close();
  },
});

export { expect };
