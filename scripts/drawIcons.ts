import { chromium } from '@playwright/test';

import { colours } from '../utils/theme';
import { launchOptions } from './browser/chromium';

/** A parabola on its axes, within 50 units of the middle. A quadratic Bézier curve is a true parabola. */
const emblem = (scale: number): string => `
  <g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-41 12H41m-5-4.5 5 4.5-5 4.5M-27 40V-40m-4.5 5 4.5-5 4.5 5" stroke="${colours.pale}" stroke-width="3"/>
    <path d="M-16-26Q9 80 34-26" stroke="${colours.card}" stroke-width="6.5"/>
    <circle cx="9" cy="27" r="5.5" fill="${colours.yellow}"/>
  </g>`;

const ground = (radius: number): string => `
  <linearGradient id="blue" x2="1" y2="1">
    <stop offset="0.25" stop-color="${colours.primary}"/><stop offset="1" stop-color="${colours.sky}"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#blue)"/>`;

const ICONS: [name: string, pixels: number, drawing: string][] = [
  ['icon', 1024, ground(0) + emblem(0.86)],
  // A launcher may mask all but a circle of 61% of the width.
  ['adaptive-foreground', 1024, emblem(0.62)],
  ['adaptive-background', 1024, ground(0)],
  ['splash', 512, ground(22) + emblem(0.86)],
  ['favicon', 96, ground(22) + emblem(1)],
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const [name, pixels, drawing] of ICONS) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-50 -50 100 100" display="block">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
