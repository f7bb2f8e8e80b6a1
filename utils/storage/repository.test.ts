import {
  fixtureContent,
  fixtureFormula,
  fixtureGraph,
  fixtureMistake,
  fixturePoint,
} from '../testing/fixtureContent';
import { createMemoryRepository } from './memoryRepository';
import { openSqliteRepository } from './sqlite/sqliteRepository';
import {
  allRows,
  favourite,
  graphState,
  logEntry,
  mastery,
  missCount,
  NO_USER_ROWS,
  readMark,
  recall,
  recentQuery,
  removed,
  SOME_ROWS,
} from './testing/fixtureRows';
import { nodeConnection } from './testing/nodeConnection';
import { USER_TABLES } from './userRows';

describe.each([
  ['in memory', async () => createMemoryRepository()],
  ['on SQLite', () => openSqliteRepository(nodeConnection())],
])('The repository %s', (_, open) => {
  let repository;
  beforeEach(async () => {
    repository = await open();
  });

  async function update(rows, fields) {
    await repository.importContent(fixtureContent());
    await repository.write({ put: rows });
    await repository.importContent(fixtureContent({ contentVersion: '2', ...fields }));
    return allRows(repository);
  }

  it('starts with no rows and no content', async () => {
    expect(await allRows(repository)).toEqual(NO_USER_ROWS);
    expect(await repository.readCatalogue()).toBeNull();
    expect(await repository.readItem('point', 'p1')).toBeNull();
  });

  it('gives back every kind of row as it was put, and clears them all at once', async () => {
    await repository.write({ put: SOME_ROWS });
    expect(await allRows(repository)).toEqual(SOME_ROWS);
    await repository.write({ clear: USER_TABLES });
    expect(await allRows(repository)).toEqual(NO_USER_ROWS);
  });

  it('keeps one favourite for each type and id', async () => {
    const [point, formula] = [favourite('point', 'same', 1), favourite('formula', 'same', 2)];
    await repository.write({ put: { favourites: [point, formula] } });
    await repository.write({ put: { favourites: [{ ...formula, note: 'new' }] } });
    await repository.write({ remove: { favourites: [point] } });
    expect(await repository.readRows('favourites')).toEqual([{ ...formula, note: 'new' }]);
  });

  it.each([`'); DROP TABLE favourite; --`, '"%_\\?', '007', '1e3', '__proto__'])(
    'keeps %s as text',
    async (text) => {
      const rows = {
        favourites: [favourite('point', text, 1, { name: text, note: text })],
        queries: [recentQuery(text, 2)],
      };
      await repository.write({ put: rows });
      expect(await allRows(repository)).toEqual({ ...NO_USER_ROWS, ...rows });
    },
  );

  it('writes and removes more rows than one statement can hold', async () => {
    const favourites = Array.from({ length: 5001 }, (_, i) => favourite('point', `p${i}`, i));
    await repository.write({ put: { favourites } });
    expect(await repository.readRows('favourites')).toHaveLength(5001);
    await repository.write({ remove: { favourites: favourites.slice(1) } });
    expect(await repository.readRows('favourites')).toEqual([favourites[0]]);
  });

  it('does writes in the order of the calls, awaited or not', async () => {
    const rows = { reads: [readMark('p1', 1)] };
    const last = { reads: [readMark('p2', 2)] };
    await Promise.all(
      [{ put: rows }, { clear: ['reads'] }, { put: last }].map((change) => repository.write(change)),
    );
    expect(await repository.readRows('reads')).toEqual(last.reads);
  });

  it('lists imported content in textbook order, without its prose', async () => {
    await repository.importContent(fixtureContent({ points: [fixturePoint('z'), fixturePoint('a')] }));
    const catalogue = await repository.readCatalogue();
    expect(catalogue).toMatchObject({
      contentVersion: '1.0',
      edition: '人教版',
      points: [{ id: 'z' }, { id: 'a' }],
    });
    expect(catalogue.mistakes[0]).toEqual({
      id: 'm1',
      categoryId: 'signs',
      title: '易错题 m1',
      relatedPointIds: [],
    });
  });

  it('reads a point with its formulas in order, and just the typesetting of both', async () => {
    const content = fixtureContent();
    await repository.importContent(content);
    const { item, formulas, typesetting } = await repository.readItem('point', 'p1');
    expect(item).toEqual(content.points[0]);
    expect(formulas).toEqual([content.formulas[1], content.formulas[0]]);
    const { inline, outlines } = content.typesetting;
    expect(typesetting).toEqual({
      inline: { x: inline.x, a: inline.a },
      outlines: { 0: outlines[0], 1: outlines[1], 2: outlines[2] },
    });
  });

  it("brings the outlines of a figure's labels", async () => {
    const figure = { shapes: [], labels: { box: [1, 1, 1], glyphs: [1, 2, 0, 100] } };
    await repository.importContent(fixtureContent({ mistakes: [fixtureMistake('m1', { figure })] }));
    const { typesetting } = await repository.readItem('mistake', 'm1');
    expect(Object.keys(typesetting.outlines)).toEqual(['1', '3']);
  });

  it('reads the formulas of one category in order, and null for an id of another type', async () => {
    const formulas = [fixtureFormula('z'), fixtureFormula('b', { category: 'trig' }), fixtureFormula('a')];
    await repository.importContent(fixtureContent({ formulas }));
    expect((await repository.readFormulasIn('function')).formulas).toEqual([formulas[0], formulas[2]]);
    expect((await repository.readFormulasIn('function', 1)).formulas).toEqual([formulas[0]]);
    expect(await repository.readItem('point', 'z')).toBeNull();
  });

  it('keeps every row when an update drops no id', async () => {
    expect(await update(SOME_ROWS, {})).toEqual(SOME_ROWS);
  });

  it('deletes the rows of ids that are gone, and no others', async () => {
    const rows = await update(SOME_ROWS, {
      points: [fixturePoint('p2')],
      mistakes: [fixtureMistake('m2')],
      retired: [{ type: 'point', id: 'p1' }],
    });
    expect(rows).toEqual({
      ...SOME_ROWS,
      favourites: SOME_ROWS.favourites.slice(0, 2),
      reads: [readMark('p2', 6)],
      mastery: [mastery('m2', 9, false)],
      log: SOME_ROWS.log.filter(({ itemId }) => itemId !== 'p1' && itemId !== 'm1'),
      removed: [...SOME_ROWS.removed, expect.objectContaining({ itemId: 'p1' })],
    });
    expect(await repository.readItem('point', 'p1')).toBeNull();
  });

  it('keeps the graphs of a family that is gone', async () => {
    const graph = fixtureGraph('1', { presetId: 'cubic' });
    const rows = {
      favourites: [favourite('graph', 'cubic()', 1, { graph })],
      graphStates: [graphState(graph)],
    };
    expect(await update(rows, {})).toEqual({ ...NO_USER_ROWS, ...rows });
  });

  it('keeps the notes of items that are gone under their old titles, through later updates too', async () => {
    const rows = {
      favourites: [favourite('formula', 'f1', 1, { note: '甲' }), favourite('point', 'p2', 2)],
      removed: [removed('mistake', 'm1', 3, { note: '乙' }), removed('mistake', 'm2', 4)],
    };
    const nothing = { points: [], formulas: [], mistakes: [] };
    const after = await update(rows, nothing);
    expect(after.favourites).toEqual([]);
    expect(after.removed.map(({ retiredTitle, note }) => [retiredTitle, note])).toEqual([
      ['公式 f1', '甲'],
      ['易错题 m1', '乙'],
    ]);
    await repository.importContent(fixtureContent({ contentVersion: '3', ...nothing }));
    expect(await allRows(repository)).toEqual(after);
    await repository.importContent(fixtureContent({ contentVersion: '4' }));
    expect((await allRows(repository)).removed[1]).toEqual(rows.removed[0]);
  });

  it('moves the log, the checks and the removed favourites along with their ids', async () => {
    const rows = await update(
      {
        removed: [removed('mistake', 'a', 1, { note: '甲' })],
        log: [logEntry('mistake', 'a', 'again', 2), logEntry('point', 'a', 'read', 3)],
        recalls: [recall('mistake', 'a', 5), recall('mistake', 'm1', 4)],
        misses: [missCount('mistake', 'a', 2, 6), missCount('mistake', 'm1', 3, 7)],
      },
      { retired: [{ type: 'mistake', id: 'a', successor: 'm1' }] },
    );
    expect(rows).toEqual({
      ...NO_USER_ROWS,
      removed: [removed('mistake', 'm1', 1, { note: '甲' })],
      log: [logEntry('mistake', 'm1', 'again', 2)],
      recalls: [recall('mistake', 'm1', 5)],
      misses: [missCount('mistake', 'm1', 5, 7)],
    });
  });

  it('reads the end of the log, a stretch of time, or one item, the latest first', async () => {
    await repository.write({ put: SOME_ROWS });
    const read = async (query) => (await repository.readLog(query)).map(({ sequence }) => sequence);
    const [from, until] = [6, 12].map((day) => logEntry('', '', '', day).at);
    expect(await read({ latest: 3 })).toEqual([13, 12, 8]);
    expect(await read({ from, until })).toEqual([8, 6]);
    expect(await read({ itemType: 'point', itemId: 'p2' })).toEqual([6]);
    expect(await read({ itemType: 'formula', itemId: 'p2' })).toEqual([]);
  });

  it('follows a chain of successors, within one type', async () => {
    const rows = await update(
      {
        favourites: [favourite('point', 'a', 1, { note: '笔记' })],
        reads: [readMark('a', 2)],
        mastery: [mastery('a', 3)],
      },
      {
        retired: [
          { type: 'point', id: 'b', successor: 'p3' },
          { type: 'point', id: 'a', successor: 'b' },
          { type: 'mistake', id: 'a', successor: 'm2' },
        ],
      },
    );
    expect(rows).toMatchObject({
      favourites: [favourite('point', 'p3', 1, { note: '笔记' })],
      reads: [readMark('p3', 2)],
      mastery: [mastery('m2', 3)],
    });
  });

  it('leaves a retired id that is in use again, and is not trapped by a loop', async () => {
    const retired = [
      ['p1', 'p2'],
      ['a', 'b'],
      ['b', 'a'],
    ].map(([id, successor]) => ({ type: 'point', id, successor }));
    const rows = await update({ reads: [readMark('p1', 1), readMark('a', 2)] }, { retired });
    expect(rows.reads).toEqual([readMark('p1', 1)]);
  });

  it('keeps every name and note, the first reading and the latest mastery when ids merge', async () => {
    const long = '长'.repeat(500);
    const rows = await update(
      {
        favourites: [
          favourite('point', 'p1', 1, { name: '旧名', note: long }),
          favourite('point', 'a', 3, { name: '新名', note: '甲' }),
          favourite('point', 'b', 2, { note: '甲' }),
        ],
        reads: [readMark('a', 4), readMark('p1', 5, 9)],
        mastery: [mastery('m1', 6), mastery('a', 7, false)],
      },
      {
        retired: [
          { type: 'point', id: 'a', successor: 'p1' },
          { type: 'point', id: 'b', successor: 'p1' },
          { type: 'mistake', id: 'a', successor: 'm1' },
        ],
      },
    );
    expect(rows).toMatchObject({
      favourites: [favourite('point', 'p1', 3, { name: '新名', note: `甲\n${long}\n旧名` })],
      reads: [readMark('p1', 4, 9)],
      mastery: [mastery('m1', 7, false)],
    });
  });
});
