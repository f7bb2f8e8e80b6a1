import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tally } from '../../utils/study/tally';
import { colours, radius } from '../../utils/theme';

interface Props {
  tally: Tally;
  colour?: string;
}

const THICKNESS = 6;

export default function ProgressBar({ tally: { done, total }, colour = colours.blue }: Props): ReactElement {
  return (
    <View style={styles.track}>
      {done > 0 && (
        <View style={[styles.fill, { width: `${(100 * done) / total}%`, backgroundColor: colour }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: THICKNESS, borderRadius: radius.pill, backgroundColor: colours.divider },
  fill: { flex: 1, minWidth: THICKNESS, borderRadius: radius.pill },
});
