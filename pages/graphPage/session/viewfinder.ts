import type { SharedValue } from 'react-native-reanimated';

import { usualCamera } from '../../../utils/graphs/graphSetup';
import type { ExactPoint } from '../../../utils/maths/exact/points';
import type { Graph } from '../../../utils/maths/graph/graph';
import { freshMemory } from '../../../utils/maths/scene/memory';
import type { Stage } from '../../../utils/maths/scene/types';
import type { Area, Camera } from '../../../utils/maths/view/camera';
import { framing } from '../../../utils/maths/view/framing';
import { hidesKeyPoints, revealing } from '../../../utils/maths/view/hiddenPoints';
import { mathsFont } from '../../../utils/typeset/liveMaths';

/** Framing for one visit to the canvas, on the stage as it is at each call. */
export interface Viewfinder {
  /** The usual view if it shows the key points, and else one that does. Null if they are out of reach. */
  framed: (graph: Graph) => Camera | null;
  /** As close as the key points allow. */
  fitted: (graph: Graph) => Camera | null;
  /** The same view, unless it hides one of some lit points. */
  revealing: (graph: Graph, lit: ExactPoint[], camera: Camera) => Camera;
  hides: (graph: Graph, camera: Camera) => boolean;
  /** The free part of the canvas. A guess until the page is measured. */
  area: () => Area;
}

export function createViewfinder(stage: SharedValue<Stage>): Viewfinder {
  const memory = freshMemory(mathsFont);
  const isMeasured = (): boolean => stage.get().width > 0;
  const cameraFor = (graph: Graph, usual?: Camera): Camera | null =>
    isMeasured() ? (framing(graph, stage.get(), memory, usual)?.camera ?? null) : null;
  return {
    framed: (graph) => cameraFor(graph, usualCamera(graph)),
    fitted: (graph) => cameraFor(graph),
    revealing: (graph, lit, camera) =>
      isMeasured() ? revealing(graph, lit, camera, stage.get(), memory) : camera,
    hides: (graph, camera) => isMeasured() && hidesKeyPoints(graph, camera, stage.get(), memory),
    area: () => (isMeasured() ? stage.get() : { width: 1, height: 1 }),
  };
}
