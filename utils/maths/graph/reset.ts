import type { FunctionPreset } from '../../../Types';
import { ONE } from '../exact/ratio';
import { type Graph, type GraphFunction, replaced } from './graph';
import { coefficientLetters, withLetters } from './letters';
import { defaultCurve } from './presets';

/**
 * The selected function as it was entered, with its letters at 1. On a family's page the first function goes back to
 * the family's defaults instead, within the range that it has.
 */
export function withReset(graph: Graph, preset: FunctionPreset | null): Graph {
  const old = graph.functions[graph.selected];
  const letters = coefficientLetters(old.pieces);
  const withFunction = (one: GraphFunction): Graph => ({
    ...graph,
    functions: replaced(graph.functions, graph.selected, one),
  });
  if (letters.length > 0) return withLetters(graph, Object.fromEntries(letters.map((name) => [name, ONE])));
  if (preset && graph.selected === 0)
    return withFunction({
      name: old.name,
      pieces: old.pieces.map(({ range }) => ({ ...defaultCurve(preset), range })),
    });
  if (!old.entered) return graph;
  // The ends of a range may follow a letter, which has moved on since.
  return withLetters(withFunction({ name: old.name, pieces: old.entered }), {});
}
