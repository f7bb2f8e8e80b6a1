import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Card from '../../../components/cards/Card';
import TextButton from '../../../components/controls/TextButton';
import FoldHeading from '../../../components/page/FoldHeading';
import type { SyllabusTerm } from '../../../utils/content/syllabus';
import { useStack } from '../../../utils/screen/navigation';
import { useIsMastered, useIsRead } from '../../../utils/stores/studyHooks';
import { progressStrings } from '../../../utils/strings/progress';
import { termScope } from '../../../utils/study/reviewScope';
import { tally, tallyText } from '../../../utils/study/tally';
import { colours, space, typography } from '../../../utils/theme';
import ChapterRow from './ChapterRow';

interface Props {
  term: SyllabusTerm;
  startsOpen: boolean;
}

export default function TermGroup({ term, startsOpen }: Props): ReactElement {
  const stack = useStack();
  const [isRead, isMastered] = [useIsRead(), useIsMastered()];
  const [open, setOpen] = useState(startsOpen);
  const mastered = tally(
    term.chapters.flatMap(({ mistakes }) => mistakes),
    isMastered,
  );
  return (
    <>
      <FoldHeading
        title={term.title}
        count={progressStrings.read(tallyText(tally(term.points, isRead)))}
        open={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Card style={styles.card}>
          {term.chapters.map((chapter) => (
            <ChapterRow
              key={chapter.id}
              chapter={chapter}
              read={tally(chapter.points, isRead)}
              mastered={tally(chapter.mistakes, isMastered)}
            />
          ))}
          <View style={styles.foot}>
            <Text style={typography.caption}>{progressStrings.mastered(tallyText(mastered))}</Text>
            <TextButton
              icon="refresh"
              label={progressStrings.reviewTerm}
              onPress={() => stack.navigate('Review', { scope: termScope(term) })}
            />
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: 0 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
});
