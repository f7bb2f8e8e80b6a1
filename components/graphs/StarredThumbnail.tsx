import { memo, type ReactElement } from 'react';

import type { GraphSetup } from '../../Types';
import { storedOpening } from '../../utils/graphs/graphSetup';
import { useOfferOfGraph } from '../../utils/screen/graphOffer';
import GraphThumbnail from './GraphThumbnail';

interface Props {
  setup: GraphSetup;
  size: number;
}

/** A square has less room for y than the screen had, so a view with its own y scale is squeezed into it whole. */
function StarredThumbnail({ setup, size }: Props): ReactElement {
  useOfferOfGraph();
  const { graph = null, camera } = storedOpening(setup) ?? {};
  const { yMin, yMax } = setup.viewport;
  const squeezed = camera && camera.stretch !== 1 && !camera.forWaves && yMax > yMin;
  return (
    <GraphThumbnail
      graph={graph}
      size={size}
      camera={squeezed ? { ...camera, stretch: camera.width / (yMax - yMin) } : camera}
    />
  );
}

export default memo(StarredThumbnail);
