'worklet';

import { negated, ONE, type Ratio, ratio, times, ZERO } from '../exact/ratio';
import { rational, scaledSurd, type Surd } from '../exact/surd';

/** 'pole' where the function is undefined; null where its value has no short exact form. */
export type SpecialValue = Surd | 'pole' | null;

function root(factor: Ratio, r: bigint, p: Ratio): Surd {
  return { p, q: factor, r };
}

const HALF = ratio(1, 2);

/** From 0 to π/2 in steps of π/12. */
const SINES: SpecialValue[] = [
  rational(ZERO),
  null,
  rational(HALF),
  root(HALF, 2n, ZERO),
  root(HALF, 3n, ZERO),
  null,
  rational(ONE),
];
const TANGENTS: SpecialValue[] = [
  rational(ZERO),
  root(negated(ONE), 3n, ratio(2)),
  root(ratio(1, 3), 3n, ZERO),
  rational(ONE),
  root(ONE, 3n, ZERO),
  root(ONE, 3n, ratio(2)),
  'pole',
];

function lookUp(table: SpecialValue[], piMultiple: Ratio, negativeIn: number[]): SpecialValue {
  const twelfths = times(piMultiple, ratio(12));
  if (twelfths.d !== 1n) return null;
  const step = Number(((twelfths.n % 24n) + 24n) % 24n);
  const value = table[Math.min(step % 12, 12 - (step % 12))];
  if (value === null || value === 'pole') return value;
  return negativeIn.includes(Math.floor(step / 6) + 1) ? scaledSurd(value, negated(ONE), ZERO) : value;
}

export function exactSine(piMultiple: Ratio): SpecialValue {
  return lookUp(SINES, piMultiple, [3, 4]);
}

export function exactCosine(piMultiple: Ratio): SpecialValue {
  return exactSine({ n: 2n * piMultiple.n + piMultiple.d, d: 2n * piMultiple.d });
}

export function exactTangent(piMultiple: Ratio): SpecialValue {
  return lookUp(TANGENTS, piMultiple, [2, 4]);
}
