import type {
  Catalogue,
  ContentBundle,
  ContentType,
  FormulaCategory,
  ItemRef,
  LoadedFormulas,
  LoadedItem,
  LogEntry,
} from '../../Types';
import type { Search } from '../search/search';
import type { Change, UserRow, UserRows, UserTable } from './userRows';

/** Where pages get their content: the database, or the bundle while the database has none. */
export interface ContentReader {
  /** Null when no content has been imported. */
  readCatalogue(): Promise<Catalogue | null>;
  readItem<Type extends ContentType>(type: Type, id: string): Promise<LoadedItem<Type> | null>;
  /** All of them, or the first `limit`. */
  readFormulasIn(category: FormulaCategory, limit?: number): Promise<LoadedFormulas>;
  search: Search;
}

/** The latest so many entries, those between two moments, or those of one item. */
export type LogQuery = { latest: number } | { from: string; until: string } | ItemRef;

/** Everything that is stored. A write has reached the disk when it resolves, and has done nothing if it rejects. */
export interface Repository extends ContentReader {
  /** In no particular order. A row that cannot be understood is left out, and left where it is. */
  readRows<Table extends UserTable>(table: Table): Promise<UserRow[Table][]>;
  /** The latest first. */
  readLog(query: LogQuery): Promise<LogEntry[]>;
  write(change: Change): Promise<void>;
  /** The damaged files that are kept beside the database. */
  countSetAside(): Promise<number>;
  /** Leaves nothing of deleted rows in any file, and empties the files that were set aside. */
  wipeTraces(): Promise<void>;
  /**
   * Replaces the content and moves the user's rows along with it, in one transaction. Writes go on during the
   * slow preparation. Then `takeTurn` is called to run the transaction, which gives those moves.
   */
  importContent(
    bundle: ContentBundle,
    takeTurn?: (transact: () => Promise<Change>) => Promise<unknown>,
  ): Promise<void>;
}

export interface Database {
  open(): Promise<Repository>;
  /** What can still be read of a damaged file, which is left as it is. */
  salvage(): Promise<UserRows>;
  /** Leaves the current file as it is, and begins a new one, holding `rows`, that later launches will use. */
  openAfresh(rows: UserRows): Promise<Repository>;
}
