import type { ReactElement } from 'react';

import StarButton from '../../../components/study/StarButton';
import { graphId } from '../../../utils/graphs/graphId';
import { setupOf, TYPED_CANVAS } from '../../../utils/graphs/graphSetup';
import { headlinesOf } from '../../../utils/graphs/graphWords';
import { isEmpty } from '../../../utils/maths/graph/graph';
import { plain } from '../../../utils/maths/notation/notation';
import { useSession, useSessionState } from '../session/session';

export default function GraphStar(): ReactElement {
  const { plot, preset } = useSession();
  const graph = useSessionState((state) => state.settled);
  // A playing graph has no one equation to star.
  const playing = useSessionState((state) => state.sweep !== null);
  return (
    <StarButton
      floating
      disabled={playing || isEmpty(graph)}
      itemType="graph"
      itemId={graphId(graph)}
      title={plain(headlinesOf(graph)[0] ?? '')}
      graph={() => setupOf(preset?.id ?? TYPED_CANVAS, graph, plot.camera.get(), plot.stage.get())}
    />
  );
}
