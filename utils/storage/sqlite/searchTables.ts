import type { ContentBundle } from '../../../Types';
import { mapInSlices } from '../../scheduling/mapInSlices';
import { documentMakers, type SearchDocument, type SearchHit } from '../../search/documents';
import type { Query } from '../../search/query';
import { type Condition, MAX_HITS_PER_TYPE, rankConditions } from '../../search/ranks';
import { scan } from '../../search/scan';
import { type Connection, putRows, type SqlValue } from './connection';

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

/** Gives the statements that replace the index, to run inside the import's transaction. */
export async function prepareSearchTables(
  db: Connection,
  bundle: ContentBundle,
): Promise<() => Promise<void>> {
  const documents = await mapInSlices(documentMakers(bundle), (make) => make());
  const rows = documents.map(({ type, id, title, names, lead, text, prose }, position) => {
    return [position, type, id, title, names, lead, text, prose];
  });
  const tokens = await mapInSlices(documents, ({ text }, position) => [position, tokensOf(text)]);
  return async () => {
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

function searchIndex(db: Connection, query: Query): Promise<SearchHit[]> {
  const values: SqlValue[] = [];
  const bound = (value: string): string => {
    values.push(value);
    return '?';
  };
  const sqlOf = ({ field, terms }: Condition): string =>
    terms
      .map((term) => `(${term.map((word) => `instr(${field}, ${bound(word)})`).join(' OR ')})`)
      .join(' AND ');
  const conditions = rankConditions(query);
  const match = query.terms.map((term) => `(${term.map((word) => `(${tokensOf(word)})`).join(' OR ')})`);
  const sql = `
    WITH found AS MATERIALIZED (
      SELECT position, type, CASE ${conditions.map((when, rank) => `WHEN ${sqlOf(when)} THEN ${rank}`).join(' ')} END AS grade
      FROM search_document
      WHERE position IN (SELECT rowid FROM search_index WHERE search_index MATCH ${bound(match.join(' AND '))})
        AND ${sqlOf(conditions.at(-1)!)}
    ), placed AS (
      SELECT position, grade, row_number() OVER (PARTITION BY type ORDER BY grade, position) AS place FROM found
    )
    SELECT type, id, prose FROM placed JOIN search_document USING (position)
    WHERE place <= ${MAX_HITS_PER_TYPE} ORDER BY grade, position`;
  return db.all(sql, values);
}

async function chooseSearch(db: Connection): Promise<(query: Query) => Promise<SearchHit[]>> {
  if (await hasFts5(db)) return async (query) => (query.terms.length > 0 ? searchIndex(db, query) : []);
  const documents = await db.all<SearchDocument>('SELECT * FROM search_document ORDER BY position');
  return async (query) => scan(documents, query);
}

/** Searches what the last import wrote; make a new one after each import. */
export function createSearch(db: Connection): (query: Query) => Promise<SearchHit[]> {
  let search: Awaited<ReturnType<typeof chooseSearch>> | undefined;
  return async (query) => (search ??= await chooseSearch(db))(query);
}
