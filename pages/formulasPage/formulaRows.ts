import type { Formula } from '../../Types';
import { chapterHeading, type Syllabus, type SyllabusTerm } from '../../utils/content/syllabus';
import { readingStrings } from '../../utils/strings/reading';

export const ALL_TERMS = 'all';

/** A formula, or the heading of a chapter. */
export type FormulaRow = Formula | { id: string; heading: string; term: string };

const keyOf = ({ gradeId, term }: Pick<SyllabusTerm, 'gradeId' | 'term'>): string => `${gradeId}.${term}`;

/** The terms in which a category has formulas. */
export function termTabs(
  { terms, formulas }: Syllabus,
  category: Formula['category'],
): { key: string; label: string }[] {
  const chapterIds = new Set(
    [...formulas.values()]
      .filter((formula) => formula.category === category)
      .map(({ chapterId }) => chapterId),
  );
  return terms
    .filter(({ chapters }) => chapters.some(({ id }) => chapterIds.has(id)))
    .map((term) => ({ key: keyOf(term), label: readingStrings.shortTerm(term.gradeId, term.term) }));
}

/** The formulas of one term, or of all, each chapter's under its heading. */
export function formulaRows(syllabus: Syllabus, formulas: Formula[], termKey: string): FormulaRow[] {
  const inChapter = (id?: string): Formula[] =>
    formulas.filter((formula) => syllabus.formulas.get(formula.id)?.chapterId === id);
  const headed = [...syllabus.chapters.values()]
    .filter((chapter) => termKey === ALL_TERMS || keyOf(chapter) === termKey)
    .flatMap((chapter) => {
      const own = inChapter(chapter.id);
      const term = readingStrings.gradeAndTerm(chapter.gradeId, chapter.term);
      return own.length > 0
        ? [{ id: `chapter ${chapter.id}`, heading: chapterHeading(chapter), term }, ...own]
        : [];
    });
  // Content 1.0, which is still shown if an update fails, gives its formulas no chapter.
  return [...headed, ...inChapter(undefined)];
}
