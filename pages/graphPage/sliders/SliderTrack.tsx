import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { paramNumber } from '../../../utils/maths/exact/params';
import { clamp } from '../../../utils/maths/clamp';
import { colours, radius, shadows, TOUCH_SIZE } from '../../../utils/theme';
import { useSession } from '../session/session';
import { useLiveProps } from '../session/useLiveProps';
import { sliderNumber, sliderRole } from './sliderRole';
import { sliderText, sliderValue } from './sliderValue';
import type { Slider } from './types';
import { useSliderMoves } from './useSliderMoves';
import { THUMB_RADIUS, useTrackGesture } from './useTrackGesture';

/** Apart from the track, so that a step renders nothing but this one view. */
function SpokenValue(slider: Slider): ReactElement {
  const { param } = slider;
  const value = useLiveProps((graph) => ({
    'aria-valuetext': sliderText(graph, slider),
    ...sliderNumber(paramNumber(sliderValue(graph, slider))),
  }));
  const { nudge } = useSliderMoves(slider);
  return (
    <View
      testID={`slider-${param.key}`}
      accessible
      aria-label={param.label}
      {...value}
      {...sliderRole(param, nudge)}
      style={styles.span}
    />
  );
}

export default function SliderTrack(slider: Slider): ReactElement {
  const { slot, param, colour } = slider;
  const { graph } = useSession().plot;
  const length = useSharedValue(0);
  const gesture = useTrackGesture(slider, length);
  const position = useAnimatedStyle(() => {
    const value = graph.get()[slot]?.params[param.key];
    const share = value ? clamp((paramNumber(value) - param.min) / (param.max - param.min), 0, 1) : 0;
    return { transform: [{ translateX: share * length.get() }] };
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.track}>
        <View style={styles.rail} onLayout={({ nativeEvent }) => length.set(nativeEvent.layout.width)}>
          {param.min < 0 && <View style={styles.zero} />}
        </View>
        <Animated.View style={[styles.thumb, { backgroundColor: colour }, position]} />
        <SpokenValue {...slider} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: TOUCH_SIZE, justifyContent: 'center' },
  span: { ...StyleSheet.absoluteFill, left: THUMB_RADIUS, right: THUMB_RADIUS },
  rail: {
    height: 5,
    marginHorizontal: THUMB_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.track,
  },
  zero: { width: 2, height: 11, borderRadius: 1, backgroundColor: colours.muted },
  thumb: {
    position: 'absolute',
    width: 2 * THUMB_RADIUS,
    height: 2 * THUMB_RADIUS,
    borderRadius: THUMB_RADIUS,
    borderWidth: 3,
    borderColor: colours.card,
    ...shadows.floating,
  },
});
