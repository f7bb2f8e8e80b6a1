import { atan2, cos, sin, sum } from './numbers';

export type Point = [x: number, y: number];

const minus = (a: Point, b: Point): Point => [a[0] - b[0], a[1] - b[1]];
const dot = (u: Point, v: Point): number => u[0] * v[0] + u[1] * v[1];
const cross = (u: Point, v: Point): number => u[0] * v[1] - u[1] * v[0];

export const isPoint = (value: unknown): value is Point =>
  Array.isArray(value) && value.length === 2 && value.every((part) => typeof part === 'number');

export const dist = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);
export const direction = (from: Point, to: Point): number => atan2(to[1] - from[1], to[0] - from[0]);

export function angle(a: Point, vertex: Point, c: Point): number {
  const [u, v] = [minus(a, vertex), minus(c, vertex)];
  return atan2(Math.abs(cross(u, v)), dot(u, v));
}

export const area = (...corners: Point[]): number =>
  Math.abs(sum(corners.map((corner, i) => cross(corner, corners[(i + 1) % corners.length])))) / 2;

export const parallel = (a: Point, b: Point, c: Point, d: Point, tolerance: number = 1e-7): boolean =>
  Math.abs(cross(minus(b, a), minus(d, c))) < tolerance * dist(a, b) * dist(c, d);

export const perpendicular = (a: Point, b: Point, c: Point, d: Point, tolerance: number = 1e-7): boolean =>
  Math.abs(dot(minus(b, a), minus(d, c))) < tolerance * dist(a, b) * dist(c, d);

export const polar = (centre: Point, radius: number, degrees: number): Point => [
  centre[0] + radius * cos(degrees),
  centre[1] + radius * sin(degrees),
];

export const along = (a: Point, b: Point, t: number): Point => [
  a[0] + t * (b[0] - a[0]),
  a[1] + t * (b[1] - a[1]),
];

export const mid = (a: Point, b: Point): Point => along(a, b, 0.5);

export const foot = (p: Point, a: Point, b: Point): Point =>
  along(a, b, dot(minus(p, a), minus(b, a)) / dist(a, b) ** 2);

export const meet = (a: Point, b: Point, c: Point, d: Point): Point =>
  along(a, b, cross(minus(c, a), minus(d, c)) / cross(minus(b, a), minus(d, c)));

export const rotate = (p: Point, centre: Point, degrees: number): Point =>
  polar(centre, dist(centre, p), direction(centre, p) + degrees);

export const reflect = (p: Point, a: Point, b: Point): Point => along(p, foot(p, a, b), 2);

export const shift = (p: Point, from: Point, to: Point): Point => [
  p[0] + to[0] - from[0],
  p[1] + to[1] - from[1],
];

/** The other leg of a right triangle. At a tangent, noise must not turn 0 into the root of a negative. */
function leg(hypotenuse: number, known: number): number {
  const square = hypotenuse ** 2 - known ** 2;
  return Math.abs(square) < 1e-12 * hypotenuse ** 2 ? 0 : Math.sqrt(square);
}

export function apex(a: Point, b: Point, fromA: number, fromB: number): Point {
  const base = dist(a, b);
  const run = (fromA ** 2 - fromB ** 2 + base ** 2) / (2 * base);
  return polar(along(a, b, run / base), leg(fromA, run), direction(a, b) + 90);
}

export function cut(a: Point, b: Point, centre: Point, radius: number): Point[] {
  const middle = foot(centre, a, b);
  const half = leg(radius, dist(centre, middle));
  return [polar(middle, -half, direction(a, b)), polar(middle, half, direction(a, b))];
}

export function incentre(a: Point, b: Point, c: Point): Point {
  const onBase = along(b, c, dist(a, b) / (dist(a, b) + dist(a, c)));
  return along(a, onBase, dist(a, b) / (dist(a, b) + dist(b, onBase)));
}

export const circumcentre = (a: Point, b: Point, c: Point): Point =>
  meet(mid(a, b), rotate(a, mid(a, b), 90), mid(a, c), rotate(a, mid(a, c), 90));
