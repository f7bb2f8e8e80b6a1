import { ONE, ratio, ZERO } from '../exact/ratio';
import { order, over, plus, type Real, signOf, times } from '../exact/real';
import type { Value } from '../exact/values';
import type { Algebraic } from '../families/types';
import type { Piece } from '../graph/graph';
import { coefficientLetters, lettersIn } from '../graph/letters';
import type { Formula } from './cells';
import { zerosOfForm } from './meetings';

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

export function powersOf(value: Value | undefined, letter: string): Powers {
  if (!value?.inLetters) return collected([[0, value ?? ZERO]]);
  return collected(value.inLetters.map(({ coefficient, powers }) => [powers[letter] ?? 0, coefficient]));
}

/** As a formula in the letter. Null if it is more than a quadratic over the letter. */
export function formulaOf(powers: Powers): Formula[] | null {
  if ([...powers.keys()].some((power) => power < -1 || power > 2)) return null;
  const [a, b, c, overX] = [2, 1, 0, -1].map((power) => powers.get(power) ?? ZERO);
  return [{ form: { a, b, c, overX }, range: null, decimals: false }];
}

/** The values that make it 0, if taking out a power of the letter leaves a quadratic at most. */
export function zerosOfPowers(powers: Powers): Real[] | null {
  const lowest = Math.min(...powers.keys());
  const rest = formulaOf(new Map([...powers].map(([power, own]) => [power - lowest, own])));
  return rest && [...zerosOfForm(rest[0].form), ...(lowest > 0 ? [ZERO] : [])].sort(order);
}

type Quadratic = Omit<FormInLetter, 'overX'>;

export function quadraticAt({ a, b, c }: Quadratic, x: Powers): Powers {
  return powersSum(c, 1, powersProduct(x, powersSum(b, 1, powersProduct(a, x))));
}

export function slopeAt({ a, b }: Quadratic, x: Powers): Powers {
  return powersSum(b, 2, powersProduct(a, x));
}

export function discriminantIn({ a, b, c }: Quadratic): Powers {
  return powersSum(powersProduct(b, b), -4, powersProduct(a, c));
}

/** Its x and y. Null unless x² has a single term, which can be divided by, and all is exact. */
export function vertexIn(form: Quadratic): Powers[] | null {
  if (form.a.size !== 1) return null;
  const [[power, leading]] = form.a;
  const x = powersProduct(form.b, new Map([[0 - power, over(ratio(-1, 2), leading)]]));
  const vertex = [x, quadraticAt(form, x)];
  return vertex.some((own) => [...own.values()].some((real) => typeof real === 'number')) ? null : vertex;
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
