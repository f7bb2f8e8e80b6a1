import { copyFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { fixtureContent, fixturePoint } from '../../testing/fixtureContent';
import { allRows, favourite, FORMAT_1_ROWS, SOME_ROWS } from '../testing/fixtureRows';
import { nodeConnection, temporaryDevice } from '../testing/nodeConnection';
import { USER_TABLES } from '../userRows';
import { MIGRATIONS } from './schema';
import { openSqliteRepository } from './sqliteRepository';

const UPDATE = fixtureContent({
  contentVersion: '1.1',
  points: [fixturePoint('p9', { title: '新内容' })],
  mistakes: [],
  presets: [],
  retired: [{ type: 'point', id: 'p1', successor: 'p9' }],
});

/** Every row of every table, read past the repository. */
function dump({ raw }) {
  const tables = raw.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
  return JSON.stringify(tables.map((name) => [name, raw.prepare(`SELECT * FROM ${name}`).all()]));
}

/** A database in use. After `arm(n)`, n statements succeed and the next one fails. */
async function faultyDatabase() {
  const db = nodeConnection();
  let left = Infinity;
  const faulty =
    (call) =>
    async (...args) => {
      if (left-- === 0) throw new Error('disk I/O error');
      return call(...args);
    };
  const repository = await openSqliteRepository({
    exec: faulty(db.exec),
    run: faulty(db.run),
    all: faulty(db.all),
  });
  await repository.importContent(fixtureContent());
  await repository.write({ put: SOME_ROWS });
  return { db, repository, arm: (failAt) => (left = failAt) };
}

test.each([
  ['an import', 15, (repository) => repository.importContent(UPDATE)],
  ['a reset', 7, (repository) => repository.write({ clear: USER_TABLES })],
])(
  'A failure at each statement of %s changes nothing, and the next try works',
  async (_, leastStatements, act) => {
    const { db, repository, arm } = await faultyDatabase();
    const before = dump(db);
    const fails = () =>
      act(repository).then(
        () => false,
        (error) => error.message === 'disk I/O error',
      );
    let statement = 0;
    for (arm(statement); await fails(); arm(++statement)) {
      expect(dump(db)).toBe(before);
      expect(db.raw.inTransaction).toBe(false);
    }
    expect(statement).toBeGreaterThanOrEqual(leastStatements);
    expect(dump(db)).not.toBe(before);
  },
);

test('A read that is asked for during an import sees the whole of the new content', async () => {
  const { repository } = await faultyDatabase();
  let loaded;
  await repository.importContent(UPDATE, async (transact) => {
    [, loaded] = await Promise.all([transact(), repository.readItem('point', 'p9')]);
  });
  expect(loaded.item.title).toBe('新内容');
  expect(Object.keys(loaded.typesetting.outlines)).toEqual(['0']);
});

test('Rows that cannot be understood are passed over and kept, also through an import', async () => {
  const { db, repository } = await faultyDatabase();
  db.raw.exec(`
    INSERT INTO favourite VALUES
      ('point', 'p2', 'never', 22, '', '', NULL), ('video', 'v', '2026-01-01', 23, '', '', NULL);
    INSERT INTO graph_state VALUES ('sine', '[]', '2026-01-01');
    INSERT INTO read_mark VALUES ('p3', '', 24, 24);
    INSERT INTO mastery VALUES ('m3', 1, '?', 25);
    INSERT INTO study_log VALUES (26, 'point', 'p3', 'sang', '2026-01-01');
    INSERT INTO recall VALUES ('point', 'p1', '2026-01-01', 27, -1, 0, 3);
  `);
  await repository.importContent(fixtureContent({ contentVersion: '2' }));
  expect(await allRows(repository)).toEqual(SOME_ROWS);
  expect(db.raw.prepare('SELECT count(*) FROM favourite').pluck().get()).toBe(6);
});

test('A star whose graph is garbled is listed, and takes a note with its text left as it was', async () => {
  const { db, repository } = await faultyDatabase();
  db.raw.exec(`UPDATE favourite SET graph = '{"presetId":' WHERE itemType = 'graph'`);
  const row = (await repository.readRows('favourites')).find(({ itemType }) => itemType === 'graph');
  expect([row.name, row.graph]).toEqual(['作业第 3 题', undefined]);
  await repository.write({ put: { favourites: [{ ...row, note: '新' }] } });
  expect(db.raw.prepare("SELECT graph FROM favourite WHERE note = '新'").pluck().get()).toBe('{"presetId":');
});

test('Each way of reading the log goes through an index', async () => {
  const db = nodeConnection();
  const repository = await openSqliteRepository(db);
  const all = jest.spyOn(db, 'all');
  for (const query of [{ latest: 1 }, { from: '2027', until: '2028' }, { itemType: 'point', itemId: 'p1' }]) {
    await repository.readLog(query);
    const [sql, values] = all.mock.lastCall;
    const plan = db.raw.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(values);
    expect(plan.find(({ detail }) => detail.includes('study_log')).detail).toMatch(/USING INDEX/);
  }
});

describe('A migration', () => {
  const addColumn = "ALTER TABLE favourite ADD COLUMN colour TEXT NOT NULL DEFAULT 'blue'";

  it('runs once, from the format that the file has', async () => {
    const { db } = await faultyDatabase();
    const migrations = [...MIGRATIONS, addColumn, "UPDATE favourite SET colour = colour || '!'"];
    await openSqliteRepository(db, { migrations });
    expect(await allRows(await openSqliteRepository(db, { migrations }))).toEqual(SOME_ROWS);
    expect(db.raw.prepare('SELECT DISTINCT colour FROM favourite').pluck().get()).toBe('blue!');
    expect(db.raw.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length + 2);
  });

  it('that fails leaves the file in its old format', async () => {
    const { db } = await faultyDatabase();
    const before = dump(db);
    const migrations = [...MIGRATIONS, addColumn, 'UPDATE favourite SET note = NULL'];
    await expect(openSqliteRepository(db, { migrations })).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_NOTNULL',
    });
    expect(dump(db)).toBe(before);
    expect(db.raw.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length);
  });
});

