import { type Lexicon, soundsOf } from './lexicon';
import { isChinese } from './normalise';
import type { Term } from './query';
import { FILLERS } from './wording';

export const LONGEST_WORD = 5;

/** On the scale of the lexicon's costs. */
const STRAY_COST = 11;
const PAIR_COST = 15;
const SLIP_COST = 8;

interface Guess {
  cost: number;
  /** Pinyin can spell several words. */
  spellings: Term;
}

/** The word that some characters or syllables are, or else sound like. */
function guess(pieces: string[], { costs, names, readings, wordsBySound }: Lexicon): Guess {
  const typed = pieces.join('');
  const known = costs.get(typed);
  if (known !== undefined && isChinese(typed)) return { cost: known, spellings: [typed] };

  const isSpelt = !pieces.every(isChinese);
  // Two characters that a name has side by side are a word too, if a doubtful one.
  const isPair = !isSpelt && typed.length === 2 && !pieces.some((piece) => FILLERS.has(piece));
  if (isPair && names.includes(typed)) return { cost: PAIR_COST, spellings: [typed] };

  const slipsIn = (word: string): string[] =>
    pieces.filter((piece, at) => isChinese(piece) && piece !== word[at]);
  const fits = (word: string): boolean => {
    const slips = slipsIn(word);
    if (isSpelt) return slips.length === 0;
    return pieces.length > 1 && slips.length === 1 && !FILLERS.has(slips[0]);
  };
  const alike = soundsOf(pieces.map((piece) => readings.get(piece) ?? [piece]))
    .flatMap((sound) => wordsBySound.get(sound) ?? [])
    .filter(fits);
  if (alike.length === 0) return { cost: pieces.length === 1 ? STRAY_COST : Infinity, spellings: [typed] };
  return { cost: costs.get(alike[0])! + (isSpelt ? 0 : SLIP_COST), spellings: alike };
}

/** Splits characters and pinyin syllables into the likeliest words. A piece that is in no word stands alone. */
export function splitWords(pieces: string[], lexicon: Lexicon): Term[] {
  const best = [{ cost: 0, words: [] as Term[] }];
  for (let end = 1; end <= pieces.length; end++) {
    best[end] = { cost: Infinity, words: [] };
    for (let start = Math.max(end - LONGEST_WORD, 0); start < end; start++) {
      const word = guess(pieces.slice(start, end), lexicon);
      const cost = best[start].cost + word.cost;
      if (cost < best[end].cost) best[end] = { cost, words: [...best[start].words, word.spellings] };
    }
  }
  return best[pieces.length].words;
}
