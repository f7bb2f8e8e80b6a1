'worklet';

import { valueNumber } from '../../utils/maths/exact/values';
import { selectedFunction } from '../../utils/maths/graph/graph';
import { valueAt } from '../../utils/maths/graph/moves';
import { drawnCurve } from '../../utils/maths/scene/curves';
import { sweepStep } from '../../utils/maths/touch/slider';
import type { DrawnCurve } from '../../utils/maths/view/outline';
import { type Plot, slideTo, type Sweep } from './plot';

const TRAIL_LENGTH = 3;
const COPY_EVERY_MS = 350;
/** After a stall the sweep goes on from where it was. */
const LONGEST_STRIDE_MS = 100;

export interface Playback {
  sweep: Sweep;
  start: number;
  elapsed: number;
  step: number;
  copies: number;
  trail: DrawnCurve[];
}

/** Moves the playing number on by `stride` ms. Null when nothing plays. */
export function played(plot: Plot, before: Playback | null, stride: number): Playback | null {
  const sweep = plot.sweep.get();
  const graph = plot.graph.get();
  const value = sweep && valueAt(graph, sweep.address);
  if (!sweep || !value) return null;

  const playback: Playback =
    before?.sweep === sweep
      ? before
      : { sweep, start: valueNumber(value), elapsed: 0, step: NaN, copies: 0, trail: [] };
  const elapsed = playback.elapsed + Math.min(stride, LONGEST_STRIDE_MS);
  const step = sweepStep(sweep.track, playback.start, elapsed);
  if (step !== playback.step) slideTo(plot, sweep, step);
  const piece = selectedFunction(graph)?.pieces['piece' in sweep.address ? sweep.address.piece : 0];
  if (!piece || elapsed < playback.copies * COPY_EVERY_MS) return { ...playback, elapsed, step };

  const trail = [...playback.trail, drawnCurve(piece)].slice(-TRAIL_LENGTH);
  return { ...playback, elapsed, step, copies: playback.copies + 1, trail };
}
