'worklet';

import type { PlacedFigure } from '../answers/types';
import { equalsText, type ExactPoint, shortened } from '../exact/points';
import { ZERO } from '../exact/ratio';
import { absolute, type Real } from '../exact/real';
import { quantityOf } from '../notation/numberText';
import { type Projection, screenPoint } from '../view/camera';
import type { ScreenPoint } from '../view/screen';
import { layoutOf, stroke } from './lettering';
import { place, type Side, type Surroundings } from './placement';
import type { Label, Stroke, Typesetter } from './types';

const SHADE_OPACITY = 0.35;
/** Skia's floats are still finer than a pixel at this distance from the screen, in points. */
const FARTHEST_CORNER = 1e5;
// prettier-ignore
const ON_TOP: Side[] = [[0, 0], [1, 0], [-1, 0], [0, -1], [0, 1]];

/** Strokes that lie under the curves, and their labels. */
export interface Drawing {
  strokes: Stroke[];
  labels: (Label | null)[];
}

/** None if one is so far off that the sides would be drawn askew. */
function onScreen(corners: ExactPoint[], view: Projection): ScreenPoint[] {
  const points = corners.map((corner) => screenPoint(view, corner));
  return points.every(({ x, y }) => Math.abs(x) + Math.abs(y) < FARTHEST_CORNER) ? points : [];
}

function middleOf(points: ScreenPoint[]): ScreenPoint[] {
  if (points.length === 0) return [];
  const mean = (values: number[]): number => values.reduce((sum, value) => sum + value) / values.length;
  return [{ x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) }];
}

export function sidesOf(corners: ScreenPoint[]): ScreenPoint[] {
  return corners.flatMap((corner, index) => [corner, corners[(index + 1) % corners.length]]);
}

/** A segment, or a shaded polygon with its sides. */
export function polygonStrokes(corners: ExactPoint[], view: Projection): Stroke[] {
  const points = onScreen(corners, view);
  if (points.length < 3) return [stroke('lines', points, 'point', 1.6)];
  return [
    stroke('polygon', points, 'shade', 0, SHADE_OPACITY),
    stroke('lines', sidesOf(points), 'point', 1.1),
  ];
}

export function drawFigure(
  { name, corners, size, gap }: Omit<PlacedFigure, 'corners'> & { corners: ExactPoint[] },
  surroundings: Surroundings,
  type: Typesetter,
): Drawing {
  const { view, decimals } = surroundings;
  const strokes = polygonStrokes(corners, view);
  if (gap) strokes.push(stroke('dashedLines', onScreen([gap.from, gap.to], view), 'point', 1.1));
  const layout = layoutOf(type, equalsText(corners.length > 2 ? 'S' : name, shortened(size, decimals)));
  return {
    strokes,
    labels: [place(surroundings, layout, 'text', middleOf(onScreen(corners, view)), ON_TOP, 8)],
  };
}

/** The rectangle between a point of y = k/x and the axes, whose area is always |k|. */
export function drawRectangle(
  point: ExactPoint,
  k: Real,
  surroundings: Surroundings,
  type: Typesetter,
): Drawing {
  const { x, y } = point;
  const zero = quantityOf(ZERO, false);
  const corners = [point, { x, y: zero }, { x: zero, y: zero }, { x: zero, y }];
  return drawFigure(
    { name: '', corners, size: quantityOf(absolute(k), surroundings.decimals) },
    surroundings,
    type,
  );
}
