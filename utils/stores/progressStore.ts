import type { ReadMark } from '../../Types';
import { USER_TABLES } from '../storage/userRows';
import { forgetRemovals } from './removedFavourites';
import { commit, inTurn, nextSequence, viewOfRows, writeThrough } from './userData';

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

export function markRead(pointId: string): Promise<boolean> {
  return commit(({ reads }) => {
    if (useProgress.getState().lastPointId === pointId) return null;
    const visit = nextSequence();
    const first = reads.get(pointId) ?? { pointId, firstReadAt: new Date().toISOString(), sequence: visit };
    return { put: { reads: [{ ...first, lastVisit: visit }] } };
  });
}

export function setMastered(mistakeId: string, mastered: boolean): Promise<boolean> {
  return commit(({ mastery }) => {
    if ((mastery.get(mistakeId)?.mastered ?? false) === mastered) return null;
    const row = { mistakeId, mastered, updatedAt: new Date().toISOString(), sequence: nextSequence() };
    return { put: { mastery: [row] } };
  });
}

export function resetMastery(mistakeIds: string[]): Promise<boolean> {
  return commit(({ mastery }) => ({
    remove: { mastery: mistakeIds.flatMap((id) => mastery.get(id) ?? []) },
  }));
}

export function resetAllProgress(): Promise<boolean> {
  return inTurn(async () => {
    const written = await writeThrough({ clear: USER_TABLES });
    if (written) forgetRemovals();
    return written;
  });
}