describe('A file', () => {
  let device;
  beforeEach(() => (device = temporaryDevice()));
  afterEach(() => device.discard());

  it('has a write-ahead log that is synced at every commit', async () => {
    await device.launch().open();
    const setting = (name) => device.raw().pragma(name, { simple: true });
    expect([setting('journal_mode'), setting('synchronous'), setting('fullfsync')]).toEqual(['wal', 2, 1]);
  });

  it('has an empty log after an import', async () => {
    await (await device.launch().open()).importContent(fixtureContent());
    expect(statSync(device.path('study-1.db-wal')).size).toBe(0);
  });

  it.each([
    [1, FORMAT_1_ROWS],
    [2, SOME_ROWS],
  ])('of format %i opens whole and takes new rows', async (format, rows) => {
    copyFileSync(join(__dirname, `../testing/format-${format}.db`), device.path());
    const repository = await device.launch().open();
    expect(await allRows(repository)).toEqual(rows);
    expect((await repository.readCatalogue()).points.map(({ id }) => id)).toEqual(['p1', 'p2', 'p3']);
    expect((await repository.readItem('point', 'p1')).formulas.map(({ name }) => name)).toEqual([
      '公式 f2',
      '公式 f1',
    ]);
    await repository.write({ put: { favourites: [favourite('point', 'p2', 20)] } });
    await repository.importContent(UPDATE);
    expect((await allRows(repository)).favourites.map(({ itemId }) => itemId)).toEqual([
      'f1',
      'linear(b=0,k=-1/3)',
      'p9',
    ]);
  });

  it.each([1, 2])('of format %i, once opened, has the same tables as a new one', async (format) => {
    const schema = ({ raw }) =>
      raw.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all().join();
    copyFileSync(join(__dirname, `../testing/format-${format}.db`), device.path());
    await (await device.launch().open()).importContent(UPDATE);
    const fresh = nodeConnection();
    await (await openSqliteRepository(fresh)).importContent(UPDATE);
    expect(schema({ raw: device.raw() })).toBe(schema(fresh));
  });
});
