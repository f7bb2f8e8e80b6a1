// Writes a small database of the newest format, for later formats to migrate from.
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { fixtureContent } from '../../testing/fixtureContent';
import { MIGRATIONS } from '../sqlite/schema';
import { openSqliteRepository } from '../sqlite/sqliteRepository';
import { SOME_ROWS } from './fixtureRows';
import { nodeConnection } from './nodeConnection';

async function makeFixture(path) {
  rmSync(path, { force: true });
  const db = nodeConnection(path);
  // Small pages, fixed before the app can choose its own, keep the file small.
  db.raw.exec('PRAGMA page_size = 1024; VACUUM');
  const repository = await openSqliteRepository(db);
  await repository.importContent(fixtureContent());
  await repository.write({ put: SOME_ROWS });
  db.raw.close();
  console.log(`Wrote ${path}`);
}

makeFixture(join(__dirname, `format-${MIGRATIONS.length}.db`));
