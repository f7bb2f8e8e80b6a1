import type { StoreApi } from 'zustand';

import { withMove } from '../../../utils/maths/graph/moves';
import type { SessionState } from './session';

/** How often React hears of a drag. A slider changes two short texts, and a dot may change a whole tab. */
const SLIDER_MS = 80;
const DOT_MS = 200;

export interface Follower {
  follow: (moves: Move[]) => void;
  /** Forgets what has not been shown yet, when the whole graph is about to be. */
  stop: () => void;
}

/** Brings React's graph up to a drag or a play: at once, and then no more often than it can be read. */
export function createFollower(store: StoreApi<SessionState>): Follower {
  let waiting: Move[] | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(): void {
    const moves = waiting;
    waiting = null;
    timer = moves
      ? setTimeout(show, moves.length > 1 || 'point' in moves[0].address ? DOT_MS : SLIDER_MS)
      : undefined;
    if (moves)
      store.setState(({ graph }) => ({
        graph: moves.reduce(withMove, graph),
        traced: null,
        highlight: null,
      }));
  }

  return {
    follow: (moves) => {
      // Each step of a gesture sets the same numbers, so the last is all that matters.
      waiting = moves;
      if (timer === undefined) show();
    },
    stop: () => {
      clearTimeout(timer);
      timer = undefined;
      waiting = null;
    },
  };
}
