import type { ReactElement } from 'react';

import NotFoundScreen from '../../components/app/NotFoundScreen';
import { presetById } from '../../utils/graphs/graphSetup';
import type { PageProps } from '../../utils/screen/navigation';
import CanvasWithSheet from './CanvasWithSheet';

export { warmUp } from './loading/warmUp';

export default function GraphPage({ route }: PageProps<'Graph'>): ReactElement {
  const address = route.params ?? {};
  const preset = address.presetId === undefined ? null : presetById(address.presetId);
  if (preset === undefined) return <NotFoundScreen />;
  return <CanvasWithSheet key={JSON.stringify(address)} preset={preset} address={address} />;
}
