import type { Favourite, ItemRef, Mastery, Memory, Recall } from '../../Types';
import { type Day, dayOf } from './days';
import { itemKey } from './itemKey';
import { FIRST_MEMORY } from './spacing';

export const CHECKS_A_DAY = 20;

export interface CheckedRows {
  mastery: Map<string, Mastery>;
  favourites: Map<string, Favourite>;
  recalls: Map<string, Recall>;
}

/** An item that comes back for checks, with the last time that it was known or checked. */
export interface Check extends ItemRef {
  memory: Memory;
  seenAt: string;
  sequence: number;
}

/** The day on which dates in the future were first found, among the rows up to `sequence`. */
export interface SetBack {
  day: Day;
  sequence: number;
}

function knownSince({ mastery, favourites }: CheckedRows, item: ItemRef): Omit<Check, 'memory'> | undefined {
  const { itemType, itemId } = item;
  if (itemType === 'mistake') {
    const row = mastery.get(itemId);
    return row?.mastered ? { itemType, itemId, seenAt: row.updatedAt, sequence: row.sequence } : undefined;
  }
  const star = favourites.get(itemKey(item));
  return star && { itemType, itemId, seenAt: star.createdAt, sequence: star.sequence };
}

/** Undefined unless it is a mastered mistake, or a starred formula or point. Either, done anew, starts over. */
export function checkOf(rows: CheckedRows, item: ItemRef): Check | undefined {
  const known = knownSince(rows, item);
  if (!known) return undefined;
  const recall = rows.recalls.get(itemKey(item));
  return recall && recall.sequence > known.sequence
    ? { ...known, memory: recall, seenAt: recall.checkedAt, sequence: recall.sequence }
    : { ...known, memory: FIRST_MEMORY };
}

export function allChecks(rows: CheckedRows): Check[] {
  const items: ItemRef[] = [...rows.mastery.keys()].map((itemId) => ({ itemType: 'mistake', itemId }));
  for (const { itemType, itemId } of rows.favourites.values()) {
    if (itemType === 'point' || itemType === 'formula') items.push({ itemType, itemId });
  }
  return items.flatMap((item) => checkOf(rows, item) ?? []);
}

/** Gives `noted` itself for as long as it accounts for every date in the future. */
export function setBackOf(checks: Check[], today: Day, noted: SetBack | undefined): SetBack | undefined {
  const ahead = checks.filter(({ seenAt }) => dayOf(seenAt) > today);
  if (ahead.length === 0) return undefined;
  const sequence = Math.max(...ahead.map((check) => check.sequence));
  return noted && noted.day <= today && noted.sequence >= sequence ? noted : { day: today, sequence };
}

/**
 * What is left of today's checks, the most overdue first. An item that was last seen in the future waits its
 * gap from the day on which that was found. Its own date is kept, for when the clock is put right.
 */
export function dueChecks(checks: Check[], recalls: Recall[], today: Day, setBack?: SetBack): Check[] {
  const doneToday = recalls.filter(({ checkedAt }) => dayOf(checkedAt) === today).length;
  return checks
    .map((check) => {
      const seen = dayOf(check.seenAt);
      return { check, due: (seen > today ? (setBack?.day ?? today) : seen) + check.memory.gap };
    })
    .filter(({ due }) => due <= today)
    .sort((a, b) => a.due - b.due || a.check.sequence - b.check.sequence)
    .slice(0, Math.max(0, CHECKS_A_DAY - doneToday))
    .map(({ check }) => check);
}
