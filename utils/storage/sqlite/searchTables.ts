import type { ContentBundle } from '../../../Types';
import { mapInSlices } from '../../scheduling/mapInSlices';
import { documentMakers, type DocumentNames, type SearchDocument } from '../../search/documents';
import type { Term } from '../../search/query';
import { scan, type TextIndex, type TextPlaces } from '../../search/scan';
import { createSearch, NOTHING_FOUND, type Search } from '../../search/search';
import { type Connection, putRows } from './connection';
import { contentTables } from './contentTables';

/** The content's search tables are a row of `content_item`, which only Search reads. */
const TABLES_KEY = ['search', 'tables'];

/**
 * Chinese has no spaces, and FTS5's own tokenizers miss a word of one or two characters. So each distinct
 * character is a token, written as its code. The index finds the items that have all of a word's characters,
 * and `instr` then checks their order. No character of a query ever reaches FTS5's parser.
 */
function tokensOf(text: string): string {
  return [...new Set(text)].map((character) => character.codePointAt(0)!.toString(36)).join(' ');
}

/** The web's SQLite is built without FTS5, so the index is no part of the schema. */
async function hasFts5(db: Connection): Promise<boolean> {
  const [{ used }] = await db.all<{ used: number }>(
    "SELECT sqlite_compileoption_used('ENABLE_FTS5') AS used",
  );
  return used === 1;
}

/** Gives the statements that replace the index, to run in the import's transaction after the content's. */
export async function prepareSearchTables(
  db: Connection,
  bundle: ContentBundle,
): Promise<() => Promise<void>> {
  const documents = await mapInSlices(documentMakers(bundle), (make) => make());
  const rows = documents.map(({ type, id, title, names, lead, text, prose }, position) => {
    return [position, type, id, title, names, lead, text, prose];
  });
  const tokens = await mapInSlices(documents, ({ text }, position) => [position, tokensOf(text)]);
  const tables = bundle.searchTables ? [[...TABLES_KEY, 0, JSON.stringify(bundle.searchTables)]] : [];
  return async () => {
    await putRows(db, 'content_item (type, id, position, body)', tables);
    await db.exec('DELETE FROM search_document');
    await putRows(db, 'search_document (position, type, id, title, names, lead, text, prose)', rows);
    if (!(await hasFts5(db))) return;
    await db.exec(`
      CREATE VIRTUAL TABLE IF NOT EXISTS search_index USING fts5 (tokens, content = '', detail = none);
      INSERT INTO search_index (search_index) VALUES ('delete-all');
    `);
    await putRows(db, 'search_index (rowid, tokens)', tokens);
  };
}

/** One row carries all the hits, since each row is dear to bring over from the native side. */
async function placesOf(db: Connection, term: Term): Promise<TextPlaces> {
  const has = (field: string): string => `(${term.map(() => `instr(${field}, ?) > 0`).join(' OR ')})`;
  const [{ places }] = await db.all<{ places: string }>(
    `SELECT json_group_array(json_array(position, ${has('lead')})) AS places FROM search_document
    WHERE position IN (SELECT rowid FROM search_index WHERE search_index MATCH ?) AND ${has('text')}`,
    [...term, term.map((spelling) => `(${tokensOf(spelling)})`).join(' OR '), ...term],
  );
  return new Map(JSON.parse(places).map(([at, inLead]: number[]) => [at, inLead === 1]));
}

async function ftsIndex(db: Connection): Promise<TextIndex> {
  const documents = await db.all<DocumentNames>(
    'SELECT type, id, title, names FROM search_document ORDER BY position',
  );
  return {
    documents,
    find: (term) => placesOf(db, term),
    async prose(positions) {
      const select = 'SELECT prose FROM json_each(?) JOIN search_document ON position = value ORDER BY key';
      return (await db.all<{ prose: string }>(select, [JSON.stringify(positions)])).map(({ prose }) => prose);
    },
  };
}

async function loadSearch(db: Connection): Promise<Search> {
  const catalogue = await contentTables(db).catalogue();
  if (!catalogue) return async () => NOTHING_FOUND;
  const index = (await hasFts5(db))
    ? await ftsIndex(db)
    : scan(await db.all<SearchDocument>('SELECT * FROM search_document ORDER BY position'));
  const [tables] = await db.all<{ body: string }>(
    'SELECT body FROM content_item WHERE type = ? AND id = ?',
    TABLES_KEY,
  );
  return createSearch(index, catalogue, tables && JSON.parse(tables.body));
}

/** Searches what the last import wrote; make a new one after each import. */
export function storedSearch(db: Connection): Search {
  let search: Search | undefined;
  return async (typed) => (search ??= await loadSearch(db))(typed);
}
