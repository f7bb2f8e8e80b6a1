import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import LinkCard from '../components/LinkCard';
import LoadingPage from '../components/LoadingPage';
import NotFoundScreen from '../components/NotFoundScreen';
import PageFooter from '../components/PageFooter';
import PageFrame from '../components/PageFrame';
import ReviewButton from '../components/ReviewButton';
import TallySummary from '../components/TallySummary';
import TickMark from '../components/TickMark';
import type { PageProps } from '../utils/navigation';
import { useContents, useIsMastered } from '../utils/stores/studyHooks';
import { mistakeStrings } from '../utils/strings/mistakes';
import { progressStrings } from '../utils/strings/progress';
import { tally } from '../utils/tally';
import { pagePadding, space } from '../utils/theme';

export default function MistakeCategoryPage({
  navigation,
  route,
}: PageProps<'MistakeCategory'>): ReactElement {
  const contents = useContents();
  const isMastered = useIsMastered();
  if (!contents) return <LoadingPage title={mistakeStrings.mistakes} />;
  const category = contents.categories.get(route.params.id);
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
        renderItem={({ item: { id, title } }) => (
          <View style={styles.row}>
            <LinkCard
              testID="mistake-row"
              title={title}
              leading={<TickMark ticked={isMastered(id)} label={mistakeStrings.mastered} />}
              onPress={() => navigation.navigate('Mistake', { id })}
            />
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
