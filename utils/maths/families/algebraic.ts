'worklet';

import { type ExactPoint, pointFact } from '../exact/points';
import { type Polynomial, polynomialAt, rootsOf } from '../exact/polynomial';
import { ZERO } from '../exact/ratio';
import { absolute, over, plus, type Real, signOf } from '../exact/real';
import { maths, type Sentence } from '../notation/notation';
import { quantityOf, realText } from '../notation/numberText';
import type { Direction, FeatureWords } from './featureWords';
import type { Algebraic, Feature, Marks, TableColumn } from './types';

export function hasPole({ overX }: Algebraic): boolean {
  return signOf(overX) !== 0;
}

/** Null at a pole. */
export function algebraicAt(form: Algebraic, x: Real): Real | null {
  if (!hasPole(form)) return polynomialAt(form, x);
  return signOf(x) === 0 ? null : plus(polynomialAt(form, x), over(form.overX, x));
}

export function exactColumn(form: Algebraic, x: Real, decimals: boolean): TableColumn {
  const y = algebraicAt(form, x);
  return { x: quantityOf(x, decimals), y: y === null ? null : quantityOf(y, decimals) };
}

export function interceptMarks(polynomial: Polynomial, decimals: boolean): Marks {
  const zero = quantityOf(ZERO, false);
  return {
    xIntercepts: rootsOf(polynomial).map((root) => ({ x: quantityOf(root, decimals), y: zero })),
    yIntercept: { x: zero, y: quantityOf(polynomial.c, decimals) },
    guides: [],
  };
}

export function pointList(points: ExactPoint[], words: FeatureWords): Sentence {
  return points.map((point) => maths(pointFact(point))).join(words.comma) || words.none;
}

export function yAxisFeature({ yIntercept }: Marks, words: FeatureWords): Feature {
  return { heading: words.headings.yAxis, lines: [pointList(yIntercept ? [yIntercept] : [], words)] };
}

export function move(
  distance: Real,
  forwards: Direction,
  backwards: Direction,
  decimals: boolean,
): { direction: Direction; distance: Sentence }[] {
  if (signOf(distance) === 0) return [];
  const direction = signOf(distance) > 0 ? forwards : backwards;
  return [{ direction, distance: maths(realText(absolute(distance), decimals)) }];
}
