import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../components/cards/Card';
import FavouriteNote from '../components/study/FavouriteNote';
import FigureView from '../components/typeset/FigureView';
import ItemHeading from '../components/lesson/ItemHeading';
import LoadingPage from '../components/page/LoadingPage';
import MathsBlock from '../components/typeset/MathsBlock';
import NotFoundScreen from '../components/app/NotFoundScreen';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import ProseCard from '../components/cards/ProseCard';
import RelatedPoints from '../components/lesson/RelatedPoints';
import RichTextView from '../components/typeset/RichTextView';
import SectionHeading from '../components/page/SectionHeading';
import StarButton from '../components/study/StarButton';
import VariableTable from '../components/lesson/VariableTable';
import type { PageProps } from '../utils/screen/navigation';
import { useContentItem } from '../utils/stores/contentStore';
import { useSyllabus } from '../utils/stores/studyHooks';
import { readingStrings } from '../utils/strings/reading';
import { space } from '../utils/theme';

export default function FormulaPage({ route }: PageProps<'Formula'>): ReactElement {
  const syllabus = useSyllabus();
  const loaded = useContentItem('formula', route.params.id);
  if (loaded === null) return <NotFoundScreen />;
  if (!loaded || !syllabus) return <LoadingPage title={readingStrings.formulas} />;
  const { item: formula, typesetting } = loaded;
  const { outlines } = typesetting;
  return (
    <PageFrame
      title={readingStrings.formulaCategoryNames[formula.category]}
      action={<StarButton itemType="formula" itemId={formula.id} title={formula.name} />}
    >
      <PageScroll>
        <ItemHeading title={formula.name} subtitle={formula.englishName} tag={formula.tag} />
        <FavouriteNote itemType="formula" itemId={formula.id} />
        <Card style={styles.card}>
          {formula.statement !== undefined && (
            <RichTextView text={formula.statement} typesetting={typesetting} />
          )}
          <View testID="formula-notation">
            <MathsBlock formula={formula} outlines={outlines} />
          </View>
          {formula.figure && <FigureView figure={formula.figure} outlines={outlines} />}
        </Card>
        <SectionHeading title={readingStrings.conditions} />
        <ProseCard testID="formula-conditions" text={formula.conditions} typesetting={typesetting} />
        <VariableTable variables={formula.variables} typesetting={typesetting} />
        <RelatedPoints ids={formula.relatedPointIds} syllabus={syllabus} />
      </PageScroll>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, paddingVertical: space.l },
});
