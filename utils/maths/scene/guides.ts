'worklet';

import { clamp } from '../clamp';
import { equalsText, shortened } from '../exact/points';
import type { Guide, Marks } from '../families/types';
import { type Projection, screenX, screenY } from '../view/camera';
import { type Box, OVERDRAW, type ScreenPoint } from '../view/screen';
import { FINGER_WIDTH } from './curves';
import { layoutOf } from './lettering';
import { ABOVE_FIRST, BESIDE, place, type Surroundings } from './placement';
import type { Label, Typesetter } from './types';

const BRACKET_LIFT = 12;
const BRACKET_HEIGHT = 8;

type Period = NonNullable<Marks['period']>;

/** Adds an axis of symmetry, an asymptote or an upright line to `lines`, and gives its label. */
export function markGuide(
  guide: Guide,
  surroundings: Surroundings,
  type: Typesetter,
  lines: ScreenPoint[],
): Label | null {
  const { view, letters, decimals } = surroundings;
  const { width, height } = view;
  const at = (guide.axis === 'x' ? screenX : screenY)(view, guide.at.value);
  if (at < 0 || at > (guide.axis === 'x' ? width : height)) return null;
  if (guide.repeats && surroundings.crowding < FINGER_WIDTH) return null;
  const layout = layoutOf(type, equalsText(letters[guide.axis], shortened(guide.at, decimals)));
  if (guide.axis === 'y') {
    lines.push({ x: 0, y: at }, { x: width, y: at });
    return place(
      surroundings,
      layout,
      'guide',
      [30, width - 50].map((x) => ({ x, y: at })),
      ABOVE_FIRST,
      5,
    );
  }
  if (!guide.repeats) lines.push({ x: at, y: 0 }, { x: at, y: height + OVERDRAW });
  return place(
    surroundings,
    layout,
    'guide',
    [0.93, 0.8, 0.3].map((share) => ({ x: at, y: height * share })),
    BESIDE,
    5,
  );
}

/** Where a period's bracket is. It follows the view, a whole period at a time. */
export function bracketBox(period: Period, view: Projection): Box {
  const length = period.length.value;
  const from = period.from + Math.ceil(((view.xMin + view.xMax) / 2 - period.from) / length - 0.75) * length;
  const top = screenY(view, period.y) - BRACKET_LIFT - BRACKET_HEIGHT / 2;
  return {
    left: screenX(view, from),
    top,
    right: screenX(view, from + length),
    bottom: top + BRACKET_HEIGHT,
  };
}

/** Adds a bracket over one period to `lines`, and gives its label. */
export function markPeriod(
  period: Period,
  surroundings: Surroundings,
  type: Typesetter,
  lines: ScreenPoint[],
): Label | null {
  const { view } = surroundings;
  const { left, top, right, bottom } = bracketBox(period, view);
  const y = (top + bottom) / 2;
  if (y < 0 || y > view.height) return null;
  const start = Math.max(left, 0);
  const end = Math.min(right, view.width);
  lines.push({ x: start, y }, { x: end, y });
  for (const x of [left, right]) lines.push({ x, y: top }, { x, y: bottom });
  const anchor = { x: clamp((start + end) / 2, 40, view.width - 40), y };
  return place(
    surroundings,
    layoutOf(type, equalsText('T', shortened(period.length, false))),
    'guide',
    [anchor, { x: (anchor.x + end) / 2, y }],
    ABOVE_FIRST,
    4,
  );
}
