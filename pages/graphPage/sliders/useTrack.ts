import { useMemo } from 'react';

import { ZERO } from '../../../utils/maths/exact/ratio';
import { valueAt } from '../../../utils/maths/graph/moves';
import { reachFor, type Track, trackOf } from '../../../utils/maths/touch/slider';
import { useSessionState } from '../session/session';
import type { Slider } from './slidersOf';

/** A slider's track. It widens only between gestures, so a thumb never moves under the finger. */
export function useTrack({ address, param }: Slider): Track {
  const reach = useSessionState(({ settled }) => reachFor(param, valueAt(settled, address) ?? ZERO));
  return useMemo(() => trackOf(param, reach), [param, reach]);
}
