import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colours, radius, shadows } from '../../utils/theme';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'style' | 'children'> {
  icon: IconName;
  label: string;
  colour?: string;
  /** A white disc with a shadow, for use over a canvas or a gradient. */
  floating?: boolean;
}

export default function RoundButton({ icon, label, colour, floating, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, floating && styles.floating]}>
      <Icon name={icon} colour={colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  floating: { backgroundColor: colours.card, ...shadows.floating },
});
