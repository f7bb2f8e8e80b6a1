import { polynomialAt } from '../exact/polynomial';
import { order, type Real, signOf } from '../exact/real';
import { type Value, valueQuantity } from '../exact/values';
import { vertexOf } from '../families/parabola';
import { type Graph, selectedFunction } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import { maths } from '../notation/notation';
import type { Formula } from './cells';
import { discriminantIn, powersOf, powersSum, quadraticAt, slopeAt } from './inLetter';
import { casesWhere, type InLetter, inOneLetter, letterCases } from './letterCases';
import { featureInOwnLetters } from './ownLetters';
import { statementFor } from './stretches';
import type { Feature } from './types';
import type { FeatureWords } from './words';

/** The selected function, if it is a parabola or part of a line, and has one letter. */
export function withUnknownExtreme(graph: Graph): InLetter | null {
  const pieces = selectedFunction(graph)?.pieces ?? [];
  const read = pieces.length === 1 ? inOneLetter(pieces) : null;
  if (!read) return null;
  const [{ form, ends }] = read.pieces;
  return form.overX.size === 0 && form.a.size + ends.length > 0 ? read : null;
}

/** `side` is 1 for the greatest value and −1 for the least. */
function hasExtreme({ form, range }: Formula, side: number, value: Real): boolean {
  const [opening, slope] = [signOf(form.a), signOf(form.b)];
  if (opening === 0 && slope === 0) return order(form.c, value) === 0;
  const stops: { y: Real; reached: boolean }[] = [];
  for (const [end, direction] of [
    [range?.from, -1],
    [range?.to, 1],
  ] as const) {
    if (end) stops.push({ y: polynomialAt(form, end.at), reached: end.closed });
    else if ((opening || slope * direction) === side) return false;
  }
  const vertex = opening === 0 ? null : vertexOf(form);
  if (vertex && isInRange(range, vertex.h)) stops.push({ y: vertex.k, reached: true });
  return (
    stops.every(({ y }) => order(y, value) !== side) &&
    stops.some(({ y, reached }) => reached && order(y, value) === 0)
  );
}

/** The letter's values at which a typed number is the least value, and those at which it is the greatest. */
export function givenExtremeRow(graph: Graph, read: InLetter, value: Value, words: FeatureWords): Feature {
  const { letter, pieces } = read;
  const [{ form, ends }] = pieces;
  const lowered = { ...form, c: powersSum(form.c, -1, powersOf(value, letter)) };
  const cases = letterCases(read, [
    form.a,
    form.b,
    form.a.size > 0 ? discriminantIn(lowered) : lowered.c,
    ...ends.flatMap((end) => [quadraticAt(lowered, end), slopeAt(form, end), powersSum(end, -1, ends[0])]),
  ]);
  const lines = [-1, 1].map((side) =>
    statementFor(
      words.letters.hasExtreme(side < 0, maths(valueQuantity(value).text)),
      casesWhere(cases, ([one]) => hasExtreme(one, side, value)),
      letter,
      words,
    ),
  );
  return featureInOwnLetters(
    { heading: words.headings.extremes, lines: cases.length > 0 ? lines : [words.letters.unsolved] },
    graph.variable,
    graph.functions[graph.selected].name,
  );
}
