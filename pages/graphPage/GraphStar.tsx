import type { ReactElement } from 'react';

import StarButton from '../../components/StarButton';
import { setupOf } from '../../utils/graphSetup';
import { equationOf } from '../../utils/maths/families';
import { plain } from '../../utils/maths/notation';
import type { GraphSetup } from '../../Types';
import { viewOf } from '../../components/Plot/plot';
import { useSession, useSessionState } from './session';
import { useGraphId } from './useGraphId';

export default function GraphStar(): ReactElement {
  const { plot, edit } = useSession();
  const graph = useSessionState((state) => state.calm);
  // A playing graph stops at the values that the star stands for.
  const starred = (): GraphSetup => {
    edit(() => graph);
    return setupOf(graph, viewOf(plot));
  };
  return (
    <StarButton
      floating
      itemType="graph"
      itemId={useGraphId()}
      title={plain(equationOf(graph.first))}
      graph={starred}
    />
  );
}
