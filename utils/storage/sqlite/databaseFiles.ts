import type { Database } from '../repository';
import { troubleFrom } from '../trouble';
import type { Connection } from './connection';
import { formatOf } from './schema';
import { openSqliteRepository } from './sqliteRepository';

/**
 * The database is the last of `study-1.db`, `study-2.db`, … that has been used. Starting afresh begins the
 * next, so a damaged file and its log stay as they are, with nothing moved or deleted.
 */
export function databaseFiles(connect: (fileName: string) => Promise<Connection>): Database {
  const connections: Promise<Connection>[] = [];
  const file = (number: number): Promise<Connection> =>
    (connections[number] ??= connect(`study-${number}.db`));

  async function hasBeenUsed(number: number): Promise<boolean> {
    try {
      return (await formatOf(await file(number))) !== 0;
    } catch (error) {
      if (troubleFrom(error) === 'damaged') return true;
      throw error;
    }
  }

  async function current(): Promise<number> {
    let number = 1;
    while (await hasBeenUsed(number + 1)) number++;
    return number;
  }

  return {
    open: async () => openSqliteRepository(await file(await current())),
    openAfresh: async (firstRows) => openSqliteRepository(await file((await current()) + 1), { firstRows }),
  };
}
