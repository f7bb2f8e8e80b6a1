import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { admitTap } from '../../utils/screen/lastTap';
import { pressedStyle, TOUCH_SIZE } from '../../utils/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** Takes quick repeats, as a keypad's key does. Only for a control that stays where it is when pressed. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a target that fits a thumb, a pressed look, and no hurried second tap. */
export default function Tappable({ repeats = false, style, onPress, ...rest }: TappableProps): ReactElement {
  function press(event: GestureResponderEvent): void {
    // A press by a keyboard or a screen reader has no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (!(x || y) || admitTap({ x, y, time: event.timeStamp }, repeats)) onPress?.(event);
  }
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle, rest.disabled && styles.off]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  off: { opacity: 0.4 },
});
