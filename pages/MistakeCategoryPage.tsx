import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import LoadingPage from '../components/page/LoadingPage';
import MistakeRow from '../components/lesson/MistakeRow';
import NotFoundScreen from '../components/app/NotFoundScreen';
import PageFooter from '../components/page/PageFooter';
import PageFrame from '../components/page/PageFrame';
import ReviewButton from '../components/study/ReviewButton';
import TallySummary from '../components/study/TallySummary';
import type { PageProps } from '../utils/screen/navigation';
import { useSyllabus, useIsMastered } from '../utils/stores/studyHooks';
import { mistakeStrings } from '../utils/strings/mistakes';
import { progressStrings } from '../utils/strings/progress';
import { tally } from '../utils/study/tally';
import { pagePadding, space } from '../utils/theme';

export default function MistakeCategoryPage({ route }: PageProps<'MistakeCategory'>): ReactElement {
  const syllabus = useSyllabus();
  const isMastered = useIsMastered();
  if (!syllabus) return <LoadingPage title={mistakeStrings.mistakes} />;
  const category = syllabus.categories.get(route.params.id);
  if (!category) return <NotFoundScreen />;
  return (
    <PageFrame title={category.title}>
      <FlatList
        data={category.mistakes}
        initialNumToRender={14}
        contentContainerStyle={pagePadding}
        ListHeaderComponent={
          <TallySummary
            englishTitle={category.englishTitle}
            tally={tally(category.mistakes, isMastered)}
            describe={progressStrings.mastered}
          />
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <MistakeRow mistake={item} syllabus={syllabus} />
          </View>
        )}
      />
      <PageFooter>
        <ReviewButton scope={category.id} inFooter />
      </PageFooter>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.s },
});
