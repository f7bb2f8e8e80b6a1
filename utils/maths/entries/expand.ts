import { ZERO } from '../exact/ratio';
import { isWhole, signOf, squareRoot, toNumber } from '../exact/real';
import { refuse } from './faults';
import type { Expression } from './parse';
import { added, constant, exactly, multiplied, opposite, raised, type Sum, symbol, symbolsIn } from './sums';

/** Stands for a sine, cosine or tangent with all that is inside it. */
export const WAVE = '~';
const HIGHEST_POWER = 12;

/** Multiplies out. `variables` are the letters that are no coefficients. */
export function expand(expression: Expression, variables: string[]): Sum {
  const varies = (sum: Sum): boolean =>
    symbolsIn(sum).some((name) => name === WAVE || variables.includes(name));

  function power(base: Sum, exponent: number): Sum {
    const tooHigh = Math.abs(exponent) > HIGHEST_POWER;
    if (varies(base) && (tooHigh || (exponent < 0 && base.length > 1))) refuse('otherKind');
    if (tooHigh) refuse('tooInvolved');
    const result = raised(base, exponent);
    // Powers of powers multiply.
    if (result.some(({ powers }) => Object.values(powers).some((one) => Math.abs(one) > HIGHEST_POWER)))
      refuse(varies(base) ? 'otherKind' : 'tooInvolved');
    return result;
  }

  function root(radicand: Sum): Sum {
    if (symbolsIn(radicand).length > 0) refuse(varies(radicand) ? 'otherKind' : 'letterInRoot');
    const square = radicand[0]?.coefficient ?? ZERO;
    if (signOf(square) < 0) refuse('negativeRoot');
    return constant(exactly(squareRoot(square)), radicand[0]?.decimal);
  }

  function wholeNumber(sum: Sum): number {
    const value = sum[0]?.coefficient ?? ZERO;
    return symbolsIn(sum).length === 0 && isWhole(value) ? toNumber(value) : refuse('otherKind');
  }

  function sumOf(part: Expression): Sum {
    switch (part.kind) {
      case 'number':
        return constant(exactly(part.value), part.decimal);
      case 'symbol':
        return symbol(part.name);
      case 'negative':
        return opposite(sumOf(part.of));
      case '√':
        return root(sumOf(part.of));
      case '+':
        return added(sumOf(part.left), sumOf(part.right));
      case '×':
        return multiplied(sumOf(part.left), sumOf(part.right));
      case '/':
        return multiplied(sumOf(part.left), power(sumOf(part.right), -1));
      case '^':
        return power(sumOf(part.left), wholeNumber(sumOf(part.right)));
      default:
        return symbol(WAVE);
    }
  }

  return sumOf(expression);
}
