import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Icon, { type IconName } from '../../components/controls/Icon';
import Tappable from '../../components/controls/Tappable';
import { colours, space, typography } from '../../utils/theme';

interface Props {
  icon: IconName;
  label: string;
  destructive?: boolean;
  disabled: boolean;
  onPress: () => void;
}

export default function ActionRow({ icon, label, destructive, ...rest }: Props): ReactElement {
  const colour = destructive ? colours.redInk : colours.primary;
  return (
    <Tappable style={styles.row} {...rest}>
      <Icon name={icon} colour={colour} />
      <Text style={[styles.label, { color: colour }]}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The row is taller than its text for the thumb's sake, so it gives some of the card's spacing back.
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, marginVertical: -space.xs },
  label: { ...typography.body, flex: 1 },
});
