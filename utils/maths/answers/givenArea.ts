import { equalsText, isSamePlace, pointFact } from '../exact/points';
import { absolute, minus, negated, over, plus, signOf } from '../exact/real';
import { isDecimal, type Value, valueQuantity } from '../exact/values';
import type { Graph } from '../graph/graph';
import { maths, plain } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { cellsOf, type Formula, formulasOf, whereSign } from './cells';
import { areaName } from './figureRows';
import { hasDecimals, movingCorner } from './figures';
import { lineThrough } from './greatestArea';
import { keyFeaturesOf } from './keyPoints';
import { type Part, partsOf, pointAt } from './parts';
import { isSingle, joined, single, statementFor, type Stretch } from './stretches';
import type { Feature, KeyPoint } from './types';
import type { FeatureWords } from './words';

export interface MovingTriangle {
  name: string;
  moving: KeyPoint;
  ends: KeyPoint[];
  parts: Part[];
  formulas: Formula[];
}

/** The triangle that was drawn last among those with one moving corner, which is not on a wave. */
export function movingTriangleOf(graph: Graph): MovingTriangle | undefined {
  const figures = graph.points.some(({ place }) => place.kind === 'moving')
    ? keyFeaturesOf(graph).figures
    : [];
  return figures
    .flatMap(({ name, corners }) => {
      const moving = movingCorner(corners);
      if (corners.length < 3 || moving?.place.kind !== 'moving') return [];
      const parts = partsOf(graph.functions[moving.place.owner].pieces);
      const formulas = formulasOf(parts);
      const ends = corners.filter((corner) => corner !== moving);
      return formulas && !isSamePlace(ends[0], ends[1]) ? [{ name, moving, ends, parts, formulas }] : [];
    })
    .at(-1);
}

/** The moving corner is then on one of the two lines that are parallel to the base. */
function whereArea({ ends, formulas }: MovingTriangle, area: Value, decimals: boolean): Stretch[] {
  const [width, height] = [minus(ends[1].x.real, ends[0].x.real), minus(ends[1].y.real, ends[0].y.real)];
  const reach = over(plus(area, area), absolute(signOf(width) === 0 ? height : width));
  const offsets = signOf(area) < 0 ? [] : [negated(reach), reach];
  if (signOf(width) === 0)
    return joined(offsets.map((offset) => single(quantityOf(plus(ends[0].x.real, offset), decimals))));
  const base = lineThrough(ends[0], ends[1]);
  const parallels = offsets.map((offset) => [
    { form: { ...base, c: plus(base.c, offset) }, range: null, decimals },
  ]);
  return joined(parallels.flatMap((parallel) => whereSign(cellsOf([formulas, parallel]), 0)));
}

/** Every place of the moving corner that gives a triangle a typed area. */
export function givenAreaRow(
  triangle: MovingTriangle,
  area: Value,
  variable: string,
  words: FeatureWords,
): Feature {
  const { name, moving, ends, parts } = triangle;
  const decimals = isDecimal(area) || hasDecimals(ends);
  const where = whereArea(triangle, area, decimals);
  const statement = maths(equalsText(areaName(name), valueQuantity(area)));
  const heading = plain(equalsText('S', valueQuantity(area)));
  if (!where.every(isSingle)) return { heading, lines: [statementFor(statement, where, variable, words)] };
  const points = where.flatMap(({ from }) => pointAt(parts, from.at.real, decimals) ?? []);
  if (points.length === 0) return { heading, lines: [words.holdsNowhere(statement, maths(moving.name))] };
  return { heading, lines: points.map((point) => maths(moving.name + pointFact(point))), shows: { points } };
}
