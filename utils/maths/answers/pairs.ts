import { type ExactPoint, equalsText, quantityFact } from '../exact/points';
import { polynomialAt } from '../exact/polynomial';
import { absolute, order, over, plus, signOf, times } from '../exact/real';
import { hasPole, pointList } from '../families/algebraic';
import { vertexOf } from '../families/parabola';
import { expressionOf, nameOf } from '../graph/equations';
import type { Graph } from '../graph/graph';
import { maths, plain, type Sentence, untoned } from '../notation/notation';
import { quantityOf } from '../notation/numberText';
import { cellsOf, type Formula, formulasOf, whereSign } from './cells';
import { difference } from './meetings';
import { isUnrestricted, type Part, pointAt } from './parts';
import { isSingle, litStretches, statementFor } from './stretches';
import { sharingLines } from './touching';
import type { Feature } from './types';
import type { FeatureWords } from './words';

/** What there is to say about two lone formulas, beyond the points that they share. */
function remarks(
  one: Formula,
  other: Formula,
  points: ExactPoint[],
  variable: string,
  words: FeatureWords,
): Sentence[] {
  const gap = difference(one.form, other.form);
  if (points.length === 1) {
    const x = points[0].x.real;
    const slope = plus(times(plus(gap.a, gap.a), x), gap.b);
    const isCurved = hasPole(gap) || signOf(gap.a) !== 0;
    const isLevel = hasPole(gap) ? order(slope, over(gap.overX, times(x, x))) === 0 : signOf(slope) === 0;
    return isCurved && isLevel ? [words.relations.tangent] : [];
  }
  if (points.length !== 2 || hasPole(gap) || one.range?.wholeOnly || other.range?.wholeOnly) return [];
  const decimals = one.decimals || other.decimals;
  const { h } = vertexOf(gap);
  const widest = quantityOf(absolute(polynomialAt(gap, h)), decimals);
  return [words.widestGap(maths(quantityFact(widest)), maths(equalsText(variable, quantityOf(h, decimals))))];
}

function unmet(first: Formula[], second: Formula[], words: FeatureWords): Sentence {
  if (!isUnrestricted(first) || !isUnrestricted(second)) return words.relations.apartInRange;
  const areLines = [...first, ...second].every(({ form }) => signOf(form.a) === 0 && !hasPole(form));
  return areLines ? words.relations.parallel : words.relations.apart;
}

/** Where two functions meet, and where each is above the other. */
export function pairRow(graph: Graph, functions: Part[][], owners: number[], words: FeatureWords): Feature {
  const names = owners.map((owner) => nameOf(graph, owner));
  const heading = words.pair(plain(names[0]), plain(names[1]));
  const pieces = owners.map((owner) => graph.functions[owner].pieces);
  const [first, second] = owners.map((owner) => formulasOf(functions[owner]));
  const areWhole = pieces.every(isUnrestricted);
  if (!first || !second) {
    const [one, other] = pieces.map(([piece]) => untoned(expressionOf(piece)));
    return {
      heading,
      lines: [areWhole && one === other ? words.relations.identical : words.relations.onlyDrawn],
    };
  }

  const cells = cellsOf([first, second]);
  const [above, equal, below] = [1, 0, -1].map((sign) => whereSign(cells, sign));
  const decimals = [...first, ...second].some((formula) => formula.decimals);
  const points = equal
    .filter(isSingle)
    .flatMap(({ from }) => pointAt(functions[owners[0]], from.at.real, decimals) ?? []);
  const stated = (relation: string, where: typeof above): Sentence =>
    statementFor(maths(names.join(` ${relation} `)), where, graph.variable, words);
  const lines: Sentence[] = [];
  let closing: Sentence[] = [];
  if (!equal.every(isSingle)) lines.push(areWhole ? words.relations.identical : stated('=', equal));
  else if (points.length === 0) lines.push(unmet(first, second, words));
  else {
    lines.push(words.meetAt(pointList(points, words)));
    if (first.length + second.length === 2)
      closing = remarks(first[0], second[0], points, graph.variable, words);
  }
  return {
    heading,
    lines: [
      ...lines,
      stated('>', above),
      stated('<', below),
      ...closing,
      ...sharingLines(pieces[0], pieces[1], words),
    ],
    shows: { points, stretches: [...litStretches(owners[0], above), ...litStretches(owners[1], below)] },
  };
}
