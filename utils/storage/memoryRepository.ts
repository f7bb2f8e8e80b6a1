import type { LogEntry } from '../../Types';
import { NOTHING_FOUND } from '../search/search';
import { itemKey } from '../study/itemKey';
import { bundleReader } from './bundleReader';
import { followContent } from './followContent';
import type { ContentReader, LogQuery, Repository } from './repository';
import { applyChange, listRows, newestFirst, NO_ROWS, type UserRows } from './userRows';

function select(log: LogEntry[], query: LogQuery): LogEntry[] {
  if ('latest' in query) return log.slice(0, query.latest);
  if ('from' in query) return log.filter(({ at }) => at >= query.from && at < query.until);
  return log.filter((entry) => itemKey(entry) === itemKey(query));
}

/** The twin of the SQLite repository, for tests and for a launch on which the database cannot be used. */
export function createMemoryRepository(initial: Partial<UserRows> = {}): Repository {
  let rows = applyChange(NO_ROWS, { put: initial });
  let content: ContentReader | undefined;
  return {
    readRows: async (table) => [...rows[table].values()],
    readLog: async (query) => select(newestFirst(rows.log.values()), query),
    countSetAside: async () => 0,
    async wipeTraces() {},
    async write(change) {
      rows = applyChange(rows, change);
    },
    async importContent(bundle, takeTurn = (transact) => transact()) {
      await takeTurn(async () => {
        const previous = (await content?.readCatalogue()) ?? null;
        const moves = followContent(listRows(rows), bundle, previous);
        rows = applyChange(rows, moves);
        content = bundleReader(bundle);
        return moves;
      });
    },
    readCatalogue: async () => content?.readCatalogue() ?? null,
    readItem: async (type, id) => content?.readItem(type, id) ?? null,
    search: async (typed) => content?.search(typed) ?? NOTHING_FOUND,
    readFormulasIn: async (category, limit) =>
      content?.readFormulasIn(category, limit) ?? { formulas: [], typesetting: { inline: {}, outlines: {} } },
  };
}
