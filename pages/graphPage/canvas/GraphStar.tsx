import type { ReactElement } from 'react';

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
