import { figureName } from '../../../utils/maths/answers/figureRows';
import { pointText } from '../../../utils/maths/exact/points';
import { valueQuantity, valueText } from '../../../utils/maths/exact/values';
import { nameOf } from '../../../utils/maths/graph/equations';
import type { Graph, GraphPoint } from '../../../utils/maths/graph/graph';
import type { Notation } from '../../../utils/maths/notation/notation';
import type { EntryKind } from './tools/openTool';

export interface ListedEntry {
  kind: EntryKind;
  index: number;
  label: Notation;
}

function pointName({ name, place }: GraphPoint): Notation {
  return name === '' && place.kind === 'typed'
    ? pointText({ x: valueQuantity(place.x), y: valueQuantity(place.y) })
    : name;
}

/** All that a graph holds, in the order of its chips. */
export function entriesOf(graph: Graph): ListedEntry[] {
  const listed = (kind: EntryKind, labels: Notation[]): ListedEntry[] =>
    labels.map((label, index) => ({ kind, index, label }));
  return [
    ...listed(
      'function',
      graph.functions.map((_, index) => nameOf(graph, index)),
    ),
    ...listed(
      'upright',
      graph.uprights.map((x) => `${graph.variable} = ${valueText(x)}`),
    ),
    ...listed('figure', graph.figures.map(figureName)),
    ...listed('point', graph.points.map(pointName)),
  ];
}
