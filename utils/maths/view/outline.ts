'worklet';

import type { FamilyId } from '../../../Types';
import type { Numbers } from '../exact/values';
import { familyOf } from '../families';
import { sample } from '../sample';
import type { Projection } from './camera';
import type { ScreenPoint } from './screen';
import { screenLines } from './screenLines';
import { visiblePixels } from './visiblePixels';

/** The drawn line stays this close to every point of `sample`, in device pixels. */
const TOLERANCE = 0.48;
/** With more periods than this in view, one is worked out and repeated. */
const MOST_PERIODS = 3;
/** A repeated period falls anywhere between the pixels, so it is sampled this much finer. */
const PERIOD_OVERSAMPLING = 8;

function linesBetween(
  curve: DrawnCurve,
  view: Projection,
  pixelRatio: number,
  from: number,
  to: number,
  density: number,
): ScreenPoint[] {
  const viewport = { xMin: from, xMax: to, yMin: view.yMin, yMax: view.yMax };
  const widthPx = Math.ceil((to - from) * view.xScale * pixelRatio * density - 1e-6);
  const picker = visiblePixels(view, TOLERANCE / pixelRatio);
  return screenLines(sample(curve, curve.values, viewport, widthPx, picker), view);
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
  let count = 0;
  for (let copy = 0; copy < copies; copy++) {
    const shift = copy * spacing;
    for (let i = 0; i < ends.length; i++) lines[count++] = { x: ends[i].x + shift, y: ends[i].y };
  }
  return lines;
}
