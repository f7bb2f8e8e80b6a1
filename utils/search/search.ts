import type { Catalogue, ContentType, SearchTables } from '../../Types';
import type { WeighedWord } from './credit';
import { groupsOf } from './groups';
import { type Library, libraryOf } from './library';
import { parseQuery, type Query } from './query';
import type { TextIndex } from './scan';
import { standingsOf } from './standings';
import { gistOf } from './wording';

export const MAX_HITS_PER_TYPE = 50;

export interface SearchHit {
  type: ContentType;
  id: string;
  /** See `SearchDocument`. */
  prose: string;
}

export interface Findings {
  /** Best first, and at most 50 of each type. */
  hits: SearchHit[];
  /** The types that have hits, in the order in which to show them. */
  groups: ContentType[];
  /** How many of each type there are in all. */
  totals: Record<ContentType, number>;
  /** What to mark in the rows: the query, and the words that it was read as. */
  marks: Query;
  /** Those words, if they led to the best hit and the query as it stands did not. */
  readAs?: string;
}

export type Search = (typed: string) => Promise<Findings>;

export const NOTHING_FOUND: Findings = {
  hits: [],
  groups: [],
  totals: { point: 0, formula: 0, mistake: 0 },
  marks: { terms: [], phrase: [] },
};

/** The words that the item at a position has, as it spells them, with a space only where no name has them side by side. */
function sentenceOf(words: WeighedWord[], at: number, { entries, lexicon }: Library): string {
  const names = entries[at].gists.join('\n');
  return words
    .filter(({ credits }) => credits[at] > 0)
    .map(
      ({ spellings, synonyms }) =>
        [...spellings, ...synonyms].find((one) => names.includes(gistOf(one))) ?? spellings[0],
    )
    .map((word, place, all) =>
      place === 0 || lexicon.names.includes(all[place - 1] + word) ? word : ` ${word}`,
    )
    .join('');
}

async function search(typed: string, library: Library): Promise<Findings> {
  const { entries, index, lexicon } = library;
  const simplified = typed.replace(/[^ -~]/g, (character) => lexicon.simplified.get(character) ?? character);
  const query = parseQuery(simplified);
  if (query.terms.length === 0) return NOTHING_FOUND;

  const { found, meaning, isReworded } = await standingsOf(query, library);
  const totals = { ...NOTHING_FOUND.totals };
  const listed = found.map(({ at }) => at).filter((at) => ++totals[entries[at].type] <= MAX_HITS_PER_TYPE);
  const prose = await index.prose(listed);
  const meant = meaning.words.filter(
    (word) => (isReworded ? !word.isStray : word.size > 1) && (!word.isLight || meaning.words.length === 1),
  );
  const findings: Findings = {
    hits: listed.map((at, place) => ({ type: entries[at].type, id: entries[at].id, prose: prose[place] })),
    groups: groupsOf(found, entries),
    totals,
    marks: {
      phrase: query.phrase,
      terms: [...query.terms, ...meant.map((word) => [...word.spellings, ...word.synonyms])],
    },
  };
  if (isReworded) return { ...findings, readAs: sentenceOf(meaning.words, listed[0], library) };
  return simplified === typed ? findings : { ...findings, readAs: simplified.trim() };
}

/** The one ranking, whether `index` is FTS5 or a scan. */
export function createSearch(index: TextIndex, catalogue: Catalogue, tables?: SearchTables): Search {
  const library = libraryOf(index, catalogue, tables);
  return (typed) => search(typed, library);
}
