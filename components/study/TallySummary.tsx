import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { readingStrings } from '../../utils/strings/reading';
import { type Tally, tallyText } from '../../utils/study/tally';
import { colours, space, typography } from '../../utils/theme';
import ProgressBar from './ProgressBar';

interface Props {
  englishTitle: string;
  tally: Tally;
  /** Puts the count in words, such as "2 / 9 read". */
  describe: (count: string) => string;
}

/** The head of a chapter's or a category's list. */
export default function TallySummary({ englishTitle, tally, describe }: Props): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <Text style={styles.englishTitle}>{readingStrings.englishLine(englishTitle)}</Text>
        <Text style={styles.count}>{describe(tallyText(tally))}</Text>
      </View>
      <ProgressBar tally={tally} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.s, marginBottom: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  englishTitle: { ...typography.caption, flexShrink: 1 },
  count: { ...typography.caption, fontWeight: '700', color: colours.primary },
});
