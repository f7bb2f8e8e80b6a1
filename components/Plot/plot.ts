'worklet';

import type { SharedValue } from 'react-native-reanimated';

import { type Camera, cameraOf, project, type Projection } from '../../utils/maths/view/camera';
import type { CurveSlot, Graph } from '../../utils/maths/graph/graph';
import type { ExactPoint } from '../../utils/maths/exact/points';
import type { Stage } from '../../utils/maths/scene/types';

/** A parameter that is playing. */
export interface Sweep {
  slot: CurveSlot;
  key: string;
}

/** What the canvas shows. Gestures write it and frames read it on the UI thread, with no React in between. */
export interface Plot {
  graph: SharedValue<Graph>;
  camera: SharedValue<Camera>;
  stage: SharedValue<Stage>;
  sweep: SharedValue<Sweep | null>;
  tableShown: SharedValue<boolean>;
  traced: SharedValue<ExactPoint | null>;
}

export function viewOf({ graph, camera, stage }: Plot): Projection {
  return project(graph.get().first.preset, camera.get(), stage.get());
}

export function resetView({ graph, camera }: Plot): void {
  camera.set(cameraOf(graph.get().first.preset.defaultViewport));
}

/** A traced point belongs to the curve as it was. */
export function setGraph({ graph, traced }: Plot, next: Graph): void {
  if (next === graph.get()) return;
  graph.set(next);
  traced.set(null);
}
