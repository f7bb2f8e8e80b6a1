import type { ReactElement } from 'react';

import type { GraphSetup } from '../../Types';
import GraphThumbnail from './GraphThumbnail';

interface Props {
  setup: GraphSetup;
  size: number;
}

export default function StarredThumbnail({ setup, size }: Props): ReactElement {
  return <GraphThumbnail curve={setup} second={setup.second} viewport={setup.viewport} size={size} />;
}
