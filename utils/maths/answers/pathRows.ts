import { type ExactPoint, equalsText, exactPoint, pointFact, quantityFact } from '../exact/points';
import { ZERO } from '../exact/ratio';
import { order, type Real, signOf } from '../exact/real';
import { valueReal } from '../exact/values';
import { vertexOf } from '../families/parabola';
import type { Graph } from '../graph/graph';
import { freeName, MOVING_NAMES } from '../graph/naming';
import { maths, type Sentence } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { hasDecimals } from './figures';
import { constantForm } from './meetings';
import type { Part } from './parts';
import { pathByLine } from './shortestPath';
import type { Feature, KeyPoint } from './types';
import type { FeatureWords } from './words';

/** The line on which one coordinate has a value. */
interface Mirror {
  fixed: 'x' | 'y';
  at: Real;
  name: Sentence;
}

function mirrorsOf({ uprights }: Graph, functions: Part[][], words: FeatureWords): Mirror[] {
  const upright = (at: Real, name: (line: Sentence) => Sentence): Mirror => ({
    fixed: 'x',
    at,
    name: name(maths(equalsText('x', quantityOf(at, false)))),
  });
  const axes = functions
    .flat()
    .flatMap(({ form }) => (form && signOf(form.a) !== 0 ? [vertexOf(form).h] : []));
  const mirrors: Mirror[] = [
    ...axes.map((at) => upright(at, words.figures.axisOfSymmetry)),
    ...uprights.map((at) => upright(valueReal(at), words.line)),
    { fixed: 'y', at: ZERO, name: words.figures.axis(maths('x')) },
    { fixed: 'x', at: ZERO, name: words.figures.axis(maths('y')) },
  ];
  return mirrors.filter(
    (one) => one === mirrors.find(({ fixed, at }) => fixed === one.fixed && order(at, one.at) === 0),
  );
}

/** For a segment AB, the least PA + PB with P on an axis of symmetry, an upright line or a coordinate axis. */
export function pathRows(
  graph: Graph,
  ends: KeyPoint[],
  functions: Part[][],
  words: FeatureWords,
): Feature[] {
  if (ends.some(({ place }) => place.kind === 'moving')) return [];
  const name = freeName(graph, MOVING_NAMES);
  const decimals = hasDecimals(ends);
  const paths = mirrorsOf(graph, functions, words).flatMap(({ fixed, at, name: line }) => {
    // An upright line is a level one with the coordinates swapped.
    const turned = ({ x, y }: ExactPoint): ExactPoint => (fixed === 'y' ? { x, y } : { x: y, y: x });
    const isOff = ends.every((end) => order(end[fixed].real, at) !== 0);
    const path = isOff && pathByLine(constantForm(at), ends.map(turned));
    return path ? [{ line, length: path.length, point: turned(exactPoint(path.x, at, decimals)) }] : [];
  });
  return paths.map(({ line, length, point }) => ({
    heading: ends.map((end) => name + end.name).join(' + '),
    lines: [
      words.figures.whileOn(
        maths(name),
        line,
        words.figures.least(
          maths(quantityFact(quantityOf(length, decimals))),
          maths(name + pointFact(point)),
        ),
      ),
    ],
    shows: { points: [point], polygons: ends.map((end) => [end, point]) },
  }));
}
