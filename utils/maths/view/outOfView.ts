import type { Viewport } from '../../../Types';
import { familyOf } from '../families';
import type { Graph } from '../graph/graph';
import { numbersOf } from '../exact/params';
import { sample } from '../sample';
import { keyFeaturesOf } from '../scene/keyPoints';

const PROBES = 40;

function reaches(segment: number[], { yMin, yMax }: Viewport): boolean {
  const heights = segment.filter((_, index) => index % 2 === 1);
  return Math.min(...heights) <= yMax && Math.max(...heights) >= yMin;
}

/** Whether the main key point, such as the vertex, is off the screen. For a curve with none, whether all of it is. */
export function isOutOfView(graph: Graph, view: Viewport): boolean {
  const { preset, params } = graph.first;
  // A wave repeats, so none of its points is the main one.
  const [main] = familyOf(preset).angular ? [] : keyFeaturesOf(graph).points;
  if (!main) return !sample(preset, numbersOf(params), view, PROBES).some((part) => reaches(part, view));
  const [x, y] = [main.x.value, main.y.value];
  return x < view.xMin || x > view.xMax || y < view.yMin || y > view.yMax;
}
