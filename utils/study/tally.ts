export interface Tally {
  done: number;
  total: number;
}

export function tally(items: Iterable<{ id: string }>, isDone: (id: string) => boolean): Tally {
  const all = [...items];
  return { done: all.filter(({ id }) => isDone(id)).length, total: all.length };
}

export function tallyText({ done, total }: Tally): string {
  return `${done} / ${total}`;
}
