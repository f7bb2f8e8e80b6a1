'worklet';

import { ratio } from './ratio';
import { minus, negated, over, plus, type Real, signOf, squareRoot, times } from './real';

/** ax² + bx + c */
export interface Polynomial {
  a: Real;
  b: Real;
  c: Real;
}

export function polynomialAt({ a, b, c }: Polynomial, x: Real): Real {
  return plus(times(plus(times(a, x), b), x), c);
}

export function discriminant({ a, b, c }: Polynomial): Real {
  return minus(times(b, b), times(ratio(4), times(a, c)));
}

/** The distinct real roots in ascending order. A constant has none, not even 0. */
export function rootsOf({ a, b, c }: Polynomial): Real[] {
  if (signOf(a) === 0) return signOf(b) === 0 ? [] : [negated(over(c, b))];
  // Dividing by a first keeps the roots of √3x² − 2√3x − √3 exact.
  const middle = negated(over(b, plus(a, a)));
  const reachSquared = minus(times(middle, middle), over(c, a));
  const sign = signOf(reachSquared);
  if (sign <= 0) return sign === 0 ? [middle] : [];
  const reach = squareRoot(reachSquared);
  return [minus(middle, reach), plus(middle, reach)];
}
