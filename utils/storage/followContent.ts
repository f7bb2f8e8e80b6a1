import type { ContentBundle, ContentType, Favourite, Mastery, ReadMark } from '../../Types';
import { itemsByType } from './bundleReader';
import { type Change, KEY_OF, newestFirst, type UserRows } from './userRows';

export type RowsOnContent = Omit<UserRows, 'queries'>;

/** Gives the id that stands for `id` in this bundle, or undefined if it is gone without a successor. */
function successorsIn(bundle: ContentBundle): (type: ContentType, id: string) => string | undefined {
  const live = new Set(
    Object.entries(itemsByType(bundle)).flatMap(([type, items]) => items.map(({ id }) => `${type}:${id}`)),
  );
  const successors = new Map(bundle.retired.map(({ type, id, successor }) => [`${type}:${id}`, successor]));
  return (type, start) => {
    let id: string | undefined = start;
    // A chain longer than the list is a loop.
    for (let steps = 0; id !== undefined && steps <= successors.size; steps++) {
      if (live.has(`${type}:${id}`)) return id;
      id = successors.get(`${type}:${id}`);
    }
    return undefined;
  };
}

/** Keeps every word that the pupil wrote, even where that passes the limit for a note. */
function mergeFavourites(newest: Favourite[]): Favourite {
  const distinct = (texts: string[]): string[] => [...new Set(texts.filter(Boolean))];
  const [name = '', ...otherNames] = distinct(newest.map((row) => row.name));
  return { ...newest[0], name, note: distinct([...newest.map((row) => row.note), ...otherNames]).join('\n') };
}

function mergeReads(newest: ReadMark[]): ReadMark {
  return { ...newest[newest.length - 1], lastVisit: Math.max(...newest.map((row) => row.lastVisit)) };
}

/** `move` gives the row under the id that it has from now on, or undefined if it must go. */
function moveRows<Row extends { sequence: number }>(
  rows: Row[],
  keyOf: (row: Row) => string,
  move: (row: Row) => Row | undefined,
  merge: (newest: Row[]) => Row,
): { remove: Row[]; put: Row[] } {
  const staying = new Map<string, Row>();
  const arriving = new Map<string, Row[]>();
  const remove: Row[] = [];
  for (const row of rows) {
    const moved = move(row);
    if (moved && keyOf(moved) === keyOf(row)) {
      staying.set(keyOf(row), row);
    } else {
      remove.push(row);
      if (moved) arriving.set(keyOf(moved), [...(arriving.get(keyOf(moved)) ?? []), moved]);
    }
  }
  const put = [...arriving].map(([key, moved]) => {
    const resident = staying.get(key);
    return merge(newestFirst(resident ? [resident, ...moved] : moved));
  });
  return { remove, put };
}

/** What must happen to the user's rows when `bundle` becomes the content. */
export function followContent(rows: RowsOnContent, bundle: ContentBundle): Change {
  const successorOf = successorsIn(bundle);
  const hasPreset = (presetId?: string): boolean => bundle.presets.some(({ id }) => id === presetId);
  const renamed = <Row>(row: Row, field: keyof Row, type: ContentType): Row | undefined => {
    const id = successorOf(type, row[field] as string);
    return id === undefined ? undefined : { ...row, [field]: id };
  };
  const moveFavourite = (row: Favourite): Favourite | undefined => {
    if (row.itemType !== 'graph') return renamed(row, 'itemId', row.itemType);
    return hasPreset(row.graph?.presetId) ? row : undefined;
  };

  const favourites = moveRows(rows.favourites, KEY_OF.favourites, moveFavourite, mergeFavourites);
  const reads = moveRows(rows.reads, KEY_OF.reads, (row) => renamed(row, 'pointId', 'point'), mergeReads);
  const mastery = moveRows<Mastery>(
    rows.mastery,
    KEY_OF.mastery,
    (row) => renamed(row, 'mistakeId', 'mistake'),
    ([latest]) => latest,
  );
  const graphStates = rows.graphStates.filter(({ presetId }) => !hasPreset(presetId));
  return {
    remove: { favourites: favourites.remove, reads: reads.remove, mastery: mastery.remove, graphStates },
    put: { favourites: favourites.put, reads: reads.put, mastery: mastery.put },
  };
}
