'worklet';

import { decimalRatio, type Ratio, ratioProduct, ratioSum, reduced, ZERO } from './ratio';
import { rootOfRatio, type Surd, surd } from './surd';

/** Exact while one kind of square root can say it. A result that needs more is a double, and is shown with ≈. */
export type Real = Surd | number;

/** Doubles that differ by less than this share of their size count as equal. */
const ROUNDING = 1e-11;

export function isRational(a: Real): a is Ratio {
  return typeof a !== 'number' && a.root === undefined;
}

export function isWhole(a: Real): boolean {
  return isRational(a) && a.d === 1n;
}

/** (p + q√r)(p − q√r) */
function norm(a: Surd): Ratio {
  const square = ratioProduct(a, a);
  if (!a.root) return square;
  const { times: q, of } = a.root;
  return ratioSum(square, { n: -q.n * q.n * of, d: q.d * q.d });
}

export function toNumber(a: Real): number {
  if (typeof a === 'number') return a;
  const p = Number(a.n) / Number(a.d);
  if (!a.root) return p;
  const root = (Number(a.root.times.n) / Number(a.root.times.d)) * Math.sqrt(Number(a.root.of));
  if (Math.abs(p + root) >= Math.abs(p) * 1e-6) return p + root;
  // Two parts that nearly cancel leave little but their rounding errors.
  const { n, d } = norm(a);
  return Number(n) / Number(d) / (p - root);
}

/** A double becomes the nearest millionth. */
export function toSurd(a: Real): Surd {
  return typeof a === 'number' ? decimalRatio(a, 6) : a;
}

export function signOf(a: Real): number {
  const leading = typeof a === 'number' ? a : a.root && norm(a).n < 0n ? a.root.times.n : a.n;
  return leading > 0 ? 1 : leading < 0 ? -1 : 0;
}

export function negated(a: Ratio): Ratio;
export function negated(a: Surd): Surd;
export function negated(a: Real): Real;
export function negated(a: Real): Real {
  if (typeof a === 'number') return 0 - a;
  const p = { n: -a.n, d: a.d };
  return a.root ? surd(p, { n: -a.root.times.n, d: a.root.times.d }, a.root.of) : p;
}

export function absolute(a: Ratio): Ratio;
export function absolute(a: Surd): Surd;
export function absolute(a: Real): Real;
export function absolute(a: Real): Real {
  return signOf(a) < 0 ? negated(a) : a;
}

function roundedSum(a: number, b: number): number {
  return Math.abs(a + b) <= ROUNDING * Math.abs(a) ? 0 : a + b;
}

export function plus(a: Ratio, b: Ratio): Ratio;
export function plus(a: Real, b: Real): Real;
export function plus(a: Real, b: Real): Real {
  if (typeof a === 'number' || typeof b === 'number' || (a.root && b.root && a.root.of !== b.root.of))
    return roundedSum(toNumber(a), toNumber(b));
  const root = a.root ?? b.root;
  if (!root) return ratioSum(a, b);
  return surd(ratioSum(a, b), a.root && b.root ? ratioSum(a.root.times, b.root.times) : root.times, root.of);
}

export function minus(a: Ratio, b: Ratio): Ratio;
export function minus(a: Real, b: Real): Real;
export function minus(a: Real, b: Real): Real {
  return plus(a, negated(b));
}

export function times(a: Ratio, b: Ratio): Ratio;
export function times(a: Real, b: Real): Real;
export function times(a: Real, b: Real): Real {
  if (typeof a === 'number' || typeof b === 'number') {
    const isZero = (isRational(a) && a.n === 0n) || (isRational(b) && b.n === 0n);
    return isZero ? ZERO : toNumber(a) * toNumber(b);
  }
  const p = ratioProduct(a, b);
  if (!a.root) return b.root ? surd(p, ratioProduct(a, b.root.times), b.root.of) : p;
  if (!b.root) return surd(p, ratioProduct(b, a.root.times), a.root.of);
  const q = ratioProduct(a.root.times, b.root.times);
  if (a.root.of === b.root.of) {
    const crossed = ratioSum(ratioProduct(a, b.root.times), ratioProduct(b, a.root.times));
    return surd(ratioSum(p, { n: q.n * a.root.of, d: q.d }), crossed, a.root.of);
  }
  if (a.n !== 0n || b.n !== 0n) return toNumber(a) * toNumber(b);
  return times(q, rootOfRatio({ n: a.root.of * b.root.of, d: 1n }));
}

/** `b` is not 0. */
export function over(a: Ratio, b: Ratio): Ratio;
export function over(a: Real, b: Real): Real;
export function over(a: Real, b: Real): Real {
  if (typeof b === 'number') return times(a, 1 / b);
  if (!b.root) return times(a, reduced(b.d, b.n));
  const conjugate = surd({ n: b.n, d: b.d }, negated(b.root.times), b.root.of);
  const { n, d } = norm(b);
  return times(a, times(conjugate, reduced(d, n)));
}

/** −1, 0 or 1, as for sorting. */
export function order(a: Real, b: Real): number {
  return signOf(minus(a, b));
}

/** `a` is not negative. */
export function squareRoot(a: Real): Real {
  if (isRational(a)) return rootOfRatio(a);
  if (typeof a !== 'number' && norm(a).n > 0n) {
    // √(p + q√r) = √((p + m)/2) ± √((p − m)/2), where m² = p² − q²r.
    const m = rootOfRatio(norm(a));
    if (isRational(m)) {
      const half = { n: 1n, d: 2n };
      const larger = rootOfRatio(ratioProduct(ratioSum(a, m), half));
      const smaller = rootOfRatio(ratioProduct(ratioSum(a, negated(m)), half));
      return a.root && a.root.times.n < 0n ? minus(larger, smaller) : plus(larger, smaller);
    }
  }
  return Math.sqrt(toNumber(a));
}
