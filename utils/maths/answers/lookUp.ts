import { equalsFact, equalsText } from '../exact/points';
import { minus, toSurd } from '../exact/real';
import { isDecimal, type Value, valueQuantity } from '../exact/values';
import { waveZerosFact } from '../families/waveFacts';
import { nameOf } from '../graph/equations';
import type { Graph } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import { maths, plain } from '../notation/notation';
import { cellsOf, formulasOf, whereSign } from './cells';
import { constantForm, xsAtHeight } from './meetings';
import { sentenceInOwnLetters } from './ownLetters';
import { isUnrestricted, type Part, partsOf, pointAbove } from './parts';
import { isSingle, litStretches, single, type Stretch, stretchesText } from './stretches';
import type { Fact, Feature } from './types';
import { listed } from './wavePoints';
import type { FeatureWords } from './words';

export interface Question {
  given: 'x' | 'y';
  value: Value;
}

function yAt(parts: Part[], value: Value, words: FeatureWords): Fact {
  const x = valueQuantity(value);
  const point = pointAbove(parts, x);
  if (point) return { lines: [maths(equalsFact('y', point.y))], shows: { points: [point] } };
  const isPole = parts.some(({ range }) => isInRange(range, x.real));
  return { lines: [isPole ? words.undefinedThere : words.outsideRange(maths(equalsText('x', x)))] };
}

function whereHeight(parts: Part[], value: Value): Stretch[] {
  const decimals = isDecimal(value);
  const formulas = formulasOf(parts);
  if (!formulas) return parts.flatMap((part) => xsAtHeight(part, value, decimals)).map(single);
  return whereSign(cellsOf([formulas, [{ form: constantForm(value), range: null, decimals }]]), 0);
}

function xsAt(parts: Part[], owner: number, value: Value, words: FeatureWords): Fact {
  const where = whereHeight(parts, value);
  if (where.length === 0)
    return { lines: [words.holdsNowhere(maths(equalsText('y', valueQuantity(value))), maths('x'))] };
  const points = where.filter(isSingle).map(({ from }) => ({ x: from.at, y: valueQuantity(value) }));
  const shows = {
    points,
    stretches: litStretches(
      owner,
      where.filter((stretch) => !isSingle(stretch)),
    ),
  };
  const [{ wave, params }] = parts;
  if (wave && isUnrestricted(parts))
    return {
      lines: waveZerosFact(wave, { ...params, k: toSurd(minus(params.k, value)) }, words).lines,
      shows,
    };
  if (points.length < where.length) return { lines: [stretchesText(where, 'x', words)], shows };
  return {
    lines: [
      listed(
        points.map(({ x }) => maths(equalsFact('x', x))),
        words.or,
      ),
    ],
    shows,
  };
}

/** The selected function's y at a typed x, or every x at a typed y. */
export function lookUp(graph: Graph, { given, value }: Question, words: FeatureWords): Feature {
  const parts = partsOf(graph.functions[graph.selected].pieces);
  const name = nameOf(graph, graph.selected);
  const { lines, shows } =
    given === 'x' ? yAt(parts, value, words) : xsAt(parts, graph.selected, value, words);
  return {
    heading: plain(equalsText(given === 'x' ? graph.variable : name, valueQuantity(value))),
    lines: lines.map((line) => sentenceInOwnLetters(line, graph.variable, name)),
    shows,
  };
}
