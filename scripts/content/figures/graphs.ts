import { evaluate } from '../expressions';
import { along, dist, isPoint, type Point } from '../expressions/geometry';
import { range } from '../expressions/numbers';
import type { Command } from './command';
import { spotsAround } from './labels';
import { thinned } from './paths';
import type { Painter } from './shapes';
import type { Sheet } from './sheet';

const SAMPLES = 600;
const AXIS_OVERSHOOT = 12;
const [BELOW, LEFT] = [90, 180];

/** Whole numbers, or every 2nd, 5th, 10th… where they would crowd. */
function tickValues(lo: number, hi: number, pointsPerUnit: number, room: number): number[] {
  const steps = range(0, 6).flatMap((power) => [1, 2, 5].map((step) => step * 10 ** power));
  const step = steps.find((size) => size * pointsPerUnit >= room) ?? 1e7;
  return range(Math.ceil(lo / step), Math.floor(hi / step)).map((count) => count * step);
}

function tick(sheet: Sheet, at: Point, value: number, side: number): void {
  sheet.chain([at, side === BELOW ? [at[0], at[1] - 4] : [at[0] + 4, at[1]]], 'thin');
  const slid = [-4, 4, -7, 7].map((slide) => ({
    from: (side === BELOW ? [at[0] + slide, at[1]] : [at[0], at[1] + slide]) as Point,
    heading: side,
    gap: 4,
    cost: 4 + Math.abs(slide),
  }));
  const spots = [
    { from: at, heading: side, gap: 4, cost: 0 },
    ...slid,
    { from: at, heading: side + 180, gap: 6, cost: 25 },
  ];
  sheet.labels.push({ latex: String(value), spots, size: 0.79, rank: 0 });
}

function name(sheet: Sheet, latex: string, from: Point, heading: number): void {
  const spots = [{ from, heading, gap: 4, cost: 0 }, ...spotsAround(from, 6)];
  sheet.labels.push({ latex, spots, rank: 2 });
}

const axes: Painter = (command, sheet) => {
  const [xMin, xMax, yMin, yMax] = range(0, 3).map((i) => command.number(i));
  const [left, right] = [xMin, xMax].map((x) => sheet.place([x, 0]));
  const [bottom, top] = [yMin, yMax].map((y) => sheet.place([0, y]));
  sheet.arrow(left, [right[0] + AXIS_OVERSHOOT, 0], 'thin');
  sheet.arrow(bottom, [0, top[1] - AXIS_OVERSHOOT], 'thin');
  name(sheet, 'x', [right[0] + AXIS_OVERSHOOT - 2, 2], BELOW);
  name(sheet, 'y', [-2, top[1] - AXIS_OVERSHOOT + 3], LEFT);
  const isNamed = Object.entries(command.names).some(
    ([key, value]) => !key.startsWith('_') && isPoint(value) && dist(value, [0, 0]) < 1e-9,
  );
  if (!isNamed) name(sheet, 'O', [0, 0], 135);
  if (!command.has('numbered')) return;
  for (const x of tickValues(xMin, xMax, sheet.scale[0], 15))
    if (x) tick(sheet, sheet.place([x, 0]), x, BELOW);
  for (const y of tickValues(yMin, yMax, sheet.scale[1], 11))
    if (y) tick(sheet, sheet.place([0, y]), y, LEFT);
};

const numberline: Painter = (command, sheet) => {
  const [lo, hi] = [command.number(0), command.number(1)];
  const [left, right] = [sheet.place([lo, 0]), sheet.place([hi, 0])];
  sheet.arrow([left[0] - AXIS_OVERSHOOT, 0], [right[0] + AXIS_OVERSHOOT + 8, 0], 'thin');
  if (command.has('plain')) return;
  for (const x of tickValues(lo, hi, sheet.scale[0], 17)) tick(sheet, sheet.place([x, 0]), x, BELOW);
};

/** The runs of a graph that lie between two heights, each cut where it leaves them. */
function visibleRuns(points: Point[], lo: number, hi: number): Point[][] {
  const isVisible = (point?: Point): boolean => point !== undefined && point[1] >= lo && point[1] <= hi;
  const edge = (inside: Point, outside?: Point): Point[] => {
    if (!outside || !Number.isFinite(outside[1])) return [];
    return [along(inside, outside, ((outside[1] > hi ? hi : lo) - inside[1]) / (outside[1] - inside[1]))];
  };
  const runs: Point[][] = [];
  points.forEach((point, i) => {
    if (!isVisible(point)) return;
    if (!isVisible(points[i - 1])) runs.push(edge(point, points[i - 1]));
    runs.at(-1)!.push(point, ...(isVisible(points[i + 1]) ? [] : edge(point, points[i + 1])));
  });
  return runs;
}

const plot: Painter = (command, sheet, all) => {
  const frame: Command | undefined = all.find((other) => other.name === 'axes');
  const [from, to] = [0, 1].map((i) => command.number(i, frame?.number(i)));
  const height = evaluate(`x => ${command.quote()}`, command.names) as (x: number) => number;
  const points = range(0, SAMPLES)
    .map((i) => from + ((to - from) * i) / SAMPLES)
    .map((x): Point => [x, height(x)]);
  const runs = visibleRuns(points, frame?.number(2) ?? -1e6, frame?.number(3) ?? 1e6);
  if (!runs.length) throw new Error('none of the graph is within the axes');
  for (const run of runs) sheet.chain(thinned(run.map((point) => sheet.place(point))), command.stroke());
};

export const graphPainters: Record<string, Painter> = { axes, numberline, plot };
