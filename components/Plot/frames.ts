'worklet';

import { selectedFunction } from '../../utils/maths/graph/graph';
import { ghostOf } from '../../utils/maths/graph/presets';
import type { MathsFont } from '../../utils/maths/notation/layout';
import { composeScene } from '../../utils/maths/scene/composeScene';
import { freshMemory, remembered, type SceneMemory } from '../../utils/maths/scene/memory';
import { type Eased, eased } from '../../utils/maths/touch/easing';
import type { Brushes } from './brushes';
import { paintScene } from './paintScene';
import { type Playback, played } from './playback';
import type { Plot } from './plot';
import type { Painting } from './recorded';
import { freshStills, type Stills } from './stills';

const FRAME_MS = 1000 / 60;
/** In a wider view a step moves a wave by two points or less, which is not worth more frames. */
const WIDEST_EASED_WAVES = 50;

export interface Painter {
  plot: Plot;
  brushes: Brushes;
  reducedMotion: boolean;
  /** A worklet that puts a painting on the screen. */
  present: (paint: Painting) => void;
}

/** Made and changed on the UI thread alone. */
export interface FrameState {
  requested: boolean;
  /** The time of the last frame, if more motion was to follow it. */
  lastTime: number | null;
  functions: Eased[];
  playback: Playback | null;
  memory: SceneMemory;
  stills: Stills;
}

export function freshFrameState(font: MathsFont): FrameState {
  return {
    requested: false,
    lastTime: null,
    functions: [],
    playback: null,
    memory: freshMemory(font),
    stills: freshStills(),
  };
}

/** Draws one frame, and says whether anything is still moving. */
export function drawFrame(
  { plot, brushes, reducedMotion, present }: Painter,
  state: FrameState,
  now: number,
): boolean {
  const stride = state.lastTime === null ? FRAME_MS : now - state.lastTime;
  state.playback = played(plot, state.playback, stride);
  const graph = plot.draft.get() ?? plot.graph.get();
  const camera = plot.camera.get();
  const isTooSmallToSee = camera.forWaves && camera.width > WIDEST_EASED_WAVES;
  const eases = !reducedMotion && !isTooSmallToSee && plot.step.get()?.eases === true;
  state.functions = graph.functions.map(({ pieces }, index) =>
    eased(state.functions[index], pieces, eases, stride),
  );
  const moving = state.playback !== null || state.functions.some(({ remaining }) => remaining > 0);
  state.lastTime = moving ? now : null;

  const stage = plot.stage.get();
  if (stage.width === 0) return moving;
  const input = {
    graph,
    stage,
    curves: state.functions.map(({ shown }) => shown),
    ghost: remembered(
      state.memory,
      'ghostPieces',
      [graph.pinned, graph.overlay, selectedFunction(graph)?.pieces[0].family],
      () => ghostOf(graph, plot.presets),
    ),
    trail: state.playback ? state.playback.trail : [],
    camera,
    tableShown: plot.tableShown.get(),
    traced: plot.traced.get(),
    highlight: plot.highlight.get(),
  };
  const layers = composeScene(input, state.memory);
  present((canvas) => paintScene(canvas, layers, brushes, state.stills));
  return moving;
}

/** However many changes come before the next frame, it is drawn once. An idle canvas asks for none. */
export function requestFrame(painter: Painter, state: FrameState): void {
  if (state.requested) return;
  state.requested = true;
  requestAnimationFrame((now) => {
    const moving = drawFrame(painter, state, now);
    state.requested = false;
    if (moving) requestFrame(painter, state);
  });
}
