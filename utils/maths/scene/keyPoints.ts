'worklet';

import { compare } from '../answers/compare';
import { familyOf } from '../families';
import type { Marks } from '../families/types';
import type { Graph } from '../graph/graph';
import type { Curve } from '../exact/params';
import type { ExactPoint } from '../exact/points';

export interface KeyPoint extends ExactPoint {
  ink: 'vertex' | 'point' | 'second';
}

export interface KeyFeatures {
  marks: Marks;
  /** Each place once, the most important first. */
  points: KeyPoint[];
}

export function keyFeaturesOf({ first, second }: Graph): KeyFeatures {
  const marks = familyOf(first.preset).marks(first.params);
  const points: KeyPoint[] = [];
  const add = (ink: KeyPoint['ink'], point: ExactPoint | undefined): void => {
    if (!point || points.some(({ x, y }) => x.value === point.x.value && y.value === point.y.value)) return;
    points.push({ x: point.x, y: point.y, ink });
  };
  if (second) compare(first, second)?.intersections.forEach((point) => add('second', point));
  add('vertex', marks.vertex);
  marks.xIntercepts.forEach((point) => add('point', point));
  add('point', marks.yIntercept);
  return { marks, points };
}

export function tablePointsOf({ preset, params }: Curve, nearX?: number): ExactPoint[] {
  return familyOf(preset)
    .table(params, nearX)
    .flatMap(({ x, y }) => (y ? [{ x, y }] : []));
}
