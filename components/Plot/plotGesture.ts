import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panned, zoomed } from '../../utils/maths/view/camera';
import type { CurveSlot, Graph } from '../../utils/maths/graph/graph';
import type { ScreenPoint } from '../../utils/maths/view/screen';
import { curveNear, handleNear, tracedPoint, withHandleAt } from '../../utils/maths/touch/touch';
import { type Plot, resetView, setGraph, viewOf } from './plot';

/** Where the finger and the handle were when it took hold, and the graph as it was then. */
interface HandleGrip {
  on: 'handle';
  finger: ScreenPoint;
  handle: ScreenPoint;
  before: Graph;
}

/** What the finger has hold of. */
type Grip = { on: 'paper' } | HandleGrip | { on: 'curve'; slot: CurveSlot };

const PAPER: Grip = { on: 'paper' };
const HOLD_MS = 400;
const SLOP = 4;
/** A finger slips this far in a tap or a hold, which must not change a typed equation. */
const HANDLE_SLOP = 12;
const TAP_DISTANCE = 24;

export function zoomBy(plot: Plot, factor: number, x: number, y: number): void {
  'worklet';
  plot.camera.set(zoomed(plot.graph.get().first.preset, plot.camera.get(), plot.stage.get(), factor, x, y));
}

function gripAt(plot: Plot, x: number, y: number): Grip {
  'worklet';
  const before = plot.graph.get();
  const handle = plot.sweep.get() ? null : handleNear(before.first, viewOf(plot), x, y);
  return handle ? { on: 'handle', finger: { x, y }, handle, before } : PAPER;
}

function dragHandle(plot: Plot, { finger, handle, before }: HandleGrip, to: ScreenPoint): void {
  'worklet';
  const graph = plot.graph.get();
  const dx = to.x - finger.x;
  const dy = to.y - finger.y;
  if (graph === before && Math.hypot(dx, dy) < HANDLE_SLOP) return;
  setGraph(plot, withHandleAt(graph, viewOf(plot), handle.x + dx, handle.y + dy));
}

function drag(plot: Plot, grip: Grip, to: { x: number; y: number; changeX: number; changeY: number }): void {
  'worklet';
  const graph = plot.graph.get();
  if (grip.on === 'curve') plot.traced.set(tracedPoint(graph, grip.slot, viewOf(plot), to.x));
  else if (grip.on === 'handle') dragHandle(plot, grip, to);
  else
    plot.camera.set(panned(graph.first.preset, plot.camera.get(), plot.stage.get(), to.changeX, to.changeY));
}

/** Drag, pinch, hold to trace and double-tap. `onSettled` runs on the JS thread when one of them ends. */
export function plotGesture(plot: Plot, onSettled: () => void): ComposedGesture {
  const grip = makeMutable<Grip>(PAPER);
  /** Where the finger came down. Null once a second one has. */
  const landing = makeMutable<ScreenPoint | null>(null);

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .minDistance(SLOP)
    .onBegin(({ x, y }) => {
      plot.traced.set(null);
      grip.set(gripAt(plot, x, y));
      landing.set({ x, y });
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) landing.set(null);
    })
    // A pan leaves out the way that the finger went before it was recognised, which is long for a quick one.
    .onStart(({ x, y, translationX, translationY }) => {
      const from = landing.get();
      if (!from) return;
      drag(plot, grip.get(), {
        x,
        y,
        changeX: x - translationX - from.x,
        changeY: y - translationY - from.y,
      });
    })
    .onChange((event) => {
      const held = grip.get();
      if (event.numberOfPointers > 1) {
        // It was the start of a pinch, and no edit.
        if (held.on === 'handle') setGraph(plot, held.before);
        grip.set(PAPER);
      }
      drag(plot, grip.get(), event);
    })
    .onFinalize(() => scheduleOnRN(onSettled));

  // The pan does all the moving, so nothing jumps when a finger lifts and the focal point leaps to the other.
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ numberOfPointers, scaleChange, focalX, focalY }) => {
      if (numberOfPointers >= 2) zoomBy(plot, scaleChange, focalX, focalY);
    })
    .onEnd(() => scheduleOnRN(onSettled));

  const hold = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .maxDistance(2 * SLOP)
    .onStart(({ x, y, numberOfPointers }) => {
      const slot = numberOfPointers > 1 ? null : curveNear(plot.graph.get(), viewOf(plot), x, y);
      // A finger that rests on a handle is about to drag it.
      if (!slot || grip.get().on === 'handle') return;
      grip.set({ on: 'curve', slot });
      drag(plot, grip.get(), { x, y, changeX: 0, changeY: 0 });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_DISTANCE)
    // Phones count each finger of a quick pinch as a tap.
    .onTouchesDown(({ numberOfTouches }, tap) => {
      if (numberOfTouches > 1) tap.fail();
    })
    .onStart(() => {
      resetView(plot);
      scheduleOnRN(onSettled);
    });

  return Gesture.Simultaneous(pan, pinch, hold, doubleTap);
}
