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
import type { Session, SessionState } from './session';
import { createViewfinder } from './viewfinder';
import { createViewKeeper, type ViewKeeper } from './viewKeeper';

const HINT_MS = 2500;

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
  const view = createViewKeeper(plot.camera, firstCamera, opening.camera ? 'pupil' : 'afresh', viewfinder);
  const settled = (): Graph => store.getState().settled;
  let hintTimer: ReturnType<typeof setTimeout> | undefined;
  let isTouched = false;
  /** While the editor is open: what it draws, and the view to go back to if it is cancelled. */
  let typing: { draft: Graph; before: ReturnType<ViewKeeper['bookmark']> } | null = null;

  // On a phone a write from this thread lands a moment later, so this is given the graph and does not read it.
  function publish(graph: Graph): void {
    follower.stop();
    const camera = view.camera();
    const isSame = graph === settled();
    store.setState(({ highlight }) => ({
      graph,
      settled: graph,
      view: project(camera, viewfinder.area()),
      keyPointsHidden: !typing && viewfinder.hides(graph, camera),
      stretched: camera.stretch !== 1,
      canUndo: !history.isEmpty(),
      traced: isSame ? plot.traced.get() : null,
      highlight: isSame ? highlight : null,
    }));
    // Only what the pupil changed is stored, and a view of a draft is not theirs yet.
    if (isTouched && !typing) keep(setupOf(preset?.id ?? TYPED_CANVAS, graph, camera, viewfinder.area()));
  }

  /** Notes a change for Undo, with the view before it if it moves that. False if there is none. */
  function record(graph: Graph, joins: boolean, camera?: Camera): boolean {
    const isChanged = differs(graph, settled());
    if (isChanged) history.record({ graph: settled(), camera }, joins);
    isTouched ||= isChanged;
    return isChanged;
  }

  function settle(joins = false): void {
    const graph = plot.graph.get();
    if (view.follow(plot.camera.get())) isTouched = true;
    const isChanged = record(graph, joins);
    if (isChanged) view.leaveToPupil();
    publish(isChanged ? graph : settled());
  }

  function setSweep(sweep: Sweep | null): void {
    plot.sweep.set(sweep);
    store.setState({ sweep });
  }

  function stopPlaying(): void {
    if (!store.getState().sweep) return;
    setSweep(null);
    settle();
  }

  function showHint(hint: string): void {
    store.setState({ hint });
    clearTimeout(hintTimer);
    hintTimer = setTimeout(() => store.setState({ hint: null }), HINT_MS);
  }

  function moveCamera(camera: Camera | null, isFraming = false): void {
    if (!camera) return showHint(graphStrings.tooFar);
    view.aim(camera, isFraming ? 'ifHidden' : 'pupil');
    isTouched = true;
    publish(settled());
  }

  const edit: Session['edit'] = (change, { frame = false, joins = false } = {}) => {
    stopPlaying();
    const graph = change(settled());
    if (graph === settled() && !frame) return;
    setGraph(plot, graph, null);
    const isChanged = record(graph, joins, frame ? (typing?.before.camera ?? view.camera()) : undefined);
    if (frame) view.aim(viewfinder.framed(graph), 'afresh');
    else if (isChanged) view.leaveToPupil();
    // Closing the editor then keeps this view.
    if (typing) typing.before = view.bookmark();
    publish(graph);
  };

  return {
    plot,
    store,
    preset,
    follow: follower.follow,
    settle,
    restage: () => {
      // A caption can come and go in mid-drag, when neither the view nor Undo may hear of it.
      if (store.getState().graph !== settled() || store.getState().sweep) return;
      view.restage(typing?.draft ?? settled());
      publish(settled());
    },
    edit,
    select: (selected) => edit((graph) => (graph.selected === selected ? graph : { ...graph, selected })),
    undo: () => {
      stopPlaying();
      const before = history.takeBack();
      if (!before) return;
      setGraph(plot, before.graph, null);
      view.aim(before.camera ?? null, 'pupil');
      publish(before.graph);
    },
    setEditing: (editing) => {
      stopPlaying();
      if (!editing) typing?.before.restore();
      typing = editing && { draft: settled(), before: typing?.before ?? view.bookmark() };
      plot.draft.set(typing && typing.draft);
      store.setState({ editing });
      if (!editing) publish(settled());
    },
    preview: (draft) => {
      if (!typing) return;
      typing.draft = draft ?? settled();
      plot.draft.set(typing.draft);
      view.aim(viewfinder.framed(typing.draft), 'afresh');
    },
    setHighlight: (highlight) => {
      plot.highlight.set(highlight);
      store.setState({ highlight });
      // The view stays put under a finger.
      if (!highlight?.points || store.getState().graph !== settled()) return;
      const camera = viewfinder.revealing(settled(), highlight.points, view.camera());
      if (camera !== view.camera()) moveCamera(camera);
    },
    moveCamera,
    frameKeyPoints: () => moveCamera(viewfinder.fitted(settled()), true),
    resetView: () =>
      preset
        ? moveCamera(usualCamera(settled()))
        : moveCamera(viewfinder.framed(typing?.draft ?? settled()), true),
    play: (sweep) => {
      view.stopFramingAfresh();
      stopPlaying();
      if (sweep) setSweep(sweep);
      else settle();
    },
    showHint,
  };
}
