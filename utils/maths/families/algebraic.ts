'worklet';

import { maths, type Sentence } from '../notation/notation';
import { ratioQuantity, ratioText, surdQuantity } from '../notation/numberText';
import { type ExactPoint, pointText } from '../exact/points';
import { absolute, over, plus, type Ratio, signOf, ZERO } from '../exact/ratio';
import { type Polynomial, polynomialAt, rational, rootsOf } from '../exact/surd';
import type { Direction, FeatureWords } from './featureWords';
import type { Algebraic, Feature, Marks, TableColumn } from './types';

export function exactColumn(form: Algebraic, x: Ratio, decimals: boolean): TableColumn {
  const hasPole = signOf(form.overX) !== 0;
  const xQuantity = ratioQuantity(x, decimals);
  if (hasPole && signOf(x) === 0) return { x: xQuantity, y: null };
  const y = plus(polynomialAt(form, rational(x)).p, hasPole ? over(form.overX, x) : ZERO);
  return { x: xQuantity, y: ratioQuantity(y, decimals) };
}

export function interceptMarks(polynomial: Polynomial, decimals: boolean): Marks {
  const zero = ratioQuantity(ZERO, false);
  return {
    xIntercepts: rootsOf(polynomial).map((root) => ({ x: surdQuantity(root, decimals), y: zero })),
    yIntercept: { x: zero, y: ratioQuantity(polynomial.c, decimals) },
    guides: [],
  };
}

export function pointList(points: ExactPoint[], words: FeatureWords): Sentence {
  return points.map((point) => maths(pointText(point))).join(words.comma) || words.none;
}

export function yAxisFeature({ yIntercept }: Marks, words: FeatureWords): Feature {
  return { heading: words.headings.yAxis, lines: [pointList(yIntercept ? [yIntercept] : [], words)] };
}

export function move(
  distance: Ratio,
  forwards: Direction,
  backwards: Direction,
  decimals: boolean,
): { direction: Direction; distance: Sentence }[] {
  if (signOf(distance) === 0) return [];
  const direction = signOf(distance) > 0 ? forwards : backwards;
  return [{ direction, distance: maths(ratioText(absolute(distance), decimals)) }];
}
