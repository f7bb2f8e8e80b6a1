import type { ReactElement } from 'react';

export default function GraphPage({ route }: PageProps<'Graph'>): ReactElement {
  const address = route.params ?? {};
  const preset = address.presetId === undefined ? null : presetById(address.presetId);
  if (preset === undefined) return <NotFoundScreen />;
  return <CanvasWithSheet key={JSON.stringify(address)} preset={preset} address={address} />;
}
