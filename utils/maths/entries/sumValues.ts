import { ZERO } from '../exact/ratio';
import { absolute, isRational, toNumber } from '../exact/real';
import { type Surd, surd } from '../exact/surd';
import { isDecimal, LARGEST_VALUE, type Value } from '../exact/values';
import { expand, WAVE } from './expand';
import { refuse } from './faults';
import { parse } from './parse';
import { added, constant, type Monomial, multiplied, type Sum, symbol, symbolsIn } from './sums';

export function checkLimits(value: Surd): void {
  const parts = value.root ? [{ n: value.n, d: value.d }, value.root.times] : [value];
  if (parts.concat(value).some((part) => toNumber(absolute(part)) > LARGEST_VALUE)) refuse('tooLarge');
  if (value.root && value.root.of > LARGEST_VALUE) refuse('tooLarge');
  if (parts.some(({ d }) => d > LARGEST_VALUE)) refuse('tooFine');
}

function numberOf({ coefficient, decimal }: Monomial): Value {
  checkLimits(coefficient);
  const isFraction = isRational(coefficient) && coefficient.d > 1n && !decimal;
  return isFraction ? { ...coefficient, asFraction: true } : coefficient;
}

/** A sum without the variable, as a graph keeps it. One in letters is 0 until `withLetters` works it out. */
export function valueOf(sum: Sum, takesPi = false): Value {
  const symbols = symbolsIn(sum);
  if (symbols.length === 0) return sum.length === 0 ? ZERO : numberOf(sum[0]);
  if (symbols.includes(WAVE)) refuse('otherKind');
  const variable = symbols.find((name) => name === 'x' || name === 'y');
  if (variable) refuse('notACoefficient', variable);
  if (!symbols.includes('π'))
    return { ...ZERO, inLetters: sum.map((term) => ({ coefficient: numberOf(term), powers: term.powers })) };
  const [{ coefficient, powers }] = sum;
  if (!takesPi || sum.length > 1 || symbols.length > 1 || powers.π !== 1 || coefficient.root)
    refuse('misplacedPi');
  checkLimits(coefficient);
  return { ...coefficient, pi: true };
}

export function readNumber(text: string, takesPi: boolean): Value {
  return valueOf(expand(parse(text), []), takesPi);
}

/** The way back from `valueOf`. */
export function sumOf(value: Value): Sum {
  const { n, d, root, pi, inLetters } = value;
  if (inLetters)
    return added(
      inLetters.flatMap(({ coefficient, powers }) => sumOf(coefficient).map((term) => ({ ...term, powers }))),
    );
  const number = constant(root ? surd({ n, d }, root.times, root.of) : { n, d }, isDecimal(value));
  return pi ? multiplied(number, symbol('π')) : number;
}
