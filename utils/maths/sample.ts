'worklet';

import type { FunctionPreset, Viewport } from '../../Types';
import { clamp } from './clamp';
import type { Numbers } from './exact/values';
import { familyOf } from './families';
import type { Shape } from './families/types';

/** `[x0, y0, x1, y1, …]` in graph units, from left to right. */
export type Segment = number[];

/** The device pixels of a view: pixel n is at xMin + n·width. */
export interface Pixels {
  xMin: number;
  width: number;
}

/**
 * Adds to a segment the points of the pixels strictly between two x, between which the curve only rises or only
 * falls. The drawing gives one that leaves out those that would change nothing on the screen.
 */
export type PixelPicker = (
  segment: Segment,
  at: Shape['at'],
  from: number,
  to: number,
  pixels: Pixels,
) => void;

/** A branch is trimmed this many viewport heights above and below the view's centre. */
const CLIP_BAND = 10;

function everyPixel(
  segment: Segment,
  at: Shape['at'],
  from: number,
  to: number,
  { xMin, width }: Pixels,
): void {
  for (let index = Math.floor((from - xMin) / width); xMin + index * width < to; index++) {
    const x = xMin + index * width;
    if (x > from) segment.push(x, at(x));
  }
}

/** The two ends, and between them the pixels' points, every crest and trough, and the vertex. */
function sampleBetween(shape: Shape, from: number, to: number, pixels: Pixels, pick: PixelPicker): Segment {
  const { at, turns } = shape;
  const spacing = turns ? turns.spacing : Infinity;
  let turn = turns
    ? turns.first + Math.ceil((from - turns.first) / spacing) * spacing
    : (shape.vertexX ?? Infinity);
  if (turn <= from) turn += spacing;

  const segment = [from, at(from)];
  for (let start = from; start < to; turn += spacing) {
    const stop = turn < to ? turn : to;
    pick(segment, at, start, stop, pixels);
    segment.push(stop, at(stop));
    start = stop;
  }
  return segment;
}

/** The curve as one segment for each branch, with one point for each of `widthPx` device pixels. */
export function sample(
  preset: Pick<FunctionPreset, 'family'>,
  params: Numbers,
  viewport: Viewport,
  widthPx: number,
  picker?: PixelPicker,
): Segment[] {
  const { xMin, xMax, yMin, yMax } = viewport;
  if (!(widthPx > 0 && xMax > xMin)) return [];
  const shape = familyOf(preset).shape(params);
  const pixels = { xMin, width: (xMax - xMin) / widthPx };
  const pick = picker ?? everyPixel;
  if (!shape.branches) return [sampleBetween(shape, xMin, xMax, pixels, pick)];

  const low = (yMin + yMax) / 2 - CLIP_BAND * (yMax - yMin);
  const high = (yMin + yMax) / 2 + CLIP_BAND * (yMax - yMin);
  const ends = shape.branches(xMin, xMax, low, high);
  const segments: Segment[] = [];
  for (let i = 0; i < ends.length; i += 2) {
    const from = Math.max(ends[i], xMin);
    const to = Math.min(ends[i + 1], xMax);
    if (!(from < to)) continue;
    const segment = sampleBetween(shape, from, to, pixels, pick);
    // Beside a pole, rounding can carry a computed end just past the band.
    segment[1] = clamp(segment[1], low, high);
    segment[segment.length - 1] = clamp(segment[segment.length - 1], low, high);
    segments.push(segment);
  }
  return segments;
}
