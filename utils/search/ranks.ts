import type { Entry } from './entries';
import type { Library } from './library';
import { hasTerm, type Query, type Term } from './query';
import type { TextPlaces } from './scan';

/** Best first. Within a rank, the higher score comes first. */
export const RANKS = {
  isTitle: 0,
  meansTitle: 1,
  inTitle: 2,
  isAlias: 3,
  inMaths: 4,
  englishWords: 5,
  pinyin: 6,
  startsEnglishWord: 7,
  insideEnglishWord: 8,
};

export interface Standing {
  /** The item's position. */
  at: number;
  rank: number;
  score: number;
}

const SCORES = { names: 0.4, lead: 0.15, rest: 0.1 };
/** A long phrase is not met by chance: it was copied from the text that has it. */
const quotationScore = (phrase: string): number => 0.12 * Math.max(phrase.length - 6, 0);

function englishRank(english: string, [word]: Term): number {
  if (!/[a-z]/.test(word)) return Infinity;
  let rank = Infinity;
  for (let at = english.indexOf(word); at >= 0; at = english.indexOf(word, at + 1)) {
    const starts = !/[a-z]/.test(english.charAt(at - 1));
    const ends = !/^s?(?:[a-rt-z]|s[a-z])/.test(english.slice(at + word.length));
    const here = ends ? RANKS.englishWords : RANKS.startsEnglishWord;
    rank = Math.min(rank, starts ? here : RANKS.insideEnglishWord);
  }
  return rank;
}

function englishStanding(at: number, { english, englishPlace }: Entry, terms: Term[]): Standing {
  const names = [...english, englishPlace].join('\n');
  const own = english.filter((name) => terms.every((term) => hasTerm(name, term)));
  const rank = Math.max(...terms.map((term) => englishRank(names, term)));
  return { at, rank, score: Math.max(0, ...own.map((name) => 1 / name.length)) };
}

function nameRank({ title, aliases }: Entry, { terms, phrase }: Query): number {
  if (phrase.includes(title)) return RANKS.isTitle;
  if (terms.every((term) => hasTerm(title, term))) return RANKS.inTitle;
  return phrase.some((text) => aliases.includes(`\n${text}\n`)) ? RANKS.isAlias : RANKS.inMaths;
}

/** The items that have every word of a query as it stands, in no order. */
export async function literalStandings(
  query: Query,
  { entries, index, allNames }: Library,
): Promise<Standing[]> {
  const { terms, phrase } = query;
  const inText = new Map<Term, TextPlaces>();
  for (const term of terms) inText.set(term, await index.find(term));
  const quotes = terms.length > 1 ? await index.find(phrase) : inText.get(terms[0])!;

  function standingOf(at: number): Standing {
    const entry = entries[at];
    const unnamed = terms.filter((term) => !hasTerm(entry.title, term) && !hasTerm(entry.aliases, term));
    if (unnamed.length === 0) return { at, rank: nameRank(entry, query), score: SCORES.names };
    const missing = unnamed.filter((term) => !inText.get(term)!.has(at));
    if (missing.length > 0) return englishStanding(at, entry, missing);
    const quoted = (quotes.get(at) ? SCORES.lead : SCORES.rest) + quotationScore(phrase[0]);
    return { at, rank: RANKS.inMaths, score: quotes.has(at) ? quoted : 0 };
  }

  const [fewest, ...others] = terms
    .map((term) => new Set([...inText.get(term)!.keys(), ...allNames(term)]))
    .sort((a, b) => a.size - b.size);
  return [...fewest]
    .filter((at) => others.every((holders) => holders.has(at)))
    .map(standingOf)
    .filter(({ rank }) => rank < Infinity);
}
