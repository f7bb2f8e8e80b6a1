import { expand } from './expand';
import { refuse } from './faults';
import { type Expression, parse, partsOf } from './parse';
import { LETTER } from './spelling';
import {
  added,
  coefficientOf,
  multiplied,
  opposite,
  powersOf,
  reciprocal,
  type Sum,
  symbolsIn,
} from './sums';

const LABELLED_NAME = new RegExp(`^(${LETTER})(?:_?[\\d₀-₉]|_\\(\\d\\)|[\\u4e00-\\u9fa5]{1,2}|\\([xt]\\))=`);

/** y₁ =, y甲 = and f(x) = all become y =. The graph numbers its functions itself. */
export function withPlainName(text: string): string {
  return text.replace(LABELLED_NAME, (_, name: string) => `${'fg'.includes(name) ? 'y' : name}=`);
}

export interface Equation {
  left: Expression;
  right: Expression;
  parts: Expression[];
  /** Every letter in it, from the left. */
  letters: string[];
}

/** An expression alone is the value of `name`. */
export function parseEquation(text: string, name: string): Equation {
  const sides = text.includes('=') ? text.split('=') : [name, text];
  if (sides.length > 2) refuse('twoEquals');
  if (sides.includes('')) refuse(sides[0] ? 'missingAfter' : 'missingBefore', '=');
  const [left, right] = sides.map(parse);
  const namesItself = partsOf(right).some((part) => part.kind === 'symbol' && part.name === name);
  if (namesItself && !text.includes('=')) refuse('notAnEntry');
  const parts = [...partsOf(left), ...partsOf(right)];
  const names = parts.flatMap((part) => (part.kind === 'symbol' && part.name !== 'π' ? [part.name] : []));
  return { left, right, parts, letters: [...new Set(names)] };
}

/** It has no meaning where a letter is 0, even if that letter then cancels, as in x²/x. */
export function dividesBy({ parts }: Equation, letter: string): boolean {
  return parts
    .flatMap((part) => {
      if (part.kind === '/') return partsOf(part.right);
      return part.kind === '^' && part.right.kind === 'negative' ? partsOf(part.left) : [];
    })
    .some((part) => part.kind === 'symbol' && part.name === letter);
}

/** The letter that an equation gives the value of: the variable itself for an upright line. */
export function subjectOf({ left, right, letters }: Equation, variable: string): string {
  const alone = [left, right].flatMap((side) =>
    side.kind === 'symbol' && side.name !== variable && side.name !== 'π' ? [side.name] : [],
  );
  if (left.kind === 'symbol' && alone[0] === left.name) return left.name;
  if (letters.includes('y')) return 'y';
  if (left.kind === 'symbol' && left.name === variable) return variable;
  const others = letters.filter((letter) => letter !== variable);
  return alone[0] ?? (others.length === 1 ? others[0] : variable);
}

/** Makes `name` the subject, as in 2x + 3y = 6 or xy = −12. */
export function solvedFor({ left, right }: Equation, name: string, variable: string): Sum {
  const variables = [name, variable];
  const sum = added(expand(left, variables), opposite(expand(right, variables)));
  const powers = powersOf(sum, name);
  const top = Math.max(...powers);
  const isLinear = powers.some((power) => power !== 0) && powers.every((power) => top - power <= 1);
  if (!isLinear || top > 1 || top < 0) refuse('notAFunction');
  const factor = coefficientOf(sum, name, top);
  const varies = name !== variable && symbolsIn(factor).includes(variable);
  if (varies && factor.length > 1) refuse('otherKind');
  const value = multiplied(opposite(coefficientOf(sum, name, top - 1)), reciprocal(factor));
  // xy = 0 and xy = x also hold all along the y-axis.
  if (varies && factor[0].powers[variable] > 0 && powersOf(value, variable).every((power) => power >= 0))
    refuse('notAFunction');
  return value;
}
