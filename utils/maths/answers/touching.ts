import { ONE } from '../exact/ratio';
import { negated, over, plus, signOf } from '../exact/real';
import type { Piece } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import type { Sentence } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { type Cell, cellsOf, X_AXIS } from './cells';
import { commonPointLines } from './commonPoints';
import {
  discriminantIn,
  type FormInLetter,
  formulaOf,
  zerosOfPowers,
  formInLetter,
  onlyLetter,
  type Powers,
  powersAt,
  powersProduct,
  powersSum,
} from './inLetter';
import { joined, single, statementFor, type Stretch } from './stretches';
import { type FeatureWords, type Sharing, SHARINGS } from './words';

/** Two graphs meet where square·x² + linear·x + constant is 0, for a letter at which `nonZero` is not 0. */
type Equation = Record<'square' | 'linear' | 'constant' | 'delta' | 'nonZero', Powers>;

function equationOf(one: FormInLetter, other: FormInLetter): Equation | null {
  const [a, b, c, overX] = (['a', 'b', 'c', 'overX'] as const).map((key) =>
    powersSum(one[key], -1, other[key]),
  );
  const [square, linear, constant] = overX.size > 0 ? [b, c, overX] : [a, b, c];
  if (square.size === 0 || (overX.size > 0 && a.size > 0)) return null;
  const delta = discriminantIn({ a: square, b: linear, c: constant });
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
function touchingLines(first: Piece[], second: Piece[], words: FeatureWords): Sentence[] {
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

/** What their one letter does to the points that two graphs share. */
export function sharingLines(first: Piece[], second: Piece[], words: FeatureWords): Sentence[] {
  const touching = touchingLines(first, second, words);
  const isComplete = touching.length > 0 && [...first, ...second].every(({ range }) => !range);
  return isComplete ? touching : [...touching, ...commonPointLines(first, second, words)];
}
