import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from '../browser/chromium';
import { compileAndReport, runCommand } from './commandLine';
import { SHEET_SIZE, sheetCells, sheetHtml } from './sheetHtml';

const FOLDER = '.cache/sheets';

/** Cuts the page between rows of cells. Each row is given as the y of its foot. */
function sheetEdges(feet: number[]): number[] {
  const edges = [0];
  feet.forEach((foot, index) => {
    const isLast = index === feet.length - 1;
    if (isLast || feet[index + 1] - edges.at(-1)! > SHEET_SIZE) edges.push(foot);
  });
  return edges;
}

runCommand(async () => {
  const { bundle } = compileAndReport(process.argv.slice(2));
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER, { recursive: true });
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ viewport: { width: SHEET_SIZE, height: SHEET_SIZE } });
    await page.setContent(sheetHtml(sheetCells(bundle), bundle.typesetting.outlines));
    const feet = await page.$$eval('figure', (cells) =>
      cells.map((cell) => cell.getBoundingClientRect().bottom),
    );
    const edges = sheetEdges([...new Set(feet.map(Math.round))]);
    for (let sheet = 1; sheet < edges.length; sheet++) {
      const path = join(FOLDER, `${String(sheet).padStart(2, '0')}.png`);
      const clip = { x: 0, y: edges[sheet - 1], width: SHEET_SIZE, height: edges[sheet] - edges[sheet - 1] };
      await page.screenshot({ path, clip, fullPage: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
});
