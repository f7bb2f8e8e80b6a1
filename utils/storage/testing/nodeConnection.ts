import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Connection } from '../sqlite/connection';
import { databaseFiles } from '../sqlite/databaseFiles';

/** Real SQLite, with FTS5, behind the app's `Connection`. `raw` is for a test to look or meddle. */
export function nodeConnection(path = ':memory:'): Connection & { raw: Sqlite.Database } {
  const raw = new Sqlite(path, { timeout: 0 });
  // As expo-sqlite is, so that salvaging may relax the checks on a schema.
  raw.unsafeMode();
  return {
    raw,
    async discard() {
      raw.close();
      if (!raw.memory) rmSync(path);
    },
    exec: async (script) => void raw.exec(script),
    run: async (sql, values) => void raw.prepare(sql).run(values),
    // Copied, since Jest tells the driver's objects from its own.
    all: async (sql, values = []) =>
      Array.from(raw.prepare(sql).all(values), (row) => Object.assign({}, row as never)),
  };
}

/** A folder that stands for a phone's storage. Each `launch` closes what the last one opened. */
export function temporaryDevice() {
  const folder = mkdtempSync(join(tmpdir(), 'study-'));
  const open = new Map();
  const quit = () => {
    for (const { raw } of open.values()) raw.close();
    open.clear();
  };
  return {
    folder,
    quit,
    path: (fileName = 'study-1.db') => join(folder, fileName),
    raw: (fileName = 'study-1.db') => open.get(fileName).raw,
    launch() {
      quit();
      return databaseFiles(async (fileName) =>
        open
          .set(fileName, nodeConnection(fileName === ':memory:' ? fileName : join(folder, fileName)))
          .get(fileName),
      );
    },
    discard() {
      quit();
      rmSync(folder, { recursive: true });
    },
  };
}
