import {
  coefficientOf,
  multiplied,
  opposite,
  powersOf,
  reciprocal,
  substituted,
  type Sum,
  symbol,
  symbolsIn,
} from '../entries/sums';

export type Elimination =
  | { kind: 'solved'; values: Record<string, Sum> }
  | { kind: 'contradiction' }
  | { kind: 'notLinear'; letter: string }
  /** `free` more independent equations are needed. */
  | { kind: 'open'; free: number };

const degree = (powers: Record<string, number>): number =>
  Object.values(powers).reduce((sum, power) => sum + power, 0);

function withoutDenominators(sum: Sum): Sum {
  return symbolsIn(sum).reduce(
    (cleared, letter) => multiplied(cleared, symbol(letter, -Math.min(0, ...powersOf(cleared, letter)))),
    sum,
  );
}

/** Solves by substitution, for as long as one of the equations (each a sum that is 0) is linear. */
export function eliminate(equations: Sum[], unknowns: string[]): Elimination {
  let left = equations.map(withoutDenominators);
  const values: Record<string, Sum> = {};
  for (;;) {
    left = left.filter((sum) => sum.length > 0);
    if (left.some((sum) => symbolsIn(sum).length === 0)) return { kind: 'contradiction' };
    const linear = left.find((sum) => sum.every(({ powers }) => degree(powers) <= 1));
    if (!linear) break;
    const [letter] = symbolsIn(linear);
    const value = multiplied(
      opposite(coefficientOf(linear, letter, 0)),
      reciprocal(coefficientOf(linear, letter, 1)),
    );
    left = left.map((sum) => substituted(sum, letter, value));
    for (const other of Object.keys(values)) values[other] = substituted(values[other], letter, value);
    values[letter] = value;
  }
  if (left.length > 0) {
    const products = left
      .flat()
      .filter(({ powers }) => degree(powers) > 1)
      .flatMap(({ powers }) => Object.entries(powers));
    return {
      kind: 'notLinear',
      letter: products.reduce((most, next) => (next[1] >= most[1] ? next : most))[0],
    };
  }
  const free = unknowns.length - Object.keys(values).length;
  return free > 0 ? { kind: 'open', free } : { kind: 'solved', values };
}
