'worklet';

import { ratio, ZERO } from '../exact/ratio';
import { absolute, over, plus, signOf, times } from '../exact/real';
import { type Numbers, type Params, usesDecimals, valueText } from '../exact/values';
import { maths, type Notation, type Sentence } from '../notation/notation';
import { realText, sumText, term } from '../notation/numberText';
import { exactColumn, interceptMarks, pointList, yAxisFeature } from './algebraic';
import type { FeatureWords } from './featureWords';
import type { Algebraic, Family, Feature, Marks, Shape, TableColumn } from './types';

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

function quadrantsCrossed(slope: number, intercept: number): number[] {
  const crossed = [
    slope > 0 || intercept > 0,
    slope < 0 || intercept > 0,
    slope > 0 || intercept < 0,
    slope < 0 || intercept < 0,
  ];
  return [1, 2, 3, 4].filter((quadrant) => crossed[quadrant - 1]);
}

function lineFeatures(params: Params, words: FeatureWords): Feature[] {
  const { headings } = words;
  const { b: slope, c: intercept } = lineForm(params);
  const marks = lineMarks(params);
  const flat = signOf(slope) === 0;
  const throughOrigin = signOf(intercept) === 0;
  const features: Feature[] = [
    flat
      ? { heading: headings.kind, lines: [words.constant] }
      : { heading: headings.trend, lines: [words.trend(signOf(slope) > 0)] },
    {
      heading: headings.quadrants,
      lines: [words.quadrants(quadrantsCrossed(signOf(slope), signOf(intercept)))],
    },
    {
      heading: headings.xAxis,
      lines: [flat && throughOrigin ? words.wholeAxis : pointList(marks.xIntercepts, words)],
    },
    yAxisFeature(marks, words),
  ];
  if (flat || throughOrigin) return features;
  // The legs are |b| and |b/k|.
  const area = absolute(over(times(intercept, intercept), plus(slope, slope)));
  const areaText = maths(realText(area, usesDecimals(params)));
  return [...features, { heading: headings.area, lines: [words.triangleArea(areaText)] }];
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
  features: lineFeatures,
  caption: lineCaption,
};

export const linear: Family = {
  ...direct,
  template: 'kx + b',
  handle: { at: yInterceptAt, moveTo: moveYIntercept },
};
