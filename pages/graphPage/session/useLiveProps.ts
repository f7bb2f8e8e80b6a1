import type { Ref } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Graph } from '../../../utils/maths/graph/graph';
import { useSessionState } from './session';

/** A text, or accessibility props. */
export type LiveProps = { children?: string } & { [name: `aria-${string}`]: string | number };

/** Props that follow every slider step. On a phone React renders them on its own thread, away from the frame. */
export function useLiveProps<Props extends LiveProps>(
  select: (graph: Graph) => Props,
): Props & { ref?: Ref<never> } {
  return useSessionState(useShallow((state) => select(state.live)));
}
