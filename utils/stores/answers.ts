import type { ItemRef, LogEntry } from '../../Types';
import type { KeyedRows, UserRows } from '../storage/userRows';
import { checkOf } from '../study/checks';
import { dayOf } from '../study/days';
import { itemKey } from '../study/itemKey';
import { memoryAfter } from '../study/spacing';
import { masteryAfter } from './progressStore';
import { newEntry, readLog } from './studyLog';
import { commit, inTurn, useUserRows, writeThrough } from './userData';

export type Answer = 'mastered' | 'again' | 'remembered' | 'forgot';

/** An answer that has been stored, with the rows that it wrote and those that its item had before. */
export interface Given {
  entry: LogEntry;
  written: Partial<UserRows>;
  before: Partial<UserRows>;
}

const listed = <Row>(row: Row | undefined): Row[] => (row ? [row] : []);

/** The entry with the rows that sum the log up, so that no list has to read it. Null if the answer comes too late. */
function answerOn(rows: KeyedRows, item: ItemRef, answer: Answer): Given | null {
  const check = checkOf(rows, item);
  if ((check !== undefined) !== (answer === 'remembered' || answer === 'forgot')) return null;
  const entry = newEntry(item, answer);
  const { itemType, itemId, at, sequence } = entry;
  const written: Partial<UserRows> = { log: [entry] };
  const before: Partial<UserRows> = {};
  if (itemType === 'mistake' && (answer === 'mastered' || answer === 'forgot')) {
    before.mastery = listed(rows.mastery.get(itemId));
    written.mastery = [masteryAfter(entry)];
  }
  if (answer === 'again' || answer === 'forgot') {
    before.misses = listed(rows.misses.get(itemKey(item)));
    written.misses = [{ itemType, itemId, sequence, count: (before.misses[0]?.count ?? 0) + 1 }];
  }
  if (check) {
    const memory = memoryAfter(check.memory, dayOf(at) - dayOf(check.seenAt), answer === 'remembered');
    before.recalls = listed(rows.recalls.get(itemKey(item)));
    written.recalls = [{ itemType, itemId, sequence, checkedAt: at, ...memory }];
  }
  return { entry, written, before };
}

/** Gives null if nothing was stored. */
export function giveAnswer(item: ItemRef, answer: Answer): Promise<Given | null> {
  return inTurn(async () => {
    const given = answerOn(useUserRows.getState(), item, answer);
    return given && (await writeThrough({ put: given.written })) ? given : null;
  });
}

/** Leaves everything as it was before the answer, unless the item has been decided again since. */
export function takeBack({ entry, written, before }: Given): Promise<boolean> {
  return commit(async () => {
    const last = (await readLog(entry)).find(({ deed }) => deed !== 'read' && deed !== 'reread');
    return last?.sequence === entry.sequence ? { remove: written, put: before } : null;
  });
}
