import type { GraphSetup, RouteParams } from '../../Types';
import { contentSummary } from '../content/bundledContent';
import { isEmpty } from '../maths/graph/graph';
import { presetOf } from '../maths/graph/presets';
import { plain } from '../maths/notation/notation';
import { computeOnce } from '../scheduling/computeOnce';
import { graphStrings } from '../strings/graph';
import { presetById } from './graphSetup';
import { headlinesOf } from './graphWords';
import { readStoredGraph } from './storedGraph';

/** What a list says of a stored graph. */
export interface StarredGraph {
  /** In plain text. The first is the title of a graph that has no name. */
  equations: string[];
  place: string;
  /** The knowledge point that explains it. */
  pointId?: string;
}

/** Null unless every part of it can be read. */
export const readStarredGraph = computeOnce((setup: GraphSetup): StarredGraph | null => {
  const graph = readStoredGraph(setup);
  if (!graph || isEmpty(graph)) return null;
  const pieces = graph.functions[0]?.pieces ?? [];
  const place =
    pieces.length === 1 && graph.functions.length === 1
      ? graphStrings.families[pieces[0].family]
      : graphStrings.title;
  const pointId = presetOf(contentSummary.presets, pieces[0]?.family)?.pointId;
  return { equations: headlinesOf(graph).map(plain), place, pointId };
});

/** A starred graph opens on its family's page, or on the typed canvas if it has none. */
export function linkToStarred({ presetId }: GraphSetup, favourite: string): RouteParams['Graph'] {
  return presetById(presetId) ? { presetId, favourite } : { favourite };
}
