import { storedGraph } from '../../../utils/graphs/storedGraph';
import type { Graph } from '../../../utils/maths/graph/graph';
import type { Camera } from '../../../utils/maths/view/camera';

/** What Undo goes back to. A step that moved the view has the earlier view too. */
export interface Snapshot {
  graph: Graph;
  camera?: Camera;
}

export interface History {
  /** Notes the state before a change. A change that `joins` the last one is undone with it. */
  record: (before: Snapshot, joins: boolean) => void;
  takeBack: () => Snapshot | undefined;
  isEmpty: () => boolean;
}

const MOST_STEPS = 100;

/** Choosing another function is no change to undo. */
export function differs(a: Graph, b: Graph): boolean {
  const text = (graph: Graph): string => JSON.stringify(storedGraph({ ...graph, selected: 0 }));
  return a !== b && text(a) !== text(b);
}

export function createHistory(): History {
  let steps: Snapshot[] = [];
  return {
    record: (before, joins) => {
      if (!joins || steps.length === 0) steps = [...steps, before].slice(-MOST_STEPS);
    },
    takeBack: () => steps.pop(),
    isEmpty: () => steps.length === 0,
  };
}
