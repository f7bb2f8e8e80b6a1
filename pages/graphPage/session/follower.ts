import type { StoreApi } from 'zustand';

import { type Move, withMove } from '../../../utils/maths/graph/moves';
import type { SessionState } from './session';

/** How often React hears of a drag, for the caption and the tabs. The canvas and the sliders do not wait for it. */
const PAUSE_MS = 250;

export interface Follower {
  follow: (moves: Move[]) => void;
  /** Forgets what has not been shown yet, when the whole graph is about to be. */
  stop: () => void;
}

/** Brings React's graph up to a drag or a play: at once, and then no more often than it can be read. */
export function createFollower(store: StoreApi<SessionState>): Follower {
  /** The latest move of each number. Two fingers can be on two sliders. */
  const waiting = new Map<string, Move>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(): void {
    const moves = [...waiting.values()];
    waiting.clear();
    timer = moves.length > 0 ? setTimeout(show, PAUSE_MS) : undefined;
    if (moves.length > 0)
      store.setState(({ graph }) => ({
        graph: moves.reduce(withMove, graph),
        traced: null,
        highlight: null,
      }));
  }

  return {
    follow: (moves) => {
      for (const move of moves) waiting.set(JSON.stringify(move.address), move);
      if (timer === undefined) show();
    },
    stop: () => {
      clearTimeout(timer);
      timer = undefined;
      waiting.clear();
    },
  };
}
