import type { Outlines, Typeset } from '../../../Types';

/**
 * Numbers the glyphs that are in use, commonest first. That keeps the bundle short, and the same whatever
 * the cache held. Changes the typesets in place.
 */
export function renumberGlyphs(typesets: Typeset[], table: string[]): Outlines {
  const counts = new Map<number, number>();
  for (const { glyphs } of typesets) {
    for (let i = 0; i < glyphs.length; i += 4) counts.set(glyphs[i], (counts.get(glyphs[i]) ?? 0) + 1);
  }
  const ranked = [...counts].sort((a, b) => b[1] - a[1]).map(([index]) => index);
  const ranks = new Map(ranked.map((index, rank) => [index, rank]));
  for (const { glyphs } of typesets) {
    for (let i = 0; i < glyphs.length; i += 4) glyphs[i] = ranks.get(glyphs[i])!;
  }
  return Object.fromEntries(ranked.map((index, rank) => [rank, table[index]]));
}
