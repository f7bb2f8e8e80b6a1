'worklet';

import { type Projection, screenX, screenY } from '../view/camera';
import { type ExactPoint, pointLabel } from '../exact/points';
import type { ScreenPoint } from '../view/screen';
import { markGuide, markPeriod } from './guides';
import type { KeyFeatures } from './keyPoints';
import { layoutOf, stroke } from './lettering';
import { ABOVE_FIRST, AROUND, place, type Side, type Surroundings } from './placement';
import type { Ink, Label, Stroke, Typesetter } from './types';

export interface Annotations {
  /** Drawn under the curves. */
  guides: Stroke[];
  dots: Stroke[];
  labels: Label[];
}

const DOT_WIDTH = 8;
const DOT_RING = 3;
/** A traced point's label clears the finger. */
const TRACE_GAP = 26;

function onScreen(view: Projection, { x, y }: ExactPoint): ScreenPoint | null {
  const point = { x: screenX(view, x.value), y: screenY(view, y.value) };
  return point.x >= 0 && point.x <= view.width && point.y >= 0 && point.y <= view.height ? point : null;
}

/** Dots, guides and the labels that there is room for. */
export function annotate(
  { marks, points }: KeyFeatures,
  tablePoints: ExactPoint[],
  traced: ExactPoint | null,
  surroundings: Surroundings,
  type: Typesetter,
): Annotations {
  const rings = stroke('dots', [], 'paper', DOT_WIDTH + DOT_RING);
  const dots = [rings];
  const dot = (point: ExactPoint, ink: Ink): ScreenPoint | null => {
    const at = onScreen(surroundings.view, point);
    if (!at) return null;
    if (dots[dots.length - 1].ink !== ink) dots.push(stroke('dots', [], ink, DOT_WIDTH));
    dots[dots.length - 1].points.push(at);
    rings.points.push(at);
    surroundings.taken.push({ left: at.x - 4, top: at.y - 4, right: at.x + 4, bottom: at.y + 4 });
    return at;
  };
  const label = (
    point: ExactPoint,
    at: ScreenPoint | null,
    ink: Ink,
    sides: Side[],
    gap: number,
  ): Label | null => at && place(surroundings, layoutOf(type, pointLabel(point)), ink, [at], sides, gap);

  const { view, lanes, uprights } = surroundings;
  surroundings.lanes = lanes.concat(
    uprights.map((x) => ({ left: x - 1, top: 0, right: x + 1, bottom: view.height })),
  );

  tablePoints.forEach((point) => dot(point, 'curve'));
  const anchors = points.map((point) => dot(point, point.ink));
  const labels = [
    traced && label(traced, dot(traced, 'coefficient1'), 'coefficient1', ABOVE_FIRST, TRACE_GAP),
  ];
  const bracket = stroke('lines', [], 'guide', 1.2);
  if (marks.period) labels.push(markPeriod(marks.period, surroundings, type, bracket.points));
  surroundings.dots = anchors.filter((anchor) => anchor !== null);
  points.forEach((point, index) => {
    const isOrigin = point.x.value === 0 && point.y.value === 0;
    const isTraced = traced?.x.value === point.x.value && traced.y.value === point.y.value;
    // The origin has its O.
    if (!isTraced && !isOrigin)
      labels.push(label(point, anchors[index], point.ink === 'second' ? 'second' : 'text', AROUND, 6));
  });

  const dashes = stroke('dashedLines', [], 'guide', 1.4);
  marks.guides.forEach((guide) => labels.push(markGuide(guide, surroundings, type, dashes.points)));
  return { guides: [dashes, bracket], dots, labels: labels.filter((placed) => placed !== null) };
}
