'worklet';

import type { FamilyId } from '../../../Types';
import type { Numbers } from '../exact/values';
import { familyOf } from '../families';
import { type PixelPicker, sample } from '../sample';
import type { Projection } from './camera';
import type { ScreenPoint } from './screen';
import { OVERDRAW, thin } from './thin';

/** The drawn line stays this close to every point of `sample`, in device pixels. */
const TOLERANCE = 0.48;
/** The part of it that is spent on leaving pixels out. Joining the rest into long lines takes the remainder. */
const PICKING_SHARE = 0.25;
/** With more periods than this in view, one is worked out and repeated. */
const MOST_PERIODS = 3;
/** A repeated period falls anywhere between the pixels, so it is sampled this much finer. */
const PERIOD_OVERSAMPLING = 8;

/** Halves a stretch until its chord passes through the point of its middle pixel, or it is off the screen. */
function visiblePixels({ xScale, yScale, yMin, yMax }: Projection, tolerance: number): PixelPicker {
  const highest = yMax + OVERDRAW / yScale;
  const lowest = yMin - OVERDRAW / yScale;
  const { round } = Math;
  return (segment, at, from, to, { xMin, width }) => {
    const ahead = [to, at(to)];
    let top = 0;
    let x0 = from;
    let { length } = segment;
    let y0 = segment[length - 1];
    for (;;) {
      const x1 = ahead[top];
      const y1 = ahead[top + 1];
      const x = xMin + round(((x0 + x1) / 2 - xMin) / width) * width;
      if (x > x0 && x < x1 && !(y0 > highest && y1 > highest) && !(y0 < lowest && y1 < lowest)) {
        const y = at(x);
        const run = (x1 - x0) * xScale;
        const rise = (y1 - y0) * yScale;
        const miss = (y - y0) * yScale * run - (x - x0) * xScale * rise;
        // The middle of a whole stretch proves nothing: a wave crosses its chord there.
        if ((x0 === from && top === 0) || miss * miss > tolerance * tolerance * (run * run + rise * rise)) {
          top += 2;
          ahead[top] = x;
          ahead[top + 1] = y;
          continue;
        }
      }
      if (top === 0) return;
      segment[length++] = x1;
      segment[length++] = y1;
      x0 = x1;
      y0 = y1;
      top -= 2;
    }
  };
}

function linesBetween(
  curve: DrawnCurve,
  view: Projection,
  pixelRatio: number,
  from: number,
  to: number,
  density: number,
): ScreenPoint[] {
  const tolerance = TOLERANCE / pixelRatio;
  const viewport = { xMin: from, xMax: to, yMin: view.yMin, yMax: view.yMax };
  const widthPx = Math.ceil((to - from) * view.xScale * pixelRatio * density - 1e-6);
  const segments = sample(
    curve,
    curve.values,
    viewport,
    widthPx,
    visiblePixels(view, tolerance * PICKING_SHARE),
  );
  return thin(segments, view, tolerance * (1 - PICKING_SHARE));
}

/** Pairs of line ends on the screen, to be drawn `copies` times, each `spacing` points to the right of the last. */
export interface Outline {
  ends: ScreenPoint[];
  copies: number;
  spacing: number;
}

/** A curve in floating point. While it eases, its values trail the graph's. */
export interface DrawnCurve {
  family: FamilyId;
  values: Numbers;
}

/** The visible part of a curve between two x. */
export function outlineOf(
  curve: DrawnCurve,
  view: Projection,
  pixelRatio: number,
  from = -Infinity,
  to = Infinity,
): Outline {
  const { xMin, xMax } = view;
  const { turns, poles } = familyOf(curve).shape(curve.values);
  const period = turns ? 2 * turns.spacing : poles ? poles.spacing : Infinity;
  if (from > xMin || to < xMax || xMax - xMin <= MOST_PERIODS * period) {
    const ends = linesBetween(curve, view, pixelRatio, Math.max(from, xMin), Math.min(to, xMax), 1);
    return { ends, copies: 1, spacing: 0 };
  }
  const first = (turns ?? poles)?.first ?? 0;
  const start = first + Math.floor((xMin - first) / period) * period;
  return {
    ends: linesBetween(curve, view, pixelRatio, start, start + period, PERIOD_OVERSAMPLING),
    copies: Math.ceil((xMax - start) / period),
    spacing: period * view.xScale,
  };
}

/** Every line of every copy. */
export function allLines({ ends, copies, spacing }: Outline): ScreenPoint[] {
  if (copies === 1) return ends;
  const lines: ScreenPoint[] = [];
  for (let copy = 0; copy < copies; copy++) {
    const shift = copy * spacing;
    for (let i = 0; i < ends.length; i++) lines.push({ x: ends[i].x + shift, y: ends[i].y });
  }
  return lines;
}
