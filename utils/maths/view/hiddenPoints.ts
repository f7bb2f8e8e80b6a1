import { keyFeaturesOf } from '../answers/keyPoints';
import type { ExactPoint } from '../exact/points';
import { toSurd } from '../exact/real';
import type { Graph, GraphPoint } from '../graph/graph';
import { curvesOf } from '../scene/composeScene';
import { remembered, type SceneMemory } from '../scene/memory';
import type { Stage } from '../scene/types';
import { type Camera, project, screenPoint } from './camera';
import { framing, roomOn, shownPoints } from './framing';
import { outlineOf } from './outline';
import type { ScreenPoint } from './screen';

/** Whether a key point that framing would show is off the screen, covered or without its label. */
export function hidesKeyPoints(graph: Graph, camera: Camera, onStage: Stage, memory: SceneMemory): boolean {
  const stage = { ...onStage, passing: [] };
  const { points } = remembered(memory, 'features', [graph], () => keyFeaturesOf(graph));
  // A wave repeats, so none of its points is a main one.
  const main = camera.forWaves
    ? points.filter(({ entry }) => entry !== undefined)
    : points.filter(({ outside }) => !outside);
  if (main.length === 0) {
    const view = project(camera, stage);
    const curves = curvesOf(graph)[graph.selected] ?? [];
    return curves.length > 0 && curves.every((curve) => outlineOf(curve, view, 1).ends.length === 0);
  }
  const shown = shownPoints(graph, camera, stage, memory);
  const hidden = main.filter((point) => !shown.includes(point));
  if (hidden.length === 0) return false;
  const framed = remembered(memory, 'framed', [points, onStage], () => framing(graph, stage, memory)?.framed);
  return !framed || framed.some((point) => hidden.includes(point));
}

/** A view that also holds some lit points: this one if they are in the clear, and else the graph framed with them. */
export function revealing(
  graph: Graph,
  lit: ExactPoint[],
  camera: Camera,
  stage: Stage,
  memory: SceneMemory,
): Camera {
  const view = project(camera, stage);
  const room = roomOn(stage, 0);
  const isClear = ({ x, y }: ScreenPoint): boolean =>
    x >= 0 && x <= room.right && y >= room.top && y <= room.bottom;
  if (lit.every((point) => isClear(screenPoint(view, point)))) return camera;
  const points = lit.map(({ x, y }): GraphPoint => ({
    name: '',
    place: { kind: 'typed', x: toSurd(x.real), y: toSurd(y.real) },
  }));
  return framing({ ...graph, points: [...points, ...graph.points] }, stage, memory)?.camera ?? camera;
}
