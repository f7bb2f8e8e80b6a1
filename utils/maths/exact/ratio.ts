'worklet';

/** A fraction in lowest terms with `d` > 0. A plain record, since a class cannot enter a worklet. */
export interface Ratio {
  n: bigint;
  d: bigint;
}

export const ZERO: Ratio = { n: 0n, d: 1n };
export const ONE: Ratio = { n: 1n, d: 1n };

export function gcd(first: bigint, second: bigint): bigint {
  let a = first < 0n ? -first : first;
  let b = second < 0n ? -second : second;
  while (b > 0n) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  return a;
}

export function reduced(n: bigint, d: bigint): Ratio {
  const divisor = d < 0n ? -gcd(n, d) : gcd(n, d);
  return { n: n / divisor, d: d / divisor };
}

export function ratio(n: number, d = 1): Ratio {
  return reduced(BigInt(n), BigInt(d));
}

export function negated(a: Ratio): Ratio {
  return { n: -a.n, d: a.d };
}

export function plus(a: Ratio, b: Ratio): Ratio {
  return reduced(a.n * b.d + b.n * a.d, a.d * b.d);
}

export function minus(a: Ratio, b: Ratio): Ratio {
  return reduced(a.n * b.d - b.n * a.d, a.d * b.d);
}

export function times(a: Ratio, b: Ratio): Ratio {
  return reduced(a.n * b.n, a.d * b.d);
}

export function over(a: Ratio, b: Ratio): Ratio {
  return reduced(a.n * b.d, a.d * b.n);
}

export function signOf(a: Ratio): number {
  return a.n > 0n ? 1 : a.n < 0n ? -1 : 0;
}

export function absolute(a: Ratio): Ratio {
  return a.n < 0n ? negated(a) : a;
}

export function toNumber(a: Ratio): number {
  return Number(a.n) / Number(a.d);
}

export function endsWithinTwoPlaces(a: Ratio): boolean {
  return 100n % a.d === 0n;
}
