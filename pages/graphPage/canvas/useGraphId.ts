import { useMemo } from 'react';

import { setupOf } from '../../../utils/graphs/graphSetup';
import { graphFavouriteId } from '../../../utils/stores/favouritesStore';
import { useSessionState } from '../session/session';

/** The id that the graph on the canvas has as a favourite. */
export function useGraphId(): string {
  const graph = useSessionState((state) => state.settled);
  return useMemo(() => graphFavouriteId(setupOf(graph, graph.first.preset.defaultViewport)), [graph]);
}
