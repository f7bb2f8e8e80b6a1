import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { slideTo } from '../../../components/Plot/plot';
import { signOf } from '../../../utils/maths/exact/real';
import { stepOnTrack } from '../../../utils/maths/touch/slider';
import { useSession } from '../session/session';
import type { Slider } from './slidersOf';
import { isNotable, useSliderMoves } from './useSliderMoves';
import { useTrack } from './useTrack';

/** Sideways movement that starts a drag. Vertical movement is left to the sheet's scrolling. */
const SLOP = 4;
const SCROLL_SLOP = 8;
/** The touch area passes each end of the track by this much, as the thumb does. */
export const THUMB_RADIUS = 11;

export function useTrackGesture(
  slider: Slider,
  length: SharedValue<number>,
  onTouched: () => void,
): ComposedGesture {
  const { address } = slider;
  const track = useTrack(slider);
  const lastStep = useSharedValue(NaN);
  const { plot, play, settle } = useSession();
  const { announce } = useSliderMoves(slider);

  return useMemo(() => {
    const moveTo = (x: number): void => {
      'worklet';
      const step = stepOnTrack(track, x - THUMB_RADIUS, length.get());
      // While the finger rests on a forbidden 0, the value stays on the side that it skipped to.
      if (step === lastStep.get() || Number.isNaN(step)) return;
      lastStep.set(step);
      const move = slideTo(plot, { address, track }, step);
      if (!move) return;
      // A quick finger passes 0 between two events, and should still learn why it cannot stop there.
      const skipped =
        move.skippedZero || (track.nonZero === true && signOf(move.value) * signOf(move.from) < 0);
      if (skipped || isNotable(move, track)) scheduleOnRN(announce, skipped);
    };
    const takeHold = (x: number): void => {
      'worklet';
      if (plot.sweep.get()) scheduleOnRN(play, null);
      plot.sweep.set(null);
      scheduleOnRN(onTouched);
      lastStep.set(NaN);
      moveTo(x);
    };
    const drag = Gesture.Pan()
      .withTestId(`drag-${track.key}`)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onStart(({ x }) => takeHold(x))
      .onUpdate(({ x }) => moveTo(x))
      .onEnd(() => scheduleOnRN(settle));
    const tap = Gesture.Tap()
      .maxDistance(SCROLL_SLOP)
      .onStart(({ x }) => {
        takeHold(x);
        scheduleOnRN(settle);
      });
    // The tap is first, so that on the web it measures the page before the drag has changed it.
    return Gesture.Race(tap, drag);
  }, [address, announce, lastStep, length, onTouched, play, plot, settle, track]);
}
