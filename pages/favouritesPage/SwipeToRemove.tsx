import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { favouriteStrings } from '../../utils/strings/favourites';
import { colours, radius, space, typography } from '../../utils/theme';

interface Props {
  /** Resolves false if the row has to stay. */
  onRemove: () => Promise<boolean>;
  /** A browser ends a drag of the mouse with a click, which the row must ignore. */
  children: (swiping: boolean) => ReactNode;
}

const SLOP = 12;
/** Speed does not count, so that a stray flick removes nothing. */
const REMOVING_DISTANCE = 72;
const SLIDE = { duration: 140 };

export default function SwipeToRemove({ onRemove, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const shift = useSharedValue(0);
  const [swiping, setSwiping] = useState(false);
  const pan = useMemo(() => {
    async function settle(removing: boolean): Promise<void> {
      if (removing && (await onRemove())) return;
      shift.set(withTiming(0, SLIDE));
      setSwiping(false);
    }
    return (
      Gesture.Pan()
        // Leftward only: rightward is the stack's way back, and up and down scroll the list.
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => scheduleOnRN(setSwiping, true))
        .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, released) => {
          const removing = released && translationX < -REMOVING_DISTANCE;
          shift.set(withTiming(removing ? -width : 0, SLIDE, () => scheduleOnRN(settle, removing)));
        })
    );
  }, [onRemove, shift, width]);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {swiping && (
          <View aria-hidden style={styles.beneath}>
            <Text style={styles.label}>{favouriteStrings.remove}</Text>
          </View>
        )}
        <Animated.View style={moved}>{children(swiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  beneath: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.l,
    borderRadius: radius.row,
    backgroundColor: colours.red,
  },
  label: { ...typography.body, color: colours.card },
});
