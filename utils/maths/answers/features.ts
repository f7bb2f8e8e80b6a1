import { equalsFact, equalsText, pointText } from '../exact/points';
import { ZERO } from '../exact/ratio';
import { order, signOf } from '../exact/real';
import { valueQuantity } from '../exact/values';
import { hasPole } from '../families/algebraic';
import { equationWithRange, nameOf } from '../graph/equations';
import { functionOf, type Graph, selectedFunction } from '../graph/graph';
import { isInRange } from '../graph/ranges';
import { maths, untoned } from '../notation/notation';
import { axisFacts } from './axisFacts';
import { branchesOf } from './branches';
import { fixedPointFact } from './fixedPoints';
import { ghostFact } from './ghostWords';
import { withLetterRows } from './letterRows';
import { featureInOwnLetters } from './ownLetters';
import { isUnrestricted, type Part, partsOf, pointAbove } from './parts';
import { trendFact, valueFacts } from './rangeFacts';
import { signsFact } from './signs';
import { sharingLines } from './touching';
import type { Fact, Facts, Feature } from './types';
import { type FeatureWords, type Topic, TOPICS } from './words';

const X_AXIS_PIECES = functionOf({ family: 'linear', params: { k: ZERO, b: ZERO } }).pieces;

function typedPointsFact({ points }: Graph, parts: Part[], words: FeatureWords): Fact | undefined {
  const typed = points.flatMap(({ name, place }) =>
    place.kind === 'typed' ? [{ name, x: valueQuantity(place.x), y: valueQuantity(place.y) }] : [],
  );
  const lines = typed.map((point) => {
    const written = maths(point.name + pointText(point));
    const above = pointAbove(parts, point.x);
    if (above && order(above.y.real, point.y.real) === 0) return words.liesOn(written);
    return words.liesOff(
      written,
      above && { x: maths(equalsText('x', above.x)), y: maths(equalsFact('y', above.y)) },
    );
  });
  return lines.length > 0 ? { lines, shows: { points: typed } } : undefined;
}

/** Those of a family's facts that a range leaves true. */
function equationFacts({ family, params, range, form }: Part, words: FeatureWords): Facts {
  const { kind, vertex, otherForm, opening, axis, unit, area } = family.facts(params, words);
  // A line's triangle with the axes may lie outside the range, but each point of k/x keeps its rectangle.
  const rectangle = area && form && hasPole(form) ? { lines: area.lines } : undefined;
  const kept: Facts = { kind, otherForm, opening, axis, unit, area: rectangle };
  const [point] = vertex?.shows?.points ?? [];
  if (!vertex || !point) return kept;
  const [written] = vertex.lines;
  return {
    ...kept,
    vertex: { ...vertex, lines: [isInRange(range, point.x.real) ? written : words.outsideRange(written)] },
  };
}

function curveFacts(parts: Part[], owner: number, words: FeatureWords): Facts {
  const [{ family, params, form, decimals }] = parts;
  const isWhole = isUnrestricted(parts);
  const branches = isWhole && !form ? [] : parts.flatMap(branchesOf);
  const shared = { ...axisFacts(parts, owner, words), trend: trendFact(branches, owner, words) };
  if (!isWhole)
    return {
      ...shared,
      ...valueFacts(branches, owner, words),
      ...(parts.length === 1 && equationFacts(parts[0], words)),
    };
  const signs = form && signOf(form.a) !== 0 ? signsFact(form, owner, decimals, words) : undefined;
  return { ...shared, signs, ...family.facts(params, words) };
}

/** Says which of several functions the rows are about. */
function equationRow(graph: Graph, words: FeatureWords): Feature {
  const name = nameOf(graph, graph.selected);
  const lines = graph.functions[graph.selected].pieces.map((piece) =>
    maths(untoned(equationWithRange([piece], graph.variable, name))),
  );
  const shows = { stretches: [{ owner: graph.selected, from: -Infinity, to: Infinity }] };
  return { heading: words.headings.equation, lines, shows };
}

/** The rows of the Features tab, for the selected function. */
export function featuresOf(graph: Graph, words: FeatureWords): Feature[] {
  const selected = selectedFunction(graph);
  if (!selected) return [];
  const { name, pieces } = selected;
  const parts = partsOf(pieces);
  const facts: Facts = {
    ...curveFacts(parts, graph.selected, words),
    ghost: graph.overlay && graph.pinned ? ghostFact(graph.pinned, pieces, words) : undefined,
    points: typedPointsFact(graph, parts, words),
    fixedPoint: fixedPointFact(pieces, words),
  };
  // A whole line's meeting with the x-axis follows from its trend.
  if (facts.xAxis && (!isUnrestricted(pieces) || pieces[0].family.startsWith('quadratic')))
    facts.xAxis = {
      ...facts.xAxis,
      lines: [...facts.xAxis.lines, ...sharingLines(pieces, X_AXIS_PIECES, words)],
    };
  const rowsOn = (topics: readonly Topic[]): Feature[] =>
    topics.flatMap((topic) => {
      const fact = facts[topic];
      return fact ? [{ heading: words.headings[topic], ...fact }] : [];
    });
  const split = TOPICS.indexOf('fixedPoint') + 1;
  const rows = [
    ...rowsOn(TOPICS.slice(0, split)),
    ...withLetterRows(rowsOn(TOPICS.slice(split)), pieces, graph.letters, words),
  ].map((row) => featureInOwnLetters(row, graph.variable, name));
  return graph.functions.length > 1 ? [equationRow(graph, words), ...rows] : rows;
}
