'worklet';

import { withParam } from '../../utils/maths/graph/graph';
import { numbersOf, paramNumber } from '../../utils/maths/exact/params';
import type { TrailCopy } from '../../utils/maths/scene/types';
import { moveToStep, sweepStep } from '../../utils/maths/touch/slider';
import { type Plot, setGraph, type Sweep } from './plot';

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
  trail: TrailCopy[];
}

/** Moves the playing parameter on by `stride` ms. Null when nothing plays. */
export function played(plot: Plot, before: Playback | null, stride: number): Playback | null {
  const sweep = plot.sweep.get();
  const graph = plot.graph.get();
  const curve = sweep && graph[sweep.slot];
  const param = curve?.preset.params.find(({ key }) => key === sweep?.key);
  if (!sweep || !curve || !param) return null;

  const value = curve.params[param.key];
  const playback: Playback =
    before?.sweep === sweep
      ? before
      : { sweep, start: paramNumber(value), elapsed: 0, step: NaN, copies: 0, trail: [] };
  const elapsed = playback.elapsed + Math.min(stride, LONGEST_STRIDE_MS);
  const step = sweepStep(param, playback.start, elapsed);
  if (step !== playback.step)
    setGraph(plot, withParam(graph, sweep.slot, param.key, moveToStep(param, value, step).value));
  if (elapsed < playback.copies * COPY_EVERY_MS) return { ...playback, elapsed, step };

  const copy = {
    preset: curve.preset,
    values: numbersOf(curve.params),
    place: playback.copies % TRAIL_LENGTH,
  };
  return {
    ...playback,
    elapsed,
    step,
    copies: playback.copies + 1,
    trail: [...playback.trail, copy].slice(-TRAIL_LENGTH),
  };
}
