import { type ReactElement, useEffect, useState } from 'react';

import RoundButton from '../../../components/controls/RoundButton';
import { graphStrings } from '../../../utils/strings/graph';
import type { Slider } from './slidersOf';
import { useSliderMoves } from './useSliderMoves';

interface Props {
  slider: Slider;
  direction: 1 | -1;
}

const HOLD_MS = 400;
const REPEAT_MS = 90;

export default function StepButton({ slider, direction }: Props): ReactElement {
  const { nudge } = useSliderMoves(slider);
  const [held, setHeld] = useState(false);
  useEffect(() => {
    if (!held) return;
    nudge(direction);
    const repeat = setInterval(() => nudge(direction, true), REPEAT_MS);
    return () => clearInterval(repeat);
  }, [direction, held, nudge]);
  return (
    <RoundButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={(direction > 0 ? graphStrings.increase : graphStrings.decrease)(slider.param.label)}
      repeats
      delayLongPress={HOLD_MS}
      onPress={() => nudge(direction)}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}
