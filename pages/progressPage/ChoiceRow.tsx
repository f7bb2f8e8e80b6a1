import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Icon from '../../components/controls/Icon';
import Tappable from '../../components/controls/Tappable';
import { colours, space, typography } from '../../utils/theme';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
}

export default function ChoiceRow({ label, chosen, onPress }: Props): ReactElement {
  return (
    <Tappable role="radio" aria-checked={chosen} style={styles.row} onPress={onPress}>
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        colour={chosen ? colours.primary : colours.muted}
      />
      <Text style={styles.label}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  label: { ...typography.body, flex: 1 },
});
