'worklet';

import { clamp } from '../clamp';
import { type Projection, screenX } from '../view/camera';
import type { ScreenPoint } from '../view/screen';
import { stroke } from './lettering';
import type { Stage, Stroke } from './types';

const RADIUS = 10;

/** At the tip of the y-axis, or at the edge beyond which that lies. */
export function scaleHandleAt(view: Projection, { safeTop }: Stage): ScreenPoint {
  return { x: clamp(screenX(view, 0), RADIUS + 2, view.width - RADIUS - 2), y: safeTop + RADIUS + 2 };
}

/** A disc with an arrow up and an arrow down. */
export function scaleHandleStrokes(view: Projection, stage: Stage): Stroke[] {
  const { x, y } = scaleHandleAt(view, stage);
  const arrows: ScreenPoint[] = [
    { x, y: y - 6 },
    { x, y: y + 6 },
  ];
  for (const end of [-1, 1])
    for (const side of [-1, 1]) arrows.push({ x, y: y + 6 * end }, { x: x + 3 * side, y: y + 2.5 * end });
  return [stroke('dots', [{ x, y }], 'grid', 2 * RADIUS), stroke('lines', arrows, 'axis', 1.3)];
}
