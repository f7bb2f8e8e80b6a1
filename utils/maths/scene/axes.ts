'worklet';

import { clamp } from '../clamp';
import { type Projection, screenX, screenY } from '../view/camera';
import { type Box, HEADER_GAP, OVERDRAW, overlapsAny, type ScreenPoint } from '../view/screen';
import { decimalStep, decimalTicks, piTicks, stepFor, type Tick } from '../view/ticks';
import { heightOf, labelAt, layoutOf, stroke, widthOf } from './lettering';
import type { Label, Stage, Stroke, Typesetter } from './types';

export interface Axes {
  strokes: Stroke[];
  /** The letters of the two axes. */
  names: Label[];
  /** The places that O can take, the usual one first. None if the origin is out of view. */
  origins: Label[];
  numbers: Label[];
  /** The strips that the axes and their numbers take up. */
  lanes: Box[];
}

const NUMBER_SIZE = 12;
const NAME_SIZE = 15;
const CHARACTER_WIDTH = 7;
const GAP = 4;
const BUTTON_ROOM = 70;
const OWN_SCALE_SPACING = 32;
const ARROW_LENGTH = 9;
const ARROW_HALF_WIDTH = 3;

function ticksOf(view: Projection, angular: boolean): { xTicks: Tick[]; yTicks: Tick[] } {
  const { xMin, xMax, yMin, yMax, xScale, yScale } = view;
  if (angular) {
    const yTicks = decimalTicks(yMin, yMax, decimalStep(yMin, yMax, yScale, 0));
    return { xTicks: piTicks(xMin, xMax, xScale, CHARACTER_WIDTH), yTicks };
  }
  const step = decimalStep(xMin, xMax, xScale, CHARACTER_WIDTH);
  // At 1 : 1, one step for both axes keeps the grid square.
  const yStep = xScale === yScale ? step : stepFor(OWN_SCALE_SPACING, yScale);
  return { xTicks: decimalTicks(xMin, xMax, step), yTicks: decimalTicks(yMin, yMax, yStep) };
}

/** A line from `tail` to `tip`, with an arrowhead. One of dx and dy is ±1, and the other 0. */
function arrow(tail: ScreenPoint, tip: ScreenPoint, dx: number, dy: number): ScreenPoint[] {
  const points = [tail, tip];
  for (const side of [-1, 1]) {
    const across = side * ARROW_HALF_WIDTH;
    points.push(tip, {
      x: tip.x - dx * ARROW_LENGTH + dy * across,
      y: tip.y - dy * ARROW_LENGTH + dx * across,
    });
  }
  return points;
}

/** The grid, the axes and their numbers, which stay at the edge when an axis is out of view. */
export function composeAxes(
  view: Projection,
  angular: boolean,
  { safeTop, covered, medium }: Stage,
  letters: { x: string; y: string },
  type: Typesetter,
): Axes {
  const { width, height } = view;
  const { xTicks, yTicks } = ticksOf(view, angular);
  const originX = screenX(view, 0);
  const originY = screenY(view, 0);
  const xAxisShown = originY >= 0 && originY <= height;
  const yAxisShown = originX >= 0 && originX <= width;
  const foot = height + OVERDRAW;

  let lines: ScreenPoint[] = [];
  const names: Label[] = [];
  if (xAxisShown) {
    lines = arrow({ x: 0, y: originY }, { x: width - 1, y: originY }, 1, 0);
    const layout = layoutOf(type, letters.x);
    // Above the arrow, or below it or farther in where a button would hide it.
    const places = [
      [14, -21],
      [14, 3],
      [BUTTON_ROOM, -21],
    ].map(([inset, drop]) => labelAt(layout, NAME_SIZE, 'text', width - inset, originY + drop));
    names.push(places.find((box) => !overlapsAny(box, covered)) ?? places[0]);
  }
  if (yAxisShown) {
    lines = lines.concat(arrow({ x: originX, y: foot }, { x: originX, y: safeTop + 1 }, 0, -1));
    const name = labelAt(layoutOf(type, letters.y), NAME_SIZE, 'text', originX + 13, safeTop + 2);
    if (!overlapsAny(name, names)) names.push(name);
  }
  const origins = (xAxisShown && yAxisShown ? [-17, 5] : [])
    .map((offset) => labelAt(layoutOf(type, 'O'), NAME_SIZE, 'text', originX + offset, originY + 3))
    .filter((origin) => !overlapsAny(origin, names));
  const lettered = names.concat(origins);
  const axes = stroke('lines', lines, 'axis', 1.3);
  if (medium === 'worksheet') {
    const lanes = [
      { left: 0, top: originY - 1, right: width, bottom: originY + 1 },
      { left: originX - 1, top: 0, right: originX + 1, bottom: height },
    ];
    return { strokes: [axes], names, origins, numbers: [], lanes };
  }

  const grid: ScreenPoint[] = [];
  const numbers: Label[] = [];
  const rowHeight = angular ? 23 : 14;
  const rowTop = clamp(originY + GAP, safeTop + GAP, height - rowHeight - GAP);
  for (const { value, text } of xTicks) {
    const x = screenX(view, value);
    grid.push({ x, y: 0 }, { x, y: foot });
    if (value === 0 && xAxisShown) continue;
    const layout = layoutOf(type, text);
    const left = x - widthOf(layout, NUMBER_SIZE) / 2;
    const label = labelAt(
      layout,
      NUMBER_SIZE,
      'axis',
      left,
      rowTop + (rowHeight - heightOf(layout, NUMBER_SIZE)) / 2,
    );
    if (left >= 0 && label.right <= width && !overlapsAny(label, lettered)) numbers.push(label);
  }

  const row = { left: 0, top: rowTop - GAP - 1, right: width, bottom: rowTop + rowHeight };
  const axisX = clamp(originX, 0, width);
  const column = { left: axisX - 1, top: 0, right: axisX + 1, bottom: height };
  const taken = numbers.concat(lettered);
  for (const { value, text } of yTicks) {
    const y = screenY(view, value);
    grid.push({ x: 0, y }, { x: width, y });
    const layout = layoutOf(type, text);
    const labelWidth = widthOf(layout, NUMBER_SIZE);
    const left = clamp(originX - GAP - 1 - labelWidth, GAP, width - GAP - labelWidth);
    const label = labelAt(layout, NUMBER_SIZE, 'axis', left, y - 7);
    const isOrigin = value === 0 && yAxisShown;
    if (isOrigin || label.top < safeTop + HEADER_GAP || label.bottom > height) continue;
    const isNearRow = label.top < row.bottom + GAP && label.bottom > row.top;
    if (overlapsAny(label, isNearRow ? taken : lettered)) continue;
    numbers.push(label);
    column.left = Math.min(column.left, left);
    column.right = Math.max(column.right, label.right);
  }

  const strokes = [stroke('hairlines', grid, 'hairline', 0), axes];
  return { strokes, names, origins, numbers, lanes: [row, column] };
}
