import { ONE, ZERO } from '../exact/ratio';
import { negated, order, over, plus, type Real, signOf } from '../exact/real';
import type { Piece } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import type { Sentence } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { type Cell, cellsOf, type Formula, X_AXIS } from './cells';
import {
  type FormInLetter,
  formInLetter,
  onlyLetter,
  type Powers,
  powersAt,
  powersProduct,
  powersSum,
} from './inLetter';
import { zerosOfForm } from './meetings';
import { joined, single, statementFor, type Stretch } from './stretches';
import { type FeatureWords, type Sharing, SHARINGS } from './words';

/** As a formula in the letter. Null if it is more than a quadratic over the letter. */
function formulaOf(powers: Powers): Formula[] | null {
  if ([...powers.keys()].some((power) => power < -1 || power > 2)) return null;
  const [a, b, c, overX] = [2, 1, 0, -1].map((power) => powers.get(power) ?? ZERO);
  return [{ form: { a, b, c, overX }, range: null, decimals: false }];
}

/** The values that make it 0, if taking out a power of the letter leaves a quadratic at most. */
function zerosOfPowers(powers: Powers): Real[] | null {
  const lowest = Math.min(...powers.keys());
  const rest = formulaOf(new Map([...powers].map(([power, own]) => [power - lowest, own])));
  return rest && [...zerosOfForm(rest[0].form), ...(lowest > 0 ? [ZERO] : [])].sort(order);
}

/** Two graphs meet where square·x² + linear·x + constant is 0, for a letter at which `nonZero` is not 0. */
type Equation = Record<'square' | 'linear' | 'constant' | 'delta' | 'nonZero', Powers>;

function equationOf(one: FormInLetter, other: FormInLetter): Equation | null {
  const [a, b, c, overX] = (['a', 'b', 'c', 'overX'] as const).map((key) =>
    powersSum(one[key], -1, other[key]),
  );
  const [square, linear, constant] = overX.size > 0 ? [b, c, overX] : [a, b, c];
  if (square.size === 0 || (overX.size > 0 && a.size > 0)) return null;
  const delta = powersSum(powersProduct(linear, linear), -4, powersProduct(square, constant));
  const divides = [one, other].some((form) => Object.values(form).some((own) => Math.min(...own.keys()) < 0));
  const divisor: Powers = new Map([[divides ? 1 : 0, ONE]]);
  return {
    square,
    linear,
    constant,
    delta,
    nonZero: overX.size > 0 ? powersProduct(divisor, overX) : divisor,
  };
}

function touchingValues({ square, linear, delta, nonZero }: Equation, pieces: Piece[]): Stretch[] {
  const divides = Math.min(...square.keys(), ...linear.keys(), ...nonZero.keys()) < 0;
  return (delta.size > 0 ? (zerosOfPowers(delta) ?? []) : [])
    .filter((value) => {
      if ((divides && signOf(value) === 0) || signOf(powersAt(nonZero, value)) === 0) return false;
      const leading = powersAt(square, value);
      if (signOf(leading) === 0) return false;
      const x = negated(over(powersAt(linear, value), plus(leading, leading)));
      return pieces.every(({ range }) => isInRange(range, x));
    })
    .map((value) => single(quantityOf(value, false)));
}

function sharingIn(cell: Cell): Sharing | null {
  const [delta, square, constant, nonZero] = [1, 2, 3, 4].map((index) => cell.signOf(index, 0));
  if (!nonZero || delta === null || square === null) return null;
  if (square !== 0) return delta === 0 ? 'touching' : delta > 0 ? 'two' : 'none';
  return delta > 0 ? 'one' : constant ? 'none' : null;
}

/**
 * The values of their one letter at which two graphs touch, and if they have no ranges, how many points they share
 * at the others. Nothing unless they meet where a quadratic in x is 0, and its Δ leads to a quadratic at most.
 */
export function touchingLines(first: Piece[], second: Piece[], words: FeatureWords): Sentence[] {
  const pieces = [...first, ...second];
  const letter = pieces.length === 2 ? onlyLetter(pieces) : null;
  const [one, other] = pieces.map((piece) => (letter ? formInLetter(piece, letter) : null));
  const equation = one && other && equationOf(one, other);
  if (!letter || !equation) return [];
  const stated = (sharing: Sharing, where: Stretch[]): Sentence[] =>
    where.length > 0 ? [statementFor(words.sharing[sharing], where, letter, words)] : [];
  const formulas = [equation.delta, equation.square, equation.constant, equation.nonZero].map(formulaOf);
  if (pieces.some(({ range }) => range) || !formulas.every((formula) => formula !== null))
    return stated('touching', touchingValues(equation, pieces));
  const cells = cellsOf([X_AXIS, ...formulas]);
  return SHARINGS.flatMap((sharing) =>
    stated(sharing, joined(cells.filter((cell) => sharingIn(cell) === sharing))),
  );
}
