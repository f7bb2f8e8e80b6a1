import type { ContentBundle } from '../../../Types';
import { isLaterVersion } from '../../content/contentVersion';
import { followContent } from '../followContent';
import type { Change } from '../userRows';
import { type Connection, inTransaction } from './connection';
import { prepareContentTables } from './contentTables';
import { prepareSearchTables } from './searchTables';
import { changeUserTables, readUserTable } from './userTables';

/** Older content would take the rows on newer ids for rows on ids that are gone. */
async function refuseOlderContent(db: Connection, bundle: ContentBundle): Promise<void> {
  const [stored] = await db.all<{ contentVersion: string }>('SELECT contentVersion FROM app_meta');
  if (stored && isLaterVersion(stored.contentVersion, bundle.contentVersion)) {
    throw new Error('the stored content is later than the bundle');
  }
}

async function moveUserRows(db: Connection, bundle: ContentBundle): Promise<Change> {
  const rows = {
    favourites: await readUserTable(db, 'favourites'),
    reads: await readUserTable(db, 'reads'),
    mastery: await readUserTable(db, 'mastery'),
    graphStates: await readUserTable(db, 'graphStates'),
  };
  const moves = followContent(rows, bundle);
  await changeUserTables(db, moves);
  return moves;
}

/** Works out every row without touching the database, and gives the one transaction that writes them. */
export async function prepareImport(db: Connection, bundle: ContentBundle): Promise<() => Promise<Change>> {
  const replaceContent = await prepareContentTables(db, bundle);
  const replaceSearch = await prepareSearchTables(db, bundle);
  return async () => {
    const moves = await inTransaction(db, async () => {
      await refuseOlderContent(db, bundle);
      await replaceContent();
      await replaceSearch();
      return moveUserRows(db, bundle);
    });
    // Or the next launch and its first star would work through the whole log. The import stands either way.
    await db.exec('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
    return moves;
  };
}
