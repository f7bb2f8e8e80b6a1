'worklet';

import type { Facts } from '../answers/types';
import type { FeatureWords } from '../answers/words';
import { exactPoint, quantityFact } from '../exact/points';
import { ratio, ZERO } from '../exact/ratio';
import { absolute, negated, over, signOf, times } from '../exact/real';
import { type Numbers, type Params, usesDecimals, valueText } from '../exact/values';
import { maths, type Notation, type Sentence } from '../notation/notation';
import { quantityOf, sumText, term } from '../notation/numberText';
import { exactColumn, interceptMarks } from './algebraic';
import type { Algebraic, Family, Marks, Shape, TableColumn } from './types';

function lineForm({ k, b }: Params): Algebraic {
  return { a: ZERO, b: k, c: b ?? ZERO, overX: ZERO };
}

function lineShape({ k, b = 0 }: Numbers): Shape {
  return { at: (x) => k * x + b };
}

function lineMarks(params: Params): Marks {
  return interceptMarks(lineForm(params), usesDecimals(params));
}

function lineTable(params: Params): TableColumn[] {
  return [-3, -2, -1, 0, 1, 2, 3].map((x) => exactColumn(lineForm(params), ratio(x), usesDecimals(params)));
}

function lineFacts(params: Params, words: FeatureWords): Facts {
  const { b: slope, c: intercept } = lineForm(params);
  if (signOf(slope) === 0) return { kind: { lines: [words.constant] } };
  if (signOf(intercept) === 0) return {};
  const decimals = usesDecimals(params);
  const root = negated(over(intercept, slope));
  const area = quantityOf(times(absolute(times(root, intercept)), ratio(1, 2)), decimals);
  const corners = [exactPoint(root, ZERO, decimals), exactPoint(ZERO, intercept, decimals)];
  return {
    area: {
      lines: [words.triangleArea(maths(quantityFact(area)))],
      shows: { points: corners, polygons: [[exactPoint(ZERO, ZERO, false), ...corners]] },
    },
  };
}

function lineExpression({ k, b }: Params): Notation {
  return sumText([term(valueText(k), 'x', 1), term(valueText(b ?? ZERO), '', 2)]);
}

function lineCaption({ k }: Params, words: FeatureWords): Sentence[] {
  return signOf(k) === 0 ? [words.constant] : [];
}

function yInterceptAt({ b }: Numbers): { x: number; y: number } {
  return { x: 0, y: b };
}

function moveYIntercept(_x: number, y: number): Numbers {
  return { b: y };
}

export const direct: Family = {
  template: 'kx',
  shape: lineShape,
  expression: lineExpression,
  algebraic: lineForm,
  marks: lineMarks,
  table: lineTable,
  facts: lineFacts,
  caption: lineCaption,
};

export const linear: Family = {
  ...direct,
  template: 'kx + b',
  handle: { at: yInterceptAt, moveTo: moveYIntercept },
};
