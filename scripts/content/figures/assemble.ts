import svgpath from 'svgpath';

import type { Figure, FigureShape, Typeset } from '../../../Types';
import type { Point } from '../expressions/geometry';
import { LABEL_SIZE, type PlacedLabel } from './labels';
import type { Sheet, Style } from './sheet';

const MARGIN = 3;
const PAINTING_ORDER: Style[] = ['shade', 'mark', 'thin', 'dashed', 'line', 'accent', 'dot', 'hollow'];
const UNITS_PER_POINT: number = 1000 / LABEL_SIZE;

export function boundsOf(points: Point[]): { corner: Point; size: Point } {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const corner: Point = [Math.min(...xs), Math.min(...ys)];
  return { corner, size: [Math.max(...xs) - corner[0], Math.max(...ys) - corner[1]] };
}

/** One path a style, since each is a native view on a phone. Shades that overlap would cancel, so they stay apart. */
function mergeShapes(shapes: FigureShape[], [dx, dy]: Point): FigureShape[] {
  return PAINTING_ORDER.flatMap((style) => {
    const paths = [...new Set(shapes.filter((shape) => shape.style === style).map(({ path }) => path))];
    return (style === 'shade' ? paths : [paths.join('')])
      .filter(Boolean)
      .map((path) => ({ style, path: svgpath(path).translate(dx, dy).round(1).toString() }));
  });
}

function mergeLabels(labels: PlacedLabel[], [dx, dy]: Point, [width, height]: Point): Typeset {
  const glyphs: number[] = [];
  let rules = '';
  for (const { centre, half, size, typeset } of labels) {
    const x = (centre[0] - half[0] + dx) * UNITS_PER_POINT;
    const y = (centre[1] - half[1] + dy) * UNITS_PER_POINT + typeset.box[1] * size;
    for (let i = 0; i < typeset.glyphs.length; i += 4) {
      const [outline, left, top, percent] = typeset.glyphs.slice(i, i + 4);
      glyphs.push(outline, ...[x + left * size, y + top * size, percent * size].map(Math.round));
    }
    if (typeset.rules) rules += svgpath(typeset.rules).abs().scale(size).translate(x, y).round(0).toString();
  }
  const box: Typeset['box'] = [Math.round(width * UNITS_PER_POINT), 0, Math.round(height * UNITS_PER_POINT)];
  return { box, glyphs, ...(rules && { rules }) };
}

/** Crops the sheet to what is on it. */
export function assemble(sheet: Sheet, labels: PlacedLabel[], description: string): Figure {
  const labelCorners = labels.flatMap(({ centre, half }) =>
    [-1, 1].map((side): Point => [centre[0] + side * half[0], centre[1] + side * half[1]]),
  );
  const { corner, size } = boundsOf([...sheet.strokes.flat(), ...labelCorners]);
  const offset: Point = [Math.round(MARGIN - corner[0]), Math.round(MARGIN - corner[1])];
  const [width, height] = size.map((length) => Math.ceil(length + 2 * MARGIN));
  return {
    width,
    height,
    description,
    shapes: mergeShapes(sheet.shapes, offset),
    labels: mergeLabels(labels, offset, [width, height]),
    labelSize: LABEL_SIZE,
  };
}
