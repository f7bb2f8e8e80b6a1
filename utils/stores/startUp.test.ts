import { readFileSync, writeFileSync } from 'node:fs';

import { allRows, favourite, NO_USER_ROWS, SOME_ROWS } from '../storage/testing/fixtureRows';
import { nodeConnection, temporaryDevice } from '../storage/testing/nodeConnection';
import { fixtureContent, fixtureGraph, fixturePoint } from '../testing/fixtureContent';
import { watchToasts } from '../testing/watchToasts';
import { useContentStore } from './contentStore';
import { addFavourite, editFavourite, useFavourites } from './favouritesStore';
import { storeGraphState, useGraphStates } from './graphStore';
import { useProgress } from './progressStore';
import { startAfresh, startStores } from './startUp';
import { useStorage } from './storageStore';
import { useUserRows } from './userData';

const UPDATE = fixtureContent({
  contentVersion: '1.10',
  points: [fixturePoint('p9', { example: '长'.repeat(200_000) })],
  retired: [{ type: 'point', id: 'p1', successor: 'p9' }],
});
const starred = () => useFavourites.getState().favourites.map(({ itemId }) => itemId);
const titleOf = async (id) => (await useContentStore.getState().reader.readItem('point', id))?.item.title;
let device, toasts;

/** `meddle` gets the repository before the stores do. Gives the stand-in that loads the bundle. */
async function launch(content = fixtureContent({ contentVersion: '1.9' }), meddle = () => {}) {
  const files = device.launch();
  const loadBundle = jest.fn(async () => content);
  const open = async () => {
    const repository = await files.open();
    await meddle(repository);
    return repository;
  };
  await startStores({ ...files, open, contentVersion: content.contentVersion, loadBundle });
  return loadBundle;
}

const launchWithRows = () => launch(undefined, (repository) => repository.write({ put: SOME_ROWS }));
const fillDisk = () =>
  device.raw().pragma(`max_page_count = ${device.raw().pragma('page_count', { simple: true })}`);

/** Overwrites the first page of a table, with the app closed. */
function damage(table) {
  const page = device.raw().prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?').pluck().get(table);
  const size = device.raw().pragma('page_size', { simple: true });
  device.quit();
  const bytes = readFileSync(device.path()).fill(0xff, (page - 1) * size, page * size);
  writeFileSync(device.path(), bytes);
  return bytes;
}

beforeEach(() => {
  device = temporaryDevice();
  toasts = watchToasts();
});
afterEach(() => device.discard());

describe('Content', () => {
  it.each(['1.9', '1.2'])(
    'is read from the database, without the bundle, when the app ships %s',
    async (contentVersion) => {
      await launchWithRows();
      const loadBundle = await launch(fixtureContent({ contentVersion, points: [] }));
      expect(await titleOf('p1')).toBe('知识点 p1');
      expect(starred()).toContain('p1');
      expect(loadBundle).not.toHaveBeenCalled();
    },
  );

  it('of a later version replaces it, and the screens follow the moved rows', async () => {
    await launchWithRows();
    await launch(UPDATE);
    expect(useContentStore.getState().catalogue.contentVersion).toBe('1.10');
    expect(starred()).toEqual(['linear(b=0,k=-1/3)', 'm1', 'f1', 'p9']);
    expect(useProgress.getState().lastPointId).toBe('p9');
  });

  it('can be read and starred before its import is written, and the star joins the row that moves there', async () => {
    let during;
    await launchWithRows();
    await launch(UPDATE, (repository) => {
      const { importContent } = repository;
      repository.importContent = async (...args) => {
        during = [useStorage.getState().ready, await titleOf('p9'), await addFavourite('point', 'p9')];
        return importContent(...args);
      };
    });
    expect(during).toEqual([true, '知识点 p9', true]);
    expect(useFavourites.getState().favourites[0]).toMatchObject({
      itemId: 'p9',
      note: SOME_ROWS.favourites[3].note,
    });
  });

  it('of an earlier version never replaces it, even when the catalogue is unreadable', async () => {
    await launchWithRows();
    device.raw().exec("UPDATE app_meta SET catalogue = '{'");
    await launch(fixtureContent({ contentVersion: '1.2', points: [fixturePoint('p0')] }));
    expect(await titleOf('p0')).toBe('知识点 p0');
    expect(await allRows(await device.launch().open())).toEqual(SOME_ROWS);
  });

  it('that does not fit on the disk leaves the previous version and every row, until the next launch', async () => {
    await launchWithRows();
    await launch(UPDATE, fillDisk);
    expect(useStorage.getState()).toMatchObject({ ready: true, trouble: null, updateFailed: true });
    expect([useContentStore.getState().catalogue.contentVersion, await titleOf('p1')]).toEqual([
      '1.9',
      '知识点 p1',
    ]);
    expect(await allRows(await device.launch().open())).toEqual(SOME_ROWS);
    await launch(UPDATE);
    expect([useStorage.getState().updateFailed, await titleOf('p9')]).toEqual([false, '知识点 p9']);
  });

  it('comes from the bundle when the very first import fails, which is tried again', async () => {
    await launch(UPDATE, fillDisk);
    expect([useStorage.getState().updateFailed, await titleOf('p9')]).toEqual([false, '知识点 p9']);
    expect(await launch(UPDATE)).toHaveBeenCalled();
    expect(await launch(UPDATE)).not.toHaveBeenCalled();
  });

  it('comes from the bundle when its stored row is unreadable', async () => {
    await launch();
    device.raw().exec("UPDATE content_item SET body = '{' WHERE id = 'p1'");
    expect(await titleOf('p1')).toBe('知识点 p1');
  });
});

