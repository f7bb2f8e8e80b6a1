import type { ItemRef } from '../../Types';
import type { Syllabus, SyllabusChapter } from '../content/syllabus';

export function chapterOfItem(
  syllabus: Syllabus,
  { itemType, itemId }: ItemRef,
): SyllabusChapter | undefined {
  const entries = { point: syllabus.points, formula: syllabus.formulas, mistake: syllabus.mistakes }[
    itemType
  ];
  return syllabus.chapters.get(entries.get(itemId)?.chapterId ?? '');
}
