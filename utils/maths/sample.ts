'worklet';

import type { FunctionPreset, Viewport } from '../../Types';
import { familyOf } from './families';
import type { Shape } from './families/types';
import type { Numbers } from './exact/params';

/** `[x0, y0, x1, y1, …]` in graph units, from left to right. */
export type Segment = number[];

/** A branch is trimmed this many viewport heights above and below the view's centre. */
const CLIP_BAND = 10;

/** The two ends, and between them the point of every pixel, every crest and trough, and the vertex. */
function sampleBetween(
  shape: Shape,
  from: number,
  to: number,
  xMin: number,
  pixel: number,
  segment: Segment,
): Segment {
  const { at, turns } = shape;
  const spacing = turns ? turns.spacing : Infinity;
  let turn = turns
    ? turns.first + Math.ceil((from - turns.first) / spacing) * spacing
    : (shape.vertexX ?? Infinity);
  if (turn <= from) turn += spacing;

  segment[0] = from;
  segment[1] = at(from);
  let length = 2;
  let index = Math.floor((from - xMin) / pixel) + 1;
  let x = xMin + index * pixel;
  if (x <= from) x = xMin + ++index * pixel;
  for (;;) {
    const stop = turn < to ? turn : to;
    while (x < stop) {
      segment[length++] = x;
      segment[length++] = at(x);
      x = xMin + ++index * pixel;
    }
    segment[length++] = stop;
    segment[length++] = at(stop);
    if (stop === to) break;
    if (x === stop) x = xMin + ++index * pixel;
    turn += spacing;
  }
  if (segment.length !== length) segment.length = length;
  return segment;
}

/**
 * The curve as one segment for each branch, with one point for each of `widthPx` device pixels.
 * An earlier result given as `spent` is written over, which Hermes does three times as fast as filling a new list.
 */
export function sample(
  preset: Pick<FunctionPreset, 'family'>,
  params: Numbers,
  viewport: Viewport,
  widthPx: number,
  spent: Segment[] = [],
): Segment[] {
  const { xMin, xMax, yMin, yMax } = viewport;
  if (!(widthPx > 0 && xMax > xMin)) return [];
  const shape = familyOf(preset).shape(params);
  const pixel = (xMax - xMin) / widthPx;
  if (!shape.branches) return [sampleBetween(shape, xMin, xMax, xMin, pixel, spent[0] ?? [])];

  const low = (yMin + yMax) / 2 - CLIP_BAND * (yMax - yMin);
  const high = (yMin + yMax) / 2 + CLIP_BAND * (yMax - yMin);
  const ends = shape.branches(xMin, xMax, low, high);
  let count = 0;
  for (let i = 0; i < ends.length; i += 2) {
    const from = ends[i] > xMin ? ends[i] : xMin;
    const to = ends[i + 1] < xMax ? ends[i + 1] : xMax;
    if (from >= to) continue;
    const segment = sampleBetween(shape, from, to, xMin, pixel, spent[count] ?? []);
    // Beside a pole, rounding can carry a computed end just past the band.
    const last = segment.length - 1;
    segment[1] = segment[1] < low ? low : segment[1] > high ? high : segment[1];
    segment[last] = segment[last] < low ? low : segment[last] > high ? high : segment[last];
    spent[count++] = segment;
  }
  spent.length = count;
  return spent;
}