test('A launch reads one entry of the log', async () => {
  await launchWithRows();
  let reads;
  await launch(
    undefined,
    (repository) => (reads = ['readRows', 'readLog'].map((name) => jest.spyOn(repository, name))),
  );
  expect(reads[0]).not.toHaveBeenCalledWith('log');
  expect(reads[1].mock.calls).toEqual([[{ latest: 1 }]]);
});

test('A full disk gives a toast and changes nothing, and saving works again once there is room', async () => {
  const favourites = [
    favourite('point', 'p1', 1, { note: '满'.repeat(10_700) }),
    favourite('point', 'p2', 2),
  ];
  await launch(undefined, (repository) => repository.write({ put: { favourites } }));
  fillDisk();
  const before = useUserRows.getState();
  const note = '长'.repeat(500);
  expect(await editFavourite('point', 'p2', { note })).toBe(false);
  expect(useUserRows.getState()).toBe(before);
  expect(toasts.messages()).toEqual([
    'Could not save. Check that the device has free space, then try again.',
  ]);
  expect(useStorage.getState().trouble).toBeNull();
  device.raw().pragma('max_page_count = 10000');
  expect(await editFavourite('point', 'p2', { note })).toBe(true);
});

describe('A database that cannot be used', () => {
  async function expectWorksWithoutSaving(trouble, bytes) {
    expect(useStorage.getState()).toMatchObject({ ready: true, trouble });
    expect(await titleOf('p1')).toBe('知识点 p1');
    await storeGraphState(fixtureGraph('3'));
    expect(useGraphStates.getState().states.get('linear')).toEqual(fixtureGraph('3'));
    device.quit();
    expect(readFileSync(device.path()).equals(bytes)).toBe(true);
  }

  it('is left alone if a newer app wrote it, with no starting afresh', async () => {
    await launchWithRows();
    device.raw().pragma('user_version = 99');
    device.quit();
    const bytes = readFileSync(device.path());
    await launch();
    await startAfresh();
    await expectWorksWithoutSaving('newer', bytes);
  });

  it.each([
    ['is no database', () => Buffer.from('not a database at all '.repeat(200))],
    ['is cut short', (bytes) => bytes.subarray(0, 6000)],
  ])('is left alone if it %s', async (_, spoil) => {
    await launchWithRows();
    device.quit();
    const bytes = spoil(readFileSync(device.path()));
    writeFileSync(device.path(), bytes);
    await launch();
    await expectWorksWithoutSaving('damaged', bytes);
  });

  it.each(['favourite', 'app_meta', 'content_item'])(
    'is left alone if a page of %s is damaged',
    async (table) => {
      await launchWithRows();
      const bytes = damage(table);
      await launch();
      await titleOf('p1');
      await expectWorksWithoutSaving('damaged', bytes);
    },
  );

  it('is said to be in use when something else holds it', async () => {
    await launchWithRows();
    device.quit();
    const other = nodeConnection(device.path());
    other.raw.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE');
    await launch();
    other.raw.close();
    expect(useStorage.getState().trouble).toBe('inUse');
  });

  it('can be set aside, and what was readable or starred meanwhile moves to the new file', async () => {
    await launchWithRows();
    const bytes = damage('mastery');
    await launch();
    await addFavourite('point', 'p3');
    expect(await Promise.all([startAfresh(), startAfresh()])).toEqual([true, true]);
    await addFavourite('point', 'p2');

    expect(await launch()).not.toHaveBeenCalled();
    expect(useStorage.getState().trouble).toBeNull();
    expect(starred()).toEqual(['p2', 'p3', 'linear(b=0,k=-1/3)', 'm1', 'f1', 'p1']);
    expect(useProgress.getState().reads.size).toBe(2);
    expect(readFileSync(device.path()).equals(bytes)).toBe(true);
  });

  it('can be set aside a second time', async () => {
    for (const fileName of ['study-1.db', 'study-2.db'])
      writeFileSync(device.path(fileName), fileName.repeat(99));
    await launch();
    await startAfresh();
    expect(await allRows(await device.launch().open())).toEqual(NO_USER_ROWS);
    expect(readFileSync(device.path('study-2.db'), 'utf8')).toBe('study-2.db'.repeat(99));
  });
});
