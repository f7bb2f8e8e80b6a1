import { contentSummary } from '../../../content/bundledContent';
import { faultText } from '../../../strings/entries';
import { equationOf } from '../../graph/equations';
import { EMPTY_GRAPH } from '../../graph/graph';
import { plain } from '../../notation/notation';
import { withTyped } from '../applyEntry';

export const { presets } = contentSummary;

export const typed = (text, graph = EMPTY_GRAPH, typing = {}) =>
  withTyped(graph, text, { presets, ...typing });

export function read(...entry) {
  const result = typed(...entry);
  if (result.fault) throw new Error(`${entry[0]}: ${faultText(result.fault)}`);
  return result.graph;
}

export const equations = (graph) => graph.functions.map((_, index) => plain(equationOf(graph, index)));
