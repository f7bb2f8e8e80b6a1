import type { Lexicon } from './lexicon';

const LONGEST_SYLLABLE = 'zhuang'.length;

/** A whole syllable is likeliest, then a last one that is still being typed, and then a bare initial. */
function costOf(piece: string, isLast: boolean, { characters }: Lexicon): number {
  if (characters.has(piece)) return /^[aeo]/.test(piece) ? 1.2 : 1;
  if (isLast && [...characters.keys()].some((syllable) => syllable.startsWith(piece))) return 1.5;
  return /^([zcs]h|.)$/.test(piece) ? 3 : Infinity;
}

/** Parts letters as a pinyin keyboard does: `gougudl` is gou, gu, d and l. */
export function splitSyllables(letters: string, lexicon: Lexicon): string[] {
  const best = [{ cost: 0, pieces: [] as string[] }];
  for (let end = 1; end <= letters.length; end++) {
    best[end] = { cost: Infinity, pieces: [] };
    for (let start = end - 1; start >= Math.max(end - LONGEST_SYLLABLE, 0); start--) {
      const piece = letters.slice(start, end);
      const cost = best[start].cost + costOf(piece, end === letters.length, lexicon);
      if (cost < best[end].cost) best[end] = { cost, pieces: [...best[start].pieces, piece] };
    }
  }
  return best[letters.length].pieces;
}
