import { fixtureGraph } from '../../testing/fixtureContent';
import { KEY_OF, USER_TABLES } from '../userRows';

const day = (sequence) => new Date(Date.UTC(2026, 8, 1 + (sequence % 1000))).toISOString();

export const favourite = (itemType, itemId, sequence, fields = {}) => ({
  itemType,
  itemId,
  createdAt: day(sequence),
  sequence,
  name: '',
  note: '',
  ...fields,
});
export const readMark = (pointId, sequence, lastVisit = sequence) => ({
  pointId,
  firstReadAt: day(sequence),
  sequence,
  lastVisit,
});
export const mastery = (mistakeId, sequence, mastered = true) => ({
  mistakeId,
  mastered,
  updatedAt: day(sequence),
  sequence,
});
export const graphState = (setup) => ({ presetId: setup.presetId, setup, updatedAt: day(0) });
export const recentQuery = (query, sequence) => ({ query, usedAt: day(sequence), sequence });

export const removed = (itemType, itemId, sequence, fields = {}) =>
  // Far ahead, so that no launch finds it expired.
  favourite(itemType, itemId, sequence, { removedAt: '2999-01-01T00:00:00.000Z', ...fields });
export const logEntry = (itemType, itemId, deed, sequence) => ({
  itemType,
  itemId,
  deed,
  at: day(sequence),
  sequence,
});
export const recall = (itemType, itemId, sequence) => ({
  itemType,
  itemId,
  sequence,
  checkedAt: day(sequence),
  stability: 13.8269,
  difficulty: 2.1112,
  gap: 14,
});
export const missCount = (itemType, itemId, count, sequence) => ({ itemType, itemId, count, sequence });

export const NO_USER_ROWS = Object.fromEntries(USER_TABLES.map((table) => [table, []]));

/** What `format-1.db` holds once it is migrated, each table in the order of its keys. */
export const FORMAT_1_ROWS = {
  ...NO_USER_ROWS,
  favourites: [
    favourite('formula', 'f1', 2),
    favourite('graph', 'linear(b=0,k=-1/3)', 4, { name: '作业第 3 题', graph: fixtureGraph('-1/3') }),
    favourite('mistake', 'm1', 3),
    favourite('point', 'p1', 1, { note: '先化成一般形式\n再看 Δ 😀' }),
  ],
  reads: [readMark('p1', 5, 7), readMark('p2', 6)],
  mastery: [mastery('m1', 8), mastery('m2', 9, false)],
  graphStates: [graphState(fixtureGraph('5/2'))],
  queries: [recentQuery('二次', 10)],
  log: [
    logEntry('point', 'p1', 'read', 5),
    logEntry('point', 'p2', 'read', 6),
    logEntry('mistake', 'm1', 'mastered', 8),
  ],
};

/** Rows of every kind on `fixtureContent`. */
export const SOME_ROWS = {
  ...FORMAT_1_ROWS,
  removed: [removed('formula', 'f2', 11, { note: '删掉的笔记' })],
  log: [
    logEntry('mistake', 'm2', 'again', 12),
    logEntry('formula', 'f1', 'remembered', 13),
    ...FORMAT_1_ROWS.log,
  ],
  recalls: [recall('formula', 'f1', 13)],
  misses: [missCount('mistake', 'm2', 1, 12)],
  settings: [{ key: 'reachedChapter', value: 'quadratic-functions' }],
};

export async function allRows(repository) {
  const rows = {};
  for (const table of USER_TABLES) {
    rows[table] = (await repository.readRows(table)).sort((a, b) =>
      KEY_OF[table](a) < KEY_OF[table](b) ? -1 : 1,
    );
  }
  return rows;
}
