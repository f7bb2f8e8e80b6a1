import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colours, space, typography } from '../../utils/theme';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
}

/** A quiet action, in blue words with no fill. */
export default function TextButton({ label, icon, style, ...rest }: Props): ReactElement {
  return (
    <Tappable {...rest} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} colour={colours.primary} />}
      <Text style={styles.label}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: { ...typography.small, flexShrink: 1, color: colours.primary },
});
