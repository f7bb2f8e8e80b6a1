import { ONE, ratio, ZERO } from '../exact/ratio';
import { over, plus, type Real, signOf, times } from '../exact/real';
import type { Value } from '../exact/values';
import type { Algebraic } from '../families/types';
import type { Piece } from '../graph/graph';
import { coefficientLetters, lettersIn } from '../graph/letters';

/** A sum of powers of one letter: each coefficient by its power, which may be negative. None is 0. */
export type Powers = Map<number, Real>;
export type FormInLetter = Record<keyof Algebraic, Powers>;

function collected(terms: [power: number, coefficient: Real][]): Powers {
  const sums: Powers = new Map();
  for (const [power, coefficient] of terms) sums.set(power, plus(sums.get(power) ?? ZERO, coefficient));
  return new Map([...sums].filter(([, coefficient]) => signOf(coefficient) !== 0));
}

/** first + factor · second */
export function powersSum(first: Powers, factor: number, second: Powers): Powers {
  return collected([
    ...first,
    ...[...second].map(([power, own]): [number, Real] => [power, times(ratio(factor), own)]),
  ]);
}

export function powersProduct(first: Powers, second: Powers): Powers {
  return collected(
    [...first].flatMap(([power, own]) =>
      [...second].map(([more, other]): [number, Real] => [power + more, times(own, other)]),
    ),
  );
}

/** The letter is not 0 if it has a negative power. */
export function powersAt(powers: Powers, letter: Real): Real {
  return [...powers].reduce<Real>((sum, [power, coefficient]) => {
    const raised = Array.from({ length: Math.abs(power) }).reduce<Real>(
      (product) => times(product, letter),
      ONE,
    );
    return plus(sum, power < 0 ? over(coefficient, raised) : times(coefficient, raised));
  }, ZERO);
}

function powersOf(value: Value | undefined, letter: string): Powers {
  if (!value?.inLetters) return collected([[0, value ?? ZERO]]);
  return collected(value.inLetters.map(({ coefficient, powers }) => [powers[letter] ?? 0, coefficient]));
}

/** Null for a wave. */
export function formInLetter({ family, params }: Piece, letter: string): FormInLetter | null {
  const [a, b, c, h, k] = ['a', 'b', 'c', 'h', 'k'].map((key) => powersOf(params[key], letter));
  const none: Powers = new Map();
  switch (family) {
    case 'linear':
    case 'direct':
      return { a: none, b: k, c: b, overX: none };
    case 'quadratic-general':
      return { a, b, c, overX: none };
    case 'quadratic-vertex': {
      const ah = powersProduct(a, h);
      return { a, b: powersSum(none, -2, ah), c: powersSum(k, 1, powersProduct(ah, h)), overX: none };
    }
    case 'inverse':
      return { a: none, b: none, c: none, overX: k };
    default:
      return null;
  }
}

/** The one letter in the coefficients of some pieces, if their ranges have none. */
export function onlyLetter(pieces: Piece[]): string | null {
  const letters = coefficientLetters(pieces);
  const ends = pieces.flatMap(({ range }) =>
    [range?.from, range?.to].flatMap((end) => (end ? [end.at] : [])),
  );
  return letters.length === 1 && lettersIn(ends).length === 0 ? letters[0] : null;
}
