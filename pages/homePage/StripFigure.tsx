import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import ProgressBar from '../../components/study/ProgressBar';
import { space, typography } from '../../utils/theme';

interface Props {
  label: string;
  done: number;
  /** Absent for a plain count, and 0 until the catalogue has loaded. */
  total?: number;
}

/** Shown until a count is known: a 0 would look like lost progress. */
export const UNKNOWN = '–';

export default function StripFigure({ label, done, total }: Props): ReactElement {
  return (
    <View style={[styles.figure, total !== undefined && styles.wide]}>
      <Text style={typography.title}>
        {total === 0 ? UNKNOWN : done}
        {total ? <Text style={styles.total}> / {total}</Text> : null}
      </Text>
      <Text style={typography.caption}>{label}</Text>
      {total !== undefined && <ProgressBar tally={{ done, total }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.xs },
  wide: { flexGrow: 1 },
  total: { ...typography.caption, fontWeight: '400' },
});
