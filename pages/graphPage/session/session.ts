import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Plot, Sweep } from '../../../components/Plot/plot';
import type { Camera, Projection } from '../../../utils/maths/view/camera';
import type { Graph } from '../../../utils/maths/graph/graph';
import type { ExactPoint } from '../../../utils/maths/exact/points';

/** React's copy of the plot. It follows the plot and is never drawn from. */
export interface SessionState {
  /** Follows every slider step. Select only short strings from it. */
  live: Graph;
  /** Follows a few times a second and at the end of a gesture, for what is slow to render. */
  throttled: Graph;
  /** As the last gesture left it. */
  settled: Graph;
  view: Projection;
  /** The curve or its main point was off the screen when the last gesture ended. */
  keyPointsHidden: boolean;
  traced: ExactPoint | null;
  sweep: Sweep | null;
  hint: string | null;
}

/** One visit to the canvas. */
export interface Session {
  plot: Plot;
  store: StoreApi<SessionState>;
  /** Receives the graph from the UI thread. */
  follow: (graph: Graph) => void;
  /** Ends a gesture: brings React up to date, and stores the graph if the pupil has changed it. */
  settle: () => void;
  /** Changes the graph from a button, stopping any play. */
  edit: (change: (graph: Graph) => Graph) => void;
  /** Moves the view from a button. */
  moveCamera: (camera: Camera) => void;
  play: (sweep: Sweep | null) => void;
  showHint: (hint: string) => void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useContext(SessionContext) as Session;
}

export function useSessionState<Part>(select: (state: SessionState) => Part): Part {
  return useStore(useSession().store, select);
}
