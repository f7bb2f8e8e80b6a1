import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon from '../../components/controls/Icon';
import Tappable from '../../components/controls/Tappable';
import ProgressBar from '../../components/study/ProgressBar';
import type { Tally } from '../../utils/study/tally';
import { colours, space, typography } from '../../utils/theme';

interface Props {
  title: string;
  caption: string;
  /** Drawn as a bar beneath the words. */
  tally?: Tally;
  testID?: string;
  onPress: () => void;
}

/** One line of a card that lists several counts. */
export default function TallyRow({ title, caption, tally, ...button }: Props): ReactElement {
  return (
    <Tappable {...button} style={styles.row}>
      <View style={styles.line}>
        <View style={[styles.words, tally && styles.wrapping]}>
          <Text style={styles.title}>{title}</Text>
          <Text style={styles.caption}>{caption}</Text>
        </View>
        <Icon name="chevron-right" size={18} colour={colours.muted} />
      </View>
      {tally && <ProgressBar tally={tally} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.xs, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: space.s },
  wrapping: { flexWrap: 'wrap' },
  caption: { ...typography.caption, flexShrink: 0, maxWidth: '100%' },
  title: { ...typography.body, flexGrow: 1, flexShrink: 1 },
});
