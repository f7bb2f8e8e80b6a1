import { storableLine } from '../study/storableText';
import { normalise } from './normalise';
import { mathsSpellings } from './typedMaths';

export const MAX_QUERY_LENGTH = 100;

/** The normalised spellings of a word. */
export type Term = string[];

export function hasTerm(normalised: string, term: Term): boolean {
  return term.some((spelling) => normalised.includes(spelling));
}

/** What is typed, as it stands. */
export interface Query {
  /** All of these must match. None for a query that is empty or too long. */
  terms: Term[];
  /** The whole query as one word, which ranks above its words apart. */
  phrase: Term;
}

export function isTooLong(typed: string): boolean {
  return [...typed.trim()].length > MAX_QUERY_LENGTH;
}

/** A query is only ever text: no character or word in it is an operator. */
export function parseQuery(typed: string): Query {
  const line = isTooLong(typed) ? '' : storableLine(typed);
  const termOf = (word: string): Term => mathsSpellings(normalise(word));
  const terms = [...new Set(line.split(' '))].map(termOf).filter((term) => term.length > 0);
  return { terms, phrase: termOf(line) };
}
