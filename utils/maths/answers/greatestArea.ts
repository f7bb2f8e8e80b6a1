import type { ExactPoint } from '../exact/points';
import { ZERO } from '../exact/ratio';
import { absolute, minus, negated, order, over, type Real, signOf, squareRoot, times } from '../exact/real';
import { valueReal } from '../exact/values';
import { algebraicAt, hasPole } from '../families/algebraic';
import { vertexOf } from '../families/parabola';
import type { Algebraic } from '../families/types';
import { isInRange, spanOf } from '../graph/ranges';
import { formulasOf } from './cells';
import { difference, isConstant } from './meetings';
import { type Part, pointAt } from './parts';

/** The two are not on one upright line. */
export function lineThrough(from: ExactPoint, to: ExactPoint): Algebraic {
  const slope = over(minus(to.y.real, from.y.real), minus(to.x.real, from.x.real));
  return { a: ZERO, b: slope, c: minus(from.y.real, times(slope, from.x.real)), overX: ZERO };
}

/** Where the distance between a curve and a line stops growing. */
function turnsOf(gap: Algebraic): Real[] {
  if (signOf(gap.a) !== 0) return [vertexOf(gap).h];
  if (signOf(gap.b) * signOf(gap.overX) <= 0) return [];
  const x = squareRoot(over(gap.overX, gap.b));
  return [negated(x), x];
}

/**
 * The widest vertical gap between a function and the line through two points, for x from one to the other.
 * It is 'steady' if the function is a parallel line, and null if there is no widest, or none is worked out.
 */
export function widestGap(
  parts: Part[],
  ends: ExactPoint[],
  decimals: boolean,
): { gap: Real; points: ExactPoint[] } | 'steady' | null {
  const formulas = formulasOf(parts);
  if (!formulas || formulas.some(({ range }) => range?.wholeOnly)) return null;
  const line = lineThrough(ends[0], ends[1]);
  if (formulas.length === 1 && isConstant(difference(formulas[0].form, line))) return 'steady';
  const [left, right] = ends.map(({ x }) => x.real).sort(order);
  const isBetween = (x: Real): boolean => order(left, x) <= 0 && order(x, right) <= 0;

  const candidates = formulas.flatMap(({ form, range }) => {
    const gap = difference(form, line);
    const rangeEnds = [range?.from, range?.to].flatMap((end) => (end ? [valueReal(end.at)] : []));
    const { from, to } = spanOf(range);
    const pole = hasPole(form) && from <= 0 && to >= 0 ? [ZERO] : [];
    return [...[left, right, ...turnsOf(gap)].filter((x) => isInRange(range, x)), ...rangeEnds, ...pole]
      .filter(isBetween)
      .map((x) => ({ x, height: algebraicAt(gap, x), reached: isInRange(range, x) }));
  });
  const sizes = candidates.flatMap(({ height }) => (height === null ? [] : [absolute(height)]));
  const gap = sizes.sort(order).at(-1);
  if (gap === undefined || sizes.length < candidates.length || signOf(gap) === 0) return null;
  const points = candidates
    .filter(({ height, reached }) => reached && order(absolute(height ?? ZERO), gap) === 0)
    .filter(({ x }, index, best) => best.findIndex((other) => order(other.x, x) === 0) === index)
    .flatMap(({ x }) => pointAt(parts, x, decimals) ?? []);
  return points.length > 0 ? { gap, points } : null;
}
