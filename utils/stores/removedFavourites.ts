import type { Favourite, RemovedFavourite } from '../../Types';
import { DECIDING_MS } from '../screen/toast';
import { dayOf } from '../study/days';
import { itemKey } from '../study/itemKey';
import { daysLeft } from '../study/removalDays';
import { commit, useUserRows, viewOfRows } from './userData';

/** The latest removal first. */
export const useRemovedFavourites = viewOfRows(['removed'], (rows) => ({
  removed: [...rows.removed.values()].sort(
    (a, b) => Date.parse(b.removedAt) - Date.parse(a.removedAt) || b.sequence - a.sequence,
  ),
}));

/** The run of removals that one Undo takes back: each came while the toast of the last was showing. */
let run = new Set<string>();
let runEnds = 0;

export function noteRemoval(favourite: Favourite): void {
  if (performance.now() > runEnds) run = new Set();
  runEnds = performance.now() + DECIDING_MS;
  run.add(itemKey(favourite));
}

export function undoableRemovals(): RemovedFavourite[] {
  return [...run].flatMap((key) => useUserRows.getState().removed.get(key) ?? []);
}

export function wasJustRemoved(favourite: Favourite): boolean {
  return run.has(itemKey(favourite)) && performance.now() <= runEnds;
}

export function endRunOfRemovals(): void {
  run.clear();
}

export function dropExpiredRemovals(): Promise<boolean> {
  return commit(({ removed }) => {
    const expired = [...removed.values()].filter((row) => daysLeft(row, dayOf(Date.now())) < 0);
    return expired.length > 0 ? { remove: { removed: expired } } : null;
  });
}
