'worklet';

import { type ExactPoint, isWrittenAsDecimal } from '../exact/points';
import { ratio, ZERO } from '../exact/ratio';
import { order, signOf, toNumber } from '../exact/real';
import { valueQuantity } from '../exact/values';
import { hasPole } from '../families/algebraic';
import { vertexOf } from '../families/parabola';
import type { Algebraic } from '../families/types';
import type { RangeEnd } from '../graph/graph';
import { spanOf } from '../graph/ranges';
import { type Quantity, quantityOf } from '../notation/numberText';
import { isConstant } from './meetings';
import { heightOf, type Part } from './parts';
import { repeatsIn } from './wavePoints';

/** A place where a curve ends, turns or leaves for infinity. A `limit` has an infinite x or y. */
export interface Stop extends ExactPoint {
  kind: 'end' | 'vertex' | 'extreme' | 'limit';
  /** The point belongs to the graph. */
  reached: boolean;
}

/** An unbroken run of a part. Its stops go from the left, and its least and greatest height are among them. */
export interface Branch {
  part: Part;
  stops: Stop[];
  isFlat: boolean;
}

export function infinite(sign: number): Quantity {
  return { real: sign * Infinity, value: sign * Infinity, text: '', exact: true };
}

export function isBounded({ value }: Quantity): boolean {
  return Math.abs(value) < Infinity;
}

/** −1, 0 or 1, as for sorting. Either may be infinite. */
export function quantityOrder(a: Quantity, b: Quantity): number {
  if (isBounded(a) && isBounded(b)) return order(a.real, b.real);
  return a.value === b.value ? 0 : Math.sign(a.value - b.value);
}

function heightFarOut(form: Algebraic, side: number, decimals: boolean): Quantity {
  const sign = signOf(form.a) || signOf(form.b) * side;
  return sign === 0 ? quantityOf(form.c, decimals) : infinite(sign);
}

/** The stop at x, where a branch that lies to its `side` ends. */
function stopAt(part: Part, x: Quantity, kind: Stop['kind'], reached: boolean, side: number): Stop {
  const y = heightOf(part, x.real, isWrittenAsDecimal(x));
  if (y) return { x, y, kind, reached };
  const sign = part.form ? signOf(part.form.overX) : -signOf(part.params.A);
  return { x, y: infinite(sign * side), kind: 'limit', reached: false };
}

function wholeStop(part: Part, x: number, kind: Stop['kind']): Stop {
  return stopAt(part, quantityOf(ratio(x), false), kind, true, 0);
}

/** A wave that goes on for ever has none. */
function outerStops(part: Part, end: RangeEnd | null | undefined, x: number, side: number): Stop[] {
  if (!end) {
    const y = part.form && heightFarOut(part.form, side, part.decimals);
    return y ? [{ x: infinite(side), y, kind: 'limit', reached: false }] : [];
  }
  if (!part.range?.wholeOnly) return [stopAt(part, valueQuantity(end.at), 'end', end.closed, -side)];
  return [wholeStop(part, x === 0 && part.form && hasPole(part.form) ? -side : x, 'end')];
}

/** A wave at whole numbers has no pattern, so each is a stop, if they are this few. */
const MOST_WHOLE_STOPS = 32;

/** False if its least and greatest height may lie between its stops. */
export function hasAllStops({ wave, range }: Part): boolean {
  const { from, to } = spanOf(range);
  return !wave || !range?.wholeOnly || to - from <= MOST_WHOLE_STOPS;
}

/** Between the ends. A pole gives two stops, and a branch ends with the first of them. */
function innerStops(part: Part): Stop[] {
  const atPole = (x: Quantity): Stop[] => [-1, 1].map((side) => stopAt(part, x, 'limit', false, side));
  if (!part.form && part.range?.wholeOnly) {
    const { from, to } = spanOf(part.range);
    const length = hasAllStops(part) ? to - from : 0;
    return Array.from({ length }, (_, index) => wholeStop(part, from + index, 'extreme'));
  }
  if (!part.form) {
    const xs = repeatsIn(part.range, part.params, [part.wave.firstTurn], Math.PI);
    return xs.flatMap((x) => (part.wave.hasPoles ? atPole(x) : [stopAt(part, x, 'extreme', true, 0)]));
  }
  const wholeOnly = part.range?.wholeOnly;
  if (hasPole(part.form))
    return wholeOnly ? [-1, 1].map((x) => wholeStop(part, x, 'extreme')) : atPole(quantityOf(ZERO, false));
  if (signOf(part.form.a) === 0) return [];
  const { h } = vertexOf(part.form);
  const below = Math.floor(toNumber(h));
  if (wholeOnly && below !== toNumber(h)) return [below, below + 1].map((x) => wholeStop(part, x, 'extreme'));
  return [stopAt(part, quantityOf(h, part.decimals), 'vertex', true, 0)];
}

/** None if a letter has left the range empty. */
export function branchesOf(part: Part): Branch[] {
  const { from, to } = spanOf(part.range);
  const first = outerStops(part, part.range?.from, from, -1);
  const last = outerStops(part, part.range?.to, to, 1);
  const isFlat = part.form !== null && isConstant(part.form);
  const width = first.length > 0 && last.length > 0 ? quantityOrder(last[0].x, first[0].x) : 1;
  if (width <= 0)
    return width === 0 && first[0].reached && last[0].reached ? [{ part, stops: first, isFlat }] : [];
  const inner = innerStops(part).filter(
    ({ x }) =>
      first.every((end) => quantityOrder(end.x, x) < 0) && last.every((end) => quantityOrder(x, end.x) < 0),
  );
  const branches: Branch[] = [];
  for (const stop of first.concat(inner, last)) {
    const stops = branches.length > 0 ? branches[branches.length - 1].stops : null;
    if (stops && stops[stops.length - 1].x !== stop.x) stops.push(stop);
    else branches.push({ part, stops: [stop], isFlat });
  }
  return branches;
}

/** The greatest height (`side` 1) or the least (−1) that some branches reach or come close to. It may be infinite. */
export function boundOf(branches: Branch[], side: number): Quantity | null {
  let bound: Quantity | null = null;
  for (const { stops } of branches)
    for (const { y } of stops) if (!bound || quantityOrder(y, bound) === side) bound = y;
  return bound;
}
