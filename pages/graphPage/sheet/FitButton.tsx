import type { ReactElement } from 'react';

import PillButton from '../../../components/controls/PillButton';
import { fitted } from '../../../utils/maths/view/fit';
import { graphStrings } from '../../../utils/strings/graph';
import { useSession } from '../session/session';

interface Props {
  label?: string;
  tone?: 'white' | 'pale';
}

export default function FitButton({ label = graphStrings.fit, tone = 'white' }: Props): ReactElement {
  const { plot, moveCamera, showHint } = useSession();
  function fit(): void {
    const stage = plot.stage.get();
    const camera = fitted(plot.graph.get(), stage, stage.safeTop);
    if (!camera) return showHint(graphStrings.tooFar);
    moveCamera(camera);
  }
  return <PillButton small tone={tone} icon="fit-to-screen-outline" label={label} onPress={fit} />;
}
