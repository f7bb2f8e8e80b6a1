import { type Ratio, reduced } from '../exact/ratio';
import { checkBrackets } from './brackets';
import { refuse } from './faults';
import { LETTER } from './spelling';

export type WaveName = 'sin' | 'cos' | 'tan';

export type Expression =
  | { kind: 'number'; value: Ratio; decimal: boolean }
  /** A letter, or π. */
  | { kind: 'symbol'; name: string }
  | { kind: 'negative' | '√' | WaveName; of: Expression }
  | { kind: '+' | '×' | '/' | '^'; left: Expression; right: Expression };

const TOKEN = /sin|cos|tan|[\d.]+%?|[^]/gu;
const NUMBER = /^[\d.]/;
const SYMBOL = new RegExp(`^(${LETTER}|π)$`);
const WAVE = /^(sin|cos|tan)$/;
const SIGN = /^[+−×/^²()]$/;
const OTHER_FUNCTIONS = /log|ln|lg|exp|cot|arc|(sin|cos|tan)[²^]/;
const TWO: Expression = { kind: 'number', value: { n: 2n, d: 1n }, decimal: false };

function numberOf(token: string): Expression {
  const [, whole, places = '', percent] =
    /^(?=\.?\d)(\d*)(?:\.(\d*))?(%?)$/.exec(token) ?? refuse('badNumber', token);
  const scale = BigInt('1'.padEnd(1 + places.length + 2 * percent.length, '0'));
  return { kind: 'number', value: reduced(BigInt(whole + places), scale), decimal: scale > 1n };
}

const isOperand = (token = ''): boolean =>
  NUMBER.test(token) || SYMBOL.test(token) || WAVE.test(token) || token === '(' || token === '√';

/** Reads respelled text as print means it: 3/4x is (3/4)x, √3x is (√3)x, and sin 2x is sin(2x). */
export function parse(text: string): Expression {
  if (/\||abs/.test(text)) refuse('absoluteValue');
  if (OTHER_FUNCTIONS.test(text)) refuse('otherKind');
  if (text.includes(' '))
    refuse(/ \d+\//.test(text) ? 'mixedNumber' : 'badNumber', /[\d.]+ [\d.]+/.exec(text)?.[0]);
  const tokens: string[] = text.match(TOKEN) ?? refuse('empty');
  const stray = tokens.find((token) => !isOperand(token) && !SIGN.test(token));
  if (stray) refuse(/[₀-₉_]/.test(stray) ? 'subscript' : 'unknownCharacter', stray);
  // The keypad has no subscripts, so k₁ comes as k1.
  if (/k[12]/.test(text)) refuse('subscript');
  checkBrackets(text);
  let at = 0;

  function take(token: string): boolean {
    if (tokens[at] !== token) return false;
    at++;
    return true;
  }

  function signed(read: () => Expression): Expression {
    if (take('−')) return { kind: 'negative', of: read() };
    take('+');
    return read();
  }

  function operand(): Expression {
    if (!isOperand(tokens[at]))
      return at > 0 ? refuse('missingAfter', tokens[at - 1]) : refuse('missingBefore', tokens[0]);
    const token = tokens[at++];
    if (NUMBER.test(token)) return numberOf(token);
    if (SYMBOL.test(token)) return { kind: 'symbol', name: token };
    if (token === '√') return { kind: '√', of: signed(operand) };
    if (token !== '(') return { kind: token as WaveName, of: tokens[at] === '(' ? operand() : product() };
    const inside = sum();
    at++;
    return inside;
  }

  function power(): Expression {
    let left = operand();
    while (take('²')) left = { kind: '^', left, right: TWO };
    return take('^') ? { kind: '^', left, right: signed(power) } : left;
  }

  function product(): Expression {
    let left = signed(power);
    for (;;) {
      if (take('×')) left = { kind: '×', left, right: signed(power) };
      else if (take('/')) left = { kind: '/', left, right: signed(power) };
      else if (!isOperand(tokens[at])) return left;
      // x2 is most often a square that lost its place in pasting, and a guess could be wrong unseen.
      else if (NUMBER.test(tokens[at])) refuse('numberAfter', tokens[at - 1]);
      else left = { kind: '×', left, right: power() };
    }
  }

  function sum(): Expression {
    let left = product();
    for (;;) {
      if (take('+')) left = { kind: '+', left, right: product() };
      else if (take('−')) left = { kind: '+', left, right: { kind: 'negative', of: product() } };
      else return left;
    }
  }

  return sum();
}

/** The expression and all that is inside it, outermost first. */
export function partsOf(expression: Expression): Expression[] {
  if ('of' in expression) return [expression, ...partsOf(expression.of)];
  return 'left' in expression
    ? [expression, ...partsOf(expression.left), ...partsOf(expression.right)]
    : [expression];
}
