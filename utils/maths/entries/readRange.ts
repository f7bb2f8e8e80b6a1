import { ONE, ZERO } from '../exact/ratio';
import { order, signOf } from '../exact/real';
import { type Curve, valueReal } from '../exact/values';
import { familyOf } from '../families';
import type { Range, RangeEnd } from '../graph/graph';
import { refuse } from './faults';
import { LETTER, NUMBER_KINDS } from './spelling';
import { readNumber } from './sumValues';

/** Marks a part of an entry as a condition. */
export const CONDITION = /[<≤>≥≠为]/;

/** What print says of a letter, as in y = k/x (k < 0). It only guides the letter's first value. */
export interface LetterCondition {
  letter: string;
  range: Range;
}

const OPEN: Range = { from: null, to: null, wholeOnly: false };
const NUMBER_RANGES: Record<string, Range> = {
  [NUMBER_KINDS.whole]: { ...OPEN, wholeOnly: true },
  [NUMBER_KINDS.positive]: { from: { at: ONE, closed: true }, to: null, wholeOnly: true },
  [NUMBER_KINDS.natural]: { from: { at: ZERO, closed: true }, to: null, wholeOnly: true },
};
const BARE_LETTER = new RegExp(`^${LETTER}$`);

/** `side` is 1 for lower ends, and −1 for upper ones. */
function tighter(a: RangeEnd | null, b: RangeEnd | null, side: number): RangeEnd | null {
  if (!a || !b) return a ?? b;
  if (a.at.inLetters || b.at.inLetters) refuse('badRange');
  const sign = order(valueReal(a.at), valueReal(b.at));
  return sign === side || (sign === 0 && !a.closed) ? a : b;
}

function both(a: Range, b: Range): Range {
  return {
    from: tighter(a.from, b.from, 1),
    to: tighter(a.to, b.to, -1),
    wholeOnly: a.wholeOnly || b.wholeOnly,
  };
}

/** `0 < x ≤ 3`, `x ≥ 1` or `x为整数`, with the letter that it is about. */
function readCondition(text: string, variable: string, curve: Curve): LetterCondition {
  const [, letter, kind] = /^(.?)(为.*)$/.exec(text) ?? [];
  if (kind) return { letter: letter || variable, range: NUMBER_RANGES[kind] ?? refuse('badRange') };
  const items = text.split(/([<≤>≥≠])/);
  const gap = items.indexOf('');
  if (gap >= 0) refuse(gap > 0 ? 'missingAfter' : 'missingBefore', items[gap > 0 ? gap - 1 : 1]);
  const subject = items.includes(variable)
    ? items.indexOf(variable)
    : items.findIndex((item) => BARE_LETTER.test(item));
  if (subject < 0 || items.length > 5 || (items.length === 5 && subject !== 2)) refuse('badRange');

  let range = OPEN;
  for (const step of [-1, 1]) {
    const sign = items[subject + step];
    if (!sign) continue;
    if (items[subject + 2 * step].includes(variable)) refuse('badRange');
    const at = readNumber(items[subject + 2 * step], familyOf(curve).angular === true);
    // k ≠ 0 goes without saying, and so does x ≠ 0 for y = k/x.
    const isPole = curve.family === 'inverse' && signOf(at) === 0 && !at.inLetters;
    if (sign === '≠' && (isPole || items[subject] !== variable)) continue;
    const side = '<≤'.includes(sign) === step < 0 ? 'from' : 'to';
    if (sign === '≠' || range[side]) refuse('badRange');
    range = { ...range, [side]: { at, closed: '≤≥'.includes(sign) } };
  }
  return { letter: items[subject], range };
}

/** All the conditions that follow one piece. */
export function readConditions(
  texts: string[],
  variable: string,
  curve: Curve,
): { range: Range | null; onLetters: LetterCondition[] } {
  const conditions = texts
    // As in 1 ≤ x ≤ 20 的整数.
    .flatMap((text) => text.replace(/(\d)(?=[a-z]?为)/, '$1,').split(','))
    .map((text) => readCondition(text, variable, curve));
  const range = conditions
    .filter(({ letter }) => letter === variable)
    .reduce((all, condition) => both(all, condition.range), OPEN);
  return {
    range: range.from || range.to || range.wholeOnly ? range : null,
    onLetters: conditions.filter(({ letter }) => letter !== variable),
  };
}
