import { clamp } from '../../maths/clamp';
import { USER_TABLES, type UserRows } from '../userRows';
import { type Connection, putRows } from './connection';
import { LAYOUTS, type Stored } from './layouts';
import { formatOf, MIGRATIONS } from './schema';
import { readUserTable } from './userTables';

interface Column {
  name: string;
  type: 'TEXT' | 'INTEGER' | 'REAL';
  notnull: number;
}

const FIRST_STRIDE = 256;
const FITS = {
  TEXT: (cell: unknown) => typeof cell === 'string',
  INTEGER: Number.isSafeInteger,
  REAL: Number.isFinite,
};

/** Reads from one end of a table, in ever shorter strides as the damage comes near, until no row can be read. */
async function readFromEnd(db: Connection, table: string, direction: 1 | -1): Promise<Stored[]> {
  const [beyond, order] = direction > 0 ? ['>', 'ASC'] : ['<', 'DESC'];
  const select = `SELECT rowid AS place, * FROM ${table} WHERE rowid ${beyond} ? ORDER BY rowid ${order} LIMIT ?`;
  const rows: Stored[] = [];
  let place = -direction * Number.MAX_SAFE_INTEGER;
  for (let stride = FIRST_STRIDE; stride >= 1;) {
    const found = await db.all<Stored>(select, [place, stride]).catch(() => []);
    const next = Number(found.at(-1)?.place);
    rows.push(...found);
    // A damaged page can also lead backward.
    if (direction * (next - place) > 0) place = next;
    else stride /= 2;
  }
  return rows;
}

async function copyTable(damaged: Connection, copy: Connection, table: string): Promise<void> {
  const columns = await copy.all<Column>(`PRAGMA table_info(${table})`);
  const isWhole = (row: Stored): boolean =>
    columns.every(({ name, type, notnull }) => (row[name] === null ? !notnull : FITS[type](row[name])));
  const rows = [...(await readFromEnd(damaged, table, 1)), ...(await readFromEnd(damaged, table, -1))];
  const cells = rows.filter(isWhole).map((row) => columns.map(({ name }) => row[name]));
  if (columns.length > 0) await putRows(copy, table, cells);
}

/**
 * The rows of a damaged file that can still be read. They go through `copy`, an empty database, so that those
 * of an older format are migrated with nothing written to the file.
 */
export async function salvageRows(damaged: Connection, copy: Connection): Promise<UserRows> {
  // With this, SQLite reads on past a spoilt table definition or a missing end of the file.
  await damaged.exec('PRAGMA writable_schema = ON');
  const format = clamp(await formatOf(damaged), 1, MIGRATIONS.length);
  await copy.exec(MIGRATIONS.slice(0, format).join(';'));
  for (const table of USER_TABLES) await copyTable(damaged, copy, LAYOUTS[table].name);
  for (const migration of MIGRATIONS.slice(format)) await copy.exec(migration);
  const tables = USER_TABLES.map(async (table) => [table, await readUserTable(copy, table)]);
  return Object.fromEntries(await Promise.all(tables));
}
