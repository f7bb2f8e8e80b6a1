import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { selectedFunction } from '../../../utils/maths/graph/graph';
import { useSession, useSessionState } from '../session/session';
import SliderRow from './SliderRow';
import { type Slider, slidersOf } from './slidersOf';
import StepperRow from './StepperRow';

/** The selected function's sliders, and the row that steps or plays one of them. */
export default function Sliders(): ReactElement {
  const { plot, store, play } = useSession();
  const [chosenPiece, setPiece] = useState(0);
  const [chosen, setChosen] = useState(0);
  const graph = useSessionState((state) => state.settled);
  const piece = Math.min(chosenPiece, (selectedFunction(graph)?.pieces.length ?? 1) - 1);
  // As text, so that the rows and their gestures are made anew only when they really differ.
  const listed = JSON.stringify(slidersOf(graph, plot.presets, piece));
  const sliders = useMemo((): Slider[] => JSON.parse(listed), [listed]);
  const active = Math.min(chosen, sliders.length - 1);
  const activate = useCallback(
    (index: number) => {
      if (store.getState().sweep) play(null);
      setChosen(index);
    },
    [play, store],
  );
  return (
    <>
      {sliders.map((slider, index) => (
        <SliderRow
          key={index}
          slider={slider}
          index={index}
          active={sliders.length > 1 && index === active}
          onActivate={activate}
        />
      ))}
      <StepperRow slider={sliders[active]} piece={piece} onPiece={setPiece} />
    </>
  );
}
