import { equalsFact, equalsText, exactPoint, pointFact } from '../exact/points';
import { ratio } from '../exact/ratio';
import { order, plus, type Real, signOf, times } from '../exact/real';
import { generalForm } from '../families/parabola';
import { maths, type Notation, subscript, untoned } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { hasDecimals, lengthOf, movingCorner, squaredLength } from './figures';
import { lineThrough } from './greatestArea';
import { movingRows } from './movingRows';
import type { Part } from './parts';
import type { Feature, KeyPoint, PlacedFigure } from './types';
import type { FeatureWords } from './words';

const half = (real: Real): Real => times(real, ratio(1, 2));

export function figureName(corners: string): Notation {
  return corners.length === 3 ? `△${corners}` : corners;
}

export function areaName(corners: string): Notation {
  return `S${subscript(figureName(corners))}`;
}

function lineEquation(from: KeyPoint, to: KeyPoint, decimals: boolean): Notation {
  if (order(from.x.real, to.x.real) === 0) return equalsText('x', from.x);
  const line = lineThrough(from, to);
  const isExact = typeof line.b !== 'number' && typeof line.c !== 'number';
  return `y ${isExact ? '=' : '≈'} ${untoned(generalForm(line, decimals))}`;
}

function segmentRow({ name, corners, size }: PlacedFigure, words: FeatureWords): Feature {
  const [from, to] = corners;
  const decimals = hasDecimals(corners);
  const middle = exactPoint(half(plus(from.x.real, to.x.real)), half(plus(from.y.real, to.y.real)), decimals);
  const line = signOf(size.real) === 0 ? [] : [words.line(maths(lineEquation(from, to, decimals)))];
  return {
    heading: name,
    lines: [maths(equalsFact(name, size)), words.figures.midpoint(maths(pointFact(middle))), ...line],
    shows: { points: [middle], polygons: [corners] },
  };
}

function sidesRow({ corners }: PlacedFigure, words: FeatureWords): Feature {
  const sides = [
    [0, 1],
    [1, 2],
    [0, 2],
  ].map(([from, to]) => ({
    name: corners[from].name + corners[to].name,
    opposite: corners[3 - from - to].name,
    length: quantityOf(lengthOf(corners[from], corners[to]), hasDecimals(corners)),
    square: squaredLength(corners[from], corners[to]),
  }));
  const total = sides.map(({ square }) => square).reduce((sum, square) => plus(sum, square));
  const hypotenuse = sides.find(({ square }) => order(plus(square, square), total) === 0);
  const equal = sides.filter((side) =>
    sides.some((other) => other !== side && order(other.square, side.square) === 0),
  );
  const lines = sides.map(({ name, length }) => maths(equalsFact(name, length)));
  if (hypotenuse) lines.push(words.figures.rightAngle(maths(hypotenuse.opposite)));
  if (equal.length === 3) lines.push(words.figures.equilateral);
  if (equal.length === 2)
    lines.push(words.figures.isosceles(maths(equal.map(({ name }) => name).join(' = '))));
  return { heading: words.figures.sides, lines, shows: { polygons: [corners] } };
}

function triangleRows(figure: PlacedFigure, functions: Part[][], words: FeatureWords): Feature[] {
  const { name, corners, size } = figure;
  const isFlat = signOf(size.real) === 0;
  const area: Feature = {
    heading: words.figures.area,
    lines: [maths(equalsFact(areaName(name), size)), ...(isFlat ? [words.figures.inLine] : [])],
    shows: { polygons: [corners] },
  };
  const moving = movingCorner(corners);
  const rows =
    moving?.place.kind === 'moving'
      ? movingRows(area, figure, moving, functions[moving.place.owner], words)
      : [area];
  return isFlat ? rows : [...rows, sidesRow(figure, words)];
}

/** A segment's length, midpoint and line, or a triangle's area, vertical gap and sides. */
export function figureRows(figure: PlacedFigure, functions: Part[][], words: FeatureWords): Feature[] {
  return figure.corners.length === 2 ? [segmentRow(figure, words)] : triangleRows(figure, functions, words);
}
