'worklet';

import type { FunctionPreset } from '../../../Types';
import type { Move } from '../graph/moves';
import { numbersOf, type Value, valueNumber } from '../exact/values';
import type { Graph, Piece } from '../graph/graph';
import { presetOf } from '../graph/presets';
import { spanOf } from '../graph/ranges';
import { drawnCurve, shapeOf } from '../scene/curves';
import { handleOf } from '../scene/dots';
import type { Dot } from '../scene/types';
import { graphPoint, type Projection, screenY } from '../view/camera';
import { heldStep, moveToStep, reachFor, trackOf } from './slider';

/** How near a finger must be to take hold of something, in points. */
export const REACH = 22;

export function dotNear(dots: Dot[], x: number, y: number): Dot | null {
  let nearest: Dot | null = null;
  let least = REACH;
  for (const dot of dots) {
    const distance = Math.hypot(dot.x - x, dot.y - y);
    if (distance > least) continue;
    nearest = dot;
    least = distance;
  }
  return nearest;
}

/** The moves that bring the selected function's handle as near to a screen point as its sliders' steps allow. */
export function handleMoves(
  graph: Graph,
  presets: FunctionPreset[],
  view: Projection,
  x: number,
  y: number,
): Move[] {
  const handle = handleOf(graph);
  if (!handle) return [];
  const { family, params } = graph.functions[graph.selected].pieces[0];
  const sliders = presetOf(presets, family)?.params;
  if (!sliders) return [];
  const snapped = (key: string, value: number): Value => {
    const param = sliders.filter((candidate) => candidate.key === key)[0];
    const track = trackOf(param, reachFor(param, params[key]));
    return moveToStep(track, params[key], heldStep(track, value, view.xScale)).value;
  };
  const to = graphPoint(view, x, y);
  const moved = handle.moveTo(to.x, to.y, numbersOf(params), (key, value) =>
    valueNumber(snapped(key, value)),
  );
  return Object.keys(moved).map((key) => ({
    address: { owner: graph.selected, piece: 0, key },
    value: snapped(key, moved[key]),
  }));
}

function distanceTo(piece: Piece, view: Projection, x: number, y: number): number {
  const { at } = shapeOf(drawnCurve(piece));
  const { from, to } = spanOf(piece.range);
  let least = Infinity;
  let above = 0;
  for (let dx = -REACH; dx <= REACH; dx++) {
    const probe = graphPoint(view, x + dx, y).x;
    if (probe < from || probe > to) continue;
    const dy = screenY(view, at(probe)) - y;
    // A steep curve passes the finger between two probes.
    least = Math.min(least, above * dy < 0 ? Math.abs(dx) : Math.hypot(dx, dy));
    above = dy;
  }
  return least;
}

/** The index of the function under a finger. The selected one wins where two lie together. */
export function functionNear(
  { functions, selected }: Graph,
  view: Projection,
  x: number,
  y: number,
): number | null {
  const distances = functions.map(({ pieces }) =>
    Math.min(...pieces.map((piece) => distanceTo(piece, view, x, y))),
  );
  const least = Math.min(...distances);
  if (!(least <= REACH)) return null;
  return distances[selected] === least ? selected : distances.indexOf(least);
}
