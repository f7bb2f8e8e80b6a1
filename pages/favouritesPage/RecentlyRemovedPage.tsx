import type { ReactElement } from 'react';
import { FlatList, Text } from 'react-native';

import EmptyNotice from '../../components/page/EmptyNotice';
import LoadingPage from '../../components/page/LoadingPage';
import PageFrame from '../../components/page/PageFrame';
import { useRemoved, useSyllabus } from '../../utils/stores/studyHooks';
import { favouriteStrings } from '../../utils/strings/favourites';
import { itemKey } from '../../utils/study/itemKey';
import { KEPT_DAYS } from '../../utils/study/removalDays';
import { useToday } from '../../utils/study/useToday';
import { pagePadding, typography } from '../../utils/theme';
import RemovedRow from './RemovedRow';

export default function RecentlyRemovedPage(): ReactElement {
  const syllabus = useSyllabus();
  const removed = useRemoved();
  const today = useToday();
  if (!syllabus) return <LoadingPage title={favouriteStrings.recentlyRemoved} />;
  return (
    <PageFrame title={favouriteStrings.recentlyRemoved}>
      <FlatList
        data={removed}
        keyExtractor={itemKey}
        renderItem={({ item }) => <RemovedRow row={item} syllabus={syllabus} today={today} />}
        ListHeaderComponent={<Text style={typography.caption}>{favouriteStrings.keptFor(KEPT_DAYS)}</Text>}
        ListEmptyComponent={
          <EmptyNotice icon="delete-empty-outline" message={favouriteStrings.noneRemoved} />
        }
        contentContainerStyle={pagePadding}
      />
    </PageFrame>
  );
}
