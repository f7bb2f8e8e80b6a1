import { dist, foot, type Point, polar } from '../expressions/geometry';
import { range } from '../expressions/numbers';

const tenth = (value: number): number => Math.round(value * 10) / 10 + 0;
const pair = ([x, y]: Point): string => `${tenth(x)} ${tenth(y)}`;

export const chainPath = (points: Point[]): string => `M${points.map(pair).join(' ')}`;

/** Points of an ellipse, anticlockwise on a page whose y points down. */
export const ellipsePoints = (
  centre: Point,
  radii: Point,
  from: number,
  to: number,
  steps: number,
): Point[] =>
  range(0, steps).map((step) => {
    const [x, y] = polar([0, 0], 1, from + ((to - from) * step) / steps);
    return [centre[0] + x * radii[0], centre[1] - y * radii[1]];
  });

/** In pieces of at most 120°: rounding the ends of a half turn would shift its centre. */
export function ellipsePath(centre: Point, radii: Point, from: number, to: number): string {
  const [start, ...ends] = ellipsePoints(centre, radii, from, to, Math.ceil((to - from) / 120));
  return `M${pair(start)}${ends.map((end) => `A${pair(radii)} 0 0 0 ${pair(end)}`).join('')}`;
}

/** Leaves out the points that change a curve by less than a tenth of a point (Douglas–Peucker). */
export function thinned(points: Point[]): Point[] {
  if (points.length < 3) return points;
  const [first, last] = [points[0], points.at(-1)!];
  const strays = points.map((point) => dist(point, foot(point, first, last)));
  const worst = strays.indexOf(Math.max(...strays));
  if (!(strays[worst] > 0.1)) return [first, last];
  return [...thinned(points.slice(0, worst + 1)), ...thinned(points.slice(worst)).slice(1)];
}
