import { useMemo } from 'react';

/** A slider's track. It widens only between gestures, so a thumb never moves under the finger. */
export function useTrack({ address, param }: Slider): Track {
  const reach = useSessionState(({ settled }) => reachFor(param, valueAt(settled, address) ?? ZERO));
  return useMemo(() => trackOf(param, reach), [param, reach]);
}
