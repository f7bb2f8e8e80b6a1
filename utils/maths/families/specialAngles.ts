'worklet';

import { ONE, type Ratio, ratio, ZERO } from '../exact/ratio';
import { negated, times } from '../exact/real';
import { type Surd, surd } from '../exact/surd';

/** 'pole' where the function is undefined; null where its value has no short exact form. */
export type SpecialValue = Surd | 'pole' | null;

const HALF = ratio(1, 2);

/** From 0 to π/2 in steps of π/12. */
const SINES: SpecialValue[] = [ZERO, null, HALF, surd(ZERO, HALF, 2n), surd(ZERO, HALF, 3n), null, ONE];
const TANGENTS: SpecialValue[] = [
  ZERO,
  surd(ratio(2), negated(ONE), 3n),
  surd(ZERO, ratio(1, 3), 3n),
  ONE,
  surd(ZERO, ONE, 3n),
  surd(ratio(2), ONE, 3n),
  'pole',
];

function lookUp(table: SpecialValue[], piMultiple: Ratio, negativeIn: number[]): SpecialValue {
  const twelfths = times(piMultiple, ratio(12));
  if (twelfths.d !== 1n) return null;
  const step = Number(((twelfths.n % 24n) + 24n) % 24n);
  const value = table[Math.min(step % 12, 12 - (step % 12))];
  if (value === null || value === 'pole') return value;
  return negativeIn.includes(Math.floor(step / 6) + 1) ? negated(value) : value;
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
