import type { ItemRef } from '../../Types';
import type { Syllabus, SyllabusChapter } from '../content/syllabus';

/** Undefined for an item that the content lacks, as while an import is pending or has failed. */
export function entryOf(
  syllabus: Syllabus,
  { itemType, itemId }: ItemRef,
): { chapterId?: string } | undefined {
  return { point: syllabus.points, formula: syllabus.formulas, mistake: syllabus.mistakes }[itemType].get(
    itemId,
  );
}

export function chapterOfItem(syllabus: Syllabus, item: ItemRef): SyllabusChapter | undefined {
  return syllabus.chapters.get(entryOf(syllabus, item)?.chapterId ?? '');
}
