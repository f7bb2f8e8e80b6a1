'worklet';

import type { Graph } from '../../utils/maths/graph/graph';
import { scaleHandleAt } from '../../utils/maths/scene/scaleHandle';
import type { Dot } from '../../utils/maths/scene/types';
import { dotNear, handleMoves, REACH } from '../../utils/maths/touch/grabbing';
import { slideMoves, tracedPoint } from '../../utils/maths/touch/tracing';
import { type Camera, panned, withStretch } from '../../utils/maths/view/camera';
import type { ScreenPoint } from '../../utils/maths/view/screen';
import { makeMoves, type Plot, setGraph, viewOf } from './plot';

/** Where the finger and the dot were when it took hold, and the graph as it was then. */
interface DotGrip {
  on: 'dot';
  finger: ScreenPoint;
  dot: ScreenPoint;
  /** The index of a moving point, or null for the selected function's handle. */
  point: number | null;
  before: Graph;
}

/** What the finger has hold of. */
export type Grip =
  | { on: 'paper' }
  | DotGrip
  | { on: 'curve'; owner: number }
  | { on: 'scale'; finger: ScreenPoint; before: Camera };

export const PAPER: Grip = { on: 'paper' };
/** A finger slips this far in a tap or a hold, which must not change a typed equation. */
const DOT_SLOP = 12;
/** The travel, in points, that makes y e times as long or as short. There is little room above the axis's tip. */
const STRETCH_TRAVEL = { up: 25, down: 130 };

export function gripAt(plot: Plot, dots: Dot[], x: number, y: number): Grip {
  const finger = { x, y };
  const scale = scaleHandleAt(viewOf(plot), plot.stage.get());
  if (Math.hypot(scale.x - x, scale.y - y) <= REACH)
    return { on: 'scale', finger, before: plot.camera.get() };
  const isBusy = plot.sweep.get() !== null || plot.draft.get() !== null;
  const dot = isBusy
    ? null
    : dotNear(
        dots.filter(({ draggable }) => draggable),
        x,
        y,
      );
  if (!dot) return PAPER;
  const point = dot.point.place.kind === 'moving' ? (dot.point.entry ?? null) : null;
  return { on: 'dot', finger, dot: { x: dot.x, y: dot.y }, point, before: plot.graph.get() };
}

function dragDot(plot: Plot, { finger, dot, point, before }: DotGrip, to: ScreenPoint): void {
  const dx = to.x - finger.x;
  const dy = to.y - finger.y;
  if (point !== null) return makeMoves(plot, slideMoves(before, point, viewOf(plot), dot.x + dx), false);
  if (plot.graph.get() === before && Math.hypot(dx, dy) < DOT_SLOP) return;
  makeMoves(plot, handleMoves(before, plot.presets, viewOf(plot), dot.x + dx, dot.y + dy), false);
}

export function drag(plot: Plot, grip: Grip, to: ScreenPoint & { changeX: number; changeY: number }): void {
  if (grip.on === 'curve') plot.traced.set(tracedPoint(plot.graph.get(), grip.owner, viewOf(plot), to.x));
  else if (grip.on === 'dot') dragDot(plot, grip, to);
  else if (grip.on === 'paper')
    plot.camera.set(panned(plot.camera.get(), plot.stage.get(), to.changeX, to.changeY));
  else {
    const rise = grip.finger.y - to.y;
    const factor = Math.exp(rise / (rise > 0 ? STRETCH_TRAVEL.up : STRETCH_TRAVEL.down));
    plot.camera.set(withStretch(grip.before, plot.stage.get(), grip.before.stretch * factor));
  }
}

/** Takes back what a grip has changed, when it turns out to be the start of a pinch. */
export function letGo(plot: Plot, grip: Grip): void {
  if (grip.on === 'dot' && plot.graph.get() !== grip.before) setGraph(plot, grip.before, null);
}
