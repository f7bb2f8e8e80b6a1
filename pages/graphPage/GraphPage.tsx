import type { ReactElement } from 'react';

import NotFoundScreen from '../../components/NotFoundScreen';
import { presetById } from '../../utils/curveSpec';
import type { PageProps } from '../../utils/navigation';
import Workbench from './Workbench';

export default function GraphPage({ route }: PageProps<'Graph'>): ReactElement {
  const preset = presetById(route.params.presetId);
  return preset ? <Workbench key={preset.id} preset={preset} link={route.params} /> : <NotFoundScreen />;
}
