import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours, space, typography } from '../../utils/theme';

interface Props {
  label: string;
  value: string | number;
}

export default function FactRow({ label, value }: Props): ReactElement {
  return (
    <View accessible testID="fact" style={styles.row}>
      <Text style={[typography.body, styles.label]}>{label}</Text>
      <Text style={[typography.body, styles.value]}>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.m },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, color: colours.muted },
});
