'worklet';

import { keyFeaturesOf } from '../answers/keyPoints';
import { pointOn } from '../answers/parts';
import { tablePointsOf } from '../answers/table';
import type { Move } from '../graph/moves';
import { clamp } from '../clamp';
import { type ExactPoint, shortened } from '../exact/points';
import { type Ratio, ratio } from '../exact/ratio';
import { toNumber } from '../exact/real';
import { isDecimal, type Value, valueNumber, valueQuantity, valueReal } from '../exact/values';
import { familyOf } from '../families';
import type { Graph, Piece } from '../graph/graph';
import { pieceAt, spanOf } from '../graph/ranges';
import type { Traced } from '../scene/types';
import { graphPoint, type Projection } from '../view/camera';
import { exactMultiple, stepFor } from '../view/ticks';

/** How near a finger must be for a point to snap, in points. */
const SNAP = 7;
/** Rounder x that hold a finger, and the least distance between two of them, in points. */
const ROUND_SPACING = 14;
const FINE_SPACING = 2;

/** The round x nearest to a finger: a whole number or a half if one is near, and else a fine step. */
function roundX(x: number, { xScale }: Projection, holdsAtHalves: boolean): Ratio {
  const coarse = Math.max(stepFor(ROUND_SPACING, xScale), holdsAtHalves ? 0.5 : 1);
  const hold = holdsAtHalves ? Math.min(SNAP, (coarse * xScale) / 6) : SNAP;
  const isNear = Math.abs(x - Math.round(x / coarse) * coarse) * xScale <= hold;
  const step = isNear ? coarse : Math.max(0.01, stepFor(FINE_SPACING, xScale));
  return exactMultiple(Math.round(x / step), step);
}

/** The nearest x at which a function has a point, for a finger that has left its range. */
function withinRange(pieces: Piece[], x: Ratio): Value {
  if (pieceAt(pieces, x)) return x;
  const at = toNumber(x);
  const candidates = pieces.flatMap(({ range }): Value[] => {
    const { from, to } = spanOf(range);
    if (range?.wholeOnly) return [ratio(clamp(Math.round(at), from, to))];
    return [range?.from, range?.to].flatMap((end) => (end?.closed ? [end.at] : []));
  });
  return candidates.sort((a, b) => Math.abs(valueNumber(a) - at) - Math.abs(valueNumber(b) - at))[0] ?? x;
}

/** A function's point at a finger's x, snapped to a key point or a round x nearby. Null where it has none. */
export function tracedPoint(graph: Graph, owner: number, view: Projection, fingerX: number): Traced | null {
  const pieces = graph.functions[owner]?.pieces;
  if (!pieces) return null;
  const { x } = graphPoint(view, fingerX, 0);
  const own = { ...graph, selected: owner };
  const keyPoints: ExactPoint[] = keyFeaturesOf(own).points;
  const [nearest] = keyPoints
    .concat(familyOf(pieces[0]).angular ? tablePointsOf(own, x) : [])
    .filter((point) => Math.abs(point.x.value - x) * view.xScale <= SNAP)
    .filter(
      (point) =>
        Math.abs((pointOn(graph, owner, point.x.real)?.y.value ?? NaN) - point.y.value) * view.yScale < 0.01,
    )
    .sort((a, b) => Math.abs(a.x.value - x) - Math.abs(b.x.value - x));
  // A key point wins unless a whole x is clearly closer, so that both can be reached.
  if (nearest && Math.abs(nearest.x.value - x) <= Math.abs(x - Math.round(x)) + 2 / view.xScale)
    return { x: nearest.x, y: nearest.y, owner };

  const at = withinRange(pieces, roundX(x, view, false));
  const point = pointOn(graph, owner, valueReal(at));
  if (!point) return null;
  if (!isDecimal(at)) return { x: point.x, y: point.y, owner };
  // Between whole numbers a fraction such as 437/250 is no use for reading a graph.
  return { x: valueQuantity(at), y: shortened(point.y, true), owner };
}

/** The move that brings a moving point to a finger's x. None where its function has no point. */
export function slideMoves(graph: Graph, index: number, view: Projection, fingerX: number): Move[] {
  const place = graph.points[index]?.place;
  if (place?.kind !== 'moving') return [];
  const { n, d, root, pi } = withinRange(
    graph.functions[place.owner].pieces,
    roundX(graphPoint(view, fingerX, 0).x, view, true),
  );
  const value = { n, d, root, pi };
  return pointOn(graph, place.owner, valueReal(value)) ? [{ address: { point: index }, value }] : [];
}
