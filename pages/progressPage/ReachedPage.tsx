import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Card from '../../components/cards/Card';
import LoadingPage from '../../components/page/LoadingPage';
import PageFrame from '../../components/page/PageFrame';
import PageScroll from '../../components/page/PageScroll';
import SectionHeading from '../../components/page/SectionHeading';
import { chapterHeading } from '../../utils/content/syllabus';
import type { PageProps } from '../../utils/screen/navigation';
import { setReached } from '../../utils/stores/reachedStore';
import { useReachedChapter, useSyllabus } from '../../utils/stores/studyHooks';
import { progressStrings } from '../../utils/strings/progress';
import { space, typography } from '../../utils/theme';
import ChoiceRow from './ChoiceRow';

export default function ReachedPage({ navigation }: PageProps<'Reached'>): ReactElement {
  const syllabus = useSyllabus();
  const reachedId = useReachedChapter()?.id ?? '';
  if (!syllabus) return <LoadingPage title={progressStrings.reached} />;
  const choice = (id: string, label: string): ReactElement => (
    <ChoiceRow
      key={id}
      label={label}
      chosen={id === reachedId}
      onPress={async () => (await setReached(id)) && navigation.isFocused() && navigation.goBack()}
    />
  );
  return (
    <PageFrame title={progressStrings.reached}>
      <PageScroll>
        <Text style={typography.caption}>{progressStrings.reachedHint}</Text>
        <View role="radiogroup" aria-label={progressStrings.reached} style={styles.choices}>
          <Card style={styles.card}>{choice('', progressStrings.notChosen)}</Card>
          {syllabus.terms.map(({ title, chapters }) => (
            <Fragment key={title}>
              <SectionHeading title={title} />
              <Card style={styles.card}>
                {chapters.map((chapter) => choice(chapter.id, chapterHeading(chapter)))}
              </Card>
            </Fragment>
          ))}
        </View>
      </PageScroll>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.s },
  card: { paddingVertical: space.xs },
});
