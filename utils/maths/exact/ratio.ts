'worklet';

/** A fraction in lowest terms with `d` > 0. A plain record, since a class cannot enter a worklet. */
export interface Ratio {
  n: bigint;
  d: bigint;
  /** Keeps a surd from passing for a fraction. */
  root?: undefined;
}

export const ZERO: Ratio = { n: 0n, d: 1n };
export const ONE: Ratio = { n: 1n, d: 1n };

const LARGEST_WHOLE_DOUBLE = 9007199254740991n;

export function gcd(first: bigint, second: bigint): bigint {
  let a = first < 0n ? -first : first;
  let b = second < 0n ? -second : second;
  while (b > LARGEST_WHOLE_DOUBLE || (b > 0n && a > LARGEST_WHOLE_DOUBLE)) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  if (b === 0n) return a;
  // Each step on BigInts allocates, so the rest is done in doubles.
  let larger = Number(a);
  let smaller = Number(b);
  while (smaller > 0) {
    const rest = larger % smaller;
    larger = smaller;
    smaller = rest;
  }
  return BigInt(larger);
}

export function reduced(n: bigint, d: bigint): Ratio {
  if (d === 1n) return { n, d };
  const divisor = d < 0n ? -gcd(n, d) : gcd(n, d);
  return divisor === 1n ? { n, d } : { n: n / divisor, d: d / divisor };
}

export function ratio(n: number, d = 1): Ratio {
  return reduced(BigInt(n), BigInt(d));
}

/** A double, rounded to a number of decimal places. */
export function decimalRatio(value: number, places: number): Ratio {
  const scale = Math.pow(10, places);
  return ratio(Math.round(value * scale), scale);
}

/** The fraction of anything that has one, such as the rational part of a surd. */
type Parts = Pick<Ratio, 'n' | 'd'>;

export function ratioSum(a: Parts, b: Parts): Ratio {
  return a.d === b.d ? reduced(a.n + b.n, a.d) : reduced(a.n * b.d + b.n * a.d, a.d * b.d);
}

export function ratioProduct(a: Parts, b: Parts): Ratio {
  return reduced(a.n * b.n, a.d * b.d);
}

export function endsWithinTwoPlaces(a: Ratio): boolean {
  return 100n % a.d === 0n;
}
