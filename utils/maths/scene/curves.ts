'worklet';

import { clamp } from '../clamp';
import { type Curve, numbersOf } from '../exact/values';
import { familyOf } from '../families';
import type { Shape } from '../families/types';
import { curveOf } from '../graph/equations';
import type { Range } from '../graph/graph';
import { spanOf } from '../graph/ranges';
import { type Projection, screenX, screenY } from '../view/camera';
import { allLines, type DrawnCurve, outlineOf } from '../view/outline';
import { OVERDRAW, type ScreenPoint } from '../view/screen';
import { dashedStroke, FUNCTION_DASHES } from './dashes';
import { joined } from './joins';
import { stroke } from './lettering';
import type { Ink, Stroke } from './types';

export const FINGER_WIDTH = 44;
/** Closer together than this, asymptotes have faded away, and dashes would only be noise. */
export const CROWDED = 18;
export const FUNCTION_INKS: Ink[] = ['function0', 'function1', 'function2', 'function3'];
export const CURVE_WIDTH = 2.8;
export const GHOST_WIDTH = 1.5;
const THINNEST = 0.4;
/** A line of fewer device pixels than this is drawn as one. */
const HAIRLINE_LIMIT = 2;
const FAINT = 0.25;

export interface Pen {
  ink: Ink;
  width: number;
  dashes: number[];
}

export const GHOST_PEN: Pen = { ink: 'ghost', width: GHOST_WIDTH, dashes: [] };

export function functionPen(index: number): Pen {
  return { ink: FUNCTION_INKS[index], width: CURVE_WIDTH, dashes: FUNCTION_DASHES[index] };
}

export function drawnCurve(piece: Curve): DrawnCurve {
  const { family, params } = curveOf(piece);
  return { family, values: numbersOf(params) };
}

export function shapeOf(curve: DrawnCurve): Shape {
  return familyOf(curve).shape(curve.values);
}

/** The distance in points between neighbouring branches, or from a crest to a trough. */
export function crowding(shape: Shape, view: Projection): number {
  return ((shape.poles ?? shape.turns)?.spacing ?? Infinity) * view.xScale;
}

/** Line pairs in a pen's ink and dashes. */
export function penStrokes(ends: ScreenPoint[], { ink, width, dashes }: Pen): Stroke[] {
  if (dashes.length > 0) return [dashedStroke(ends, dashes, ink, width)];
  const { lines, dots } = joined(ends);
  return [stroke('lines', lines, ink, width), stroke('dots', dots, ink, width)];
}

export function curveStrokes(
  curve: DrawnCurve,
  pen: Pen,
  view: Projection,
  pixelRatio: number,
  from = -Infinity,
  to = Infinity,
): Stroke[] {
  const { ends, copies, spacing } = outlineOf(curve, view, pixelRatio, from, to);
  const gap = crowding(shapeOf(curve), view);
  const { ink } = pen;
  const width = Math.max(THINNEST, pen.width * Math.min(1, gap / 12));
  // Skia draws a path of hairlines in one go. Opacity keeps the ink the same on a coarse screen.
  if (width * pixelRatio < HAIRLINE_LIMIT)
    return [{ ...stroke('fineLines', ends, ink, 0, Math.min(1, width * pixelRatio)), copies, spacing }];
  const repeated = (points: ScreenPoint[]): ScreenPoint[] => allLines({ ends: points, copies, spacing });
  // Square ends close the joins too, and on a thin line their corners do not show.
  if (gap < CROWDED && width <= GHOST_WIDTH) return [stroke('squareLines', repeated(ends), ink, width)];
  // Dashes run on from period to period. Joins are the same in each.
  if (gap > CROWDED && pen.dashes.length > 0)
    return penStrokes(repeated(ends), { ink, width, dashes: pen.dashes });
  return penStrokes(ends, { ink, width, dashes: [] }).map(({ kind, points }) =>
    stroke(kind, repeated(points), ink, width),
  );
}

/** Without the dots at its turns, which would show as beads through the pale ink. */
export function faded([lines]: Stroke[], opacity: number): Stroke {
  return { ...lines, opacity: opacity * lines.opacity };
}

function wholeDots(curve: DrawnCurve, pen: Pen, view: Projection, from: number, to: number): Stroke {
  const { at } = shapeOf(curve);
  const points: ScreenPoint[] = [];
  for (let x = Math.ceil(Math.max(from, view.xMin)); x <= Math.min(to, view.xMax); x++) {
    const y = screenY(view, at(x));
    if (y > -OVERDRAW && y < view.height + OVERDRAW) points.push({ x: screenX(view, x), y });
  }
  return stroke('dots', points, pen.ink, clamp(0.6 * view.xScale, 2, 6));
}

/** A piece within its range. With `showsRest`, its curve goes on faintly outside it. */
export function pieceStrokes(
  curve: DrawnCurve,
  range: Range | null,
  pen: Pen,
  view: Projection,
  pixelRatio: number,
  showsRest: boolean,
): Stroke[] {
  if (!range) return curveStrokes(curve, pen, view, pixelRatio);
  const { from, to } = spanOf(range);
  const within = range.wholeOnly
    ? [wholeDots(curve, pen, view, from, to)]
    : curveStrokes(curve, pen, view, pixelRatio, from, to);
  if (!showsRest) return within;
  const rest = curveStrokes(curve, { ink: pen.ink, width: GHOST_WIDTH, dashes: [] }, view, pixelRatio);
  return [faded(rest, FAINT)].concat(within);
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
