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

export const NO_USER_ROWS = { favourites: [], reads: [], mastery: [], graphStates: [], queries: [] };

/** Rows of every kind on `fixtureContent`, each table in the order of its keys. */
export const SOME_ROWS = {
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
