import type { Database, Repository } from '../repository';
import { troubleFrom } from '../trouble';
import type { UserRows } from '../userRows';
import type { Connection } from './connection';
import { salvageRows } from './salvage';
import { formatOf } from './schema';
import { openSqliteRepository } from './sqliteRepository';

/**
 * The database is the last of `study-1.db`, `study-2.db`, … that has been used. Starting afresh begins the
 * next, so a damaged file and its log stay as they are until a reset. That empties them, and leaves in the
 * first only the database's number, negated, in place of a format.
 */
export function databaseFiles(connect: (fileName: string) => Promise<Connection>): Database {
  const connections: (Promise<Connection> | undefined)[] = [];
  const file = (number: number): Promise<Connection> =>
    (connections[number] ??= connect(`study-${number}.db`));

  /** 0 for a file that has never been used, and NaN for one that is too damaged to tell. */
  async function formatOfFile(number: number): Promise<number> {
    try {
      return await formatOf(await file(number));
    } catch (error) {
      if (troubleFrom(error) === 'damaged') return NaN;
      throw error;
    }
  }

  async function firstKept(): Promise<number> {
    const format = await formatOfFile(1);
    return format < 0 ? -format : 1;
  }

  async function current(): Promise<number> {
    let number = await firstKept();
    while ((await formatOfFile(number + 1)) !== 0) number++;
    return number;
  }

  async function empty(number: number): Promise<void> {
    const discarded = await file(number);
    connections[number] = undefined;
    await discarded.discard();
    // On reading an empty file, SQLite deletes any log that lies beside it.
    await formatOfFile(number);
  }

  /** In an order that leaves the database to be found if the app is killed at any step. */
  async function emptyFilesBefore(number: number): Promise<void> {
    if ((await firstKept()) === 1) await empty(1);
    await (await file(1)).exec(`PRAGMA user_version = ${-number}`);
    for (let other = 2; other < number; other++) await empty(other);
  }

  async function open(number: number, firstRows?: UserRows): Promise<Repository> {
    const repository = await openSqliteRepository(await file(number), { firstRows });
    return {
      ...repository,
      countSetAside: async () => (number > 1 ? number - (await firstKept()) : 0),
      async wipeTraces() {
        if (number > 1) await emptyFilesBefore(number);
        await repository.wipeTraces();
      },
    };
  }

  return {
    open: async () => open(await current()),
    openAfresh: async (firstRows) => open((await current()) + 1, firstRows),
    async salvage() {
      const damaged = await file(await current());
      const copy = await connect(':memory:');
      return salvageRows(damaged, copy).finally(copy.discard);
    },
  };
}
