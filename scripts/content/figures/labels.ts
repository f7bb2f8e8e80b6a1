import type { Typeset } from '../../../Types';
import { dist, mid, type Point, polar } from '../expressions/geometry';
import { cos, range, sin, sum } from '../expressions/numbers';
import type { LabelRequest, Sheet, Spot } from './sheet';

export const LABEL_SIZE = 14;

export interface Box {
  centre: Point;
  half: Point;
}

export interface PlacedLabel extends Box {
  latex: string;
  typeset: Typeset;
  size: number;
}

/** Spots all round a point. Square-on ones look tidiest, and `usual` keeps the names along a line to one side. */
export const spotsAround = (from: Point, cost: number = 0, usual: number = 90): Spot[] =>
  range(0, 23).flatMap((i) =>
    [0, 3.5, 7, 11, 15].map((further) => ({
      from,
      heading: i * 15,
      gap: 4.5 + further,
      cost: cost + further * 1.2 + (i % 6 ? 0.4 : 0) + 0.4 * (1 - cos(i * 15 - usual)),
    })),
  );

function distanceToBox([x, y]: Point, { centre, half }: Box): number {
  return Math.hypot(
    Math.max(0, Math.abs(x - centre[0]) - half[0]),
    Math.max(0, Math.abs(y - centre[1]) - half[1]),
  );
}

/** The strokes as points close enough together that no label fits between two. */
export function inkOf(strokes: [Point, Point][]): Point[] {
  const cells = new Map<number, Point>();
  for (const [a, b] of strokes) {
    const steps = Math.ceil(dist(a, b) / 2) || 1;
    for (let i = 0; i <= steps; i++) {
      const point: Point = [a[0] + ((b[0] - a[0]) * i) / steps, a[1] + ((b[1] - a[1]) * i) / steps];
      cells.set(Math.round(point[0] / 1.5) * 1e5 + Math.round(point[1] / 1.5), point);
    }
  }
  return [...cells.values()];
}

function boxAt({ from, heading, gap = 3 }: Spot, half: Point): Box {
  if (heading === undefined) return { centre: from, half };
  // The whole box stays `gap` beyond the line through `from` that is square to the heading.
  const depth = Math.abs(cos(heading)) * half[0] + Math.abs(sin(heading)) * half[1];
  const corner = Math.abs(sin(2 * heading)) * 1.5;
  return { centre: polar(from, gap + depth - corner, heading), half };
}

function inkCost(box: Box, ink: Point[]): number {
  let cost = 0;
  for (const point of ink) {
    const distance = distanceToBox(point, box);
    if (distance < 1.5) cost += distance === 0 ? 14 : 5;
    else if (distance < 8) cost += 0.006 * (8 - distance) ** 2;
  }
  return cost;
}

function overlapCost(box: Box, other: Box): number {
  const [dx, dy] = [0, 1].map(
    (i) => box.half[i] + other.half[i] + 3 - i - Math.abs(box.centre[i] - other.centre[i]),
  );
  return dx > 0 && dy > 0 ? 10 + 2 * dx * dy : 0;
}

/** Puts each label on its cheapest spot, then lets each move again now that it can see the others. */
export function placeLabels(sheet: Sheet, typeset: (latex: string) => Typeset): PlacedLabel[] {
  const ink = inkOf(sheet.strokes);
  const ends = sheet.strokes.map(([a, b]) => ({ middle: mid(a, b), weight: dist(a, b) }));
  const total = sum(ends.map(({ weight }) => weight));
  const heart = [0, 1].map((i) => sum(ends.map(({ middle, weight }) => middle[i] * weight)) / total) as Point;

  function optionsOf({ latex, spots, size = 1 }: LabelRequest): { label: PlacedLabel; cost: number }[] {
    const set = typeset(latex);
    const [width, ascent, descent] = set.box.map((length) => (length * LABEL_SIZE * size) / 1000);
    const half: Point = [width / 2, (ascent + descent) / 2];
    const nearby = ink.filter((point) => dist(point, spots[0].from) < 80 + width);
    return spots.map((spot) => {
      const box = boxAt(spot, half);
      const isOffset = spot.heading !== undefined;
      const outwards = isOffset
        ? (dist(box.centre, heart) - dist(spot.from, heart)) / dist(box.centre, spot.from)
        : 0;
      return {
        label: { ...box, latex, typeset: set, size },
        cost: spot.cost + inkCost(box, nearby) - 1.5 * outwards,
      };
    });
  }

  const options = [...sheet.labels].sort((a, b) => a.rank - b.rank).map(optionsOf);
  const placed: PlacedLabel[] = [];
  for (let pass = 0; pass < 3; pass++) {
    options.forEach((choices, i) => {
      const others = placed.filter((_, k) => k !== i);
      const costs = choices.map(
        ({ label, cost }) => cost + sum(others.map((other) => overlapCost(label, other))),
      );
      placed[i] = choices[costs.indexOf(Math.min(...costs))].label;
    });
  }
  return placed;
}
