import { equalsText } from '../exact/points';
import { valueQuantity } from '../exact/values';
import { pointList } from '../families/algebraic';
import { nameOf } from '../graph/equations';
import { type Graph, selectedFunction } from '../graph/graph';
import { plain } from '../notation/notation';
import { figureName, figureRows } from './figureRows';
import { keyFeaturesOf } from './keyPoints';
import { featureInOwnLetters } from './ownLetters';
import { pairRow } from './pairs';
import { type Part, partsOf, pointAbove } from './parts';
import { pathRows } from './pathRows';
import { rankingRows } from './ranking';
import type { Feature } from './types';
import type { FeatureWords } from './words';

function uprightRows(graph: Graph, functions: Part[][], words: FeatureWords): Feature[] {
  return graph.uprights.flatMap((upright) => {
    const x = valueQuantity(upright);
    return functions.map((parts, owner) => {
      const point = pointAbove(parts, x);
      return {
        heading: words.pair(plain(nameOf(graph, owner)), plain(equalsText(graph.variable, x))),
        lines: [point ? words.meetAt(pointList([point], words)) : words.relations.apart],
        shows: { points: point ? [point] : [], uprights: [x] },
      };
    });
  });
}

function measuredRows(graph: Graph, functions: Part[][], words: FeatureWords): Feature[] {
  if (graph.figures.length === 0) return [];
  const { figures } = keyFeaturesOf(graph);
  const name = selectedFunction(graph)?.name ?? 'y';
  return graph.figures.flatMap((corners) => {
    const figure = figures.find((placed) => placed.name === corners);
    if (!figure) return [{ heading: figureName(corners), lines: [words.figures.unplaced] }];
    const paths = corners.length === 2 ? pathRows(graph, figure.corners, functions, words) : [];
    return [...figureRows(figure, functions, words), ...paths].map((row) =>
      featureInOwnLetters(row, graph.variable, name),
    );
  });
}

/** The rows of the Compare tab: the figures, the least and greatest function, each pair, and the upright lines. */
export function comparisonsOf(graph: Graph, words: FeatureWords): Feature[] {
  const functions = graph.functions.map(({ pieces }) => partsOf(pieces));
  const pairs = functions.flatMap((_, first) =>
    functions.slice(first + 1).map((__, after) => [first, first + 1 + after]),
  );
  return [
    ...measuredRows(graph, functions, words),
    ...rankingRows(graph, functions, words),
    ...pairs.map((owners) => pairRow(graph, functions, owners, words)),
    ...uprightRows(graph, functions, words),
  ];
}
