import { normalise } from '../search/normalise';
import { storableLine } from '../study/storableText';
import { newestFirst } from '../storage/userRows';
import { commit, nextSequence, viewOfRows } from './userData';

const KEPT_QUERIES = 10;

export const useRecentQueries = viewOfRows(['queries'], (rows) => ({
  queries: newestFirst(rows.queries.values()).map(({ query }) => query),
}));

/** Another spelling of a query, such as `SIN` for `sin`, takes its place. */
export function rememberQuery(typed: string): Promise<boolean> {
  const query = storableLine(typed);
  return commit(({ queries }) => {
    if (query === '') return null;
    const earlier = newestFirst(queries.values());
    const kept = earlier
      .filter((row) => normalise(row.query) !== normalise(query))
      .slice(0, KEPT_QUERIES - 1);
    return {
      remove: { queries: earlier.filter((row) => !kept.includes(row)) },
      put: { queries: [{ query, usedAt: new Date().toISOString(), sequence: nextSequence() }] },
    };
  });
}

export function forgetQueries(): Promise<boolean> {
  return commit(() => ({ clear: ['queries'] }));
}
