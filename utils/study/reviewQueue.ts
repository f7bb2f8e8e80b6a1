import type { Syllabus } from '../content/syllabus';

/** The mistakes of a review's scope, in category and item order, or null for an unknown scope. */
export function idsInScope(syllabus: Syllabus, scope: string, starredIds: Set<string>): string[] | null {
  const all = [...syllabus.mistakes.keys()];
  if (scope === 'all') return all;
  if (scope === 'favourites') return all.filter((id) => starredIds.has(id));
  return syllabus.categories.get(scope)?.mistakes.map(({ id }) => id) ?? null;
}

/** Derived from mastery, so an item whose mastery is turned off is back in the queue by itself. */
export function reviewQueue(
  ids: string[],
  isMastered: (id: string) => boolean,
  postponed: string[],
): string[] {
  const open = new Set(ids.filter((id) => !isMastered(id)));
  const atBack = postponed.filter((id) => open.has(id));
  for (const id of atBack) open.delete(id);
  return [...open, ...atBack];
}

export function postpone(postponed: string[], id: string): string[] {
  return [...postponed.filter((other) => other !== id), id];
}
