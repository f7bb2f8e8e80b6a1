'worklet';

import { graphPoint, type Projection, screenX, screenY } from '../view/camera';
import { familyOf } from '../families';
import { exactColumn } from '../families/algebraic';
import { type CurveSlot, type Graph, withParam } from '../graph/graph';
import { ratioQuantity, roundedQuantity } from '../notation/numberText';
import { type Curve, numbersOf, paramNumber, type ParamValue, usesDecimals } from '../exact/params';
import type { ExactPoint } from '../exact/points';
import { ratio } from '../exact/ratio';
import { keyFeaturesOf, tablePointsOf } from '../scene/keyPoints';
import { heldStep, moveToStep } from './slider';
import type { ScreenPoint } from '../view/screen';
import { niceStep } from '../view/ticks';

/** How near a finger must be to take hold of something, and a traced point to snap, in points. */
const REACH = 22;
const SNAP = 7;

/** Where the first curve's handle is on the screen, if the finger is on it. */
export function handleNear(
  { preset, params }: Curve,
  view: Projection,
  x: number,
  y: number,
): ScreenPoint | null {
  const at = familyOf(preset).handle?.at(numbersOf(params));
  if (!at) return null;
  const handle = { x: screenX(view, at.x), y: screenY(view, at.y) };
  return Math.hypot(handle.x - x, handle.y - y) <= REACH ? handle : null;
}

/** The graph with its handle as near to a screen point as the sliders' steps allow. */
export function withHandleAt(graph: Graph, view: Projection, x: number, y: number): Graph {
  const { preset, params } = graph.first;
  const snapped = (key: string, value: number): ParamValue => {
    const param = preset.params.filter((candidate) => candidate.key === key)[0];
    return moveToStep(param, params[key], heldStep(param, value, view.xScale)).value;
  };
  const to = graphPoint(view, x, y);
  const moved = familyOf(preset).handle?.moveTo(to.x, to.y, numbersOf(params), (key, value) =>
    paramNumber(snapped(key, value)),
  );
  return Object.entries(moved ?? {}).reduce(
    (edited, [key, value]) => withParam(edited, 'first', key, snapped(key, value)),
    graph,
  );
}

function distanceTo({ preset, params }: Curve, view: Projection, x: number, y: number): number {
  const { at } = familyOf(preset).shape(numbersOf(params));
  let least = Infinity;
  let above = 0;
  for (let dx = -REACH; dx <= REACH; dx++) {
    const dy = screenY(view, at(graphPoint(view, x + dx, y).x)) - y;
    // A steep curve passes the finger between two probes.
    least = Math.min(least, above * dy < 0 ? Math.abs(dx) : Math.hypot(dx, dy));
    above = dy;
  }
  return least;
}

export function curveNear(
  { first, second }: Graph,
  view: Projection,
  x: number,
  y: number,
): CurveSlot | null {
  const toFirst = distanceTo(first, view, x, y);
  const toSecond = second ? distanceTo(second, view, x, y) : Infinity;
  if (Math.min(toFirst, toSecond) > REACH) return null;
  return toSecond < toFirst ? 'second' : 'first';
}

/** The curve's point at a finger's x, snapped to a key point or a whole x nearby. Null at a pole. */
export function tracedPoint(
  graph: Graph,
  slot: CurveSlot,
  view: Projection,
  fingerX: number,
): ExactPoint | null {
  const curve = graph[slot];
  if (!curve) return null;
  const { preset, params } = curve;
  const family = familyOf(preset);
  const form = family.algebraic(params);
  const { x } = graphPoint(view, fingerX, 0);
  const own = slot === 'first' ? graph : { ...graph, first: curve, second: graph.first };
  const candidates: ExactPoint[] = keyFeaturesOf(own).points;
  const [nearest] = candidates
    .concat(form ? [] : tablePointsOf(curve, x))
    .sort((a, b) => Math.abs(a.x.value - x) - Math.abs(b.x.value - x));

  const toWhole = Math.abs(x - Math.round(x)) * view.xScale;
  const toNearest = nearest ? Math.abs(nearest.x.value - x) * view.xScale : Infinity;
  // A key point wins unless a whole x is clearly closer, so that both can be reached.
  if (toNearest <= Math.min(SNAP, toWhole + 2)) return { x: nearest.x, y: nearest.y };
  const step = toWhole <= SNAP ? 1 : Math.min(1, Math.max(0.01, niceStep(2 / view.xScale)));
  const exactX = ratio(Math.round(Math.round(x / step) * step * 100), 100);
  if (!form) {
    // A tangent's only pole at a rational x is at 0, where floating point would give 10¹⁶.
    if (exactX.n === 0n) return family.marks(params).yIntercept ?? null;
    const shownX = ratioQuantity(exactX, true);
    return { x: shownX, y: roundedQuantity(family.shape(numbersOf(params)).at(shownX.value)) };
  }
  const column = exactColumn(form, exactX, exactX.d > 1n || usesDecimals(params));
  if (!column.y) return null;
  // Between whole numbers a fraction such as 437/250 is no use for reading a graph.
  const readable = exactX.d === 1n || !column.y.text.includes('{');
  return { x: column.x, y: readable ? column.y : roundedQuantity(column.y.value) };
}
