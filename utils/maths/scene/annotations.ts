'worklet';

import { type Projection, screenX, screenY } from '../camera';
import type { Guide, Marks } from '../families/types';
import { equalsText, type ExactPoint, pointLabel, shortened } from '../points';
import { clamp } from '../slider';
import { OVERDRAW, type ScreenPoint } from '../thin';
import { crowding, FINGER_WIDTH } from './curves';
import type { KeyFeatures } from './keyPoints';
import { layoutOf, stroke } from './lettering';
import { place, type Side, type Surroundings } from './placement';
import type { Ink, Label, Stroke, TypeCase } from './types';

export interface Annotations {
  /** Drawn under the curves. */
  guides: Stroke[];
  dots: Stroke[];
  labels: Label[];
}

// prettier-ignore
const AROUND: Side[] = [[1, 1], [-1, -1], [1, -1], [-1, 1], [1, 0], [-1, 0], [0, -1], [0, 1], [-2.5, -1], [2.5, -1], [-3.5, 0], [3.5, 0], [-2, 3.5], [2, 3.5]];
// prettier-ignore
const ABOVE_FIRST: Side[] = [[0, -1], [1, -1], [-1, -1], [0, 1], [1, 1], [-1, 1]];
// prettier-ignore
const BESIDE: Side[] = [[1, 0], [-1, 0]];
const DOT_WIDTH = 8;
const DOT_RING = 3;
const BRACKET_LIFT = 12;
/** A traced point's label clears the finger. */
const TRACE_GAP = 26;

function onScreen(view: Projection, { x, y }: ExactPoint): ScreenPoint | null {
  const point = { x: screenX(view, x.value), y: screenY(view, y.value) };
  return point.x >= 0 && point.x <= view.width && point.y >= 0 && point.y <= view.height ? point : null;
}

function markGuide(guide: Guide, around: Surroundings, type: TypeCase, lines: ScreenPoint[]): Label | null {
  const { view } = around;
  const { width, height } = view;
  const at = (guide.axis === 'x' ? screenX : screenY)(view, guide.at.value);
  if (at < 0 || at > (guide.axis === 'x' ? width : height)) return null;
  if (guide.repeats && crowding(around.shapes[0], view) < FINGER_WIDTH) return null;
  const layout = layoutOf(type, equalsText(guide.axis, shortened(guide.at)));
  if (guide.axis === 'y') {
    lines.push({ x: 0, y: at }, { x: width, y: at });
    return place(
      around,
      layout,
      'guide',
      [30, width - 50].map((x) => ({ x, y: at })),
      ABOVE_FIRST,
      5,
    );
  }
  if (!guide.repeats) lines.push({ x: at, y: 0 }, { x: at, y: height + OVERDRAW });
  return place(
    around,
    layout,
    'guide',
    [0.93, 0.8, 0.3].map((share) => ({ x: at, y: height * share })),
    BESIDE,
    5,
  );
}

function markPeriod(
  period: NonNullable<Marks['period']>,
  around: Surroundings,
  type: TypeCase,
  lines: ScreenPoint[],
): Label | null {
  const { view } = around;
  const length = period.length.value;
  // The bracket follows the view, a whole period at a time.
  const from = period.from + Math.ceil(((view.xMin + view.xMax) / 2 - period.from) / length - 0.75) * length;
  const left = screenX(view, from);
  const right = screenX(view, from + length);
  const y = screenY(view, period.y) - BRACKET_LIFT;
  if (y < 0 || y > view.height) return null;
  const start = Math.max(left, 0);
  const end = Math.min(right, view.width);
  lines.push({ x: start, y }, { x: end, y });
  for (const x of [left, right]) lines.push({ x, y: y - 4 }, { x, y: y + 4 });
  const anchor = { x: clamp((start + end) / 2, 40, view.width - 40), y };
  return place(
    around,
    layoutOf(type, equalsText('T', shortened(period.length))),
    'guide',
    [anchor],
    ABOVE_FIRST,
    4,
  );
}

/** Dots, guides and the labels that there is room for. */
export function annotate(
  { marks, points }: KeyFeatures,
  tablePoints: ExactPoint[],
  traced: ExactPoint | null,
  around: Surroundings,
  type: TypeCase,
): Annotations {
  const rings = stroke('dots', [], 'paper', DOT_WIDTH + DOT_RING);
  const dots = [rings];
  const dot = (point: ExactPoint, ink: Ink): ScreenPoint | null => {
    const at = onScreen(around.view, point);
    if (!at) return null;
    if (dots[dots.length - 1].ink !== ink) dots.push(stroke('dots', [], ink, DOT_WIDTH));
    dots[dots.length - 1].points.push(at);
    rings.points.push(at);
    around.taken.push({ left: at.x - 4, top: at.y - 4, right: at.x + 4, bottom: at.y + 4 });
    return at;
  };
  const label = (
    point: ExactPoint,
    at: ScreenPoint | null,
    ink: Ink,
    sides: Side[],
    gap: number,
  ): Label | null => at && place(around, layoutOf(type, pointLabel(point)), ink, [at], sides, gap);

  const { view, lanes } = around;
  const xs = marks.guides.filter(({ axis }) => axis === 'x').map(({ at }) => screenX(view, at.value));
  around.lanes = lanes.concat(xs.map((x) => ({ left: x - 1, top: 0, right: x + 1, bottom: view.height })));

  tablePoints.forEach((point) => dot(point, 'curve'));
  const anchors = points.map((point) => dot(point, point.ink));
  const labels = [
    traced && label(traced, dot(traced, 'coefficient1'), 'coefficient1', ABOVE_FIRST, TRACE_GAP),
  ];
  points.forEach((point, index) => {
    const isTraced = traced?.x.value === point.x.value && traced.y.value === point.y.value;
    if (!isTraced)
      labels.push(label(point, anchors[index], point.ink === 'second' ? 'second' : 'text', AROUND, 6));
  });

  const dashes = stroke('dashedLines', [], 'guide', 1.4);
  const bracket = stroke('lines', [], 'guide', 1.2);
  if (marks.period) labels.push(markPeriod(marks.period, around, type, bracket.points));
  marks.guides.forEach((guide) => labels.push(markGuide(guide, around, type, dashes.points)));
  return { guides: [dashes, bracket], dots, labels: labels.filter((placed) => placed !== null) };
}
