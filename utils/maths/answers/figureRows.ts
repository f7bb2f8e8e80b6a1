import { equalsFact, equalsText, exactPoint, pointFact, quantityFact } from '../exact/points';
import { ratio } from '../exact/ratio';
import { absolute, minus, order, plus, type Real, signOf, times } from '../exact/real';
import { generalForm } from '../families/parabola';
import { maths, type Notation, type Sentence, subscript, untoned } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { hasDecimals, lengthOf, movingCorner, squaredLength } from './figures';
import { lineThrough, widestGap } from './greatestArea';
import type { Part } from './parts';
import type { Feature, KeyPoint, PlacedFigure } from './types';
import type { FeatureWords } from './words';

const half = (real: Real): Real => times(real, ratio(1, 2));

export function figureName(corners: string): Notation {
  return corners.length === 3 ? `△${corners}` : corners;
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
  const { name, corners, size, gap } = figure;
  const isFlat = signOf(size.real) === 0;
  const areaLines: Sentence[] = [
    maths(equalsFact(`S${subscript(figureName(name))}`, size)),
    ...(isFlat ? [words.figures.inLine] : []),
  ];
  const area: Feature = { heading: words.figures.area, lines: areaLines, shows: { polygons: [corners] } };
  const sides = isFlat ? [] : [sidesRow(figure, words)];
  const moving = movingCorner(corners);
  if (!gap || moving?.place.kind !== 'moving') return [area, ...sides];

  const ends = corners.filter((corner) => corner !== moving);
  const decimals = hasDecimals(ends) || functions[moving.place.owner][0].decimals;
  const base = maths(ends.map((end) => end.name).join(''));
  const gapLines = [words.figures.gapTo(maths(quantityFact(gap.length)), maths(moving.name), base)];
  const widest = widestGap(functions[moving.place.owner], ends, decimals);
  if (widest === 'steady') areaLines.push(words.figures.steady(maths(moving.name)));
  else if (widest) {
    const written = (real: Real): Sentence => maths(quantityFact(quantityOf(real, decimals)));
    const greatest = half(times(widest.gap, absolute(minus(ends[1].x.real, ends[0].x.real))));
    const at = widest.points.map((point) => maths(moving.name + pointFact(point))).join(words.or);
    areaLines.push(
      words.figures.greatestBetween(
        maths(moving.name),
        ends.map((end) => maths(end.name)),
        written(greatest),
        at,
      ),
    );
    gapLines.push(words.figures.greatest(written(widest.gap), at));
    area.shows = { points: widest.points, polygons: [[...ends, widest.points[0]]] };
  }
  const gapRow = {
    heading: words.figures.gap,
    lines: gapLines,
    shows: { points: [gap.to], polygons: [[gap.from, gap.to]] },
  };
  return [area, gapRow, ...sides];
}

/** A segment's length, midpoint and line, or a triangle's area, vertical gap and sides. */
export function figureRows(figure: PlacedFigure, functions: Part[][], words: FeatureWords): Feature[] {
  return figure.corners.length === 2 ? [segmentRow(figure, words)] : triangleRows(figure, functions, words);
}
