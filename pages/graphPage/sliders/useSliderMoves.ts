import { useMemo } from 'react';

import { withParam } from '../../../utils/maths/graph/graph';
import { nudged, type SliderMove } from '../../../utils/maths/touch/slider';
import { entryStrings } from '../../../utils/strings/valueEntry';
import { useSession } from '../session/session';
import { hapticTick } from './haptics';
import type { Slider } from './types';

interface SliderMoves {
  /** The tick at a whole number, and the tick and the hint at the skip over 0. */
  announce: (skippedZero: boolean) => void;
  nudge: (direction: number) => void;
}

export function isNotable({ value, skippedZero }: SliderMove): boolean {
  'worklet';
  return skippedZero || value.d === 1n;
}

export function useSliderMoves({ slot, param }: Slider): SliderMoves {
  const { edit, showHint } = useSession();
  return useMemo(() => {
    const announce = (skippedZero: boolean): void => {
      hapticTick();
      if (skippedZero) showHint(entryStrings.faults.zero(param));
    };
    const nudge = (direction: number): void =>
      edit((graph) => {
        const curve = graph[slot];
        if (!curve) return graph;
        const move = nudged(param, curve.params[param.key], direction);
        const next = withParam(graph, slot, param.key, move.value);
        if (next !== graph && isNotable(move)) announce(move.skippedZero);
        return next;
      });
    return { announce, nudge };
  }, [edit, param, showHint, slot]);
}
