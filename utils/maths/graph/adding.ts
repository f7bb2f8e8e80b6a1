import type { FunctionPreset, Viewport } from '../../../Types';
import { keyFeaturesOf, pointOn, tablePointsOf } from '../answers/keyPoints';
import type { KeyPoint } from '../answers/types';
import { exactPoint, isSamePlace } from '../exact/points';
import { decimalRatio, ratio, ZERO } from '../exact/ratio';
import { isRational, isWhole, negated, times, toSurd } from '../exact/real';
import { untoned } from '../notation/notation';
import { expressionOf } from './equations';
import { functionOf, type Graph, MOST_FIGURES, MOST_POINTS } from './graph';
import { freeName, MOVING_NAMES, withNamedPoint } from './naming';
import { defaultCurve } from './presets';

/** Adds a family's default curve and selects it. One that would hide behind another is turned over, or made steeper. */
export function withFamily(graph: Graph, preset: FunctionPreset): Graph {
  const { family, params } = defaultCurve(preset);
  const [{ key }] = preset.params;
  const drawn = graph.functions.flatMap(({ pieces }) => pieces.map((piece) => untoned(expressionOf(piece))));
  const steeper = times(params[key], ratio(2));
  const curves = [params[key], negated(params[key]), steeper, negated(steeper)].map((value) => ({
    family,
    params: { ...params, [key]: toSurd(value) },
  }));
  const curve = curves.find((one) => !drawn.includes(untoned(expressionOf(one)))) ?? curves[0];
  const added = { ...functionOf(curve), name: graph.functions[0]?.name ?? 'y' };
  return { ...graph, functions: [...graph.functions, added], selected: graph.functions.length };
}

/** Puts a point on the selected function: at a round x among its key points, in view and on no dot if it can. */
export function withMovingPoint(graph: Graph, { xMin, xMax, yMin, yMax }: Viewport): Graph {
  const owner = graph.selected;
  const dots = keyFeaturesOf(graph).points.filter(({ outside }) => !outside);
  const middle = dots.length > 0 ? dots.reduce((sum, { x }) => sum + x.value, 0) / dots.length : 1;
  const nearby = [0, 1, -1, 0.5].map((offset) => decimalRatio(Math.round(middle) + offset, 1));
  const [best] = [
    ...tablePointsOf(graph)
      .map(({ x }) => x.real)
      .filter(isRational),
    ...nearby,
  ]
    .flatMap((x) => {
      const point = pointOn(graph, owner, x);
      if (!point) return [];
      const isSeen =
        point.x.value > xMin && point.x.value < xMax && point.y.value > yMin && point.y.value < yMax;
      const rank =
        Number(!isWhole(x)) + 2 * Number(!isSeen) + 4 * Number(dots.some((dot) => isSamePlace(dot, point)));
      return [{ x, rank, distance: Math.abs(point.x.value - middle) }];
    })
    .sort((a, b) => a.rank - b.rank || a.distance - b.distance);
  if (!best || graph.points.length >= MOST_POINTS) return graph;
  const name = freeName(graph, MOVING_NAMES);
  return { ...graph, points: [...graph.points, { name, place: { kind: 'moving', owner, x: best.x } }] };
}

/** The points that can be named or joined: the dots on the canvas, those of the other functions, and the origin. */
export function pointsOnOffer(graph: Graph): KeyPoint[] {
  const origin: KeyPoint = { ...exactPoint(ZERO, ZERO, false), place: { kind: 'origin' }, name: '' };
  const others = graph.functions
    .map((_, selected) => selected)
    .filter((selected) => selected !== graph.selected);
  const dots = [graph.selected, ...others].flatMap((selected) =>
    keyFeaturesOf({ ...graph, selected }).points.filter(
      ({ outside, entry }) => !outside && (entry === undefined || selected === graph.selected),
    ),
  );
  // A moving point does not stand in for the dot that it is on.
  const standsFor = (dot: KeyPoint, other: KeyPoint): boolean =>
    dot.place.kind !== 'moving' && isSamePlace(dot, other);
  return [...dots, origin].filter(
    (dot, index, all) =>
      dot.entry !== undefined || !all.slice(0, index).some((earlier) => standsFor(earlier, dot)),
  );
}

/** Names those of some points that have no name, and joins two or three. Null if the graph has no room for that. */
export function withChosenPoints(graph: Graph, chosen: KeyPoint[]): Graph | null {
  let named = graph;
  let corners = '';
  for (const point of chosen) {
    const before = named;
    named = withNamedPoint(before, point);
    if (point.name === '' && named === before) return null;
    corners += point.name || named.points[point.entry ?? before.points.length].name;
  }
  const isDrawn = graph.figures.some((figure) => [...figure].sort().join() === [...corners].sort().join());
  if (corners.length < 2 || isDrawn) return named;
  return graph.figures.length < MOST_FIGURES ? { ...named, figures: [...graph.figures, corners] } : null;
}
