import { type ExactPoint, pointFact, quantityFact } from '../exact/points';
import { ratio } from '../exact/ratio';
import { absolute, minus, over, type Real, times } from '../exact/real';
import { maths, type Sentence } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { hasDecimals, lengthOf } from './figures';
import { widestGap } from './greatestArea';
import type { Part } from './parts';
import { shortestPath } from './shortestPath';
import type { Feature, KeyPoint, PlacedFigure } from './types';
import type { FeatureWords } from './words';

/** A triangle's area row with its greatest value, then what else changes as one corner moves along `parts`. */
export function movingRows(
  area: Feature,
  { corners, gap }: PlacedFigure,
  moving: KeyPoint,
  parts: Part[],
  words: FeatureWords,
): Feature[] {
  const ends = corners.filter((corner) => corner !== moving);
  const decimals = hasDecimals(ends) || parts[0].decimals;
  const written = (real: Real): Sentence => maths(quantityFact(quantityOf(real, decimals)));
  const placed = (points: ExactPoint[]): Sentence =>
    points.map((point) => maths(moving.name + pointFact(point))).join(words.or);
  const { figures } = words;

  const path = shortestPath(parts, ends, decimals);
  const pathRows = path
    ? [
        {
          heading: ends.map(({ name }) => moving.name + name).join(' + '),
          lines: [figures.least(written(path.length), placed([path.point]))],
          shows: { points: [path.point], polygons: ends.map((end) => [end, path.point]) },
        },
      ]
    : [];
  if (!gap) return [area, ...pathRows];

  const [corner, base] = [maths(moving.name), maths(ends[0].name + ends[1].name)];
  const width = absolute(minus(ends[1].x.real, ends[0].x.real));
  const distanceOf = (height: Real): Sentence =>
    written(over(times(height, width), lengthOf(ends[0], ends[1])));
  const gapRow = {
    heading: figures.gap,
    lines: [figures.gapTo(maths(quantityFact(gap.length)), corner, base)],
    shows: { points: [gap.to], polygons: [[gap.from, gap.to]] },
  };
  const distanceRow = {
    heading: figures.distance,
    lines: [figures.distanceTo(distanceOf(gap.length.real), corner, base)],
  };
  const widest = widestGap(parts, ends, decimals);
  if (widest === null) return [area, gapRow, distanceRow, ...pathRows];
  const withLine = (row: Feature, line: Sentence): Feature => ({ ...row, lines: [...row.lines, line] });
  if (widest === 'steady') return [withLine(area, figures.steady(corner)), gapRow, distanceRow, ...pathRows];

  const greatest = (value: Sentence): Sentence =>
    figures.greatestBetween(
      corner,
      ends.map(({ name }) => maths(name)),
      value,
      placed(widest.points),
    );
  return [
    {
      ...withLine(area, greatest(written(times(times(widest.gap, width), ratio(1, 2))))),
      shows: { points: widest.points },
    },
    withLine(gapRow, figures.greatestThere(written(widest.gap))),
    withLine(distanceRow, figures.greatestThere(distanceOf(widest.gap))),
    ...pathRows,
  ];
}
