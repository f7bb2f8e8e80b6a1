import { createQueue } from '../../scheduling/queue';
import { contentReader } from '../contentReader';
import type { Repository } from '../repository';
import type { UserRows } from '../userRows';
import { type Connection, inTransaction } from './connection';
import { contentTables } from './contentTables';
import { prepareImport } from './importContent';
import { MIGRATIONS, pendingMigration } from './schema';
import { storedSearch } from './searchTables';
import { changeUserTables, readLogTable, readUserTable } from './userTables';

/**
 * A commit reaches the disk before it is acknowledged; iOS needs `fullfsync` for that. Large pages, and a cache
 * that holds the content, keep the import to few writes: in a private browser window each one is slow.
 */
const SETTINGS = `
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -16000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA temp_store = MEMORY;
`;

interface Options {
  /** What a new file holds from its first commit on. */
  firstRows?: UserRows;
  migrations?: string[];
}

export async function openSqliteRepository(db: Connection, options: Options = {}): Promise<Repository> {
  const migration = await pendingMigration(db, options.migrations ?? MIGRATIONS);
  await db.exec(SETTINGS);
  if (migration) {
    await inTransaction(db, async () => {
      await db.exec(migration);
      await changeUserTables(db, { put: options.firstRows });
    });
  }

  // Reads queue too: on one connection they would see an unfinished transaction.
  const queue = createQueue();
  const content = contentReader(contentTables(db));
  let search = storedSearch(db);
  return {
    readRows: (table) => queue(() => readUserTable(db, table)),
    readLog: (query) => queue(() => readLogTable(db, query)),
    countSetAside: async () => 0,
    // Deleted text lingers in free pages, in the gaps within pages, and in the write-ahead log.
    wipeTraces: () => queue(() => db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
    write: (change) => queue(() => inTransaction(db, () => changeUserTables(db, change))),
    async importContent(bundle, takeTurn = (transact) => transact()) {
      const transact = await prepareImport(db, bundle);
      await takeTurn(() =>
        queue(() => {
          search = storedSearch(db);
          return transact();
        }),
      );
    },
    readCatalogue: () => queue(() => content.readCatalogue()),
    readItem: (type, id) => queue(() => content.readItem(type, id)),
    search: (typed) => queue(() => search(typed)),
    readFormulasIn: (category, limit) => queue(() => content.readFormulasIn(category, limit)),
  };
}
