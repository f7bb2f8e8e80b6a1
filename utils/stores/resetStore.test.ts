import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { allRows, NO_USER_ROWS } from '../storage/testing/fixtureRows';
import { temporaryDevice } from '../storage/testing/nodeConnection';
import { launchOn } from '../testing/launchOn';
import { addFavourite, editFavourite, removeFavourite, useFavourites } from './favouritesStore';
import { rememberQuery } from './recentQueriesStore';
import { resetAllProgress } from './resetStore';
import { startAfresh } from './startUp';
import { useStorage } from './storageStore';
import { currentRepository } from './userData';

const SECRET = '我的秘密';
let device;

const filesWith = (text) =>
  readdirSync(device.folder).filter((name) => readFileSync(device.path(name)).includes(text));

async function writeSecrets() {
  for (const id of ['p1', 'p2', 'p3']) {
    await addFavourite('point', id);
    await editFavourite('point', id, { name: SECRET, note: SECRET.repeat(100) });
  }
  await editFavourite('point', 'p2', { note: '改过了' });
  await removeFavourite('point', 'p3', '');
  await rememberQuery(SECRET);
}

/** As a crash would leave it: with its log beside it. */
async function setAside(fileName) {
  device.raw(fileName).pragma('wal_checkpoint');
  const [file, log] = ['', '-wal'].map((end) => readFileSync(device.path(fileName + end)));
  device.quit();
  writeFileSync(device.path(fileName), file.fill(0xff, 0, 100));
  writeFileSync(device.path(`${fileName}-wal`), log.fill(0xff, 0, 32));
  await launchOn(device);
  expect(await startAfresh()).toBe(true);
}

beforeEach(() => (device = temporaryDevice()));
afterEach(() => device.discard());

test("A reset leaves none of the pupil's text in the database or its log, that of format 1 included", async () => {
  copyFileSync(join(__dirname, '../storage/testing/format-1.db'), device.path());
  await launchOn(device);
  await writeSecrets();
  expect(filesWith(SECRET)).toContain('study-1.db-wal');
  expect(await resetAllProgress()).toBe('wiped');
  expect([SECRET, '先化成一般形式', '作业第 3 题'].flatMap(filesWith)).toEqual([]);
  expect(await allRows(currentRepository())).toEqual(NO_USER_ROWS);
});

test('A reset empties every file that was set aside, and later launches still find the database', async () => {
  await launchOn(device);
  for (const fileNames of [['study-1.db', 'study-2.db'], ['study-3.db']]) {
    for (const fileName of fileNames) {
      await writeSecrets();
      await setAside(fileName);
    }
    expect(useStorage.getState().setAside).toBe(fileNames.length);
    expect(filesWith(SECRET).length).toBeGreaterThanOrEqual(fileNames.length);
    expect(await resetAllProgress()).toBe('wiped');
    expect(filesWith(SECRET)).toEqual([]);
    await addFavourite('formula', 'f1');
    await launchOn(device);
    expect(useStorage.getState()).toMatchObject({ trouble: null, setAside: 0 });
    expect(useFavourites.getState().favourites).toMatchObject([{ itemId: 'f1' }]);
  }
});

test('A wiping that was cut short is finished at the next launch, and spares what came since', async () => {
  await launchOn(device);
  await writeSecrets();
  await setAside('study-1.db');
  jest.spyOn(currentRepository(), 'wipeTraces').mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await resetAllProgress()).toBe('cleared');
  await addFavourite('formula', 'f1');
  expect(filesWith(SECRET)).not.toEqual([]);
  await launchOn(device);
  expect(filesWith(SECRET)).toEqual([]);
  expect(useFavourites.getState().favourites).toMatchObject([{ itemId: 'f1' }]);
});
