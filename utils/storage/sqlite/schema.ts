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

const FORMAT_2 = `
  CREATE TABLE removed_favourite (
    itemType TEXT NOT NULL, itemId TEXT NOT NULL, createdAt TEXT NOT NULL, sequence INTEGER NOT NULL,
    name TEXT NOT NULL, note TEXT NOT NULL, graph TEXT, removedAt TEXT NOT NULL, retiredTitle TEXT,
    PRIMARY KEY (itemType, itemId)
  ) STRICT;
  CREATE TABLE study_log (
    sequence INTEGER NOT NULL, itemType TEXT NOT NULL, itemId TEXT NOT NULL, deed TEXT NOT NULL, at TEXT NOT NULL,
    PRIMARY KEY (sequence, itemType)
  ) STRICT;
  CREATE INDEX study_log_by_time ON study_log (at);
  CREATE INDEX study_log_by_item ON study_log (itemType, itemId);
  CREATE TABLE recall (
    itemType TEXT NOT NULL, itemId TEXT NOT NULL, checkedAt TEXT NOT NULL, sequence INTEGER NOT NULL,
    stability REAL NOT NULL, difficulty REAL NOT NULL, gap INTEGER NOT NULL,
    PRIMARY KEY (itemType, itemId)
  ) STRICT;
  CREATE TABLE miss_count (
    itemType TEXT NOT NULL, itemId TEXT NOT NULL, count INTEGER NOT NULL, sequence INTEGER NOT NULL,
    PRIMARY KEY (itemType, itemId)
  ) STRICT;
  CREATE TABLE setting (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  INSERT OR IGNORE INTO study_log
    SELECT sequence, 'point', pointId, 'read', firstReadAt FROM read_mark
    UNION ALL SELECT sequence, 'mistake', mistakeId, 'mastered', updatedAt FROM mastery WHERE mastered = 1
    ORDER BY sequence;
`;

/** Entry n takes a file from format n to format n + 1. Once released, an entry never changes. */
export const MIGRATIONS = [FORMAT_1, FORMAT_2];

/** 0 for a file that has never been used. */
export async function formatOf(db: Connection): Promise<number> {
  // There is only ever one connection. Saying so before the first read lets WAL work without shared
  // memory, which the web's SQLite lacks.
  await db.exec('PRAGMA locking_mode = EXCLUSIVE');
  const [{ user_version }] = await db.all<{ user_version: number }>('PRAGMA user_version');
  return user_version;
}

/** Gives the script that brings the file up to date, to run in one transaction. A newer or damaged one is left alone. */
export async function pendingMigration(db: Connection, migrations: string[]): Promise<string | null> {
  const format = await formatOf(db);
  if (format > migrations.length) throw new Error(NEWER_FORMAT);
  if (format === migrations.length) return null;
  const [{ quick_check }] = await db.all<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (quick_check !== 'ok') throw new Error(`the database is malformed: ${quick_check}`);
  return [...migrations.slice(format), `PRAGMA user_version = ${migrations.length}`].join(';');
}
