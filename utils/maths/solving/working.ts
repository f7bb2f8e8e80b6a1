import type { Graph } from '../graph/graph';
import { givenPoints, isOwnGroup, liesOn, ownLetters, pointLetters } from './problem';
import { solveFor, type Working } from './solve';

/** The working that led to the selected function, for as long as its letters have their solved values. */
export function workingOf(graph: Graph): Working | null {
  const points = givenPoints(graph).filter((point) => liesOn(graph, graph.selected, point));
  const group = [...ownLetters(graph), ...pointLetters(points)]
    .map((letter) => graph.letters[letter].solvedWith)
    .find((solvedWith) => solvedWith && isOwnGroup(graph, solvedWith));
  if (!group || [...group].some((letter) => graph.letters[letter]?.solvedWith !== group)) return null;
  for (const tried of [points.filter(({ typed }) => typed), points]) {
    const solved = solveFor(graph, tried, [...group]);
    if ('working' in solved) return solved.working;
  }
  return null;
}
