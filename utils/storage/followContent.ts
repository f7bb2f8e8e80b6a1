import type {
  Catalogue,
  ContentBundle,
  ContentType,
  Favourite,
  ItemRef,
  MissCount,
  ReadMark,
  RemovedFavourite,
} from '../../Types';
import { itemKey } from '../study/itemKey';
import { mergeFavourites } from '../study/mergeFavourites';
import { itemsByType } from './bundleReader';
import { type Change, KEY_OF, newestFirst, type UserRow, type UserRows } from './userRows';

/** A graph depends on no content, so neither its star nor its state is ever touched. */
export type RowsOnContent = Omit<UserRows, 'queries' | 'graphStates' | 'settings'>;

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

function titleIn(catalogue: Catalogue | null, { itemType, itemId }: Favourite): string {
  const isIt = ({ id }: { id: string }): boolean => id === itemId;
  if (itemType === 'formula') return catalogue?.formulas.find(isIt)?.name ?? itemId;
  return catalogue?.[itemType === 'point' ? 'points' : 'mistakes'].find(isIt)?.title ?? itemId;
}

function mergeReads(newest: ReadMark[]): ReadMark {
  return { ...newest[newest.length - 1], lastVisit: Math.max(...newest.map((row) => row.lastVisit)) };
}

function mergeMisses(newest: MissCount[]): MissCount {
  return { ...newest[0], count: newest.reduce((sum, { count }) => sum + count, 0) };
}

/**
 * What must happen to the user's rows when `bundle` takes the place of `previous`. Of the log, `rows` needs only
 * the entries on ids that the bundle lacks.
 */
export function followContent(
  rows: RowsOnContent,
  bundle: ContentBundle,
  previous: Catalogue | null,
): Change {
  const successorOf = successorsIn(bundle);
  const remove: Partial<UserRows> = {};
  const put: Partial<UserRows> = {};

  /** `move` gives the row itself if it stays as it is, and undefined if it must go. */
  function follow<Table extends keyof RowsOnContent, Row extends UserRow[Table]>(
    table: Table,
    all: Row[],
    move: (row: Row) => Row | undefined,
    merge = (newest: Row[]): Row => newest[0],
  ): void {
    const leaving = all.filter((row) => move(row) !== row);
    const arriving = new Map<string, Row[]>();
    for (const row of leaving.flatMap((before) => move(before) ?? [])) {
      arriving.set(KEY_OF[table](row), [...(arriving.get(KEY_OF[table](row)) ?? []), row]);
    }
    for (const row of all) if (move(row) === row) arriving.get(KEY_OF[table](row))?.push(row);
    Object.assign(remove, { [table]: leaving });
    Object.assign(put, { [table]: [...arriving.values()].map((group) => merge(newestFirst(group))) });
  }

  function renamed<Row>(row: Row, field: keyof Row, type: ContentType): Row | undefined {
    const id = successorOf(type, row[field] as string);
    if (id === undefined) return undefined;
    return id === row[field] ? row : { ...row, [field]: id };
  }
  const moveItem = <Row extends ItemRef | Favourite>(row: Row): Row | undefined =>
    row.itemType === 'graph' ? row : renamed(row, 'itemId', row.itemType);

  /** A row whose item is gone stays only for the sake of its note. */
  function moveRemoved(row: RemovedFavourite): RemovedFavourite | undefined {
    const retiredTitle = moveItem(row) ? undefined : (row.retiredTitle ?? titleIn(previous, row));
    const moved = moveItem(row) ?? (row.note === '' ? undefined : row);
    return moved && (retiredTitle === row.retiredTitle ? moved : { ...moved, retiredTitle });
  }

  const removedAt = new Date().toISOString();
  const orphans = rows.favourites.filter((row) => !moveItem(row)).map((row) => ({ ...row, removedAt }));
  follow('favourites', rows.favourites, moveItem, mergeFavourites);
  follow('removed', [...rows.removed, ...orphans], moveRemoved, mergeFavourites);
  follow('reads', rows.reads, (row) => renamed(row, 'pointId', 'point'), mergeReads);
  follow('mastery', rows.mastery, (row) => renamed(row, 'mistakeId', 'mistake'));
  follow('recalls', rows.recalls, moveItem);
  follow('misses', rows.misses, moveItem, mergeMisses);
  follow('log', rows.log, moveItem);
  return { remove, put };
}

/** How many starred items those moves took from under their notes. */
export function countOrphanedNotes({ remove, put }: Change): number {
  const unstarred = new Set(remove?.favourites?.map(itemKey));
  return put?.removed?.filter((row) => row.retiredTitle && unstarred.has(itemKey(row))).length ?? 0;
}
