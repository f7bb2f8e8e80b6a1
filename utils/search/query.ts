import { SIGNS } from '../latexSigns';
import { plainMaths } from '../plainMaths';
import { storableLine } from '../storableText';
import { normalise } from './normalise';

export const MAX_QUERY_LENGTH = 100;

/** The normalised spellings of a word. A text has the word if it holds any of them. */
export type Term = string[];

export interface Query {
  /** All of these must match. None for a query that is empty or too long. */
  terms: Term[];
  /** The whole query as one word, which ranks above its words apart. */
  phrase: Term;
}

/** How signs are typed on a keyboard that lacks them. */
const TYPED_SIGNS: [RegExp, string][] = [
  [/sqrt\(([\w.]+)\)/g, 'sqrt{$1}'],
  [/根号/g, '√'],
  [/>=/g, '≥'],
  [/<=/g, '≤'],
  [/!=/g, '≠'],
  [/\+-/g, '±'],
  [/\/\//g, '∥'],
  [/(\d)度/g, '$1°'],
];

/** `2pi`, `sqrt3` and `\frac{1}{2}` as the content shows them. */
function asMaths(word: string): string {
  const latex = TYPED_SIGNS.reduce((text, [typed, sign]) => text.replace(typed, sign), word).replace(
    /\\?([a-z]+)/g,
    (written, name: string) => (SIGNS.has(name) ? `\\${name}` : written),
  );
  return /\\[a-z]|[√≥≤≠±∥°]|[\^_][\w{]/.test(latex) ? normalise(plainMaths(latex)) : word;
}

function termOf(typed: string): Term {
  const word = normalise(typed);
  return [...new Set([word, asMaths(word)])].filter(Boolean);
}

export function isTooLong(typed: string): boolean {
  return [...typed.trim()].length > MAX_QUERY_LENGTH;
}

/** A query is only ever text: no character or word in it is an operator. */
export function parseQuery(typed: string): Query {
  const line = isTooLong(typed) ? '' : storableLine(typed);
  const terms = [...new Set(line.split(' '))].map(termOf).filter((term) => term.length > 0);
  return { terms, phrase: termOf(line) };
}
