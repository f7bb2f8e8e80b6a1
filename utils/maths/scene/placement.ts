'worklet';

import type { Shape } from '../families/types';
import type { Layout } from '../notation/layout';
import type { Projection } from '../view/camera';
import { type Box, overlapsAny, type ScreenPoint } from '../view/screen';
import { heightOf, labelAt, widthOf } from './lettering';
import type { Ink, Label } from './types';

/** What a label has to keep clear of. */
export interface Surroundings {
  view: Projection;
  safeTop: number;
  /** Never overlapped. Each label that is placed joins them. */
  taken: Box[];
  /** Avoided where there is a choice. */
  lanes: Box[];
  /** The screen x of each upright guide. */
  uprights: number[];
  shapes: Shape[];
  /** The sides of segments and triangles, as pairs of ends. */
  sides: ScreenPoint[];
  /** The least distance between a curve's branches or waves, in points. */
  crowding: number;
  /** A dot's label is clearly nearer to it than to any other of these. */
  dots: ScreenPoint[];
  letters: { x: string; y: string };
  /** Coordinates are written as decimals. */
  decimals: boolean;
}

/** A side of an anchor: the signs of x and y say where, and their sizes how many gaps away. */
export type Side = [number, number];

// prettier-ignore
export const AROUND: Side[] = [[1, 1], [-1, -1], [1, -1], [-1, 1], [1, 0], [-1, 0], [0, -1], [0, 1], [-2.5, -1], [2.5, -1], [-3.5, 0], [3.5, 0], [-2, 3.5], [2, 3.5]];
// prettier-ignore
export const ABOVE_FIRST: Side[] = [[0, -1], [1, -1], [-1, -1], [0, 1], [1, 1], [-1, 1]];
// prettier-ignore
export const BESIDE: Side[] = [[1, 0], [-1, 0]];

const SIZE = 14;
const ELBOW_ROOM = 5;
const CLEAR_LEAD = 5;
const CURVE_COST = 3;
const LANE_COST = 2;

export function crossesCurve({ at, vertexX }: Shape, box: Box, view: Projection): boolean {
  const from = view.xMin + (box.left - 2) / view.xScale;
  const to = view.xMin + (box.right + 2) / view.xScale;
  const middle = vertexX !== undefined && vertexX > from && vertexX < to ? vertexX : (from + to) / 2;
  const a = at(from);
  const b = at(middle);
  const c = at(to);
  const top = view.yMax - (box.top - 1) / view.yScale;
  const bottom = view.yMax - (box.bottom + 1) / view.yScale;
  return !((a > top && b > top && c > top) || (a < bottom && b < bottom && c < bottom));
}

function crossesSide(ends: ScreenPoint[], { left, top, right, bottom }: Box): boolean {
  for (let i = 0; i < ends.length; i += 2) {
    const { x, y } = ends[i];
    const dx = ends[i + 1].x - x;
    const dy = ends[i + 1].y - y;
    // From the middle of the side to the middle of the box, against half of each, along x, y and the side's normal.
    const awayX = (left + right - dx) / 2 - x;
    const awayY = (top + bottom - dy) / 2 - y;
    const isBeside =
      2 * Math.abs(awayX) > right - left + Math.abs(dx) || 2 * Math.abs(awayY) > bottom - top + Math.abs(dy);
    const reach = Math.abs(dy) * (right - left) + Math.abs(dx) * (bottom - top);
    if (!isBeside && 2 * Math.abs(awayX * dy - awayY * dx) < reach) return true;
  }
  return false;
}

/** Whether a curve, one of its asymptotes or an upright guide runs through a box. */
export function isCrossed(box: Box, { view, uprights, shapes }: Surroundings): boolean {
  for (let i = 0; i < uprights.length; i++)
    if (box.left < uprights[i] && uprights[i] < box.right) return true;
  for (let i = 0; i < shapes.length; i++) if (crossesCurve(shapes[i], box, view)) return true;
  return false;
}

/** A number this close beside a label would read as a part of it. */
export function withElbowRoom({ left, top, right, bottom }: Box): Box {
  return { left: left - ELBOW_ROOM, top, right: right + ELBOW_ROOM, bottom };
}

function distance({ left, top, right, bottom }: Box, { x, y }: ScreenPoint): number {
  return Math.hypot(
    x < left ? left - x : x > right ? x - right : 0,
    y < top ? top - y : y > bottom ? y - bottom : 0,
  );
}

function misleads(box: Box, anchor: ScreenPoint, dots: ScreenPoint[]): boolean {
  if (!dots.includes(anchor)) return false;
  const least = distance(box, anchor) + CLEAR_LEAD;
  for (let i = 0; i < dots.length; i++) if (dots[i] !== anchor && distance(box, dots[i]) < least) return true;
  return false;
}

/** Puts a label on the freest side of the first anchor that has a free one. Null if there is no room at all. */
export function place(
  surroundings: Surroundings,
  layout: Layout,
  ink: Ink,
  anchors: ScreenPoint[],
  sides: Side[],
  gap: number,
): Label | null {
  const { view, safeTop, taken, lanes, shapes, sides: figureSides, dots } = surroundings;
  const width = widthOf(layout, SIZE);
  const height = heightOf(layout, SIZE);
  // One box is moved from place to place, since making each would take longer than testing it.
  const box = { left: 0, top: 0, right: 0, bottom: 0 };
  let best: ScreenPoint | null = null;
  let leastCost = Infinity;
  for (let a = 0; a < anchors.length && leastCost > 0; a++) {
    const anchor = anchors[a];
    for (let s = 0; s < sides.length && leastCost > 0; s++) {
      const across = sides[s][0];
      const down = sides[s][1];
      const left = anchor.x + across * gap - (across > 0 ? 0 : across < 0 ? width : width / 2);
      const top = anchor.y + down * gap - (down > 0 ? 0 : down < 0 ? height : height / 2);
      if (left < 2 || left + width > view.width - 2 || top < safeTop || top + height > view.height) continue;
      box.left = left;
      box.top = top;
      box.right = left + width;
      box.bottom = top + height;
      let cost = overlapsAny(box, lanes) ? LANE_COST : 0;
      if (cost >= leastCost || overlapsAny(box, taken)) continue;
      if (figureSides.length > 0 && crossesSide(figureSides, box)) cost += CURVE_COST;
      for (let i = 0; i < shapes.length && cost < leastCost; i++)
        if (crossesCurve(shapes[i], box, view)) cost += CURVE_COST;
      if (cost < leastCost && !misleads(box, anchor, dots)) {
        best = { x: left, y: top };
        leastCost = cost;
      }
    }
  }
  if (!best) return null;
  const label = labelAt(layout, SIZE, ink, best.x, best.y);
  label.crossed = leastCost > 0;
  taken.push(withElbowRoom(label));
  return label;
}
