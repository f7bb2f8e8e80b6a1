'worklet';

import { type ExactPoint, exactPoint, quantityFact } from '../exact/points';
import { ratio, ZERO } from '../exact/ratio';
import { absolute, over, signOf, toNumber } from '../exact/real';
import { isDecimal, type Params, usesDecimals, type Value } from '../exact/values';
import { fraction, maths, MINUS, toned } from '../notation/notation';
import { quantityOf, realText } from '../notation/numberText';
import { exactColumn } from './algebraic';
import type { Algebraic, Family } from './types';

function inverseForm({ k }: Params): Algebraic {
  return { a: ZERO, b: ZERO, c: ZERO, overX: k };
}

/** The distances from the y-axis at which a branch with y = size/distance lies between two heights. */
function reach(size: number, low: number, high: number): number[] {
  return high <= 0 ? [] : [size / high, low > 0 ? size / low : Infinity];
}

/** One that is nearly a square, with a corner at a whole x. */
function sampleRectangle(k: Value): ExactPoint[] {
  const x = ratio(Math.ceil(Math.sqrt(Math.abs(toNumber(k)))));
  const corners = [
    [ZERO, ZERO],
    [x, ZERO],
    [x, over(k, x)],
    [ZERO, over(k, x)],
  ];
  return corners.map((corner) => exactPoint(corner[0], corner[1], isDecimal(k)));
}

export const inverse: Family = {
  template: fraction('k', 'x'),
  leading: 'k',
  algebraic: inverseForm,
  shape: ({ k }) => ({
    at: (x) => k / x,
    branches: (_xMin, _xMax, low, high) => {
      const above = reach(Math.abs(k), low, high);
      const below = reach(Math.abs(k), -high, -low);
      const left = (k > 0 ? below : above).map((distance) => -distance).reverse();
      return left.concat(k > 0 ? above : below);
    },
  }),
  expression: ({ k }) => {
    // A fraction is never stacked on a fraction: 1/3 gives 1/(3x).
    const [top, bottom = ''] = realText(absolute(k), isDecimal(k)).replace(/[{}]/g, '').split('|');
    const body = fraction(toned(top, 1), `${toned(bottom, 1)}x`);
    return toned(signOf(k) < 0 ? MINUS : '', 1) + body;
  },
  marks: ({ k }) => {
    const near = Math.sqrt(Math.abs(toNumber(k)));
    const at = quantityOf(ZERO, false);
    return {
      xIntercepts: [],
      // Each branch's point nearest to the origin, then room for the branches to flatten.
      landmarks: [1, -1, 2, -2].map((out) => ({ x: out * near, y: out * near * signOf(k) })),
      guides: [
        { axis: 'x', at },
        { axis: 'y', at },
      ],
    };
  },
  table: (params) =>
    [-6, -4, -3, -2, -1, 0, 1, 2, 3, 4, 6].map((x) =>
      exactColumn(inverseForm(params), ratio(x), usesDecimals(params)),
    ),
  facts: ({ k }, words) => ({
    trend: { lines: [words.trendInEachQuadrant(signOf(k) < 0)] },
    asymptotes: { lines: [maths('x = 0') + words.comma + maths('y = 0')] },
    area: {
      lines: [words.rectangleArea(maths(`|k| = ${quantityFact(quantityOf(absolute(k), isDecimal(k)))}`))],
      shows: { polygons: [sampleRectangle(k)] },
    },
  }),
};
