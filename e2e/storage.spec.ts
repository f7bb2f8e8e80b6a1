import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { countFilesWith, replaceDatabase } from './support/storedFile';
import { isImported, tapDatabase } from './support/storedRows';
import { button, byId, content, goBack, heading, star, text } from './support/study';

const POINT = `/point/${content.points[0].id}`;
const FORMULA = `/formula/${content.formulas[0].id}`;
const FORMAT_1 = readFileSync('utils/storage/testing/format-1.db');

const strip = (read, mastered, starred) =>
  `Progress: ${read} of ${content.points.length} points read, ${mastered} of ${content.mistakes.length} mastered, ${starred} starred`;

test('Acceptance check 11: two favourites outlive a relaunch, and a reset clears them and the mastery', async ({
  launch,
}) => {
  let page = await launch();
  await star(page, POINT);
  await page.goto(`/mistake/${content.mistakes[0].id}`);
  await page.getByRole('switch', { name: 'Mastered' }).click();
  await expect(page.getByRole('switch', { name: 'Mastered' })).toBeChecked();
  await star(page, FORMULA);

  page = await launch('/favourites');
  await expect(byId(page, 'favourite-row')).toContainText([
    content.formulas[0].name,
    content.points[0].title,
  ]);
  await goBack(page);
  await expect(byId(page, 'progress-strip')).toHaveAccessibleName(strip(1, 1, 2));

  await button(page, 'Settings').click();
  await button(page, 'Reset all progress').click();
  await expect(page.getByRole('dialog')).toContainText(/Favourites2.*points read1.*mastered1/);
  await button(page, 'Reset').click();
  await expect(text(page, 'All progress was reset')).toBeVisible();
  await goBack(page);
  await expect(byId(page, 'progress-strip')).toHaveAccessibleName(strip(0, 0, 0));

  page = await launch('/favourites');
  await expect(text(page, 'Star items to keep them here.')).toBeVisible();
  await goBack(page);
  await expect(byId(page, 'progress-strip')).toHaveAccessibleName(strip(0, 0, 0));
});

test('A star outlives a reload the moment it shows, and a later launch never loads the bundle', async ({
  page,
}) => {
  const bundleRequests = [];
  page.on('request', (request) => /\/content-\w+\.js$/.test(request.url()) && bundleRequests.push(request));
  await page.addInitScript(tapDatabase);
  await page.goto(POINT);
  for (const checked of [true, false, true]) {
    await byId(page, 'star').click();
    await expect(byId(page, 'star')).toBeChecked({ checked });
    await page.reload();
    await expect(byId(page, 'star')).toBeChecked({ checked });
  }
  expect(bundleRequests).not.toEqual([]);
  // Those reloads may have cut the import short.
  await expect.poll(() => isImported(page), { timeout: 60_000 }).toBe(true);
  bundleRequests.length = 0;
  await page.reload();
  await expect(heading(page, content.points[0].title)).toBeVisible();
  expect(bundleRequests).toHaveLength(0);
});

test('A second tab says that it cannot save, and works once the first is closed', async ({
  page,
  context,
}) => {
  await star(page, POINT);
  const second = await context.newPage();
  await second.goto(POINT);
  await expect(heading(second, 'Already open in another tab')).toBeVisible();
  await button(second, 'Continue without saving').click();
  await expect(text(second, 'Nothing is being saved')).toBeVisible();
  await expect(heading(second, content.points[0].title)).toBeVisible();

  await page.close();
  await button(second, 'Details').click();
  await button(second, 'Try again').click();
  await expect(byId(second, 'star')).toBeChecked();
  await expect(text(second, 'Nothing is being saved')).toBeHidden();
});

test('A damaged database is reported, and saving works again after starting afresh', async ({ page }) => {
  await star(page, POINT);
  await replaceDatabase(page, Buffer.from(FORMAT_1).fill(0xff, 200));
  await page.goto(FORMULA);
  await expect(heading(page, 'Your saved data is damaged')).toBeVisible();
  await button(page, 'Start afresh').click();
  await byId(page, 'star').click();
  await expect(byId(page, 'star')).toBeChecked();
  await page.reload();
  await expect(byId(page, 'star')).toBeChecked();
  await expect(text(page, 'Nothing is being saved')).toBeHidden();
});

test('What can be read of a damaged file comes over and is counted, and a reset wipes both files', async ({
  page,
}) => {
  const NAME = '作业第 3 题';
  const PAGE_SIZE = 1024;
  const ofReadMarks = Math.floor(FORMAT_1.indexOf('p22026-09') / PAGE_SIZE) * PAGE_SIZE;
  await star(page, POINT);
  await replaceDatabase(page, Buffer.from(FORMAT_1).fill(0xff, ofReadMarks, ofReadMarks + 1));
  await page.goto('/favourites');
  // The fixture's other stars are on ids that the shipped content lacks, and go with its import.
  await button(page, 'Start afresh').click();
  await expect(page.getByText(/^Brought over: [14] starred, 0 read, [01] mastered/)).toBeVisible();
  await expect(byId(page, 'favourite-row')).toContainText([NAME]);
  expect(await countFilesWith(page, NAME)).toBeGreaterThan(1);

  await page.goto('/settings');
  await button(page, 'Reset all progress').click();
  await expect(page.getByRole('dialog')).toContainText('Damaged files set aside1');
  await button(page, 'Reset').click();
  await expect(text(page, 'All progress was reset')).toBeVisible();
  await star(page, FORMULA);
  expect(await countFilesWith(page, NAME)).toBe(0);
  await page.goto('/favourites');
  await expect(byId(page, 'favourite-row')).toContainText([content.formulas[0].name]);
});

test('A database of format 1 opens in a browser, which is asked to keep it, and a retired note is kept', async ({
  launch,
}) => {
  // In a private window, an import into the fixture's small pages takes minutes.
  const page = await launch();
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.body.dataset.asked = 'yes'));
  });
  await star(page, POINT);
  await expect(page.locator('body')).toHaveAttribute('data-asked', 'yes');
  await replaceDatabase(page, FORMAT_1);
  await page.goto('/favourites');
  await expect(page.getByRole('alert')).toContainText('withdrew an item');
  await expect(byId(page, 'favourite-row')).toContainText(['作业第 3 题']);
  await button(page, 'Recently removed').click();
  await expect(byId(page, 'removed-row')).toContainText(/知识点 p1.*先化成一般形式/);
});

test('A database from a newer app is reported, and reading goes on', async ({ page }) => {
  const USER_VERSION_OFFSET = 60;
  const newer = Buffer.from(FORMAT_1);
  newer.writeUInt32BE(99, USER_VERSION_OFFSET);
  await star(page, POINT);
  await replaceDatabase(page, newer);
  await page.goto(POINT);
  await expect(heading(page, 'Your data is from a newer version')).toBeVisible();
  await button(page, 'Continue without saving').click();
  await expect(heading(page, content.points[0].title)).toBeVisible();
});

test('A reload in the middle of a long statement is not taken for a second tab', async ({ page }) => {
  await star(page, POINT);
  const [worker] = page.workers();
  await worker.evaluate(() => {
    setTimeout(() => {
      for (const end = Date.now() + 4000; Date.now() < end;);
    });
  });
  await page.reload();
  await expect(byId(page, 'star')).toBeChecked();
  await expect(text(page, 'Nothing is being saved')).toBeHidden();
});
