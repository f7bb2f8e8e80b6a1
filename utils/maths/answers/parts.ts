'worklet';

import { type ExactPoint, isWrittenAsDecimal } from '../exact/points';
import type { Real } from '../exact/real';
import { type Params, usesDecimals } from '../exact/values';
import { familyOf } from '../families';
import { algebraicAt } from '../families/algebraic';
import type { Algebraic, Family } from '../families/types';
import type { Wave } from '../families/waveValues';
import { curveOf } from '../graph/equations';
import type { Graph, Piece, Range } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import { type Quantity, quantityOf } from '../notation/numberText';
import { waveHeight, waveX } from './wavePoints';

/** A piece as it is now, ready to be worked with: it has either a `form` or a `wave`. */
export type Part = { family: Family; params: Params; range: Range | null; decimals: boolean } & (
  { form: Algebraic; wave?: undefined } | { form: null; wave: Wave }
);

export function partsOf(pieces: Piece[]): Part[] {
  const decimals = pieces.some(({ params }) => usesDecimals(params));
  return pieces.map((piece): Part => {
    const curve = curveOf(piece);
    const family = familyOf(curve);
    const form = family.algebraic(curve.params);
    return form
      ? { family, params: curve.params, range: piece.range, decimals, form }
      : { family, params: curve.params, range: piece.range, decimals, form, wave: family.wave as Wave };
  });
}

/** It is one piece, for every x. */
export function isUnrestricted(parts: { range: Range | null }[]): boolean {
  return parts.length === 1 && parts[0].range === null;
}

/** Whatever the range. Null at a pole. */
export function heightOf(part: Part, x: Real, decimals = false): Quantity | null {
  if (!part.form) return waveHeight(part.wave, part.params, x);
  const y = algebraicAt(part.form, x);
  return y === null ? null : quantityOf(y, decimals || part.decimals);
}

/** Null outside the ranges and at a pole. */
export function pointAbove(parts: Part[], x: Quantity): ExactPoint | null {
  const part = parts.find(({ range }) => isInRange(range, x.real));
  const y = part && heightOf(part, x.real, isWrittenAsDecimal(x));
  return y ? { x, y } : null;
}

export function pointAt(parts: Part[], x: Real, decimals = false): ExactPoint | null {
  const part = parts.find(({ range }) => isInRange(range, x));
  if (!part) return null;
  const written =
    part.wave && typeof x === 'number' ? waveX(part.params, x) : quantityOf(x, decimals || part.decimals);
  const y = heightOf(part, x, decimals);
  return y && { x: written, y };
}

export function pointOn(graph: Graph, owner: number, x: Real): ExactPoint | null {
  const one = graph.functions[owner];
  return one ? pointAt(partsOf(one.pieces), x) : null;
}
