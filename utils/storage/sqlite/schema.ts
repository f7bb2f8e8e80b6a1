import { NEWER_FORMAT } from '../trouble';
import type { Connection } from './connection';

const FORMAT_1 = `
  CREATE TABLE favourite (
    itemType TEXT NOT NULL, itemId TEXT NOT NULL, createdAt TEXT NOT NULL, sequence INTEGER NOT NULL,
    name TEXT NOT NULL, note TEXT NOT NULL, graph TEXT,
    PRIMARY KEY (itemType, itemId)
  ) STRICT;
  CREATE TABLE read_mark (
    pointId TEXT PRIMARY KEY, firstReadAt TEXT NOT NULL, sequence INTEGER NOT NULL, lastVisit INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE mastery (
    mistakeId TEXT PRIMARY KEY, mastered INTEGER NOT NULL, updatedAt TEXT NOT NULL, sequence INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE graph_state (presetId TEXT PRIMARY KEY, setup TEXT NOT NULL, updatedAt TEXT NOT NULL) STRICT;
  CREATE TABLE recent_query (query TEXT PRIMARY KEY, usedAt TEXT NOT NULL, sequence INTEGER NOT NULL) STRICT;

  CREATE TABLE app_meta (contentVersion TEXT NOT NULL, lastImportAt TEXT NOT NULL, catalogue TEXT NOT NULL) STRICT;
  CREATE TABLE content_item (
    type TEXT NOT NULL, id TEXT NOT NULL, category TEXT, position INTEGER NOT NULL, body TEXT NOT NULL,
    PRIMARY KEY (type, id)
  ) STRICT;
  CREATE TABLE inline_maths (latex TEXT PRIMARY KEY, pieces TEXT NOT NULL) STRICT;
  CREATE TABLE outline (glyph INTEGER PRIMARY KEY, path TEXT NOT NULL) STRICT;
  CREATE TABLE search_document (
    position INTEGER PRIMARY KEY, type TEXT NOT NULL, id TEXT NOT NULL,
    title TEXT NOT NULL, names TEXT NOT NULL, lead TEXT NOT NULL, text TEXT NOT NULL, prose TEXT NOT NULL
  ) STRICT;
`;

/** Entry n takes a file from format n to format n + 1. Once released, an entry never changes. */
export const MIGRATIONS = [FORMAT_1];

/** 0 for a file that has never been used. */
export async function formatOf(db: Connection): Promise<number> {
  // There is only ever one connection. Saying so before the first read lets WAL work without shared
  // memory, which the web's SQLite lacks.
  await db.exec('PRAGMA locking_mode = EXCLUSIVE');
  const [{ user_version }] = await db.all<{ user_version: number }>('PRAGMA user_version');
  return user_version;
}

/** Gives the script that brings the file up to date, to run in one transaction. A newer file is left alone. */
export async function pendingMigration(db: Connection, migrations: string[]): Promise<string | null> {
  const format = await formatOf(db);
  if (format > migrations.length) throw new Error(NEWER_FORMAT);
  if (format === migrations.length) return null;
  return [...migrations.slice(format), `PRAGMA user_version = ${migrations.length}`].join(';');
}
