import type { ReactElement } from 'react';

import { viewOf } from '../../../components/Plot/plot';
import StarButton from '../../../components/study/StarButton';
import { setupOf } from '../../../utils/graphs/graphSetup';
import { equationOf } from '../../../utils/maths/families';
import { plain } from '../../../utils/maths/notation/notation';
import { useSession, useSessionState } from '../session/session';
import { useGraphId } from './useGraphId';

export default function GraphStar(): ReactElement {
  const { plot } = useSession();
  const graph = useSessionState((state) => state.settled);
  // A playing graph has no one equation to star.
  const playing = useSessionState((state) => state.sweep !== null);
  return (
    <StarButton
      floating
      disabled={playing}
      itemType="graph"
      itemId={useGraphId()}
      title={plain(equationOf(graph.first))}
      graph={() => setupOf(graph, viewOf(plot))}
    />
  );
}
