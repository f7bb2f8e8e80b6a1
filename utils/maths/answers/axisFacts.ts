import { pointFact } from '../exact/points';
import { ZERO } from '../exact/ratio';
import { pointList } from '../families/algebraic';
import { maths } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { cellsOf, formulasOf, whereSign, X_AXIS } from './cells';
import { xInterceptsOf } from './ownPoints';
import { type Part, pointAt } from './parts';
import { isEverywhere, isSingle, litStretches, statementFor, type Stretch } from './stretches';
import type { Fact, Facts } from './types';
import { listed } from './wavePoints';
import type { FeatureWords } from './words';

export function quadrantsOf(above: Stretch[], below: Stretch[]): number[] {
  const reachesRight = (stretches: Stretch[]): boolean => stretches.some(({ to }) => to.at.value > 0);
  const reachesLeft = (stretches: Stretch[]): boolean => stretches.some(({ from }) => from.at.value < 0);
  const crossed = [reachesRight(above), reachesLeft(above), reachesLeft(below), reachesRight(below)];
  return [1, 2, 3, 4].filter((quadrant) => crossed[quadrant - 1]);
}

function xAxisFact(parts: Part[], zeros: Stretch[], words: FeatureWords): Fact {
  if (isEverywhere(zeros)) return { lines: [words.wholeAxis] };
  if (!zeros.every(isSingle)) return { lines: [statementFor(maths('y = 0'), zeros, 'x', words)] };
  const y = quantityOf(ZERO, false);
  const points = zeros.length > 0 ? zeros.map(({ from }) => ({ x: from.at, y })) : xInterceptsOf(parts);
  if (points.length === 0) return { lines: [words.none] };
  return {
    lines: [
      listed(
        points.map((point) => maths(pointFact(point))),
        words.comma,
      ),
    ],
    shows: { points },
  };
}

/** How a function lies to the axes: where it meets them, its quadrants, and where it is positive and negative. */
export function axisFacts(parts: Part[], owner: number, words: FeatureWords): Facts {
  const yIntercept = pointAt(parts, ZERO);
  const yAxis = yIntercept
    ? { lines: [pointList([yIntercept], words)], shows: { points: [yIntercept] } }
    : { lines: [words.none] };
  const formulas = formulasOf(parts);
  if (!formulas) return { xAxis: xAxisFact(parts, [], words), yAxis };
  const cells = cellsOf([formulas, X_AXIS]);
  const [above, on, below] = [1, 0, -1].map((sign) => whereSign(cells, sign));
  return {
    xAxis: xAxisFact(parts, on, words),
    yAxis,
    quadrants: { lines: [words.quadrants(quadrantsOf(above, below))] },
    sign: {
      lines: [
        statementFor(maths('y > 0'), above, 'x', words),
        statementFor(maths('y < 0'), below, 'x', words),
      ],
      shows: { stretches: litStretches(owner, above.length > 0 ? above : below) },
    },
  };
}
