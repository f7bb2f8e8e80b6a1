import { useMemo } from 'react';

import { type Syllabus, syllabusOf } from '../content/syllabus';
import { useWhileShown } from '../screen/useWhileShown';
import { useCatalogue } from './contentStore';
import { useProgress } from './progressStore';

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
