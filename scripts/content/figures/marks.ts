import { along, angle, direction, dist, mid, type Point, polar, shift } from '../expressions/geometry';
import { range, sin } from '../expressions/numbers';
import type { Command } from './command';
import { spotsAround } from './labels';
import { chainPath, ellipsePath } from './paths';
import type { Painter } from './shapes';
import type { Sheet, Spot } from './sheet';

const corners = (command: Command, sheet: Sheet, count: number): Point[] =>
  range(0, count - 1).map((i) => sheet.place(command.point(i)));

/** Marks at one vertex get different radii, or they would read as one arc. */
function earlierAtVertex(command: Command, all: Command[]): Command[] {
  const isHere = (other: Command): boolean =>
    other.name === 'angle' && dist(other.point(1), command.point(1)) < 1e-9;
  return all.slice(0, all.indexOf(command)).filter(isHere);
}

const angleMark: Painter = (command, sheet, all) => {
  const [a, vertex, c] = corners(command, sheet, 3);
  const opening = angle(a, vertex, c);
  const [toA, toC] = [-direction(vertex, a), -direction(vertex, c)];
  const from = sin(toC - toA) >= -1e-9 ? toA : toC;
  const arm = Math.min(dist(vertex, a), dist(vertex, c));
  const usual = Math.min(Math.max(11, 115 / Math.sqrt(opening)), 30, Math.max(8, arm * 0.45));
  const first = usual + 3.5 * (earlierAtVertex(command, all).length % 2);
  const radii = range(0, command.number(3, 1) - 1).map((i) => first + 3 * i);
  if (command.has('shaded')) {
    const rim = ellipsePath(vertex, [first, first], from, from + opening);
    sheet.trace(`${chainPath([vertex])}L${rim.slice(1)}Z`, [], ['shade']);
  }
  radii.forEach((radius) => sheet.arc(vertex, radius, from, from + opening, 'mark'));
  if (command.quoted === undefined) return;
  const outer = radii.at(-1) ?? 4;
  const bisector = -from - opening / 2;
  const inside = range(0, 16).flatMap((step) =>
    [0, -0.1, 0.1, -0.25, 0.25].map((turn): Spot => ({
      from: polar(vertex, outer + 6 + 3 * step, bisector + turn * opening),
      cost: step * 0.9 + Math.abs(turn) * 10,
    })),
  );
  // A thin angle has no room inside: its label goes beside the arc.
  const beside = [-from, -from - opening].map((edge, i): Spot => ({
    from: polar(vertex, outer + 4, edge),
    heading: edge + (i ? -90 : 90),
    cost: 16,
  }));
  sheet.labels.push({ latex: command.quoted, spots: [...inside, ...beside], size: 0.86, rank: 1 });
};

export const markPainters: Record<string, Painter> = {
  angle: angleMark,
  right(command, sheet) {
    const [a, vertex, c] = corners(command, sheet, 3);
    const side = Math.min(8, 0.45 * dist(vertex, a), 0.45 * dist(vertex, c));
    const [p, q] = [a, c].map((end) => polar(vertex, side, direction(vertex, end)));
    sheet.chain([p, shift(p, vertex, q), q], 'mark');
  },
  ticks(command, sheet) {
    const [a, b] = corners(command, sheet, 2);
    const count = command.number(2, 1);
    for (const i of range(1, count)) {
      const centre = polar(mid(a, b), 3.2 * (i - (count + 1) / 2), direction(a, b));
      sheet.chain(
        [90, -90].map((turn) => polar(centre, 4, direction(a, b) + turn)),
        'mark',
      );
    }
  },
  length(command, sheet) {
    const [a, b] = corners(command, sheet, 2);
    const spots = [0.5, 0.42, 0.58, 0.33, 0.67].flatMap((t) =>
      [90, -90].flatMap((turn) =>
        [3.5, 7].map((gap) => ({
          from: along(a, b, t),
          heading: direction(a, b) + turn,
          gap,
          cost: Math.abs(t - 0.5) * 40 + gap / 2,
        })),
      ),
    );
    sheet.labels.push({ latex: command.quote(), spots, size: 0.93, rank: 2 });
  },
  label(command, sheet) {
    const from = sheet.place(command.point(0));
    const nudges = [2, 4, 7].flatMap((radius) =>
      range(0, 7).map((i) => ({ from: polar(from, radius, i * 45), cost: 3 + radius })),
    );
    const spots = [{ from, cost: 0 }, ...nudges, ...spotsAround(from, 12)];
    sheet.labels.push({ latex: command.quote(), spots, size: 0.93, rank: 0 });
  },
};
