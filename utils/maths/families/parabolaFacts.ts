'worklet';

import type { Facts } from '../answers/types';
import type { FeatureWords } from '../answers/words';
import { equalsFact, exactPoint, pointFact } from '../exact/points';
import { discriminant, type Polynomial, rootsOf } from '../exact/polynomial';
import { ZERO } from '../exact/ratio';
import { isRational, type Real, signOf } from '../exact/real';
import { maths, type Notation, type Sentence, untoned } from '../notation/notation';
import { quantityOf, realText, sumText, term } from '../notation/numberText';
import { movesOf } from './algebraic';
import { linearFactor, vertexOf } from './parabola';

/** Only for two rational roots: with a double root, the vertex form is the factored one. */
function factoredForms(a: Real, roots: Real[], decimals: boolean): Notation[] {
  if (roots.length < 2 || !roots.every(isRational)) return [];
  const factors = roots.map((root) => linearFactor(root, decimals, 0));
  const product = factors[1] === 'x' ? factors[1] + factors[0] : factors[0] + factors[1];
  return [sumText([term(realText(a, decimals), product)])];
}

export function rootCount(polynomial: Polynomial, decimals: boolean, words: FeatureWords): Sentence[] {
  const delta = discriminant(polynomial);
  const comparison = [' < 0', '', ' > 0'][signOf(delta) + 1];
  return [maths(`Δ = ${realText(delta, decimals)}${comparison}`), words.rootCounts[signOf(delta) + 1]];
}

function rootLines(roots: Real[], decimals: boolean, words: FeatureWords): Sentence[] {
  const names = roots.length === 1 ? ['x₁ = x₂'] : ['x₁', 'x₂'];
  const named = roots.map((root, index) => maths(equalsFact(names[index], quantityOf(root, decimals))));
  return roots.length === 2 && roots.every(isRational) ? [named.join(words.comma)] : named;
}

export function parabolaFacts(
  polynomial: Polynomial,
  otherForm: Notation,
  decimals: boolean,
  words: FeatureWords,
): Facts {
  const { h, k } = vertexOf(polynomial);
  const vertex = exactPoint(h, k, decimals);
  const axis = maths(`x = ${vertex.x.text}`);
  const upwards = signOf(polynomial.a) > 0;
  const roots = rootsOf(polynomial);
  const forms = [untoned(otherForm), ...factoredForms(polynomial.a, roots, decimals)];
  const unshifted = maths(`y = ${sumText([term(realText(polynomial.a, decimals), 'x²')])}`);
  const moves = movesOf(vertex.x, vertex.y);
  return {
    vertex: {
      lines: [maths(pointFact(vertex)), words.extreme(upwards, maths(vertex.y.text), axis)],
      shows: { points: [vertex] },
    },
    otherForm: { lines: forms.map((form) => maths(`y = ${form}`)) },
    roots: {
      lines: [rootCount(polynomial, decimals, words).join(words.comma), ...rootLines(roots, decimals, words)],
      shows: roots.length > 0 ? { points: roots.map((root) => exactPoint(root, ZERO, decimals)) } : undefined,
    },
    shift: { lines: [moves.length > 0 ? words.shift(unshifted, moves) : words.none] },
    opening: { lines: [words.opening(upwards)] },
    axis: { lines: [words.line(axis)], shows: { uprights: [vertex.x] } },
  };
}
