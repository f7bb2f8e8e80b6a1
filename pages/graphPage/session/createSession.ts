import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { type Plot, setGraph } from '../../../components/Plot/plot';
import type { GraphSetup } from '../../../Types';
import { type Opening, setupOf } from '../../../utils/graphs/graphSetup';
import { type Camera, project } from '../../../utils/maths/view/camera';
import type { Graph } from '../../../utils/maths/graph/graph';
import { isOutOfView } from '../../../utils/maths/view/outOfView';
import { HEADER_GAP } from '../../../utils/maths/view/screen';
import type { Stage } from '../../../utils/maths/scene/types';
import { TOUCH_SIZE } from '../../../utils/theme';
import type { Session, SessionState } from './session';

const THROTTLE_MS = 250;
const HINT_MS = 2500;
/** Stands in until the page is measured. */
const UNIT_AREA = { width: 1, height: 1 };

/** `keep` is given each state that the pupil has changed. */
export function createSession(
  opening: Opening,
  stage: SharedValue<Stage>,
  keep: (setup: GraphSetup) => void,
): Session {
  const { graph, camera } = opening;
  const plot: Plot = {
    stage,
    graph: makeMutable(graph),
    camera: makeMutable(camera),
    sweep: makeMutable<SessionState['sweep']>(null),
    traced: makeMutable<SessionState['traced']>(null),
    tableShown: makeMutable(false),
  };
  const store = createStore<SessionState>(() => ({
    live: graph,
    throttled: graph,
    settled: graph,
    view: project(graph.first.preset, camera, UNIT_AREA),
    keyPointsHidden: false,
    traced: null,
    sweep: null,
    hint: null,
  }));
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let hintTimer: ReturnType<typeof setTimeout> | undefined;

  // The sheet changes how much of y is in view, but that is no change by the pupil.
  const fingerprint = (shown: Graph, seen: Camera): string =>
    JSON.stringify([setupOf(shown, graph.first.preset.defaultViewport), seen]);
  const untouched = fingerprint(graph, camera);
  let changed = false;

  // On a phone a write from this thread lands a moment later, so whoever has just written passes the new values.
  function settleOn({
    shown = plot.graph.get(),
    seen = plot.camera.get(),
    traced = plot.traced.get(),
  }): void {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    const view =
      stage.get().width > 0 ? project(shown.first.preset, seen, stage.get()) : store.getState().view;
    // A point under the equation or the buttons is as good as off the screen.
    const yMax = view.yMax - (stage.get().safeTop + HEADER_GAP + TOUCH_SIZE) / view.yScale;
    const keyPointsHidden = stage.get().width > 0 && isOutOfView(shown, { ...view, yMax });
    store.setState({ live: shown, throttled: shown, settled: shown, view, keyPointsHidden, traced });
    changed ||= fingerprint(shown, seen) !== untouched;
    if (changed) keep(setupOf(shown, view));
  }

  function setSweep(sweep: SessionState['sweep']): void {
    plot.sweep.set(sweep);
    store.setState({ sweep });
  }

  return {
    plot,
    store,
    follow: (live) => {
      store.setState({ live });
      throttleTimer ??= setTimeout(() => {
        throttleTimer = undefined;
        store.setState((state) => ({ throttled: state.live, traced: null }));
      }, THROTTLE_MS);
    },
    settle: () => settleOn({}),
    edit: (change) => {
      setSweep(null);
      const before = plot.graph.get();
      const shown = change(before);
      setGraph(plot, shown);
      settleOn(shown === before ? {} : { shown, traced: null });
    },
    moveCamera: (seen) => {
      plot.camera.set(seen);
      settleOn({ seen });
    },
    play: (sweep) => {
      setSweep(sweep);
      if (!sweep) settleOn({});
    },
    showHint: (hint) => {
      store.setState({ hint });
      clearTimeout(hintTimer);
      hintTimer = setTimeout(() => store.setState({ hint: null }), HINT_MS);
    },
  };
}
