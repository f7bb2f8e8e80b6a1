import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colours, radius, shadows, space } from '../../utils/theme';
import Tappable from '../controls/Tappable';

interface Props extends Pick<ViewProps, 'testID' | 'aria-label' | 'accessibilityHint'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function Card({ onPress, style, ...rest }: Props): ReactElement {
  const cardStyle = [styles.card, style];
  return onPress ? (
    <Tappable onPress={onPress} style={cardStyle} {...rest} />
  ) : (
    <View style={cardStyle} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, borderRadius: radius.row, backgroundColor: colours.card, ...shadows.card },
});
