import { memo, type ReactElement } from 'react';

import { presetById } from '../../../utils/graphs/curveSpec';
import type { CurveSlot } from '../../../utils/maths/graph/graph';
import { plotColours } from '../../../utils/theme';
import { useSessionState } from '../session/session';
import SliderRow from './SliderRow';

interface Props {
  slot: CurveSlot;
}

function CurveSliders({ slot }: Props): ReactElement {
  // By id: on a phone each copy of the graph that crosses from the UI thread has its own preset object.
  const preset = presetById(useSessionState((state) => state.throttled[slot]?.preset.id ?? ''));
  return (
    <>
      {preset?.params.map((param, index) => (
        <SliderRow
          key={param.key}
          slot={slot}
          param={param}
          colour={slot === 'first' ? plotColours.coefficients[index] : plotColours.second}
        />
      ))}
    </>
  );
}

export default memo(CurveSliders);
