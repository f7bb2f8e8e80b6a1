import type { ReactElement } from 'react';

import PillButton from '../../../components/PillButton';
import { fitted } from '../../../utils/maths/fit';
import { graphStrings } from '../../../utils/strings/graph';
import { useSession } from '../session';

export default function FitButton(): ReactElement {
  const { plot, settle, showHint } = useSession();
  function fit(): void {
    const stage = plot.stage.get();
    const camera = fitted(plot.graph.get(), stage, stage.safeTop);
    if (!camera) return showHint(graphStrings.tooFar);
    plot.camera.set(camera);
    settle();
  }
  return (
    <PillButton small tone="white" icon="fit-to-screen-outline" label={graphStrings.fit} onPress={fit} />
  );
}
