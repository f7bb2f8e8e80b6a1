import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Plot, Sweep } from '../../../components/Plot/plot';
import type { FunctionPreset } from '../../../Types';
import type { Highlight } from '../../../utils/maths/answers/types';
import type { ExactPoint } from '../../../utils/maths/exact/points';
import type { Graph } from '../../../utils/maths/graph/graph';
import type { Move } from '../../../utils/maths/graph/moves';
import type { Camera, Projection } from '../../../utils/maths/view/camera';

/** What takes the tabs' place in the sheet while the pupil types. */
export type Editing =
  /** A new entry of any kind. */
  | { kind: 'new' }
  /** A function, an upright line or a typed point, by its index. */
  | { kind: 'function' | 'upright' | 'point'; index: number }
  | { kind: 'throughPoints' };

/** React's copy of the plot. It follows the plot and is never drawn from. */
export interface SessionState {
  /** Follows a drag or a play a few times a second, and is exact once it ends. */
  graph: Graph;
  /** As the last gesture left it. */
  settled: Graph;
  view: Projection;
  /** A key point that framing would show was off the screen or covered when the last gesture ended. */
  keyPointsHidden: boolean;
  /** y has its own scale. */
  stretched: boolean;
  canUndo: boolean;
  editing: Editing | null;
  highlight: Highlight | null;
  traced: ExactPoint | null;
  sweep: Sweep | null;
  hint: string | null;
}

/** One visit to the canvas. */
export interface Session {
  plot: Plot;
  store: StoreApi<SessionState>;
  /** The family whose page this is, and in which the first function stays. Null on the typed canvas. */
  preset: FunctionPreset | null;
  /** Receives what a drag or a play has changed on the UI thread. */
  follow: (moves: Move[]) => void;
  /** Ends a gesture: brings React up to date, and stores the graph if the pupil has changed it. */
  settle: (joins?: boolean) => void;
  /** The sheet or the caption has come to rest at a new size. */
  restage: () => void;
  /** Changes the graph from a button, as one step of Undo unless it `joins` the last. `frame` shows its key points. */
  edit: (change: (graph: Graph) => Graph, options?: { frame?: boolean; joins?: boolean }) => void;
  select: (index: number) => void;
  undo: () => void;
  /** Opens the editor, or closes it and drops its draft. */
  setEditing: (editing: Editing | null) => void;
  /** Draws a draft, framed, without changing `graph`. Null draws `graph` again. */
  preview: (draft: Graph | null) => void;
  /** Lights up a part of the figure, until the graph changes. */
  setHighlight: (highlight: Highlight | null) => void;
  moveCamera: (camera: Camera) => void;
  frameKeyPoints: () => void;
  resetView: () => void;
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
