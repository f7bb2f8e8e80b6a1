import type { Favourite, FavouriteType, GraphSetup, RemovedFavourite } from '../../Types';
import { itemKey } from '../study/itemKey';
import { mergeFavourites } from '../study/mergeFavourites';
import { storableLine, storableText } from '../study/storableText';
import { newestFirst } from '../storage/userRows';
import { storageStrings } from '../strings/storage';
import { showToast, type ToastAction } from '../screen/toast';
import { noteRemoval, undoableRemovals, wasJustRemoved } from './removedFavourites';
import { inTurn, nextSequence, useUserRows, viewOfRows, writeThrough } from './userData';

export const NAME_LIMIT = 40;
export const NOTE_LIMIT = 500;

export const useFavourites = viewOfRows(['favourites'], (rows) => ({
  favourites: newestFirst(rows.favourites.values()),
}));

export function useFavourite(itemType: FavouriteType, itemId: string): Favourite | undefined {
  return useUserRows((rows) => rows.favourites.get(itemKey({ itemType, itemId })));
}

function stored(itemType: FavouriteType, itemId: string): Favourite | undefined {
  return useUserRows.getState().favourites.get(itemKey({ itemType, itemId }));
}

/** A content update can move a removed favourite onto an item that has a star. */
function withWordsOf<Row extends Favourite>(row: Row, other: Favourite | undefined): Row {
  return other ? mergeFavourites([row, { ...row, name: other.name, note: other.note }]) : row;
}

function putBack(removed: RemovedFavourite[], retry?: ToastAction): Promise<boolean> {
  const favourites = removed.map(({ removedAt, retiredTitle, ...row }) =>
    withWordsOf(row, stored(row.itemType, row.itemId)),
  );
  return writeThrough({ remove: { removed }, put: { favourites } }, retry);
}

const UNDO: ToastAction = {
  label: storageStrings.undo,
  onPress: () => inTurn(() => putBack(undoableRemovals(), UNDO)),
};

/** An earlier star's name and note come back. One that was tapped off a moment ago gets its place back too. */
function star(itemType: FavouriteType, itemId: string, graph?: GraphSetup): Promise<boolean> {
  const fresh = { itemType, itemId, createdAt: new Date().toISOString(), sequence: nextSequence(), graph };
  const earlier = useUserRows.getState().removed.get(itemKey(fresh));
  if (!earlier) return writeThrough({ put: { favourites: [{ ...fresh, name: '', note: '' }] } });
  return putBack([{ ...earlier, ...(wasJustRemoved(earlier) ? graph && { graph } : fresh) }]);
}

async function unstar(favourite: Favourite, title: string): Promise<boolean> {
  const earlier = useUserRows.getState().removed.get(itemKey(favourite));
  const removed = withWordsOf({ ...favourite, removedAt: new Date().toISOString() }, earlier);
  if (!(await writeThrough({ remove: { favourites: [favourite] }, put: { removed: [removed] } })))
    return false;
  noteRemoval(favourite);
  const count = undoableRemovals().length;
  showToast(count > 1 ? storageStrings.removedMany(count) : storageStrings.removed(title), UNDO);
  return true;
}

export function addFavourite(itemType: FavouriteType, itemId: string, graph?: GraphSetup): Promise<boolean> {
  return inTurn(async () => stored(itemType, itemId) !== undefined || star(itemType, itemId, graph));
}

export function removeFavourite(itemType: FavouriteType, itemId: string, title: string): Promise<boolean> {
  return inTurn(async () => {
    const favourite = stored(itemType, itemId);
    return favourite === undefined || unstar(favourite, title);
  });
}

/** Puts a removed favourite back in its old place. */
export function restoreFavourite(itemType: FavouriteType, itemId: string): Promise<boolean> {
  return inTurn(async () => {
    const removed = useUserRows.getState().removed.get(itemKey({ itemType, itemId }));
    return removed !== undefined && removed.retiredTitle === undefined && putBack([removed]);
  });
}

/** A tap on a star. Two quick taps cancel out, however slow the disk is. */
export function flipStar(
  itemType: FavouriteType,
  itemId: string,
  title: string,
  graph?: GraphSetup,
): Promise<boolean> {
  return inTurn(() => {
    const favourite = stored(itemType, itemId);
    return favourite ? unstar(favourite, title) : star(itemType, itemId, graph);
  });
}

function refuse(reason: string): false {
  showToast(reason);
  return false;
}

export function editFavourite(
  itemType: FavouriteType,
  itemId: string,
  edit: { name?: string; note?: string },
): Promise<boolean> {
  return inTurn(async () => {
    const before = stored(itemType, itemId);
    if (!before) return refuse(storageStrings.notStarred);
    const name = storableLine(edit.name ?? before.name);
    const note = storableText(edit.note ?? before.note);
    if ([...name].length > NAME_LIMIT) return refuse(storageStrings.nameTooLong(NAME_LIMIT));
    // Notes that a content update merged may be over the limit, and can stay as they are.
    if (note !== before.note && [...note].length > NOTE_LIMIT)
      return refuse(storageStrings.noteTooLong(NOTE_LIMIT));
    return writeThrough({ put: { favourites: [{ ...before, name, note }] } });
  });
}
