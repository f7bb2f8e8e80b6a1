import { SIGNS } from '../typeset/latexSigns';
import { plainMaths } from '../typeset/plainMaths';
import { storableLine } from '../study/storableText';
import { normalise } from './normalise';

export const MAX_QUERY_LENGTH = 100;

/** The normalised spellings of a word. A text has the word if it holds any of them. */
export type Term = string[];

export function hasTerm(normalised: string, term: Term): boolean {
  return term.some((spelling) => normalised.includes(spelling));
}

export interface Query {
  /** All of these must match. None for a query that is empty or too long. */
  terms: Term[];
  /** The whole query as one word, which ranks above its words apart. */
  phrase: Term;
}

/** How signs are typed on a keyboard that lacks them. */
const TYPED_SIGNS: [RegExp, string][] = [
  [/sqrt\(([\w.]+)\)/g, 'sqrt{$1}'],
  [/\\?pi(?=r)/g, '\\pi{}'],
  [/根号/g, '√'],
  [/>=/g, '≥'],
  [/<=/g, '≤'],
  [/!=/g, '≠'],
  [/\+-/g, '±'],
  [/\/\//g, '∥'],
  [/(\d)度/g, '$1°'],
];

/** `2pir`, `sqrt3` and `\frac{1}{2}` as the content shows them. */
function asMaths(word: string): string {
  const latex = TYPED_SIGNS.reduce((text, [typed, sign]) => text.replace(typed, sign), word).replace(
    /\\?([a-z]+)/g,
    (written, name: string) => (SIGNS.has(name) ? `\\${name}` : written),
  );
  return /\\[a-z]|[√≥≤≠±∥°]|[\^_][\w{]/.test(latex) ? normalise(plainMaths(latex)) : word;
}

/** From the way pupils ask to the way the textbook says it. Each applies to the result of the one before. */
const REWORDINGS: [RegExp, string][] = [
  [/^(?:什么是|什么叫|怎么求|怎么解|如何求|如何解)(?=.)|(?<=.)(?:怎么[求解算做画]|是什么)\??$/g, ''],
  [/图像/g, '图象'],
  [/(?<=[a-z)])(?:2|的?平?方)(?=[-+=]|$)/g, '^2'],
  [/(?<=[^的和与]{2})(?=(?:判定|性质|定义|概念|图象|面积|周长|解法|应用)$)/, '的'],
];

function spellingsOf(word: string): string[] {
  const spellings = [word];
  for (const [asked, said] of REWORDINGS)
    spellings.push(spellings[spellings.length - 1].replace(asked, said));
  return spellings;
}

/** The index has brackets where a fraction bar or a root sign ends, and pupils leave them out. */
const LEFT_OUT_BRACKETS: [RegExp, string][] = [
  [/\d+\/\d+(?=[a-z(|∠π√])/g, '($&)'],
  [/(?<=\/)[\da-zπ]+[a-zα-ω]\d?/g, '($&)'],
  [/(?<=√)[\da-z^]{2,}(?:[-+][\da-z^]+)*/g, '($&)'],
];

function bracketingsOf(maths: string): string[] {
  return LEFT_OUT_BRACKETS.reduce(
    (spellings, [bare, bracketed]) => spellings.flatMap((text) => [text, text.replace(bare, bracketed)]),
    [maths],
  );
}

function termOf(typed: string): Term {
  const word = normalise(typed);
  return [...new Set([...spellingsOf(word), ...bracketingsOf(asMaths(word))])].filter(Boolean);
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

/** Tells whether a normalised text has every word of what is typed. */
export function textFilter(typed: string): (normalised: string) => boolean {
  const { terms } = parseQuery(typed);
  return (normalised) => !isTooLong(typed) && terms.every((term) => hasTerm(normalised, term));
}
