import type { ReactElement } from 'react';

import PillButton from '../../../components/controls/PillButton';
import { graphStrings } from '../../../utils/strings/graph';
import { useSession, useSessionState } from '../session/session';
import CurveSliders from '../sliders/CurveSliders';
import ChipRow from './ChipRow';
import ComparisonRows from './ComparisonRows';
import FamilyPicker from './FamilyPicker';
import FitButton from './FitButton';

export default function CompareTab(): ReactElement {
  const { edit } = useSession();
  const hasSecond = useSessionState((state) => state.throttled.second !== null);
  if (!hasSecond) return <FamilyPicker />;
  // The sliders come first, so that they do not move under the finger when the answer changes its length.
  return (
    <>
      <CurveSliders slot="second" />
      <ComparisonRows />
      <ChipRow>
        <FitButton />
        <PillButton
          small
          tone="white"
          icon="close"
          label={graphStrings.removeSecond}
          onPress={() => edit((graph) => ({ ...graph, second: null }))}
        />
      </ChipRow>
    </>
  );
}
