/**
 * `postponed` has an id for each time of Again, the latest last. The queue is derived from mastery, so an item
 * whose mastery is turned off is back in it by itself.
 */
export function reviewQueue(
  ids: string[],
  isMastered: (id: string) => boolean,
  postponed: string[],
): string[] {
  const open = new Set(ids.filter((id) => !isMastered(id)));
  for (const id of postponed) if (open.delete(id)) open.add(id);
  return [...open];
}
