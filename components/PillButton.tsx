import type { ReactElement } from 'react';
import { type PressableProps, type StyleProp, StyleSheet, Text, type ViewStyle } from 'react-native';

import { colours, radius, space, typography } from '../utils/theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

const TONES = {
  primary: { fill: colours.primary, ink: colours.card },
  pale: { fill: colours.pale, ink: colours.ink },
  white: { fill: colours.card, ink: colours.ink },
  danger: { fill: colours.red, ink: colours.card },
};

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** Smaller, lighter text, for chips. */
  small?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function PillButton(props: Props): ReactElement {
  const { label, icon, tone = 'primary', small, style, ...rest } = props;
  const { fill, ink } = TONES[tone];
  return (
    <Tappable {...rest} style={[styles.pill, small && styles.small, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={small ? 17 : 20} colour={ink} />}
      <Text style={[small ? typography.small : typography.heading, styles.label, { color: ink }]}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.pill,
  },
  small: { paddingHorizontal: space.m, paddingVertical: space.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
