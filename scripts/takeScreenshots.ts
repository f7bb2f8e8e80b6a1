// Writes docs/screenshots.png from the web build, by using the app as a pupil would.
import { chromium, type Page } from '@playwright/test';

import { launchOptions, PHONE } from './browser/chromium';
import { serve } from './browser/serve';

interface Shot {
  address: string;
  /** Buttons and tabs to press first. */
  presses?: string[];
  starred?: boolean;
}

const typed = (entries: string): string => `/graph?q=${encodeURIComponent(entries)}`;

/** In the order of their taking: Favourites and Home come last, so that they have something to show. */
const SHOTS: Shot[] = [
  { address: typed('w=(x-40)(900-10x)(45≤x≤60)'), starred: true },
  { address: typed('y=-x²+2x+3;B(3,0);C(0,3);P(3/2,15/4);△PBC'), presses: ['比较'], starred: true },
  { address: '/point/vertex-form', starred: true },
  { address: '/favourites' },
  { address: '/' },
];
const SETTLING_MS = 2000;

async function take(page: Page, { address, presses = [], starred }: Shot): Promise<string> {
  await page.goto(address);
  for (const name of presses)
    await page.getByRole('button', { name }).or(page.getByRole('tab', { name })).tap();
  if (starred) {
    await page.getByTestId('star').tap();
    await page.getByRole('switch', { checked: true }).waitFor();
  }
  await page.waitForTimeout(SETTLING_MS);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

async function main(): Promise<void> {
  const [site, browser] = await Promise.all([serve(), chromium.launch(launchOptions)]);
  const page = await browser.newPage({ ...PHONE, locale: 'zh-CN', deviceScaleFactor: 2, baseURL: site.url });
  const images: string[] = [];
  for (const shot of SHOTS) images.push(await take(page, shot));

  const sheet = await browser.newPage({ viewport: { width: 2046, height: 876 } });
  const style =
    'body { margin: 16px; display: flex; gap: 16px; background: #d0d6e0 } img { width: 390px; border-radius: 20px }';
  await sheet.setContent(`<!doctype html><style>${style}</style>${[images.pop(), ...images].join('')}`);
  await sheet.screenshot({ path: 'docs/screenshots.png' });
  await browser.close();
  site.close();
}

void main();
