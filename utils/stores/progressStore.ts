import type { LogEntry, Mastery, ReadMark } from '../../Types';
import type { Change } from '../storage/userRows';
import { dayOf } from '../study/days';
import { newEntry, readLog } from './studyLog';
import { commit, nextSequence, viewOfRows } from './userData';

function lastOpened(reads: Map<string, ReadMark>): string | null {
  let last: ReadMark | undefined;
  for (const mark of reads.values()) if (!last || mark.lastVisit > last.lastVisit) last = mark;
  return last?.pointId ?? null;
}

/** The maps have no order of their own: sort by `sequence`. */
export const useProgress = viewOfRows(['reads', 'mastery'], ({ reads, mastery }) => ({
  reads,
  mastery,
  lastPointId: lastOpened(reads),
}));

const isToday = (moment: string): boolean => dayOf(moment) === dayOf(Date.now());

/** A point enters the log at most once a day, however often it is opened. */
export function markRead(pointId: string): Promise<boolean> {
  const item = { itemType: 'point', itemId: pointId } as const;
  return commit(async ({ reads }) => {
    const mark = reads.get(pointId);
    if (!mark) {
      const entry = newEntry(item, 'read');
      const { at, sequence } = entry;
      return { put: { log: [entry], reads: [{ pointId, firstReadAt: at, sequence, lastVisit: sequence }] } };
    }
    const logged = (await readLog(item)).some(
      ({ deed, at }) => ['read', 'reread'].includes(deed) && isToday(at),
    );
    if (logged && useProgress.getState().lastPointId === pointId) return null;
    const log = logged ? [] : [newEntry(item, 'reread')];
    return { put: { log, reads: [{ ...mark, lastVisit: nextSequence() }] } };
  });
}

/** The row that an entry which decides a mastery leaves. */
export function masteryAfter({ itemId, deed, at, sequence }: LogEntry): Mastery {
  return { mistakeId: itemId, mastered: deed === 'mastered', updatedAt: at, sequence };
}

/** So that a slip just before midnight can be taken back too. */
const GRACE_MS = 5 * 60_000;
const isRecent = (moment: string): boolean =>
  isToday(moment) || Math.abs(Date.now() - Date.parse(moment)) < GRACE_MS;

/** Null unless the mistake's last entry is the opposite decision, and recent. */
function takeBackSlip([last, ...earlier]: LogEntry[], mastered: boolean): Change | null {
  if (last?.deed !== (mastered ? 'unmastered' : 'mastered') || !isRecent(last.at)) return null;
  const before = earlier.find(({ deed }) => deed !== 'again' && deed !== 'remembered');
  // A log that was salvaged or merged may not lead back to the state that is asked for.
  if ((before?.deed === 'mastered') !== mastered) return null;
  const restored = before && before.deed !== 'reset' ? [masteryAfter(before)] : [];
  return { remove: { log: [last], mastery: [masteryAfter(last)] }, put: { mastery: restored } };
}

/** The Mastered switch. Turning it back on the same day leaves the history and the checks as they were. */
export function setMastered(mistakeId: string, mastered: boolean): Promise<boolean> {
  const item = { itemType: 'mistake', itemId: mistakeId } as const;
  return commit(async ({ mastery }) => {
    if ((mastery.get(mistakeId)?.mastered ?? false) === mastered) return null;
    const takingBack = takeBackSlip(await readLog(item), mastered);
    if (takingBack) return takingBack;
    const entry = newEntry(item, mastered ? 'mastered' : 'unmastered');
    return { put: { log: [entry], mastery: [masteryAfter(entry)] } };
  });
}

export function resetMastery(mistakeIds: string[]): Promise<boolean> {
  return commit(({ mastery }) => {
    const rows = [...new Set(mistakeIds)].flatMap((id) => mastery.get(id) ?? []);
    const log = rows.map(({ mistakeId }) => newEntry({ itemType: 'mistake', itemId: mistakeId }, 'reset'));
    return { remove: { mastery: rows }, put: { log } };
  });
}
