import type { ItemRef, MistakeEntry } from '../../Types';
import type { Syllabus, SyllabusChapter, SyllabusTerm } from '../content/syllabus';
import { entryOf } from './chapterOfItem';

// Beside these, a scope is `all`, `favourites`, `due` or a mistake category's id.
export const chapterScope = ({ id }: SyllabusChapter): string => `chapter-${id}`;
export const termScope = ({ gradeId, term }: SyllabusTerm): string => `term-${gradeId}-${term}`;
export const mistakeScope = (id: string): string => `mistake-${id}`;
export const checkScope = ({ itemType, itemId }: ItemRef): string => `check-${itemType}-${itemId}`;

function mistakesIn(
  syllabus: Syllabus,
  scope: string,
  isStarred: (id: string) => boolean,
): MistakeEntry[] | null {
  const all = [...syllabus.mistakes.values()];
  if (scope === 'all') return all;
  if (scope === 'favourites') return all.filter(({ id }) => isStarred(id));
  const term = syllabus.terms.find((other) => termScope(other) === scope);
  if (term) return all.filter(({ chapterId }) => term.chapters.some(({ id }) => id === chapterId));
  const single = all.find(({ id }) => mistakeScope(id) === scope);
  if (single) return [single];
  const chapter = [...syllabus.chapters.values()].find((other) => chapterScope(other) === scope);
  return (chapter ?? syllabus.categories.get(scope))?.mistakes ?? null;
}

/**
 * The mistakes of a review's scope, in category and item order, or null for an unknown scope. With `reached`,
 * those that need a later chapter are left out.
 */
export function idsInScope(
  syllabus: Syllabus,
  scope: string,
  isStarred: (id: string) => boolean,
  reached?: SyllabusChapter,
): string[] | null {
  const isTaught = ({ chapterId = '' }: MistakeEntry): boolean =>
    !reached || (syllabus.chapters.get(chapterId)?.order ?? 0) <= reached.order;
  return (
    mistakesIn(syllabus, scope, isStarred)
      ?.filter(isTaught)
      .map(({ id }) => id) ?? null
  );
}

/** The item of a `checkScope`. */
export function itemToCheck(syllabus: Syllabus, scope: string): ItemRef | undefined {
  const [, itemType, itemId] = /^check-(point|formula|mistake)-(.+)$/.exec(scope) ?? [];
  const item = { itemType, itemId } as ItemRef;
  return itemId && entryOf(syllabus, item) ? item : undefined;
}
