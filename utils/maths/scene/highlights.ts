'worklet';

import type { Highlight } from '../answers/types';
import { pointLabel } from '../exact/points';
import { spanOf } from '../graph/ranges';
import { screenPoint, screenX } from '../view/camera';
import { OVERDRAW, type ScreenPoint } from '../view/screen';
import { curveStrokes, type Pen } from './curves';
import { type Drawing, polygonStrokes } from './figures';
import { layoutOf, stroke } from './lettering';
import { AROUND, place, type Surroundings } from './placement';
import type { SceneInput, Typesetter } from './types';

const GLOW_WIDTH = 11;
const POINT_GLOW_WIDTH = 26;
const GLOW_PEN: Pen = { ink: 'shade', width: GLOW_WIDTH, dashes: [] };

/** A yellow glow under the part of the figure that a fact is read from. Its points that have no dot get one. */
export function drawHighlight(
  { points = [], uprights = [], stretches = [], polygons = [] }: Highlight,
  { graph, curves, stage }: SceneInput,
  surroundings: Surroundings,
  type: Typesetter,
): Drawing & { dots: ScreenPoint[] } {
  const { view, decimals } = surroundings;
  const glows = stretches.flatMap(({ owner, from, to }) =>
    (curves[owner] ?? []).flatMap((curve, piece) => {
      const span = spanOf(graph.functions[owner].pieces[piece].range);
      return curveStrokes(
        curve,
        GLOW_PEN,
        view,
        stage.pixelRatio,
        Math.max(from, span.from),
        Math.min(to, span.to),
      );
    }),
  );
  const lines = uprights.flatMap(({ value }) => [
    { x: screenX(view, value), y: 0 },
    { x: screenX(view, value), y: view.height + OVERDRAW },
  ]);
  const lit = points.map((point) => screenPoint(view, point));
  const dots: ScreenPoint[] = [];
  const labels = lit.map((at, index) => {
    const isSeen = at.x >= 0 && at.x <= view.width && at.y >= stage.safeTop && at.y <= view.height;
    if (!isSeen || surroundings.dots.some(({ x, y }) => Math.hypot(x - at.x, y - at.y) < 1)) return null;
    dots.push(at);
    return place(surroundings, layoutOf(type, pointLabel(points[index], decimals)), 'text', [at], AROUND, 10);
  });
  const strokes = polygons
    .flatMap((corners) => polygonStrokes(corners, view))
    .concat(
      glows,
      stroke('lines', lines, 'shade', GLOW_WIDTH, 0.6),
      stroke('dots', lit, 'shade', POINT_GLOW_WIDTH),
    );
  return { strokes, labels, dots };
}
