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
const LEAST_WHOLE_DOUBLE = -LARGEST_WHOLE_DOUBLE;

/** Such a number is divided as a double: Hermes takes ten times as long to divide a BigInt as to multiply it. */
export function fitsDouble(n: bigint): boolean {
  return n <= LARGEST_WHOLE_DOUBLE && n >= LEAST_WHOLE_DOUBLE;
}

function wholeGcd(first: number, second: number): number {
  let larger = first < 0 ? -first : first;
  let smaller = second < 0 ? -second : second;
  while (smaller > 0) {
    const rest = larger % smaller;
    larger = smaller;
    smaller = rest;
  }
  return larger;
}

export function gcd(first: bigint, second: bigint): bigint {
  let a = first;
  let b = second;
  while (!fitsDouble(a) || !fitsDouble(b)) {
    if (b === 0n) return a < 0n ? -a : a;
    const rest = a % b;
    a = b;
    b = rest;
  }
  return BigInt(wholeGcd(Number(a), Number(b)));
}

export function reduced(n: bigint, d: bigint): Ratio {
  if (d === 1n) return { n, d };
  if (d < 0n) return reduced(-n, -d);
  if (!fitsDouble(n) || !fitsDouble(d)) {
    const divisor = gcd(n, d);
    return { n: n / divisor, d: d / divisor };
  }
  const top = Number(n);
  const bottom = Number(d);
  const divisor = wholeGcd(top, bottom);
  return divisor === 1 ? { n, d } : { n: BigInt(top / divisor), d: BigInt(bottom / divisor) };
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
  return a.d <= 100n && 100 % Number(a.d) === 0;
}
