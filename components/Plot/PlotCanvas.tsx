import { memo, type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { mathsFont } from '../../utils/typeset/liveMaths';
import { screenBrushes } from './brushes';
import { type FrameState, freshFrameState, requestFrame } from './frames';
import type { Plot } from './plot';
import { type PlotEvents, plotGesture, zoomBy } from './plotGesture';
import { dropUnused } from './stills';
import { useSurface } from './useSurface';
import { useWheel } from './useWheel';

interface Props {
  plot: Plot;
  /** False while another page covers this one. */
  active: boolean;
  events: PlotEvents;
  /** Laid over the canvas, for a screen reader. */
  children: ReactNode;
}

function PlotCanvas({ plot, active, events, children }: Props): ReactElement {
  const { view, present } = useSurface();
  const reducedMotion = useReducedMotion();
  const frames = useSharedValue<FrameState | null>(null);
  const { graph, draft, camera, stage, sweep, tableShown, traced, highlight } = plot;

  const { onSettled } = events;

  useAnimatedReaction(
    // Runs whenever anything that is drawn changes.
    () => [graph, draft, camera, stage, sweep, tableShown, traced, highlight],
    () => {
      if (!active) return;
      const state = frames.get() ?? freshFrameState(mathsFont);
      frames.set(state);
      requestFrame({ plot, brushes: screenBrushes, reducedMotion, present }, state);
    },
    [plot, active, reducedMotion, present],
  );

  useEffect(
    () => () =>
      scheduleOnUI(() => {
        const state = frames.get();
        if (state) dropUnused(state.stills);
      }),
    [frames],
  );

  const target = useRef<View>(null);
  const onWheel = useCallback(
    (factor: number, x: number, y: number) => {
      zoomBy(plot, factor, x, y);
      onSettled();
    },
    [plot, onSettled],
  );
  useWheel(target, onWheel);

  const gesture = useMemo(() => plotGesture(plot, frames, events), [plot, frames, events]);
  return (
    <GestureDetector gesture={gesture}>
      <View ref={target} collapsable={false} style={StyleSheet.absoluteFill}>
        {view}
        {children}
      </View>
    </GestureDetector>
  );
}

export default memo(PlotCanvas);
