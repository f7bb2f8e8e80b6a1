import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Connection, SqlValue } from './connection';
import { afterHandOver } from './handOver';

/** The app never closes the database that is in use. */
export async function connectWithExpo(fileName: string): Promise<Connection> {
  // By default a close, as on a reload, finalizes FTS5's own statements too, which is a use after free.
  const db = await afterHandOver(() =>
    openDatabaseAsync(fileName, { finalizeUnusedStatementsBeforeClosing: false }),
  );

  async function all<Row>(sql: string, values: SqlValue[] = []): Promise<Row[]> {
    const statement = await db.prepareAsync(sql);
    try {
      return await (await statement.executeAsync<Row>(values)).getAllAsync();
    } finally {
      // Finalizing a failed statement fails again, on the web in words that would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    exec: (script) => db.execAsync(script),
    run: async (sql, values) => void (await all(sql, values)),
    all,
    async discard() {
      await db.closeAsync();
      await deleteDatabaseAsync(fileName);
    },
  };
}
