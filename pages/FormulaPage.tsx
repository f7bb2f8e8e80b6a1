import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../components/Card';
import FavouriteNote from '../components/FavouriteNote';
import FigureView from '../components/FigureView';
import ItemHeading from '../components/ItemHeading';
import LoadingPage from '../components/LoadingPage';
import MathsBlock from '../components/MathsBlock';
import NotFoundScreen from '../components/NotFoundScreen';
import PageFrame from '../components/PageFrame';
import PageScroll from '../components/PageScroll';
import ProseCard from '../components/ProseCard';
import RelatedPoints from '../components/RelatedPoints';
import RichTextView from '../components/RichTextView';
import SectionHeading from '../components/SectionHeading';
import StarButton from '../components/StarButton';
import VariableTable from '../components/VariableTable';
import type { PageProps } from '../utils/navigation';
import { useContentItem } from '../utils/stores/contentStore';
import { useContents } from '../utils/stores/studyHooks';
import { readingStrings } from '../utils/strings/reading';
import { space } from '../utils/theme';

export default function FormulaPage({ route }: PageProps<'Formula'>): ReactElement {
  const contents = useContents();
  const loaded = useContentItem('formula', route.params.id);
  if (loaded === null) return <NotFoundScreen />;
  if (!loaded || !contents) return <LoadingPage title={readingStrings.formulas} />;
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
            <MathsBlock typeset={formula.typeset} latex={formula.latex} outlines={outlines} />
          </View>
          {formula.figure && <FigureView figure={formula.figure} outlines={outlines} />}
        </Card>
        <SectionHeading title={readingStrings.conditions} />
        <ProseCard testID="formula-conditions" text={formula.conditions} typesetting={typesetting} />
        <VariableTable variables={formula.variables} typesetting={typesetting} />
        <RelatedPoints ids={formula.relatedPointIds} contents={contents} />
      </PageScroll>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, paddingVertical: space.l },
});
