import { direction, dist, isPoint, type Point, polar } from '../expressions/geometry';
import type { Command } from './command';
import { chainPath, ellipsePath, ellipsePoints } from './paths';
import type { Sheet } from './sheet';

export type Painter = (command: Command, sheet: Sheet, all: Command[]) => void;

const OVERSHOOT = 18;

const placed = (command: Command, sheet: Sheet, fewest: number): Point[] =>
  command.points(fewest).map((point) => sheet.place(point));

const past = (end: Point, from: Point): Point => polar(end, OVERSHOOT, direction(from, end));

function curve(command: Command, sheet: Sheet, radii: Point, from: number, to: number): void {
  const [x, y] = command.point(0);
  const end = to > from + 1e-9 ? to : to + 360;
  const outline = ellipsePoints([0, 0], radii, from, end, 48).map(([dx, dy]) =>
    sheet.place([x + dx, y - dy]),
  );
  const centre: Point = [x * sheet.scale[0], -y * sheet.scale[1]];
  const path = ellipsePath(centre, [radii[0] * sheet.scale[0], radii[1] * sheet.scale[1]], from, end);
  if (command.name !== 'sector') return sheet.trace(path, outline, command.styles());
  sheet.place([x, y]);
  sheet.trace(`${chainPath([centre])}L${path.slice(1)}Z`, [centre, ...outline, centre], command.styles());
}

const arc: Painter = (command, sheet) => {
  const [centre, start, end] = command.points(3);
  const radius = dist(centre, start);
  curve(command, sheet, [radius, radius], direction(centre, start), direction(centre, end));
};

export const shapePainters: Record<string, Painter> = {
  segment: (command, sheet) => sheet.chain(placed(command, sheet, 2), ...command.styles()),
  polygon: (command, sheet) => sheet.polygon(placed(command, sheet, 3), ...command.styles()),
  line(command, sheet) {
    const points = placed(command, sheet, 2);
    const [first, last] = [points[0], points.at(-1)!];
    sheet.chain([past(first, last), past(last, first)], command.stroke());
  },
  ray(command, sheet) {
    const [start, through] = placed(command, sheet, 2);
    sheet.chain([start, past(through, start)], command.stroke());
  },
  arrow(command, sheet) {
    const points = placed(command, sheet, 2);
    if (points.length > 2) sheet.chain(points.slice(0, -1), command.stroke());
    sheet.arrow(points.at(-2)!, points.at(-1)!, command.stroke());
  },
  circle(command, sheet) {
    const radius = isPoint(command.value(1)) ? dist(command.point(0), command.point(1)) : command.number(1);
    curve(command, sheet, [radius, radius], 0, 360);
  },
  arc,
  sector: arc,
  ellipse: (command, sheet) =>
    curve(
      command,
      sheet,
      [command.number(1), command.number(2)],
      command.number(3, 0),
      command.number(4, 360),
    ),
  dot: (command, sheet) =>
    placed(command, sheet, 1).forEach((point) => sheet.dot(point, command.has('hollow') ? 'hollow' : 'dot')),
};
