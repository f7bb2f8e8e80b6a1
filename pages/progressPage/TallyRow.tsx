import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { type Tally, tallyText } from '../../utils/study/tally';
import { space, typography } from '../../utils/theme';
import ProgressBar from '../../components/study/ProgressBar';
import Tappable from '../../components/controls/Tappable';

interface Props {
  title: string;
  tally: Tally;
  onPress: () => void;
}

/** One line of a card that lists several tallies. */
export default function TallyRow({ title, tally, onPress }: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Text style={styles.title}>{title}</Text>
        <Text style={typography.caption}>{tallyText(tally)}</Text>
      </View>
      <ProgressBar tally={tally} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.xs, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  title: { ...typography.body, flex: 1 },
});
