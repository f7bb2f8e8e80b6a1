import type { ExactPoint } from '../exact/points';
import { type Polynomial, polynomialAt } from '../exact/polynomial';
import { ONE, ratio } from '../exact/ratio';
import { absolute, minus, over, plus, type Real, signOf, squareRoot, times } from '../exact/real';
import { hasPole } from '../families/algebraic';
import { squaredLength } from './figures';
import { type Part, pointAt } from './parts';

/** Where on a line the distances to two points have their least sum (将军饮马). Null if both are on it. */
export function pathByLine(line: Polynomial, ends: ExactPoint[]): { length: Real; x: Real } | null {
  const steepness = plus(ONE, times(line.b, line.b));
  const heights = ends.map(({ x, y }) => minus(y.real, polynomialAt(line, x.real)));
  const feet = ends.map(({ x }, index) => plus(x.real, over(times(line.b, heights[index]), steepness)));
  const [near, far] = heights.map((height) => absolute(height));
  if (signOf(plus(near, far)) === 0) return null;
  // The path meets the line between the feet of the two perpendiculars, in the ratio of their lengths.
  const x = over(plus(times(feet[0], far), times(feet[1], near)), plus(near, far));
  // Reflecting an end that lies on the other's side of the line adds this to the square of their distance.
  const added =
    signOf(heights[0]) === signOf(heights[1]) ? over(times(ratio(4), times(near, far)), steepness) : ratio(0);
  return { length: squareRoot(plus(squaredLength(ends[0], ends[1]), added)), x };
}

/** The same on a function. Null for a curve, or outside the range. */
export function shortestPath(
  parts: Part[],
  ends: ExactPoint[],
  decimals: boolean,
): { length: Real; point: ExactPoint } | null {
  const [{ form }] = parts;
  if (parts.length > 1 || !form || signOf(form.a) !== 0 || hasPole(form)) return null;
  const path = pathByLine(form, ends);
  const point = path && pointAt(parts, path.x, decimals);
  return point && { length: path.length, point };
}
