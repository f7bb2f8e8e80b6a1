import type { Library } from './library';
import type { Term } from './query';
import type { Word } from './reading';
import { gistOf } from './wording';

/** What it is worth that an item has a word, by where it has it. */
export const CREDITS = { title: 1, alias: 0.85, context: 0.6, lead: 0.45, rest: 0.3 };
export const SYNONYM_SHARE = 0.85;

export interface WeighedWord extends Word {
  /** The gist of each spelling, which is what names are searched for. */
  gists: Term;
  /** Its length in characters, where a stretch of maths counts as two at most. */
  size: number;
  /** How much it tells: the fewer items have it, the more. */
  weight: number;
  /** Whether several titles are about it, so that a query that has it is about maths. */
  isSubject: boolean;
  /** The positions of the items that have it. */
  holders: number[];
  /** For each item. */
  credits: Float64Array;
}

/** Looks for a word in every item. */
export async function weigh(word: Word, { entries, index, gists: columns }: Library): Promise<WeighedWord> {
  const gists = word.spellings.map(gistOf).filter(Boolean);
  const { length } = gists[0] ?? '';
  const isMaths = !/^[\u4e00-\u9fff]+$/.test(word.spellings[0]);
  const size = isMaths ? Math.min(length, 2) : length;

  const holders: number[] = [];
  const credits = new Float64Array(entries.length);
  function credit(at: number, worth: number): void {
    if (credits[at] === 0) holders.push(at);
    if (credits[at] < worth) credits[at] = worth;
  }
  for (const field of ['title', 'alias', 'context'] as const) {
    columns[field](gists).forEach((at) => credit(at, CREDITS[field]));
    columns[field](word.synonyms).forEach((at) => credit(at, SYNONYM_SHARE * CREDITS[field]));
  }
  if (!word.isOfName && !word.isStray) {
    (await index.find(word.spellings)).forEach((inLead, at) => {
      // Almost any text has a given character, so one counts only in a lead.
      if (inLead || size > 1 || isMaths) credit(at, inLead ? CREDITS.lead : CREDITS.rest);
    });
  }

  const spread = holders.reduce((sum, at) => sum + credits[at] ** 2, 0);
  // A word that no name has is mostly everyday speech, but a formula that none has is still the subject.
  const unnamedShare = isMaths && length > 3 ? 1.5 : 0.6;
  const share =
    (word.isLight ? 0.35 : 1) *
    (word.isStray ? 0.6 : 1) *
    (size > 1 ? 1 : 0.6) *
    (holders.some((at) => credits[at] > CREDITS.context) ? 1 : unnamedShare);
  const weight = spread > 0 ? share * Math.log(1 + entries.length / (spread + 3)) : 0;
  const titles = new Set(columns.title([...gists, ...word.synonyms])).size;
  const isSubject = !isMaths && size > 1 && titles >= (word.synonyms.length > 0 ? 1 : 3);
  return { ...word, gists, size, weight, isSubject, holders, credits };
}
