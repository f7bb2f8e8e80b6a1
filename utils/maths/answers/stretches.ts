import { equalsText } from '../exact/points';
import { maths, type Notation, type Sentence } from '../notation/notation';
import type { Quantity } from '../notation/numberText';
import { isBounded, quantityOrder } from './branches';
import type { Highlight } from './types';
import type { FeatureWords } from './words';

export interface Bound {
  /** May be infinite. */
  at: Quantity;
  closed: boolean;
}

/** The numbers between two bounds, which may be the same. */
export interface Stretch {
  from: Bound;
  to: Bound;
  wholeOnly?: boolean;
}

export function single(at: Quantity): Stretch {
  return { from: { at, closed: true }, to: { at, closed: true } };
}

export function isSingle({ from, to }: Stretch): boolean {
  return quantityOrder(from.at, to.at) === 0;
}

export function isEverywhere([first]: Stretch[]): boolean {
  return first !== undefined && !isBounded(first.from.at) && !isBounded(first.to.at) && !first.wholeOnly;
}

function runsInto(left: Stretch, right: Stretch): boolean {
  if (left.wholeOnly && right.wholeOnly) return right.from.at.value <= left.to.at.value + 1;
  const gap = quantityOrder(right.from.at, left.to.at);
  return (
    !left.wholeOnly && !right.wholeOnly && (gap < 0 || (gap === 0 && (left.to.closed || right.from.closed)))
  );
}

/** The same numbers in as few stretches as can hold them, from the left. */
export function joined(stretches: Stretch[]): Stretch[] {
  const sorted = [...stretches].sort(
    (a, b) => quantityOrder(a.from.at, b.from.at) || Number(b.from.closed) - Number(a.from.closed),
  );
  const result: Stretch[] = [];
  for (const stretch of sorted) {
    const last = result.at(-1);
    if (!last || !runsInto(last, stretch)) result.push({ ...stretch });
    else if ((quantityOrder(stretch.to.at, last.to.at) || Number(stretch.to.closed)) > 0)
      last.to = stretch.to;
  }
  return result;
}

function inequality(stretch: Stretch, letter: string): Notation {
  const { from, to } = stretch;
  if (isSingle(stretch)) return equalsText(letter, from.at);
  const below = `${letter} ${to.closed ? '≤' : '<'} ${to.at.text}`;
  if (!isBounded(from.at)) return below;
  if (!isBounded(to.at)) return `${letter} ${from.closed ? '≥' : '>'} ${from.at.text}`;
  return `${from.at.text} ${from.closed ? '≤' : '<'} ${below}`;
}

function isAllButOne([left, right, ...rest]: Stretch[]): boolean {
  if (!right || rest.length > 0 || isBounded(left.from.at) || isBounded(right.to.at)) return false;
  return quantityOrder(left.to.at, right.from.at) === 0;
}

function condition(stretches: Stretch[], letter: string, words: FeatureWords): Sentence {
  const [{ from, to }] = stretches;
  if (!isBounded(from.at) && !isBounded(to.at)) return words.everyValue(maths(letter));
  if (isAllButOne(stretches)) return maths(`${letter} ≠ ${to.at.text}`);
  return stretches.map((stretch) => maths(inequality(stretch, letter))).join(words.or);
}

/** Some joined stretches as a pupil writes them: x < −2 or 0 < x < 1. */
export function stretchesText(stretches: Stretch[], letter: string, words: FeatureWords): Sentence {
  const wide = stretches.filter((stretch) => !isSingle(stretch));
  if (wide.some(({ wholeOnly }) => wholeOnly) && wide.some(({ wholeOnly }) => !wholeOnly))
    return stretches.map((stretch) => stretchesText([stretch], letter, words)).join(words.or);
  const text = condition(stretches, letter, words);
  if (wide.some(({ wholeOnly }) => wholeOnly)) return words.wholeOnly(text, maths(letter));
  return wide.every(({ from, to }) => from.at.exact && to.at.exact) ? text : words.rounded(text);
}

/** "y₁ > y₂ for x > 3", or that it holds nowhere. */
export function statementFor(
  statement: Sentence,
  stretches: Stretch[],
  letter: string,
  words: FeatureWords,
): Sentence {
  return stretches.length === 0
    ? words.holdsNowhere(statement, maths(letter))
    : words.holdsFor(statement, stretchesText(stretches, letter, words));
}

export function litStretches(owner: number, stretches: Stretch[]): NonNullable<Highlight['stretches']> {
  return stretches.map(({ from, to }) => ({ owner, from: from.at.value, to: to.at.value }));
}
