import type { Term } from './query';

/** Gives the position of each text that has the term, perhaps more than once. */
export type Column = (term: Term) => number[];

/** Without a JIT, one search through all the texts is many times quicker than a search through each. */
export function columnOf(texts: string[]): Column {
  const joined = texts.join('\n');
  const owners = new Uint32Array(joined.length);
  const ends: number[] = [];
  texts.forEach(({ length }, position) => {
    const start = position === 0 ? 0 : ends[position - 1] + 1;
    ends.push(start + length);
    owners.fill(position, start, start + length);
  });
  return (term) => {
    const positions: number[] = [];
    for (const spelling of term) {
      for (let at = joined.indexOf(spelling); at >= 0; at = joined.indexOf(spelling, ends[owners[at]])) {
        positions.push(owners[at]);
      }
    }
    return positions;
  };
}
