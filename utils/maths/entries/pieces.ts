import { order, type Real } from '../exact/real';
import { valueReal } from '../exact/values';
import { familyOf } from '../families';
import { algebraicAt } from '../families/algebraic';
import type { Piece, Range } from '../graph/graph';
import { spanOf } from '../graph/ranges';
import { refuse } from './faults';

function isEmpty(range: Range | null): boolean {
  if (!range?.from || !range.to) return false;
  if (range.wholeOnly) return spanOf(range).from > spanOf(range).to;
  const sign = order(valueReal(range.from.at), valueReal(range.to.at));
  return sign > 0 || (sign === 0 && !(range.from.closed && range.to.closed));
}

function heightAt(piece: Piece, x: Real): Real | null {
  const form = familyOf(piece).algebraic(piece.params);
  return form && algebraicAt(form, x);
}

/** Print often gives a shared end to both pieces. That is no overlap where they agree, and the first keeps it. */
function after(before: Piece, piece: Piece): Piece {
  const end = before.range?.to;
  const { range } = piece;
  if (!end || !range?.from) return refuse('piecesOverlap');
  const x = valueReal(end.at);
  const sign = order(x, valueReal(range.from.at));
  if (sign < 0 || (sign === 0 && !(end.closed && range.from.closed))) return piece;
  const [left, right] = [heightAt(before, x), heightAt(piece, x)];
  if (sign > 0 || left === null || right === null || order(left, right) !== 0) refuse('piecesOverlap');
  return { ...piece, range: { ...range, from: { at: range.from.at, closed: false } } };
}

/** From left to right. Their letters must have values. */
export function orderedPieces(pieces: Piece[]): Piece[] {
  const start = ({ range }: Piece): number => Math.max(spanOf(range).from, -Number.MAX_SAFE_INTEGER);
  const sorted = [...pieces].sort((a, b) => start(a) - start(b));
  if (sorted.some(({ range }) => isEmpty(range))) refuse('emptyRange');
  const ordered = sorted.map((piece, index) => (index === 0 ? piece : after(sorted[index - 1], piece)));
  return ordered.some(({ range }) => isEmpty(range)) ? refuse('piecesOverlap') : ordered;
}
