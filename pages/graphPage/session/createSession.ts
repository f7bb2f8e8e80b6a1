import type { SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { setGraph, type Sweep } from '../../../components/Plot/plot';
import type { FunctionPreset, GraphSetup } from '../../../Types';
import { type Opening, setupOf, TYPED_CANVAS, usualCamera } from '../../../utils/graphs/graphSetup';
import type { Graph } from '../../../utils/maths/graph/graph';
import { thumbnailCamera } from '../../../utils/maths/scene/thumbnail';
import type { Stage } from '../../../utils/maths/scene/types';
import { type Camera, project } from '../../../utils/maths/view/camera';
import { graphStrings } from '../../../utils/strings/graph';
import { createPlot } from './createPlot';
import { createFollower } from './follower';
import { createHistory, differs } from './history';
import type { Editing, Session, SessionState } from './session';
import { createViewfinder } from './viewfinder';

const HINT_MS = 2500;

/** On a phone a write from this thread lands a moment later, so whoever has just written passes the new values. */
interface Written {
  graph?: Graph;
  camera?: Camera;
  /** The change is undone together with the one before. */
  joins?: boolean;
  /** The view before the change, if that moved it. */
  cameraBefore?: Camera;
}

/** `keep` is given each state that the pupil has changed. */
export function createSession(
  preset: FunctionPreset | null,
  opening: Opening,
  stage: SharedValue<Stage>,
  keep: (setup: GraphSetup) => void,
): Session {
  const firstCamera = opening.camera ?? thumbnailCamera(opening.graph, usualCamera(opening.graph));
  const plot = createPlot(opening.graph, firstCamera, stage);
  const viewfinder = createViewfinder(stage);
  const history = createHistory();
  const store = createStore<SessionState>(() => ({
    graph: opening.graph,
    settled: opening.graph,
    view: project(firstCamera, viewfinder.area()),
    keyPointsHidden: false,
    stretched: false,
    canUndo: false,
    editing: null,
    highlight: null,
    traced: null,
    sweep: null,
    hint: null,
  }));
  const follower = createFollower(store);
  let hintTimer: ReturnType<typeof setTimeout> | undefined;
  let settledCamera = firstCamera;
  let isTouched = false;
  /** The view is the app's choice, and follows the sheet, until the pupil moves it or a number. */
  let followsSheet = opening.camera === null;
  /** Until the pupil turns to another tab, each new stage is framed afresh, even if the view would do. */
  let isFramingDue = followsSheet;
  let beforeEditing: { camera: Camera; followsSheet: boolean } | null = null;
  let draft: Graph | null = null;

  function publish(graph: Graph, camera: Camera): void {
    follower.stop();
    settledCamera = camera;
    const { settled, editing, highlight } = store.getState();
    const isSame = graph === settled;
    store.setState({
      graph,
      settled: graph,
      view: project(camera, viewfinder.area()),
      keyPointsHidden: !editing && viewfinder.hides(graph, camera),
      stretched: camera.stretch !== 1,
      canUndo: !history.isEmpty(),
      traced: isSame ? plot.traced.get() : null,
      highlight: isSame ? highlight : null,
    });
    // Only what the pupil changed is stored, and a view of a draft is not theirs yet.
    if (isTouched && !editing) keep(setupOf(preset?.id ?? TYPED_CANVAS, graph, camera, viewfinder.area()));
  }

  function settle({
    graph = plot.graph.get(),
    camera = plot.camera.get(),
    joins = false,
    cameraBefore,
  }: Written): void {
    const { settled } = store.getState();
    const isChanged = differs(graph, settled);
    if (isChanged) history.record({ graph: settled, camera: cameraBefore }, joins);
    if (isChanged || JSON.stringify(camera) !== JSON.stringify(settledCamera)) {
      isTouched = true;
      followsSheet = isFramingDue = cameraBefore !== undefined;
    }
    publish(isChanged || graph.selected !== settled.selected ? graph : settled, camera);
  }

  function setSweep(sweep: Sweep | null): void {
    plot.sweep.set(sweep);
    store.setState({ sweep });
  }

  function stopPlaying(): void {
    if (!store.getState().sweep) return;
    setSweep(null);
    settle({});
  }

  function aim(camera: Camera | null): Camera {
    if (camera) plot.camera.set(camera);
    return camera ?? settledCamera;
  }

  function setEditing(editing: Editing | null): void {
    stopPlaying();
    const before = beforeEditing;
    beforeEditing = editing && (before ?? { camera: settledCamera, followsSheet });
    draft = editing && store.getState().settled;
    plot.draft.set(draft);
    store.setState({ editing });
    if (editing || !before) return;
    followsSheet = before.followsSheet;
    publish(store.getState().settled, aim(before.camera));
  }

  function showHint(hint: string): void {
    store.setState({ hint });
    clearTimeout(hintTimer);
    hintTimer = setTimeout(() => store.setState({ hint: null }), HINT_MS);
  }

  function frameWith(camera: Camera | null): void {
    if (!camera) return showHint(graphStrings.tooFar);
    settle({ camera: aim(camera) });
    followsSheet = true;
  }

  const moveCamera = (camera: Camera): void => settle({ camera: aim(camera) });

  const edit: Session['edit'] = (change, { frame = false, joins = false } = {}) => {
    stopPlaying();
    const before = store.getState().settled;
    const graph = change(before);
    if (graph === before && !frame) return;
    setGraph(plot, graph, null);
    if (!frame) return settle({ graph, camera: settledCamera, joins });
    const cameraBefore = beforeEditing?.camera ?? settledCamera;
    const camera = aim(viewfinder.framed(graph));
    // Closing the editor then keeps this view.
    if (beforeEditing) beforeEditing = { camera, followsSheet: true };
    settle({ graph, camera, cameraBefore });
  };

  return {
    plot,
    store,
    preset,
    follow: follower.follow,
    settle: (joins) => settle({ joins }),
    restage: () => {
      // A caption can come and go in mid-drag, when neither the view nor Undo may hear of it.
      if (store.getState().graph !== store.getState().settled) return;
      const graph = draft ?? store.getState().settled;
      const reframes =
        followsSheet && (isFramingDue || draft !== null || viewfinder.hides(graph, settledCamera));
      if (reframes) publish(store.getState().settled, aim(viewfinder.framed(graph)));
      else if (!store.getState().sweep) settle({});
    },
    edit,
    select: (selected) => {
      edit((graph) => (graph.selected === selected ? graph : { ...graph, selected }));
    },
    undo: () => {
      stopPlaying();
      const before = history.takeBack();
      if (!before) return;
      followsSheet = false;
      setGraph(plot, before.graph, null);
      publish(before.graph, aim(before.camera ?? null));
    },
    setEditing,
    preview: (next) => {
      if (!store.getState().editing) return;
      draft = next ?? store.getState().settled;
      plot.draft.set(draft);
      followsSheet = true;
      settledCamera = aim(viewfinder.framed(draft));
    },
    setHighlight: (highlight) => {
      plot.highlight.set(highlight);
      store.setState({ highlight });
      const { graph, settled } = store.getState();
      // The view stays put under a finger.
      if (!highlight?.points || graph !== settled) return;
      const camera = viewfinder.revealing(graph, highlight.points, settledCamera);
      if (camera !== settledCamera) moveCamera(camera);
    },
    moveCamera,
    frameKeyPoints: () => frameWith(viewfinder.fitted(store.getState().settled)),
    resetView: () => {
      const { settled } = store.getState();
      if (preset) moveCamera(usualCamera(settled));
      else frameWith(viewfinder.framed(draft ?? settled));
    },
    play: (sweep) => {
      isFramingDue = false;
      stopPlaying();
      if (sweep) setSweep(sweep);
      else settle({});
    },
    showHint,
  };
}
