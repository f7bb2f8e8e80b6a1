import { bundleReader } from './bundleReader';
import { followContent } from './followContent';
import type { ContentReader, Repository } from './repository';
import { applyChange, listRows, NO_ROWS, type UserRows } from './userRows';

/** The twin of the SQLite repository, for tests and for a launch on which the database cannot be used. */
export function createMemoryRepository(initial: Partial<UserRows> = {}): Repository {
  let rows = applyChange(NO_ROWS, { put: initial });
  let content: ContentReader | undefined;
  return {
    readRows: async (table) => [...rows[table].values()],
    async write(change) {
      rows = applyChange(rows, change);
    },
    async importContent(bundle, takeTurn = (transact) => transact()) {
      await takeTurn(async () => {
        const moves = followContent(listRows(rows), bundle);
        rows = applyChange(rows, moves);
        content = bundleReader(bundle);
        return moves;
      });
    },
    readCatalogue: async () => content?.readCatalogue() ?? null,
    readItem: async (type, id) => content?.readItem(type, id) ?? null,
    search: async (query) => content?.search(query) ?? [],
    readFormulasIn: async (category, limit) =>
      content?.readFormulasIn(category, limit) ?? { formulas: [], typesetting: { inline: {}, outlines: {} } },
  };
}
