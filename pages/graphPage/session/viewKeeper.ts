import type { SharedValue } from 'react-native-reanimated';

import type { Graph } from '../../../utils/maths/graph/graph';
import type { Camera } from '../../../utils/maths/view/camera';
import type { Viewfinder } from './viewfinder';

/**
 * Who chose the view. The app's own choice is made again when the sheet or the caption changes its size: `afresh`
 * until the pupil turns to another tab, and after that only `ifHidden`.
 */
type Choice = 'pupil' | 'afresh' | 'ifHidden';

/** The view as the JS thread knows it, and whether the app may still move it. */
export interface ViewKeeper {
  camera: () => Camera;
  /** Moves the view, unless there is none to move to, and gives the one that is shown. */
  aim: (camera: Camera | null, choice: Choice) => Camera;
  /** Takes note of the view that a gesture has left. True if it has moved. */
  follow: (camera: Camera) => boolean;
  /** The pupil has changed a number, under which the view must keep still. */
  leaveToPupil: () => void;
  stopFramingAfresh: () => void;
  /** Frames a graph again if the view is the app's. */
  restage: (graph: Graph) => void;
  /** Gives a way back to the view as it is now. */
  bookmark: () => { camera: Camera; restore: () => void };
}

export function createViewKeeper(
  shown: SharedValue<Camera>,
  first: Camera,
  firstChoice: Choice,
  viewfinder: Viewfinder,
): ViewKeeper {
  let camera = first;
  let choice = firstChoice;

  const aim: ViewKeeper['aim'] = (next, nextChoice) => {
    if (next) shown.set(next);
    choice = nextChoice;
    camera = next ?? camera;
    return camera;
  };

  return {
    camera: () => camera,
    aim,
    follow: (seen) => {
      const hasMoved = JSON.stringify(seen) !== JSON.stringify(camera);
      if (hasMoved) choice = 'pupil';
      camera = seen;
      return hasMoved;
    },
    leaveToPupil: () => {
      choice = 'pupil';
    },
    stopFramingAfresh: () => {
      if (choice === 'afresh') choice = 'ifHidden';
    },
    restage: (graph) => {
      if (choice === 'afresh' || (choice === 'ifHidden' && viewfinder.hides(graph, camera)))
        aim(viewfinder.framed(graph), choice);
    },
    bookmark: () => {
      const [marked, markedChoice] = [camera, choice];
      return { camera: marked, restore: () => void aim(marked, markedChoice) };
    },
  };
}
