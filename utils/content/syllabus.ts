import type {
  Catalogue,
  Chapter,
  FormulaEntry,
  MistakeCategory,
  MistakeEntry,
  PointEntry,
} from '../../Types';
import { computeOnce } from '../scheduling/computeOnce';
import { readingStrings } from '../strings/reading';

export interface SyllabusChapter extends Chapter {
  points: PointEntry[];
  /** Category by category. */
  mistakes: MistakeEntry[];
}

export interface SyllabusTerm {
  gradeId: number;
  term: number;
  title: string;
  chapters: SyllabusChapter[];
  points: PointEntry[];
}

export interface SyllabusCategory extends MistakeCategory {
  mistakes: MistakeEntry[];
}

/** The catalogue as a tree, and by id. Everything is in textbook order. */
export interface Syllabus {
  terms: SyllabusTerm[];
  chapters: Map<string, SyllabusChapter>;
  points: Map<string, PointEntry>;
  formulas: Map<string, FormulaEntry>;
  categories: Map<string, SyllabusCategory>;
  mistakes: Map<string, MistakeEntry>;
}

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function termsOf(chapters: SyllabusChapter[]): SyllabusTerm[] {
  const terms = new Map<string, SyllabusTerm>();
  for (const chapter of chapters) {
    const { gradeId, term } = chapter;
    const title = readingStrings.gradeAndTerm(gradeId, term);
    const entry = terms.get(title) ?? { gradeId, term, title, chapters: [], points: [] };
    entry.chapters.push(chapter);
    entry.points.push(...chapter.points);
    terms.set(title, entry);
  }
  return [...terms.values()];
}

export const syllabusOf = computeOnce((catalogue: Catalogue): Syllabus => {
  const chapters = byId<SyllabusChapter>(
    catalogue.chapters.map((chapter) => ({ ...chapter, points: [], mistakes: [] })),
  );
  const categories = byId<SyllabusCategory>(
    catalogue.mistakeCategories.map((category) => ({ ...category, mistakes: [] })),
  );
  for (const point of catalogue.points) chapters.get(point.chapterId)!.points.push(point);
  for (const mistake of catalogue.mistakes) categories.get(mistake.categoryId)!.mistakes.push(mistake);
  const mistakes = [...categories.values()].flatMap((category) => category.mistakes);
  for (const mistake of mistakes)
    if (mistake.chapterId) chapters.get(mistake.chapterId)!.mistakes.push(mistake);
  return {
    terms: termsOf([...chapters.values()]),
    chapters,
    points: byId(catalogue.points),
    formulas: byId(catalogue.formulas),
    categories,
    mistakes: byId(mistakes),
  };
});

export function chapterHeading({ order, title }: Chapter): string {
  return `${order} ${title}`;
}

/** Where an item is in the textbooks, such as "Grade 9, term 1 · 圆". */
export function placeOf({ chapters }: Syllabus, item?: { chapterId?: string }): string | undefined {
  const chapter = chapters.get(item?.chapterId ?? '');
  return chapter && `${readingStrings.gradeAndTerm(chapter.gradeId, chapter.term)} · ${chapter.title}`;
}

/** Those of the point's own chapter first, since the later ones need more than a pupil has learnt by then. */
export function mistakesOfPoint({ chapters }: Syllabus, pointId: string): MistakeEntry[] {
  return [...chapters.values()].flatMap(({ mistakes }) =>
    mistakes.filter(({ relatedPointIds }) => relatedPointIds?.includes(pointId)),
  );
}

/** The term that holds a point, then the terms to come, then the earlier ones from the latest back. */
export function termsFrom({ terms }: Syllabus, pointId: string | null): SyllabusTerm[] {
  const current = terms.findIndex(({ points }) => points.some(({ id }) => id === pointId));
  return current < 0 ? terms : [...terms.slice(current), ...terms.slice(0, current).reverse()];
}
