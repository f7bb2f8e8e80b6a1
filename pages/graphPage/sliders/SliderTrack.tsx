import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { clamp } from '../../../utils/maths/clamp';
import { ZERO } from '../../../utils/maths/exact/ratio';
import { valueNumber, valueText } from '../../../utils/maths/exact/values';
import { valueAt } from '../../../utils/maths/graph/moves';
import { plain } from '../../../utils/maths/notation/notation';
import { colours, radius, shadows, TOUCH_SIZE } from '../../../utils/theme';
import { spokenValue } from '../canvas/spokenProps';
import { useSession } from '../session/session';
import { sliderRole } from './sliderRole';
import type { Slider } from './slidersOf';
import { useSliderMoves } from './useSliderMoves';
import { useTrack } from './useTrack';
import { THUMB_RADIUS, useTrackGesture } from './useTrackGesture';

interface Props {
  slider: Slider;
  onTouched: () => void;
}

/** The thumb and the spoken value follow each step on the UI thread, with no render. */
export default function SliderTrack({ slider, onTouched }: Props): ReactElement {
  const { address, colour } = slider;
  const { graph } = useSession().plot;
  const track = useTrack(slider);
  const { nudge } = useSliderMoves(slider);
  const length = useSharedValue(0);
  const gesture = useTrackGesture(slider, length, onTouched);
  const value = useDerivedValue(() => valueAt(graph.get(), address) ?? ZERO, [graph, address]);
  const { min, max } = track;
  const position = useAnimatedStyle(() => {
    const share = clamp((valueNumber(value.get()) - min) / (max - min), 0, 1);
    return { transform: [{ translateX: share * length.get() }] };
  }, [min, max]);
  const spoken = useAnimatedProps(() => spokenValue(plain(valueText(value.get())), valueNumber(value.get())));

  function adjust(direction: number): void {
    onTouched();
    nudge(direction);
  }
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.track}>
        <View style={styles.rail} onLayout={({ nativeEvent }) => length.set(nativeEvent.layout.width)}>
          {min < 0 && <View style={styles.zero} />}
        </View>
        <Animated.View style={[styles.thumb, { backgroundColor: colour }, position]} />
        <Animated.View
          testID={`slider-${track.key}`}
          accessible
          aria-label={track.label}
          animatedProps={spoken}
          {...sliderRole(track, adjust)}
          style={styles.span}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, marginRight: 4, height: TOUCH_SIZE, justifyContent: 'center' },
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
