import type { Favourite } from '../../Types';
import { KEY_OF } from '../storage/userRows';
import { DECIDING_MS } from '../screen/toast';

/** Kept until the app closes, so that starring an item again brings its name and note back. */
const removed = new Map<string, Favourite>();
/** The run of removals that one Undo takes back: each came while the toast of the last was showing. */
let run = new Set<string>();
let runEnds = 0;

export function noteRemoval(favourite: Favourite): void {
  if (performance.now() > runEnds) run = new Set();
  runEnds = performance.now() + DECIDING_MS;
  run.add(KEY_OF.favourites(favourite));
  removed.set(KEY_OF.favourites(favourite), favourite);
}

export function undoableRemovals(): Favourite[] {
  return [...run].flatMap((key) => removed.get(key) ?? []);
}

/** A star that was tapped off a moment ago gets its place back too. */
export function leftBehindBy(key: string): Partial<Favourite> {
  const favourite = removed.get(key);
  if (!favourite) return {};
  const { name, note, createdAt, sequence } = favourite;
  return run.has(key) && performance.now() <= runEnds ? { name, note, createdAt, sequence } : { name, note };
}

export function noteRestored(favourites: Favourite[]): void {
  for (const key of favourites.map(KEY_OF.favourites)) {
    removed.delete(key);
    run.delete(key);
  }
}

export function forgetRemovals(): void {
  removed.clear();
  run.clear();
}
