export type SqlValue = string | number | null;

/** An open SQLite file: expo-sqlite in the app, better-sqlite3 in tests. */
export interface Connection {
  exec(script: string): Promise<void>;
  run(sql: string, values: SqlValue[]): Promise<void>;
  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  /** Closes the file and deletes it. */
  discard(): Promise<void>;
}

/** Every statement is a round trip to another thread, so rows travel many at a time. */
const BATCH_ROWS = 400;

export function batches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROWS) }, (_, i) =>
    rows.slice(i * BATCH_ROWS, (i + 1) * BATCH_ROWS),
  );
}

export function placeholders(values: unknown[]): string {
  return `(${values.map(() => '?').join()})`;
}

/** `target` is a table with its columns, such as `outline (id, path)`. */
export async function putRows(db: Connection, target: string, rows: SqlValue[][]): Promise<void> {
  for (const batch of batches(rows)) {
    await db.run(`INSERT OR REPLACE INTO ${target} VALUES ${batch.map(placeholders).join()}`, batch.flat());
  }
}

/** For many short rows: the driver hands over one text far sooner than a value for each cell. */
export async function selectAsJson<Row>(
  db: Connection,
  columns: string[],
  table: string,
  values: SqlValue[] = [],
): Promise<Row[]> {
  const fields = columns.map((column) => `'${column}', ${column}`).join();
  const select = `SELECT json_group_array(json_object(${fields})) AS json FROM ${table}`;
  const [{ json }] = await db.all<{ json: string }>(select, values);
  return JSON.parse(json);
}

export async function inTransaction<Result>(db: Connection, work: () => Promise<Result>): Promise<Result> {
  try {
    await db.exec('BEGIN IMMEDIATE');
    const result = await work();
    await db.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the complaint about that would hide the cause.
    await db.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
