import type { Catalogue, ContentBundle } from '../../../Types';
import { isLaterVersion } from '../../content/contentVersion';
import { followContent } from '../followContent';
import type { Change } from '../userRows';
import { type Connection, inTransaction } from './connection';
import { contentTables, prepareContentTables } from './contentTables';
import { prepareSearchTables } from './searchTables';
import { changeUserTables, readUserTable } from './userTables';

/** Older content would take the rows on newer ids for rows on ids that are gone. */
async function refuseOlderContent(db: Connection, bundle: ContentBundle): Promise<void> {
  const [stored] = await db.all<{ contentVersion: string }>('SELECT contentVersion FROM app_meta');
  if (stored && isLaterVersion(stored.contentVersion, bundle.contentVersion)) {
    throw new Error('the stored content is later than the bundle');
  }
}

/** It only lends titles, and an import is what mends one that cannot be parsed. */
async function previousCatalogue(db: Connection): Promise<Catalogue | null> {
  try {
    return await contentTables(db).catalogue();
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

const ON_NO_CONTENT = 'WHERE NOT EXISTS (SELECT 1 FROM content_item WHERE type = itemType AND id = itemId)';

/** For use once the content has been replaced. */
async function moveUserRows(
  db: Connection,
  bundle: ContentBundle,
  previous: Catalogue | null,
): Promise<Change> {
  const rows = {
    favourites: await readUserTable(db, 'favourites'),
    removed: await readUserTable(db, 'removed'),
    reads: await readUserTable(db, 'reads'),
    mastery: await readUserTable(db, 'mastery'),
    log: await readUserTable(db, 'log', ON_NO_CONTENT),
    recalls: await readUserTable(db, 'recalls'),
    misses: await readUserTable(db, 'misses'),
  };
  const moves = followContent(rows, bundle, previous);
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
      const previous = await previousCatalogue(db);
      await replaceContent();
      await replaceSearch();
      return moveUserRows(db, bundle, previous);
    });
    // Or the next launch and its first star would work through the whole log. The import stands either way.
    await db.exec('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
    return moves;
  };
}
