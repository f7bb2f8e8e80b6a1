import type { KeyPoint } from '../answers/types';
import { isSamePlace, exactPoint } from '../exact/points';
import { ZERO } from '../exact/ratio';
import { type Graph, MOST_POINTS, replaced } from './graph';

/** O is kept for the origin, and P onwards for moving points. X and Y would be read as x and y. */
const FIXED_NAMES = 'ABCDEFGHJKLMN';
export const MOVING_NAMES = 'PQRMNTUVWKLJH';

/** The first of some capitals that names nothing yet. */
export function freeName({ points, functions }: Graph, names: string): string {
  const taken = [...points, ...functions].map(({ name }) => name);
  return [...names].find((name) => !taken.includes(name)) ?? '';
}

/** Names a key point, which the name then follows. The same graph if it has a name, or there is no room for one. */
export function withNamedPoint(graph: Graph, point: KeyPoint): Graph {
  if (point.name !== '') return graph;
  const isOrigin = isSamePlace(point, exactPoint(ZERO, ZERO, false)) && freeName(graph, 'O') !== '';
  const name = isOrigin ? 'O' : freeName(graph, FIXED_NAMES + MOVING_NAMES);
  if (point.entry !== undefined)
    return { ...graph, points: replaced(graph.points, point.entry, { name, place: point.place }) };
  if (graph.points.length >= MOST_POINTS) return graph;
  return {
    ...graph,
    points: [...graph.points, { name, place: isOrigin ? { kind: 'origin' } : point.place }],
  };
}
