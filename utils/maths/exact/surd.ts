'worklet';

import {
  minus,
  negated,
  over,
  plus,
  type Ratio,
  ratio,
  reduced,
  signOf,
  times,
  toNumber,
  ZERO,
} from './ratio';

/** The number p + q√r. It is rational exactly when q is 0. */
export interface Surd {
  p: Ratio;
  q: Ratio;
  r: bigint;
}

/** Simplifies every radicand below 10⁹ in full. A larger one stays exact, but may keep a square factor. */
const LARGEST_TRIAL_FACTOR = 1000n;

export function rational(p: Ratio): Surd {
  return { p, q: ZERO, r: 1n };
}

function floorRoot(n: bigint): bigint {
  // Newton's method falls to the floor from any start above it.
  let root = BigInt(Math.ceil(Math.sqrt(Number(n)) * (1 + 1e-12)));
  while (root * root > n) root = (root + n / root) / 2n;
  return root;
}

/** √n as outside·√inside, for n > 0. */
function splitSquare(n: bigint): { outside: bigint; inside: bigint } {
  let outside = 1n;
  let inside = 1n;
  let rest = n;
  for (let factor = 2n; factor <= LARGEST_TRIAL_FACTOR && factor * factor * factor <= rest; factor += 1n) {
    while (rest % (factor * factor) === 0n) {
      rest /= factor * factor;
      outside *= factor;
    }
    if (rest % factor === 0n) {
      rest /= factor;
      inside *= factor;
    }
  }
  // With no factor up to its cube root, the rest is a square or has no square factor.
  const root = floorRoot(rest);
  return root * root === rest ? { outside: outside * root, inside } : { outside, inside: inside * rest };
}

function squareRoot(square: Ratio): Surd {
  const top = splitSquare(square.n);
  const bottom = splitSquare(square.d);
  const q = reduced(top.outside, bottom.outside * bottom.inside);
  const r = top.inside * bottom.inside;
  return r === 1n ? rational(q) : { p: ZERO, q, r };
}

/** factor·s + offset */
export function scaledSurd(s: Surd, factor: Ratio, offset: Ratio): Surd {
  return { p: plus(times(s.p, factor), offset), q: times(s.q, factor), r: s.r };
}

/** (p + q√r)(p − q√r) */
function norm({ p, q, r }: Surd): Ratio {
  return minus(times(p, p), times(times(q, q), { n: r, d: 1n }));
}

export function surdSign(s: Surd): number {
  return signOf(signOf(norm(s)) > 0 ? s.p : s.q);
}

export function surdToNumber(s: Surd): number {
  const p = toNumber(s.p);
  const root = toNumber(s.q) * Math.sqrt(Number(s.r));
  // Two parts that nearly cancel leave little but their rounding errors.
  return Math.abs(p + root) < Math.abs(p) * 1e-6 ? toNumber(norm(s)) / (p - root) : p + root;
}

/** ax² + bx + c */
export interface Polynomial {
  a: Ratio;
  b: Ratio;
  c: Ratio;
}

export function polynomialAt({ a, b, c }: Polynomial, x: Surd): Surd {
  const inner = scaledSurd(x, a, b);
  const crossed = times(times(inner.q, x.q), { n: x.r, d: 1n });
  return {
    p: plus(plus(times(inner.p, x.p), crossed), c),
    q: plus(times(inner.p, x.q), times(inner.q, x.p)),
    r: x.r,
  };
}

export function discriminant({ a, b, c }: Polynomial): Ratio {
  return minus(times(b, b), times(ratio(4), times(a, c)));
}

/** The distinct real roots in ascending order. A constant has none, not even 0. */
export function rootsOf(polynomial: Polynomial): Surd[] {
  const { a, b, c } = polynomial;
  if (signOf(a) === 0) return signOf(b) === 0 ? [] : [rational(negated(over(c, b)))];
  const delta = discriminant(polynomial);
  if (signOf(delta) < 0) return [];
  const middle = negated(over(b, plus(a, a)));
  if (signOf(delta) === 0) return [rational(middle)];
  const root = squareRoot(delta);
  const reach = over(ratio(signOf(a), 2), a);
  return [scaledSurd(root, negated(reach), middle), scaledSurd(root, reach, middle)];
}
