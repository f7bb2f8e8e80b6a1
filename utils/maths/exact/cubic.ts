'worklet';

import { type Polynomial, polynomialAt, rootsOf } from './polynomial';
import { ratio, reduced } from './ratio';
import { isRational, order, over, plus, type Real, signOf, times, toNumber } from './real';

/** (ax² + bx + c)·x + d */
function cubicAt(top: Polynomial, d: Real, x: Real): Real {
  return plus(times(polynomialAt(top, x), x), d);
}

/** The one root between two x at which the cubic has opposite signs. */
function rootBetween([a, b, c, d]: number[], from: number, to: number, signAtFrom: number): number {
  let low = from;
  let high = to;
  let middle = (low + high) / 2;
  while (middle > low && middle < high) {
    if ((((a * middle + b) * middle + c) * middle + d) * signAtFrom > 0) low = middle;
    else high = middle;
    middle = (low + high) / 2;
  }
  return middle;
}

/** A rational root's denominator divides the leading coefficient, once all the coefficients are whole. */
function nearestCandidate({ a, b, c }: Polynomial, d: Real, root: number): Real | null {
  if (!isRational(a) || !isRational(b) || !isRational(c) || !isRational(d)) return null;
  let scale = ratio(1);
  for (const coefficient of [a, b, c, d]) scale = times(scale, { n: times(scale, coefficient).d, d: 1n });
  const leading = times(scale, a).n;
  return reduced(BigInt(Math.round(root * Number(leading))), leading);
}

/** The distinct real roots of ax³ + bx² + cx + d in ascending order: exact if one is rational, or else rounded. */
export function cubicRoots(top: Polynomial, d: Real): Real[] {
  const { a, b, c } = top;
  if (signOf(a) === 0) return rootsOf({ a: b, b: c, c: d });
  const numbers = [a, b, c, d].map((coefficient) => toNumber(over(coefficient, a)));
  const bound = 1 + Math.max(...numbers.map((number) => Math.abs(number)));
  const turns = rootsOf({ a: times(ratio(3), a), b: plus(b, b), c });
  const xs = [-bound, ...turns.map((turn) => toNumber(turn)), bound];
  const signs = [-1, ...turns.map((turn) => signOf(cubicAt(top, d, turn)) * signOf(a)), 1];
  const rounded: number[] = [];
  for (let i = 1; i < xs.length; i++)
    if (signs[i - 1] * signs[i] < 0) rounded.push(rootBetween(numbers, xs[i - 1], xs[i], signs[i - 1]));
  const known =
    turns.find((_, index) => signs[index + 1] === 0) ??
    rounded
      .map((root) => nearestCandidate(top, d, root))
      .find((root) => root !== null && signOf(cubicAt(top, d, root)) === 0);
  if (known === undefined || known === null) return rounded;
  const linear = plus(times(a, known), b);
  const others = rootsOf({ a, b: linear, c: plus(times(linear, known), c) });
  return [known, ...others.filter((root) => order(root, known) !== 0)].sort(order);
}
