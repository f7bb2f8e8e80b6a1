import type { LogEntry } from '../../../Types';
import type { LogQuery } from '../repository';
import { type Change, newestFirst, USER_TABLES, type UserRow, type UserTable } from '../userRows';
import { batches, type Connection, placeholders, putRows, selectAsJson, type SqlValue } from './connection';
import { type Layout, LAYOUTS, type Stored } from './layouts';

function toSql(field: unknown): SqlValue {
  if (typeof field === 'boolean') return Number(field);
  return typeof field === 'object' ? JSON.stringify(field) : ((field as SqlValue | undefined) ?? null);
}

/** `clauses`, such as a WHERE, choose among the rows. */
export async function readUserTable<Table extends UserTable>(
  db: Connection,
  table: Table,
  clauses = '',
  values: SqlValue[] = [],
): Promise<UserRow[Table][]> {
  const { name, key, rest, revive }: Layout<UserRow[Table]> = LAYOUTS[table];
  const rows = await selectAsJson<Stored>(
    db,
    [...key, ...rest],
    `(SELECT * FROM ${name} ${clauses})`,
    values,
  );
  return rows.flatMap((stored) => {
    try {
      return [Object.assign(stored, revive?.(stored)) as unknown as UserRow[Table]];
    } catch {
      return [];
    }
  });
}

/** Each kind of query has an index, so its cost does not grow with the log. */
export async function readLogTable(db: Connection, query: LogQuery): Promise<LogEntry[]> {
  const read = async (clauses: string, values: SqlValue[]): Promise<LogEntry[]> =>
    newestFirst(await readUserTable(db, 'log', clauses, values));
  if ('latest' in query) return read('ORDER BY sequence DESC LIMIT ?', [query.latest]);
  if ('from' in query) return read('WHERE at >= ? AND at < ?', [query.from, query.until]);
  return read('WHERE itemType = ? AND itemId = ?', [query.itemType, query.itemId]);
}

async function changeTable<Table extends UserTable>(
  db: Connection,
  table: Table,
  change: Change,
): Promise<void> {
  const { name, key, rest, store }: Layout<UserRow[Table]> = LAYOUTS[table];
  const cells = (rows: UserRow[Table][] = [], columns: typeof key): SqlValue[][] =>
    rows.map((row) => columns.map((column) => toSql(store?.(row)[column] ?? row[column])));
  if (change.clear?.includes(table)) await db.exec(`DELETE FROM ${name}`);
  for (const batch of batches(cells(change.remove?.[table], key))) {
    await db.run(
      `DELETE FROM ${name} WHERE (${key.join()}) IN (VALUES ${batch.map(placeholders).join()})`,
      batch.flat(),
    );
  }
  const columns = [...key, ...rest];
  await putRows(db, `${name} (${columns.join()})`, cells(change.put?.[table], columns));
}

/** For use inside a transaction. */
export async function changeUserTables(db: Connection, change: Change): Promise<void> {
  for (const table of USER_TABLES) await changeTable(db, table, change);
}
