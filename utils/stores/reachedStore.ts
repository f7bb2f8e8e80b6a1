import { commit, viewOfRows } from './userData';

export const useReached = viewOfRows(['settings'], ({ settings }) => ({
  chapterId: settings.get('reachedChapter')?.value ?? '',
}));

/** An empty id takes the choice back. */
export function setReached(chapterId: string): Promise<boolean> {
  const settings = [{ key: 'reachedChapter', value: chapterId } as const];
  return commit(() => (chapterId === '' ? { remove: { settings } } : { put: { settings } }));
}
