import type { ReactElement } from 'react';

import NotFoundScreen from '../../components/app/NotFoundScreen';
import { presetById } from '../../utils/graphs/curveSpec';
import type { PageProps } from '../../utils/screen/navigation';
import CanvasWithSheet from './CanvasWithSheet';

export default function GraphPage({ route }: PageProps<'Graph'>): ReactElement {
  const preset = presetById(route.params.presetId);
  return preset ? (
    <CanvasWithSheet key={preset.id} preset={preset} link={route.params} />
  ) : (
    <NotFoundScreen />
  );
}
