import type {
  Favourite,
  GraphState,
  LogEntry,
  Mastery,
  MissCount,
  ReadMark,
  Recall,
  RecentQuery,
  RemovedFavourite,
  Setting,
} from '../../Types';
import { itemKey } from '../study/itemKey';

export interface UserRow {
  favourites: Favourite;
  removed: RemovedFavourite;
  reads: ReadMark;
  mastery: Mastery;
  log: LogEntry;
  recalls: Recall;
  misses: MissCount;
  graphStates: GraphState;
  queries: RecentQuery;
  settings: Setting;
}

export type UserTable = keyof UserRow;
export type UserRows = { [Table in UserTable]: UserRow[Table][] };
export type KeyedRows = { [Table in UserTable]: Map<string, UserRow[Table]> };

/** Done whole or not at all, in this order. A row that is put replaces any with the same key. */
export interface Change {
  clear?: UserTable[];
  remove?: Partial<UserRows>;
  put?: Partial<UserRows>;
}

export const KEY_OF: { [Table in UserTable]: (row: UserRow[Table]) => string } = {
  favourites: itemKey,
  removed: itemKey,
  reads: (row) => row.pointId,
  mastery: (row) => row.mistakeId,
  log: (row) => `${row.sequence}:${row.itemType}`,
  recalls: itemKey,
  misses: itemKey,
  graphStates: (row) => row.presetId,
  queries: (row) => row.query,
  settings: (row) => row.key,
};

export const USER_TABLES = Object.keys(KEY_OF) as UserTable[];

export const NO_ROWS = Object.fromEntries(USER_TABLES.map((table) => [table, new Map()])) as KeyedRows;

function changedTable<Table extends UserTable>(
  table: Table,
  before: KeyedRows[Table],
  { clear, remove, put }: Change,
): Map<string, UserRow[Table]> {
  const cleared = clear?.includes(table);
  const removed: UserRow[Table][] = remove?.[table] ?? [];
  const added: UserRow[Table][] = put?.[table] ?? [];
  if (!cleared && removed.length + added.length === 0) return before;
  const after = new Map<string, UserRow[Table]>(cleared ? [] : before);
  for (const row of removed) after.delete(KEY_OF[table](row));
  for (const row of added) after.set(KEY_OF[table](row), row);
  return after;
}

/** Tables that the change leaves alone keep their identity, so their screens do not render again. */
export function applyChange(rows: KeyedRows, change: Change): KeyedRows {
  return Object.fromEntries(
    USER_TABLES.map((table) => [table, changedTable(table, rows[table], change)]),
  ) as KeyedRows;
}

export function listRows(rows: KeyedRows): UserRows {
  return Object.fromEntries(USER_TABLES.map((table) => [table, [...rows[table].values()]])) as UserRows;
}

export function newestFirst<Row extends { sequence: number }>(rows: Iterable<Row>): Row[] {
  return [...rows].sort((a, b) => b.sequence - a.sequence);
}
