import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { KeyPoint } from '../../utils/maths/answers/types';
import { dotNear, functionNear } from '../../utils/maths/touch/grabbing';
import { zoomed } from '../../utils/maths/view/camera';
import type { ScreenPoint } from '../../utils/maths/view/screen';
import type { FrameState } from './frames';
import { drag, type Grip, gripAt, letGo, PAPER } from './grips';
import { type Plot, viewOf } from './plot';

/** These run on the JS thread. */
export interface PlotEvents {
  /** A gesture has ended. */
  onSettled: () => void;
  onDoubleTap: () => void;
  onDotTap: (point: KeyPoint) => void;
  onCurveTap: (owner: number) => void;
}

const HOLD_MS = 400;
const SLOP = 4;
const TAP_DISTANCE = 24;
/** A single tap waits this long to see whether it is half of a double one. */
const DOUBLE_TAP_MS = 320;

export function zoomBy(plot: Plot, factor: number, x: number, y: number): void {
  'worklet';
  plot.camera.set(zoomed(plot.camera.get(), plot.stage.get(), factor, x, y));
}

/** Drag, pinch, hold to trace, tap and double-tap. */
export function plotGesture(
  plot: Plot,
  frames: SharedValue<FrameState | null>,
  events: PlotEvents,
): ComposedGesture {
  const { onSettled, onDoubleTap, onDotTap, onCurveTap } = events;
  const grip = makeMutable<Grip>(PAPER);
  /** Where the finger came down. Null once a second one has. */
  const landing = makeMutable<ScreenPoint | null>(null);

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .minDistance(SLOP)
    .onBegin(({ x, y }) => {
      plot.traced.set(null);
      grip.set(gripAt(plot, frames.get()?.memory.dots ?? [], x, y));
      landing.set({ x, y });
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) landing.set(null);
    })
    // A pan leaves out the way that the finger went before it was recognised, which is long for a quick one.
    .onStart(({ x, y, translationX, translationY }) => {
      const from = landing.get();
      if (from)
        drag(plot, grip.get(), {
          x,
          y,
          changeX: x - translationX - from.x,
          changeY: y - translationY - from.y,
        });
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1 && grip.get().on !== 'paper') {
        letGo(plot, grip.get());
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
      const held = grip.get();
      // A moving point already reads its curve, so a finger that rests on it keeps it.
      if (
        numberOfPointers > 1 ||
        plot.draft.get() ||
        held.on === 'scale' ||
        (held.on === 'dot' && held.point !== null)
      )
        return;
      const owner = functionNear(plot.graph.get(), viewOf(plot), x, y);
      if (owner === null) return;
      grip.set({ on: 'curve', owner });
      drag(plot, grip.get(), { x, y, changeX: 0, changeY: 0 });
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(TAP_DISTANCE)
    // Phones count each finger of a quick pinch as a tap.
    .onTouchesDown(({ numberOfTouches }, tap) => {
      if (numberOfTouches > 1) tap.fail();
    })
    .onStart(() => scheduleOnRN(onDoubleTap));

  const tap = Gesture.Tap()
    .withTestId('tap')
    .maxDuration(HOLD_MS - 50)
    .maxDistance(SLOP)
    .onStart(({ x, y }) => {
      if (!landing.get() || plot.draft.get()) return;
      const dot = dotNear(frames.get()?.memory.dots ?? [], x, y);
      const owner = dot ? null : functionNear(plot.graph.get(), viewOf(plot), x, y);
      if (dot) scheduleOnRN(onDotTap, dot.point);
      else if (owner !== null) scheduleOnRN(onCurveTap, owner);
    });

  return Gesture.Simultaneous(pan, pinch, hold, Gesture.Exclusive(doubleTap, tap));
}
