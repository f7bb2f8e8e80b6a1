import { ONE, ZERO } from '../exact/ratio';
import { negated, order, over, plus, type Real, signOf } from '../exact/real';
import type { Piece } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import type { Sentence } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { cellsOf, type Formula, X_AXIS } from './cells';
import { formInLetter, onlyLetter, type Powers, powersAt, powersProduct, powersSum } from './inLetter';
import { zerosOfForm } from './meetings';
import { joined, single, statementFor, type Stretch } from './stretches';
import type { FeatureWords } from './words';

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

/**
 * The values of their one letter at which two graphs touch, and if they have no ranges, share two points or none.
 * Nothing unless they meet where a quadratic in x is 0, and its Δ leads to a quadratic at most.
 */
export function touchingLines(first: Piece[], second: Piece[], words: FeatureWords): Sentence[] {
  const pieces = [...first, ...second];
  const letter = pieces.length === 2 ? onlyLetter(pieces) : null;
  const [one, other] = pieces.map((piece) => (letter ? formInLetter(piece, letter) : null));
  if (!letter || !one || !other) return [];
  const [a, b, c, overX] = (['a', 'b', 'c', 'overX'] as const).map((key) =>
    powersSum(one[key], -1, other[key]),
  );
  const [square, linear, constant] = overX.size > 0 ? [b, c, overX] : [a, b, c];
  if (square.size === 0 || (overX.size > 0 && a.size > 0)) return [];
  const delta = powersSum(powersProduct(linear, linear), -4, powersProduct(square, constant));
  const dividesByLetter = [one, other].some((form) =>
    Object.values(form).some((own) => Math.min(...own.keys()) < 0),
  );
  // With one of these at 0, the equation is no quadratic, or has a root at the pole, or there is no graph.
  const needed = [
    square,
    ...(overX.size > 0 ? [overX] : []),
    ...(dividesByLetter ? [new Map([[1, ONE]])] : []),
  ];

  const touches = (delta.size > 0 ? (zerosOfPowers(delta) ?? []) : []).filter((value) => {
    if ((dividesByLetter && signOf(value) === 0) || needed.some((own) => signOf(powersAt(own, value)) === 0))
      return false;
    const leading = powersAt(square, value);
    const x = negated(over(powersAt(linear, value), plus(leading, leading)));
    return pieces.every(({ range }) => isInRange(range, x));
  });
  const found: Stretch[][] = [[], touches.map((value) => single(quantityOf(value, false))), []];

  const formulas = [delta, ...needed].map(formulaOf).filter((formula) => formula !== null);
  if (formulas.length > needed.length && pieces.every(({ range }) => !range)) {
    const cells = cellsOf([X_AXIS, ...formulas]).filter((cell) =>
      needed.every((_, index) => cell.signOf(index + 2, 0)),
    );
    [-1, 0, 1].forEach(
      (sign) => (found[sign + 1] = joined(cells.filter((cell) => cell.signOf(1, 0) === sign))),
    );
  }
  return [1, 2, 0].flatMap((count) =>
    found[count].length > 0 ? [statementFor(words.sharedPoints[count], found[count], letter, words)] : [],
  );
}
