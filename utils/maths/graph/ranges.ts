'worklet';

import { isWhole, order, type Real } from '../exact/real';
import { type Value, valueNumber, valueReal, valueText } from '../exact/values';
import type { Notation } from '../notation/notation';
import type { Piece, Range, RangeEnd } from './graph';

function passes(end: RangeEnd | null, x: Real, side: number): boolean {
  if (!end) return true;
  const sign = order(x, valueReal(end.at));
  return sign === side || (sign === 0 && end.closed);
}

export function isInRange(range: Range | null, x: Real): boolean {
  return !range || (passes(range.from, x, 1) && passes(range.to, x, -1) && (!range.wholeOnly || isWhole(x)));
}

export function pieceAt(pieces: Piece[], x: Real): Piece | undefined {
  return pieces.find(({ range }) => isInRange(range, x));
}

/** A range in doubles, for drawing. For whole numbers only, its first and its last. */
export function spanOf(range: Range | null): { from: number; to: number } {
  const from = range?.from ? valueNumber(range.from.at) : -Infinity;
  const to = range?.to ? valueNumber(range.to.at) : Infinity;
  if (!range?.wholeOnly) return { from, to };
  return {
    from: range.from?.closed ? Math.ceil(from) : Math.floor(from) + 1,
    to: range.to?.closed ? Math.floor(to) : Math.ceil(to) - 1,
  };
}

/** Its inequality, such as `0 < x ≤ 3`. Empty if it has no end. */
export function boundsText(
  { from, to }: Pick<Range, 'from' | 'to'>,
  x: string,
  write: (end: Value) => Notation,
): Notation {
  const below = to ? `${x} ${to.closed ? '≤' : '<'} ${write(to.at)}` : '';
  if (!from) return below;
  if (!to) return `${x} ${from.closed ? '≥' : '>'} ${write(from.at)}`;
  return `${write(from.at)} ${from.closed ? '≤' : '<'} ${below}`;
}

/** In x, with the letters' values put in. */
export function rangeText(range: Pick<Range, 'from' | 'to'>): Notation {
  return boundsText(range, 'x', valueText);
}
