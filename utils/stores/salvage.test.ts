import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { LAYOUTS } from '../storage/sqlite/layouts';
import { allRows, favourite, FORMAT_1_ROWS, logEntry, SOME_ROWS } from '../storage/testing/fixtureRows';
import { nodeConnection, temporaryDevice } from '../storage/testing/nodeConnection';
import { USER_TABLES } from '../storage/userRows';
import { fixtureContent, fixturePoint } from '../testing/fixtureContent';
import { launchOn } from '../testing/launchOn';
import { useFavourites } from './favouritesStore';
import { markRead } from './progressStore';
import { startAfresh } from './startUp';
import { useStorage } from './storageStore';
import { readLog } from './studyLog';

const numbers = (count) => Array.from({ length: count }, (_, n) => n);
const content = fixtureContent({ points: numbers(300).map((n) => fixturePoint(`p${n}`)) });
const ROWS = {
  ...SOME_ROWS,
  favourites: numbers(300).map((n) => favourite('point', `p${n}`, 100 + n, { note: `笔记${n}`.repeat(40) })),
  log: numbers(1500).map((n) => logEntry('point', `p${n % 300}`, 'reread', 1000 + n)),
};

let device, filled, pages, whole;

beforeAll(async () => {
  device = temporaryDevice();
  const repository = await device.launch().open();
  await repository.importContent(content);
  await repository.write({ put: ROWS });
  whole = await allRows(repository);
  pages = device.raw().prepare('SELECT name, pageno, pagetype, ncell, pgoffset, pgsize FROM dbstat').all();
  device.quit();
  filled = readFileSync(device.path());
  device.discard();
});
beforeEach(() => (device = temporaryDevice()));
afterEach(() => device.discard());

function spoil(change) {
  device.quit();
  const bytes = Buffer.from(filled);
  writeFileSync(device.path(), change(bytes) ?? bytes);
  return readFileSync(device.path());
}
const lastLeafOf = (table) => pages.findLast(({ name, pagetype }) => name === table && pagetype === 'leaf');
const spoilPage = ({ pgoffset }) => spoil((bytes) => void (bytes[pgoffset] = 0xff));

test('Damage at any page but the first costs only the rows that hang on that page', async () => {
  expect(pages.filter(({ name }) => name === 'favourite').length).toBeGreaterThan(4);
  for (const page of pages.filter(({ pageno }) => pageno > 1)) {
    const bytes = spoilPage(page);
    const rows = await device.launch().salvage();
    for (const table of USER_TABLES) {
      const lost = page.name !== LAYOUTS[table].name ? 0 : page.pagetype === 'leaf' ? page.ncell : Infinity;
      const known = new Set(whole[table].map((row) => JSON.stringify(row)));
      const found = rows[table].filter((row) => known.has(JSON.stringify(row))).length;
      const expected = Math.max(0, whole[table].length - lost);
      expect([page.pageno, table, found, rows[table].length]).toEqual([
        page.pageno,
        table,
        expected,
        expected,
      ]);
    }
    device.quit();
    expect(readFileSync(device.path()).equals(bytes)).toBe(true);
  }
});

test('Starting afresh after one bad byte in the last page of favourites brings the rest, and says how many', async () => {
  const page = lastLeafOf('favourite');
  spoilPage(page);
  await launchOn(device, content);
  expect(await startAfresh()).toBe(true);
  expect(useStorage.getState().notice).toBe(`Brought over: ${300 - page.ncell} starred, 2 read, 1 mastered`);
  await launchOn(device, content);
  expect(useStorage.getState()).toMatchObject({ trouble: null, notice: null, setAside: 1 });
  expect(useFavourites.getState().favourites).toHaveLength(300 - page.ncell);
  expect(await readLog({ latest: 9999 })).toHaveLength(1500);
});

test('Damage in the log, found only in use, costs that page and none of what was studied since', async () => {
  const page = pages.find(({ name, pagetype }) => name === 'study_log' && pagetype === 'leaf');
  spoilPage(page);
  await launchOn(device, content);
  expect(useStorage.getState().trouble).toBeNull();
  await readLog({ latest: 9999 });
  await markRead('p7');
  expect(await startAfresh()).toBe(true);
  const log = await readLog({ latest: 9999 });
  expect([log.length, log[0].itemId, log[0].deed]).toEqual([1500 - page.ncell + 1, 'p7', 'read']);
});

test('A file that lost its end, or the definition of one table, still gives what lies before and beside', async () => {
  const page = lastLeafOf('study_log');
  spoil((bytes) => bytes.subarray(0, page.pgoffset));
  expect((await device.launch().salvage()).log).toHaveLength(1500 - page.ncell);
  spoil((bytes) => void bytes.write('(((', bytes.indexOf('CREATE TABLE mastery') + 24));
  const { favourites, mastery } = await device.launch().salvage();
  expect([favourites.length, mastery.length]).toEqual([300, 0]);
});

test('Whatever bytes of a page of favourites are spoilt, the app starts, and most of them are saved', async () => {
  const leaves = pages.filter(({ name, pagetype }) => name === 'favourite' && pagetype === 'leaf');
  // A page's header, its list of cells, and its first rows.
  const offset = fc.oneof(fc.nat(200), fc.integer({ min: 32_200, max: 32_760 }));
  const junk = fc.uint8Array({ minLength: 1, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...leaves), offset, junk, async (page, at, bytes) => {
      device.discard();
      device = temporaryDevice();
      spoil((file) => file.set(bytes, page.pgoffset + at));
      await launchOn(device, content);
      expect(await startAfresh()).toBe(true);
      expect(useStorage.getState().trouble).toBeNull();
      expect(useFavourites.getState().favourites.length).toBeGreaterThanOrEqual(300 - page.ncell);
    }),
    { numRuns: process.env.STRESS ? 500 : 12 },
  );
}, 900_000);

test('A damaged file of format 1 is not migrated, and its rows come over in the new format', async () => {
  copyFileSync(join(__dirname, '../storage/testing/format-1.db'), device.path());
  const { raw } = nodeConnection(device.path());
  const { pgoffset } = raw.prepare("SELECT pgoffset FROM dbstat WHERE name = 'recent_query'").get();
  raw.close();
  const bytes = readFileSync(device.path()).fill(0xff, pgoffset, pgoffset + 1);
  writeFileSync(device.path(), bytes);
  await launchOn(device);
  await startAfresh();
  expect(await allRows(await device.launch().open())).toEqual({ ...FORMAT_1_ROWS, queries: [] });
  expect(readFileSync(device.path()).equals(bytes)).toBe(true);
});
