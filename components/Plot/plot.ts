'worklet';

import type { SharedValue } from 'react-native-reanimated';

import type { FunctionPreset } from '../../Types';
import type { Highlight } from '../../utils/maths/answers/types';
import type { Value } from '../../utils/maths/exact/values';
import type { Graph } from '../../utils/maths/graph/graph';
import { type Address, type Move, valueAt, withMove } from '../../utils/maths/graph/moves';
import type { Stage, Traced } from '../../utils/maths/scene/types';
import { isOneStep, moveToStep, type SliderMove, type Track } from '../../utils/maths/touch/slider';
import { type Camera, project, type Projection } from '../../utils/maths/view/camera';

/** A number that is playing. */
export interface Sweep {
  address: Address;
  track: Track;
}

/** The last change that a finger or a play made. */
export interface Step {
  moves: Move[];
  /** It is one step of a slider, which the curve eases over. */
  eases: boolean;
}

/** What the canvas shows. Gestures write it and frames read it on the UI thread, with no React in between. */
export interface Plot {
  /** The families' sliders. They go to the UI thread once, and never come back. */
  presets: FunctionPreset[];
  graph: SharedValue<Graph>;
  /** Drawn in place of the graph while the pupil types. */
  draft: SharedValue<Graph | null>;
  step: SharedValue<Step | null>;
  camera: SharedValue<Camera>;
  stage: SharedValue<Stage>;
  sweep: SharedValue<Sweep | null>;
  tableShown: SharedValue<boolean>;
  traced: SharedValue<Traced | null>;
  highlight: SharedValue<Highlight | null>;
}

export function viewOf({ camera, stage }: Plot): Projection {
  return project(camera.get(), stage.get());
}

/** A traced point and a highlight belong to the graph as it was. */
export function setGraph(plot: Plot, graph: Graph, step: Step | null): void {
  plot.graph.set(graph);
  plot.step.set(step);
  plot.traced.set(null);
  plot.highlight.set(null);
}

export function makeMoves(plot: Plot, moves: Move[], eases: boolean): void {
  const before = plot.graph.get();
  const graph = moves.reduce((moved, move) => withMove(moved, move), before);
  if (graph !== before) setGraph(plot, graph, { moves, eases });
}

/** Moves a slider's number to a step of its track. Null if the number is gone. */
export function slideTo(
  plot: Plot,
  { address, track }: Sweep,
  steps: number,
): (SliderMove & { from: Value }) | null {
  const from = valueAt(plot.graph.get(), address);
  if (!from) return null;
  const { value, skippedZero } = moveToStep(track, from, steps);
  makeMoves(plot, [{ address, value }], isOneStep(track, from, value));
  return { value, skippedZero, from };
}
