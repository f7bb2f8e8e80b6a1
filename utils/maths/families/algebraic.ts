'worklet';

import { type ExactPoint, pointFact } from '../exact/points';
import { type Polynomial, polynomialAt, rootsOf } from '../exact/polynomial';
import { ZERO } from '../exact/ratio';
import { absolute, over, plus, type Real, signOf } from '../exact/real';
import { maths, type Sentence } from '../notation/notation';
import { quantityOf, realText } from '../notation/numberText';
import type { Direction, FeatureWords } from './featureWords';
import type { Algebraic, Feature, Marks, TableColumn } from './types';

export function exactColumn(form: Algebraic, x: Real, decimals: boolean): TableColumn {
  const hasPole = signOf(form.overX) !== 0;
  const xQuantity = quantityOf(x, decimals);
  if (hasPole && signOf(x) === 0) return { x: xQuantity, y: null };
  const y = plus(polynomialAt(form, x), hasPole ? over(form.overX, x) : ZERO);
  return { x: xQuantity, y: quantityOf(y, decimals) };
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
