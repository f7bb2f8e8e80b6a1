import { type ReactElement, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import LoadingPage from '../../components/page/LoadingPage';
import NotFoundScreen from '../../components/app/NotFoundScreen';
import PageFooter from '../../components/page/PageFooter';
import PageFrame from '../../components/page/PageFrame';
import PillButton from '../../components/controls/PillButton';
import type { PageProps } from '../../utils/screen/navigation';
import { idsInScope, reviewQueue } from '../../utils/study/reviewQueue';
import { useFavourites } from '../../utils/stores/favouritesStore';
import { setMastered } from '../../utils/stores/progressStore';
import { createReview } from '../../utils/stores/reviewStore';
import { useSyllabus, useIsMastered } from '../../utils/stores/studyHooks';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { colours, space, typography } from '../../utils/theme';
import { useWhileShown } from '../../utils/screen/useWhileShown';
import ReviewEnd from './ReviewEnd';
import ReviewItem from './ReviewItem';

export default function ReviewPage({ route }: PageProps<'Review'>): ReactElement {
  const syllabus = useSyllabus();
  const isMastered = useIsMastered();
  const favourites = useWhileShown(useFavourites, (state) => state.favourites);
  const [review] = useState(createReview);
  const { postponed, repeats, again, restart } = useStore(review);
  if (!syllabus) return <LoadingPage title={mistakeStrings.review} />;

  const starredIds = favourites.filter(({ itemType }) => itemType === 'mistake').map(({ itemId }) => itemId);
  const ids = idsInScope(syllabus, route.params.scope, new Set(starredIds));
  if (!ids) return <NotFoundScreen />;
  const queue = reviewQueue(ids, isMastered, postponed);
  if (queue.length === 0) return <ReviewEnd count={ids.length} onReset={() => restart(ids)} />;

  const [id] = queue;
  return (
    <PageFrame
      title={mistakeStrings.review}
      action={
        <Text aria-live="polite" style={styles.counter} maxFontSizeMultiplier={1.5}>
          {mistakeStrings.left(queue.length)}
        </Text>
      }
    >
      <ReviewItem key={`${id}/${repeats}`} entry={syllabus.mistakes.get(id)!} syllabus={syllabus} />
      <PageFooter>
        <PillButton label={mistakeStrings.again} tone="pale" inFooter onPress={() => again(id)} />
        <PillButton label={mistakeStrings.mastered} inFooter onPress={() => setMastered(id, true)} />
      </PageFooter>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  counter: { ...typography.small, paddingRight: space.s, fontWeight: '700', color: colours.primary },
});
