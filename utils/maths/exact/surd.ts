'worklet';

import { fitsDouble, type Ratio, reduced, ZERO } from './ratio';

/** The number n/d + root.times·√root.of. Without `root` it is rational. */
export interface Surd {
  n: bigint;
  d: bigint;
  root?: { times: Ratio; of: bigint };
}

/** Simplifies every radicand below 10⁹ in full. A larger one stays exact, but may keep a square factor. */
const LARGEST_TRIAL_FACTOR = 1000;
/** Below this, a double's square root never rounds up to the next whole number. */
const SURE_ROOTS = 1_000_000_000_000n;

/** p + q√r */
export function surd(p: Ratio, q: Ratio, r: bigint): Surd {
  return q.n === 0n ? p : { n: p.n, d: p.d, root: { times: q, of: r } };
}

function floorRoot(n: bigint): bigint {
  if (n < SURE_ROOTS) return BigInt(Math.floor(Math.sqrt(Number(n))));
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
  let size = Number(n);
  for (let trial = 2; trial <= LARGEST_TRIAL_FACTOR && trial * trial * trial <= size; trial++) {
    if (size % trial !== 0 && fitsDouble(rest)) continue;
    const factor = BigInt(trial);
    while (rest % (factor * factor) === 0n) {
      rest /= factor * factor;
      outside *= factor;
    }
    if (rest % factor === 0n) {
      rest /= factor;
      inside *= factor;
    }
    size = Number(rest);
  }
  // With no factor up to its cube root, the rest is a square or has no square factor.
  const root = floorRoot(rest);
  return root * root === rest ? { outside: outside * root, inside } : { outside, inside: inside * rest };
}

/** For a fraction that is not negative. */
export function rootOfRatio(square: Ratio): Surd {
  if (square.n === 0n) return ZERO;
  const top = splitSquare(square.n);
  const bottom = splitSquare(square.d);
  const q = reduced(top.outside, bottom.outside * bottom.inside);
  const r = top.inside * bottom.inside;
  return r === 1n ? q : surd(ZERO, q, r);
}
