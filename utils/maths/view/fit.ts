import { type Area, type Camera, FARTHEST_CENTRE, limited, project, WIDEST_VIEW } from './camera';
import type { Graph } from '../graph/graph';
import { keyFeaturesOf } from '../scene/keyPoints';

interface Place {
  x: number;
  y: number;
}

const NARROWEST_FIT = 6;
/** Points kept free for the equation above, and for labels on the other sides. */
const HEADROOM = 110;
const MARGIN = 60;

function span(values: number[]): { middle: number; length: number } {
  const least = Math.min(...values);
  const most = Math.max(...values);
  return { middle: (least + most) / 2, length: most - least };
}

function framing(places: Place[], { width, height }: Area, headroom: number): Camera {
  const x = span(places.map((place) => place.x));
  const y = span(places.map((place) => place.y));
  const unitsPerPoint = Math.max(
    x.length / (width - 2 * MARGIN),
    y.length / Math.max(height - headroom - MARGIN, MARGIN),
  );
  return { x: x.middle, y: y.middle, width: Math.max(NARROWEST_FIT, unitsPerPoint * width) };
}

/**
 * A view of all key features and the origin, or else of as many of the most important as the widest view holds.
 * Null if even the first lies beyond the reach of panning.
 */
export function fitted(graph: Graph, area: Area, safeTop: number): Camera | null {
  const { marks, points } = keyFeaturesOf(graph);
  const places = [
    ...points.map(({ x, y }) => ({ x: x.value, y: y.value })),
    ...(marks.landmarks ?? []),
    { x: 0, y: 0 },
  ];
  const headroom = safeTop + HEADROOM;
  let camera = framing(places, area, headroom);
  while (camera.width > WIDEST_VIEW) {
    places.pop();
    camera = framing(places, area, headroom);
  }
  if (Math.max(Math.abs(camera.x), Math.abs(camera.y)) > FARTHEST_CENTRE) return null;
  const { yScale } = project(graph.first.preset, camera, area);
  return limited({ ...camera, y: camera.y + (headroom - MARGIN) / 2 / yScale });
}
