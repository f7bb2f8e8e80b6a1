import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colours, radius, space, typography } from '../../utils/theme';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';

const TONES = {
  primary: { fill: colours.primary, ink: colours.card },
  pale: { fill: colours.pale, ink: colours.ink },
  white: { fill: colours.card, ink: colours.ink },
  danger: { fill: colours.red, ink: colours.card },
};

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** Smaller, lighter text, for chips. */
  small?: boolean;
  /** Shares a page's footer, where large text must leave room for the page. */
  inFooter?: boolean;
}

export default function PillButton(props: Props): ReactElement {
  const { label, icon, tone = 'primary', small, inFooter, style, ...rest } = props;
  const { fill, ink } = TONES[tone];
  return (
    <Tappable
      {...rest}
      style={[styles.pill, small && styles.small, inFooter && styles.share, { backgroundColor: fill }, style]}
    >
      {icon && <Icon name={icon} size={small ? 17 : 20} colour={ink} />}
      <Text
        maxFontSizeMultiplier={inFooter ? 1.5 : undefined}
        style={[small ? typography.small : typography.heading, styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.pill,
  },
  small: { paddingHorizontal: space.m, paddingVertical: space.xs },
  share: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingHorizontal: space.s },
  label: { flexShrink: 1, textAlign: 'center' },
});
