import { useEffect, useMemo, useState } from 'react';

import type { LogEntry, RemovedFavourite } from '../../Types';
import { type Syllabus, type SyllabusChapter, syllabusOf } from '../content/syllabus';
import { useWhileShown } from '../screen/useWhileShown';
import type { LogQuery } from '../storage/repository';
import type { Check } from '../study/checks';
import { daysLeft } from '../study/removalDays';
import { useToday } from '../study/useToday';
import { checksDue, useStudyRows, watchForSetBack } from './checksStore';
import { useCatalogue } from './contentStore';
import { useProgress } from './progressStore';
import { useReached } from './reachedStore';
import { useRemovedFavourites } from './removedFavourites';
import { readLog } from './studyLog';
import { useUserRows } from './userData';

/** Null until the catalogue has loaded. */
export function useSyllabus(): Syllabus | null {
  const catalogue = useCatalogue();
  return catalogue && syllabusOf(catalogue);
}

export function useIsRead(): (pointId: string) => boolean {
  const reads = useWhileShown(useProgress, (state) => state.reads);
  return useMemo(() => (pointId) => reads.has(pointId), [reads]);
}

export function useIsMastered(): (mistakeId: string) => boolean {
  const mastery = useWhileShown(useProgress, (state) => state.mastery);
  return useMemo(() => (mistakeId) => mastery.get(mistakeId)?.mastered ?? false, [mastery]);
}

/** Undefined until the pupil chooses one. */
export function useReachedChapter(): SyllabusChapter | undefined {
  const chapterId = useWhileShown(useReached, (state) => state.chapterId);
  return useSyllabus()?.chapters.get(chapterId);
}

export function useDueChecks(): Check[] {
  const syllabus = useSyllabus();
  const rows = useWhileShown(useStudyRows, (state) => state);
  const today = useToday();
  useEffect(() => void watchForSetBack(), [today]);
  return useMemo(() => (syllabus ? checksDue(syllabus, rows, today) : []), [syllabus, rows, today]);
}

/** Without those that have expired since the launch. */
export function useRemoved(): RemovedFavourite[] {
  const removed = useWhileShown(useRemovedFavourites, (state) => state.removed);
  const today = useToday();
  return useMemo(() => removed.filter((row) => daysLeft(row, today) >= 0), [removed, today]);
}

/** The latest answer to arrive, with its query. `query` must keep its identity between renders. */
export function useLog<Query extends LogQuery>(
  query: Query,
): { query: Query; entries: LogEntry[] } | undefined {
  const written = useWhileShown(useUserRows, (rows) => rows.log);
  const [answer, setAnswer] = useState<{ query: Query; entries: LogEntry[] }>();
  useEffect(() => {
    let isLatest = true;
    void readLog(query).then((entries) => isLatest && setAnswer({ query, entries }));
    return () => {
      isLatest = false;
    };
  }, [query, written]);
  return answer;
}
