import { ONE } from '../exact/ratio';
import { negated, over, plus, type Real, signOf, times } from '../exact/real';
import type { Surd } from '../exact/surd';
import { refuse } from './faults';

/** A number times whole powers of symbols. A power is never 0. */
export interface Monomial {
  coefficient: Surd;
  /** A decimal went into it, so it is written as one. */
  decimal: boolean;
  powers: Record<string, number>;
}

/** Unlike terms, none of them 0. */
export type Sum = Monomial[];

/** These two keep every step quick, whatever is typed. */
const MOST_TERMS = 60;
const LARGEST_PART = BigInt('1'.padEnd(61, '0'));

export function exactly(value: Real): Surd {
  if (typeof value === 'number') return refuse('twoRoots');
  for (const { n, d } of value.root ? [value, value.root.times] : [value]) {
    if (n > LARGEST_PART || -n > LARGEST_PART) refuse('tooLarge');
    if (d > LARGEST_PART) refuse('tooFine');
  }
  return value;
}

export function constant(coefficient: Surd, decimal = false): Sum {
  return signOf(coefficient) === 0 ? [] : [{ coefficient, decimal, powers: {} }];
}

export function symbol(name: string, power = 1): Sum {
  return [{ coefficient: ONE, decimal: false, powers: power === 0 ? {} : { [name]: power } }];
}

export function added(...sums: Sum[]): Sum {
  const like = new Map<string, Monomial>();
  for (const term of sums.flat()) {
    const key = Object.entries(term.powers).sort().join();
    const known = like.get(key);
    const coefficient = known ? exactly(plus(known.coefficient, term.coefficient)) : term.coefficient;
    like.set(key, { coefficient, decimal: term.decimal || known?.decimal === true, powers: term.powers });
  }
  if (like.size > MOST_TERMS) refuse('tooInvolved');
  return [...like.values()].filter(({ coefficient }) => signOf(coefficient) !== 0);
}

export function opposite(sum: Sum): Sum {
  return sum.map((term) => ({ ...term, coefficient: negated(term.coefficient) }));
}

function termProduct(a: Monomial, b: Monomial): Monomial {
  const powers = { ...a.powers };
  for (const [name, power] of Object.entries(b.powers)) {
    powers[name] = (powers[name] ?? 0) + power;
    if (powers[name] === 0) delete powers[name];
  }
  return {
    coefficient: exactly(times(a.coefficient, b.coefficient)),
    decimal: a.decimal || b.decimal,
    powers,
  };
}

export function multiplied(a: Sum, b: Sum): Sum {
  return added(a.flatMap((left) => b.map((right) => termProduct(left, right))));
}

/** Only a single term has one. */
export function reciprocal(sum: Sum): Sum {
  if (sum.length !== 1) refuse(sum.length === 0 ? 'divisionByZero' : 'letterBelow');
  const [{ coefficient, decimal, powers }] = sum;
  const inverted = Object.entries(powers).map(([name, power]) => [name, -power]);
  return [{ coefficient: exactly(over(ONE, coefficient)), decimal, powers: Object.fromEntries(inverted) }];
}

export function raised(base: Sum, power: number): Sum {
  const factor = power < 0 ? reciprocal(base) : base;
  let product = constant(ONE);
  for (let count = Math.abs(power); count > 0; count--) product = multiplied(product, factor);
  return product;
}

export function symbolsIn(sum: Sum): string[] {
  return [...new Set(sum.flatMap(({ powers }) => Object.keys(powers)))];
}

/** The powers of one symbol that occur, 0 included. */
export function powersOf(sum: Sum, name: string): number[] {
  return [...new Set(sum.map(({ powers }) => powers[name] ?? 0))];
}

/** What multiplies one power of a symbol. */
export function coefficientOf(sum: Sum, name: string, power: number): Sum {
  const terms = sum.filter(({ powers }) => (powers[name] ?? 0) === power);
  return multiplied(terms, symbol(name, -power));
}

export function substituted(sum: Sum, name: string, value: Sum): Sum {
  return added(
    ...powersOf(sum, name).map((power) => multiplied(coefficientOf(sum, name, power), raised(value, power))),
  );
}
