import type { GraphSetup, RouteParams } from '../../Types';
import { computeOnce } from '../scheduling/computeOnce';
import { graphStrings } from '../strings/graph';
import { curveOf } from './curveSpec';
import { curveText } from './curveText';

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
  const specs = setup.second ? [setup, setup.second] : [setup];
  if (!setup.viewport || !specs.every((spec) => spec.paramValues && curveOf(spec))) return null;
  const { family, pointId } = curveOf(setup)!.preset;
  return { equations: specs.map(curveText), place: graphStrings.families[family], pointId };
});

export function linkToStarred(setup: GraphSetup, favouriteId: string): RouteParams['Graph'] {
  return { presetId: setup.presetId, favourite: favouriteId };
}
