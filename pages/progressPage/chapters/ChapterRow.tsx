import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import RoundButton from '../../../components/controls/RoundButton';
import Tappable from '../../../components/controls/Tappable';
import ProgressBar from '../../../components/study/ProgressBar';
import { chapterHeading, type SyllabusChapter } from '../../../utils/content/syllabus';
import { useStack } from '../../../utils/screen/navigation';
import { progressStrings } from '../../../utils/strings/progress';
import { chapterScope } from '../../../utils/study/reviewScope';
import { type Tally, tallyText } from '../../../utils/study/tally';
import { colours, space, typography } from '../../../utils/theme';

interface Props {
  chapter: SyllabusChapter;
  read: Tally;
  mastered: Tally;
}

export default function ChapterRow({ chapter, read, mastered }: Props): ReactElement {
  const stack = useStack();
  const title = chapterHeading(chapter);
  return (
    <View style={styles.row}>
      <Tappable style={styles.opener} onPress={() => stack.navigate('Chapter', { id: chapter.id })}>
        <Text style={typography.body}>{title}</Text>
        <View style={styles.tallies}>
          <View style={styles.tally}>
            <ProgressBar tally={read} />
            <Text style={typography.caption}>{progressStrings.read(tallyText(read))}</Text>
          </View>
          <View style={styles.tally}>
            <ProgressBar tally={mastered} colour={colours.green} />
            <Text style={typography.caption}>{progressStrings.mastered(tallyText(mastered))}</Text>
          </View>
        </View>
      </Tappable>
      <RoundButton
        icon="refresh"
        colour={colours.primary}
        label={progressStrings.reviewOf(title)}
        disabled={mastered.total === 0}
        onPress={() => stack.navigate('Review', { scope: chapterScope(chapter) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.s },
  opener: { flex: 1, gap: space.xs, paddingVertical: 6 },
  tallies: { flexDirection: 'row', gap: space.s },
  tally: { flex: 1, gap: 2 },
});
