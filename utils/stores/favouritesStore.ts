import type { CurveSpec, Favourite, FavouriteType, GraphSetup } from '../../Types';
import { storableLine, storableText } from '../study/storableText';
import { favouriteKey, newestFirst } from '../storage/userRows';
import { storageStrings } from '../strings/storage';
import { showToast, type ToastAction } from '../screen/toast';
import { leftBehindBy, noteRemoval, noteRestored, undoableRemovals } from './removedFavourites';
import { inTurn, nextSequence, useUserRows, viewOfRows, writeThrough } from './userData';

export const NAME_LIMIT = 40;
export const NOTE_LIMIT = 500;

export const useFavourites = viewOfRows(['favourites'], (rows) => ({
  favourites: newestFirst(rows.favourites.values()),
}));

export function useFavourite(itemType: FavouriteType, itemId: string): Favourite | undefined {
  return useUserRows((rows) => rows.favourites.get(favouriteKey(itemType, itemId)));
}

function curveId({ presetId, paramValues }: CurveSpec): string {
  const keys = Object.keys(paramValues).sort();
  return `${presetId}(${keys.map((key) => `${key}=${paramValues[key]}`).join(',')})`;
}

/** The view is no part of it: panning does not make another graph. */
export function graphFavouriteId(setup: GraphSetup): string {
  return setup.second ? `${curveId(setup)};${curveId(setup.second)}` : curveId(setup);
}

function stored(itemType: FavouriteType, itemId: string): Favourite | undefined {
  return useUserRows.getState().favourites.get(favouriteKey(itemType, itemId));
}

async function putBack(favourites: Favourite[], retry?: ToastAction): Promise<boolean> {
  const written = await writeThrough({ put: { favourites } }, retry);
  if (written) noteRestored(favourites);
  return written;
}

const UNDO: ToastAction = {
  label: storageStrings.undo,
  onPress: () => inTurn(() => putBack(undoableRemovals(), UNDO)),
};

function star(itemType: FavouriteType, itemId: string, graph?: GraphSetup): Promise<boolean> {
  const fresh = { createdAt: new Date().toISOString(), sequence: nextSequence(), name: '', note: '' };
  const earlier = leftBehindBy(favouriteKey(itemType, itemId));
  return putBack([{ itemType, itemId, ...fresh, ...earlier, ...(graph && { graph }) }]);
}

async function unstar(favourite: Favourite, title: string): Promise<boolean> {
  if (!(await writeThrough({ remove: { favourites: [favourite] } }))) return false;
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
