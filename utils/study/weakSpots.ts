import type { MissCount, ReadMark } from '../../Types';
import type { Syllabus, SyllabusChapter } from '../content/syllabus';
import { chapterOfItem, entryOf } from './chapterOfItem';
import { type CheckedRows, checkOf } from './checks';
import { itemKey } from './itemKey';
import { type Tally, tally } from './tally';

export interface StudyRows extends CheckedRows {
  reads: Map<string, ReadMark>;
  misses: Map<string, MissCount>;
}

export interface WeakChapter {
  chapter: SyllabusChapter;
  misses: number;
  mastered: Tally;
}

/** The most missed first. An item leaves once it is remembered at a later check, or loses the star that it needs. */
export function oftenMissed(syllabus: Syllabus, rows: StudyRows): MissCount[] {
  return [...rows.misses.values()]
    .filter((miss) => entryOf(syllabus, miss) && (miss.itemType === 'mistake' || checkOf(rows, miss)))
    .filter((miss) => miss.sequence >= (rows.recalls.get(itemKey(miss))?.sequence ?? 0))
    .sort((a, b) => b.count - a.count || b.sequence - a.sequence);
}

/**
 * The chapters that have been taught or begun and have something left to review: the most missed first, then
 * the least mastered, then the latest in the textbooks.
 */
export function weakChapters(
  syllabus: Syllabus,
  rows: StudyRows,
  missed: MissCount[],
  reached?: SyllabusChapter,
): WeakChapter[] {
  const missesIn = new Map<SyllabusChapter | undefined, number>();
  for (const miss of missed) {
    const chapter = chapterOfItem(syllabus, miss);
    missesIn.set(chapter, (missesIn.get(chapter) ?? 0) + miss.count);
  }
  const share = ({ done, total }: Tally): number => done / total;
  return [...syllabus.chapters.values()]
    .map((chapter) => ({
      chapter,
      misses: missesIn.get(chapter) ?? 0,
      mastered: tally(chapter.mistakes, (id) => rows.mastery.get(id)?.mastered ?? false),
    }))
    .filter(({ chapter, misses, mastered }) => {
      const isBegun = (): boolean => mastered.done > 0 || chapter.points.some(({ id }) => rows.reads.has(id));
      return (
        mastered.done < mastered.total &&
        (misses > 0 || (reached ? chapter.order <= reached.order : isBegun()))
      );
    })
    .sort(
      (a, b) =>
        b.misses - a.misses || share(a.mastered) - share(b.mastered) || b.chapter.order - a.chapter.order,
    );
}
