'worklet';

import type { FunctionPreset } from '../../../Types';
import { type Projection, screenX } from '../view/camera';
import { familyOf } from '../families';
import type { Shape } from '../families/types';
import type { Numbers } from '../exact/params';
import { sample, type Segment } from '../sample';
import { clamp } from '../clamp';
import { OVERDRAW, thin } from '../view/thin';
import type { ScreenPoint } from '../view/screen';
import { stroke } from './lettering';
import type { Stroke } from './types';

export type CurveStyle = 'curve' | 'second' | 'ghost';

/** The drawn line stays this close to every sample, in device pixels. */
const TOLERANCE = 0.48;
export const FINGER_WIDTH = 44;
/** Closer together than this, asymptotes have faded away, and dashes would only be noise. */
export const CROWDED = 18;
export const CURVE_WIDTHS: Record<CurveStyle, number> = { curve: 2.8, second: 2.4, ghost: 1.5 };
const THIN = 1.5;
const THINNEST = 0.4;
/** A line of fewer device pixels than this is drawn as one. */
const HAIRLINE_LIMIT = 2;
const DASH = 9;
const DASH_GAP = 6;

/** The distance in points between neighbouring branches, or from a crest to a trough. */
export function crowding(shape: Shape, view: Projection): number {
  return ((shape.poles ?? shape.turns)?.spacing ?? Infinity) * view.xScale;
}

/** Cuts line pairs into dashes that run on across the joins. */
export function dashed(ends: ScreenPoint[]): ScreenPoint[] {
  const dashes: ScreenPoint[] = [];
  let phase = 0;
  for (let i = 0; i < ends.length; i += 2) {
    const { x, y } = ends[i];
    const dx = ends[i + 1].x - x;
    const dy = ends[i + 1].y - y;
    const length = Math.sqrt(dx * dx + dy * dy);
    for (let start = -phase; start < length; start += DASH + DASH_GAP) {
      const from = Math.max(start, 0) / length;
      const to = Math.min(start + DASH, length) / length;
      if (to > from) dashes.push({ x: x + dx * from, y: y + dy * from }, { x: x + dx * to, y: y + dy * to });
    }
    phase = (phase + length) % (DASH + DASH_GAP);
  }
  return dashes;
}

/** One curve's lists, which each frame writes over. */
export interface CurveBuffers {
  segments: Segment[];
  ends: ScreenPoint[];
}

export function curveStroke(
  preset: FunctionPreset,
  values: Numbers,
  curveStyle: CurveStyle,
  view: Projection,
  pixelRatio: number,
  buffers: CurveBuffers = { segments: [], ends: [] },
): Stroke {
  buffers.segments = sample(preset, values, view, Math.round(view.width * pixelRatio), buffers.segments);
  const ends = thin(buffers.segments, view, TOLERANCE / pixelRatio, buffers.ends);
  const gap = crowding(familyOf(preset).shape(values), view);
  const width = Math.max(THINNEST, CURVE_WIDTHS[curveStyle] * Math.min(1, gap / 12));
  const points = curveStyle === 'second' && gap > CROWDED ? dashed(ends) : ends;
  // Skia draws a path of hairlines in one go. Opacity keeps the ink the same on a coarse screen.
  if (width * pixelRatio < HAIRLINE_LIMIT)
    return stroke('fineLines', points, curveStyle, 0, Math.min(1, width * pixelRatio));
  // Round ends close the joins. So do square ones, which cost less, and on a thin line their corners do not show.
  return stroke(gap < CROWDED && width <= THIN ? 'squareLines' : 'roundLines', points, curveStyle, width);
}

export function asymptoteStroke(shape: Shape, view: Projection): Stroke {
  const opacity = clamp((crowding(shape, view) - CROWDED) / (FINGER_WIDTH - CROWDED), 0, 1);
  const points: ScreenPoint[] = [];
  if (shape.poles && opacity > 0) {
    const { first, spacing } = shape.poles;
    for (let n = Math.ceil((view.xMin - first) / spacing); first + n * spacing < view.xMax; n++) {
      const x = screenX(view, first + n * spacing);
      points.push({ x, y: 0 }, { x, y: view.height + OVERDRAW });
    }
  }
  return stroke('dashedLines', points, 'guide', 1.2, opacity);
}
