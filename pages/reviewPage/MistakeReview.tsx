import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import NotFoundScreen from '../../components/app/NotFoundScreen';
import TextButton from '../../components/controls/TextButton';
import TaughtLine from '../../components/study/TaughtLine';
import type { Syllabus, SyllabusChapter } from '../../utils/content/syllabus';
import { useWhileShown } from '../../utils/screen/useWhileShown';
import { useStudyRows } from '../../utils/stores/checksStore';
import { useIsMastered } from '../../utils/stores/studyHooks';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { reviewStrings } from '../../utils/strings/review';
import { itemKey } from '../../utils/study/itemKey';
import { reviewQueue } from '../../utils/study/reviewQueue';
import { idsInScope } from '../../utils/study/reviewScope';
import { space } from '../../utils/theme';
import EndScreen from './EndScreen';
import MistakeQuestion from './MistakeQuestion';
import ResetMastery from './ResetMastery';
import ReviewFrame from './ReviewFrame';
import { useReview } from './useReview';

interface Props {
  syllabus: Syllabus;
  scope: string;
  reached?: SyllabusChapter;
  onWiden: () => void;
}

export default function MistakeReview({ syllabus, scope, reached, onWiden }: Props): ReactElement {
  const review = useReview();
  const isMastered = useIsMastered();
  const favourites = useWhileShown(useStudyRows, (rows) => rows.favourites);
  const isStarred = (itemId: string): boolean => favourites.has(itemKey({ itemType: 'mistake', itemId }));
  const ids = idsInScope(syllabus, scope, isStarred, reached);
  if (!ids) return <NotFoundScreen />;

  const postponed = review.given.flatMap(({ entry }) => (entry.deed === 'again' ? entry.itemId : []));
  const queue = reviewQueue(ids, isMastered, postponed);
  if (queue.length === 0) {
    const emptyHint =
      scope === 'favourites' ? mistakeStrings.nothingToReviewHint : reviewStrings.nothingTaughtHint;
    return (
      <EndScreen
        icon={ids.length > 0 ? 'check-decagram' : 'star-outline'}
        title={ids.length > 0 ? mistakeStrings.finished : mistakeStrings.nothingToReview}
        hint={ids.length > 0 ? mistakeStrings.finishedHint : emptyHint}
        review={review}
      >
        {ids.length > 0 && <ResetMastery count={ids.length} onReset={() => review.restart(ids)} />}
        {reached && <TextButton label={reviewStrings.widen} onPress={onWiden} />}
      </EndScreen>
    );
  }
  const [itemId] = queue;
  return (
    <ReviewFrame
      title={mistakeStrings.review}
      counter={mistakeStrings.left(queue.length)}
      review={review}
      item={{ itemType: 'mistake', itemId }}
      answers={['again', 'mastered']}
    >
      {reached && <TaughtLine reached={reached} style={styles.taught} onWiden={onWiden} />}
      {/* A last item follows itself, and must start afresh too. */}
      <MistakeQuestion key={`${itemId}/${postponed.length}`} id={itemId} syllabus={syllabus} />
    </ReviewFrame>
  );
}

const styles = StyleSheet.create({
  taught: { paddingHorizontal: space.l, marginTop: -space.s },
});
