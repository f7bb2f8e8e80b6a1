import type { ContentBundle } from '../../../Types';
import { mapInSlices } from '../../scheduling/mapInSlices';
import { catalogueOf, itemsByType } from '../bundleReader';
import type { ContentTables } from '../contentReader';
import { batches, type Connection, placeholders, putRows, type SqlValue } from './connection';

/** Gives the statements that replace the content, to run inside the import's transaction. */
export async function prepareContentTables(
  db: Connection,
  bundle: ContentBundle,
): Promise<() => Promise<void>> {
  const { inline, outlines } = bundle.typesetting;
  const typed = Object.entries(itemsByType(bundle)).flatMap(([type, items]) =>
    items.map((item) => ({ type, item })),
  );
  const items = await mapInSlices(typed, ({ type, item }, position) => {
    return [type, item.id, 'category' in item ? item.category : null, position, JSON.stringify(item)];
  });
  const maths = await mapInSlices(Object.keys(inline), (latex) => [latex, JSON.stringify(inline[latex])]);
  const paths = Object.entries(outlines).map(([glyph, path]) => [Number(glyph), path]);
  const meta = [bundle.contentVersion, new Date().toISOString(), JSON.stringify(catalogueOf(bundle))];
  return async () => {
    await db.exec(
      'DELETE FROM app_meta; DELETE FROM content_item; DELETE FROM inline_maths; DELETE FROM outline',
    );
    await putRows(db, 'content_item (type, id, category, position, body)', items);
    await putRows(db, 'inline_maths (latex, pieces)', maths);
    await putRows(db, 'outline (glyph, path)', paths);
    await putRows(db, 'app_meta (contentVersion, lastImportAt, catalogue)', [meta]);
  };
}

export function contentTables(db: Connection): ContentTables {
  /** `select` ends in `IN`, and the keys follow its other values. */
  async function among<Row>(select: string, keys: SqlValue[], values: SqlValue[] = []): Promise<Row[]> {
    const rows: Row[] = [];
    for (const batch of batches(keys)) {
      rows.push(...(await db.all<Row>(`${select} ${placeholders(batch)}`, [...values, ...batch])));
    }
    return rows;
  }
  const parsed = <Item>(rows: { body: string }[]): Item[] => rows.map(({ body }) => JSON.parse(body));

  return {
    async catalogue() {
      const [meta] = await db.all<{ catalogue: string }>('SELECT catalogue FROM app_meta');
      return meta ? JSON.parse(meta.catalogue) : null;
    },
    async items(type, ids) {
      return parsed(await among('SELECT body FROM content_item WHERE type = ? AND id IN', ids, [type]));
    },
    async formulasIn(category, limit = -1) {
      const select =
        "SELECT body FROM content_item WHERE type = 'formula' AND category = ? ORDER BY position LIMIT ?";
      return parsed(await db.all(select, [category, limit]));
    },
    async maths(keys) {
      const select = 'SELECT latex, pieces FROM inline_maths WHERE latex IN';
      const rows = await among<{ latex: string; pieces: string }>(select, keys);
      return Object.fromEntries(rows.map(({ latex, pieces }) => [latex, JSON.parse(pieces)]));
    },
    async outlines(glyphs) {
      const select = 'SELECT glyph, path FROM outline WHERE glyph IN';
      const rows = await among<{ glyph: number; path: string }>(select, glyphs);
      return Object.fromEntries(rows.map(({ glyph, path }) => [glyph, path]));
    },
  };
}
