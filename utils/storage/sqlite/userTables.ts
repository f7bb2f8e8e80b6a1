import type { GraphSetup } from '../../../Types';
import { type Change, USER_TABLES, type UserRow, type UserTable } from '../userRows';
import { batches, type Connection, placeholders, putRows, selectAsJson, type SqlValue } from './connection';

type Stored = Record<string, SqlValue>;

/** Columns are named as the row's fields. `revive` throws on a row that cannot be understood. */
interface Layout<Row> {
  name: string;
  key: (keyof Row & string)[];
  rest: (keyof Row & string)[];
  revive: (stored: Stored) => Partial<Row>;
}

function date(text: SqlValue): string {
  if (Number.isNaN(Date.parse(text as string))) throw new Error('not a date');
  return text as string;
}

/** The values in it are checked by the canvas, which knows their ranges. */
function graphSetup(json: SqlValue): GraphSetup {
  const setup: Partial<GraphSetup> = JSON.parse(json as string);
  if (!setup.presetId || !setup.paramValues || !setup.viewport) throw new Error('not a graph');
  return setup as GraphSetup;
}

const LAYOUTS: { [Table in UserTable]: Layout<UserRow[Table]> } = {
  favourites: {
    name: 'favourite',
    key: ['itemType', 'itemId'],
    rest: ['createdAt', 'sequence', 'name', 'note', 'graph'],
    revive: ({ itemType, createdAt, graph }) => {
      if (!['point', 'formula', 'mistake', 'graph'].includes(itemType as string))
        throw new Error('not a type');
      return { createdAt: date(createdAt), graph: itemType === 'graph' ? graphSetup(graph) : undefined };
    },
  },
  reads: {
    name: 'read_mark',
    key: ['pointId'],
    rest: ['firstReadAt', 'sequence', 'lastVisit'],
    revive: ({ firstReadAt }) => ({ firstReadAt: date(firstReadAt) }),
  },
  mastery: {
    name: 'mastery',
    key: ['mistakeId'],
    rest: ['mastered', 'updatedAt', 'sequence'],
    revive: ({ mastered, updatedAt }) => ({ mastered: mastered === 1, updatedAt: date(updatedAt) }),
  },
  graphStates: {
    name: 'graph_state',
    key: ['presetId'],
    rest: ['setup', 'updatedAt'],
    revive: ({ setup }) => ({ setup: graphSetup(setup) }),
  },
  queries: { name: 'recent_query', key: ['query'], rest: ['usedAt', 'sequence'], revive: () => ({}) },
};

function toSql(field: unknown): SqlValue {
  if (typeof field === 'boolean') return Number(field);
  return typeof field === 'object' ? JSON.stringify(field) : ((field as SqlValue | undefined) ?? null);
}

export async function readUserTable<Table extends UserTable>(
  db: Connection,
  table: Table,
): Promise<UserRow[Table][]> {
  const { name, key, rest, revive }: Layout<UserRow[Table]> = LAYOUTS[table];
  const rows = await selectAsJson<Stored>(db, [...key, ...rest], name);
  return rows.flatMap((stored) => {
    try {
      return [Object.assign(stored, revive(stored)) as unknown as UserRow[Table]];
    } catch {
      return [];
    }
  });
}

async function changeTable<Table extends UserTable>(
  db: Connection,
  table: Table,
  change: Change,
): Promise<void> {
  const { name, key, rest }: Layout<UserRow[Table]> = LAYOUTS[table];
  const cells = (rows: UserRow[Table][] = [], columns: typeof key): SqlValue[][] =>
    rows.map((row) => columns.map((column) => toSql(row[column])));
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
