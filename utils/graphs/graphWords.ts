import { keyFeaturesOf } from '../maths/answers/keyPoints';
import { pointText } from '../maths/exact/points';
import { valueText } from '../maths/exact/values';
import { equationWithRange, nameOf } from '../maths/graph/equations';
import type { Graph } from '../maths/graph/graph';
import { type Notation } from '../maths/notation/notation';

/** Each function's equation with its range, and then each upright line. */
export function equationsIn(graph: Graph): Notation[] {
  return [
    ...graph.functions.map(({ pieces }, index) =>
      equationWithRange(pieces, graph.variable, nameOf(graph, index)),
    ),
    ...graph.uprights.map((at) => `${graph.variable} = ${valueText(at)}`),
  ];
}

/** What a graph is called: its equations, or its points if it has none. */
export function headlinesOf(graph: Graph): Notation[] {
  const equations = equationsIn(graph);
  if (equations.length > 0 || graph.points.length === 0) return equations;
  return [
    keyFeaturesOf(graph)
      .points.map((point) => point.name + pointText(point))
      .join(', '),
  ];
}
