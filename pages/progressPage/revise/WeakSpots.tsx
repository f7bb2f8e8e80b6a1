import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../../components/cards/Card';
import SectionHeading from '../../../components/page/SectionHeading';
import { describeItem } from '../../../utils/content/describeItem';
import { chapterHeading, type Syllabus, type SyllabusChapter } from '../../../utils/content/syllabus';
import { useStack } from '../../../utils/screen/navigation';
import { progressStrings } from '../../../utils/strings/progress';
import { checkOf } from '../../../utils/study/checks';
import { itemKey } from '../../../utils/study/itemKey';
import { chapterScope, checkScope, mistakeScope } from '../../../utils/study/reviewScope';
import { tallyText } from '../../../utils/study/tally';
import { oftenMissed, type StudyRows, weakChapters } from '../../../utils/study/weakSpots';
import TallyRow from '../TallyRow';

interface Props {
  syllabus: Syllabus;
  rows: StudyRows;
  reached?: SyllabusChapter;
}

const SHOWN_CHAPTERS = 3;
const SHOWN_ITEMS = 5;

export default function WeakSpots({ syllabus, rows, reached }: Props): ReactElement {
  const stack = useStack();
  const review = (scope: string): void => stack.navigate('Review', { scope });
  const missed = oftenMissed(syllabus, rows);
  const chapters = weakChapters(syllabus, rows, missed, reached)
    .slice(0, SHOWN_CHAPTERS)
    .map(({ chapter, misses, mastered }) => (
      <TallyRow
        key={chapter.id}
        testID="weak-chapter"
        title={chapterHeading(chapter)}
        caption={
          (misses > 0 ? `${progressStrings.missed(misses)} · ` : '') +
          progressStrings.mastered(tallyText(mastered))
        }
        tally={mastered}
        onPress={() => review(chapterScope(chapter))}
      />
    ));
  const items = missed
    .slice(0, SHOWN_ITEMS)
    .map((miss) => (
      <TallyRow
        key={itemKey(miss)}
        testID="missed-item"
        title={describeItem(syllabus, miss.itemType, miss.itemId).title}
        caption={progressStrings.times(miss.count)}
        onPress={() => review(checkOf(rows, miss) ? checkScope(miss) : mistakeScope(miss.itemId))}
      />
    ));
  return (
    <>
      {chapters.length > 0 && <SectionHeading title={progressStrings.weakChapters} />}
      {chapters.length > 0 && <Card style={styles.card}>{chapters}</Card>}
      {items.length > 0 && <SectionHeading title={progressStrings.oftenMissed} />}
      {items.length > 0 && <Card style={styles.card}>{items}</Card>}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
