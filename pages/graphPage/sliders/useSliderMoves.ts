import { useMemo } from 'react';

import { valueNumber } from '../../../utils/maths/exact/values';
import { valueAt, withMove } from '../../../utils/maths/graph/moves';
import { nudged, type SliderMove, type Track } from '../../../utils/maths/touch/slider';
import { entryStrings } from '../../../utils/strings/valueEntry';
import { useSession } from '../session/session';
import { hapticTick } from './haptics';
import type { Slider } from './slidersOf';
import { useTrack } from './useTrack';

interface SliderMoves {
  /** The tick at a whole number, and the tick and the hint at the skip over 0. */
  announce: (skippedZero: boolean) => void;
  /** A nudge that `joins` the last one is undone with it. */
  nudge: (direction: number, joins?: boolean) => void;
}

export function isNotable({ value, skippedZero }: SliderMove, { step }: Track): boolean {
  'worklet';
  // On a wide track every step is whole, and each tenth one ticks.
  return skippedZero || (step < 0.3 ? value.d === 1n : Math.round(valueNumber(value) / step) % 10 === 0);
}

export function useSliderMoves(slider: Slider): SliderMoves {
  const { edit, showHint } = useSession();
  const { address } = slider;
  const track = useTrack(slider);
  return useMemo(() => {
    const announce = (skippedZero: boolean): void => {
      hapticTick();
      if (skippedZero) showHint(entryStrings.faults.zero(track));
    };
    const nudge = (direction: number, joins = false): void =>
      edit(
        (graph) => {
          const from = valueAt(graph, address);
          if (!from) return graph;
          const move = nudged(track, from, direction);
          const next = move.value === from ? graph : withMove(graph, { address, value: move.value });
          if (next !== graph && isNotable(move, track)) announce(move.skippedZero);
          return next;
        },
        { joins },
      );
    return { announce, nudge };
  }, [address, edit, showHint, track]);
}
