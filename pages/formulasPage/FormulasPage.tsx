import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import FormulaCard from '../../components/lesson/FormulaCard';
import PageFrame from '../../components/page/PageFrame';
import Spinner from '../../components/page/Spinner';
import type { FormulaCategory } from '../../Types';
import { useFormulasIn } from '../../utils/stores/contentStore';
import { readingStrings } from '../../utils/strings/reading';
import { pagePadding, space } from '../../utils/theme';
import SegmentedControl from './SegmentedControl';

/** A screenful, which is shown while the rest of the category is read. */
const FIRST_CARDS = 5;

export default function FormulasPage(): ReactElement {
  const [category, setCategory] = useState<FormulaCategory>('algebra');
  const opening = useFormulasIn(category, FIRST_CARDS);
  const loaded = useFormulasIn(category) ?? opening;
  return (
    <PageFrame title={readingStrings.formulas}>
      <SegmentedControl labels={readingStrings.formulaCategories} current={category} onSelect={setCategory} />
      {loaded ? (
        <FlatList
          key={category}
          data={loaded.formulas}
          renderItem={({ item }) => <FormulaCard formula={item} typesetting={loaded.typesetting} />}
          ItemSeparatorComponent={Gap}
          initialNumToRender={FIRST_CARDS}
          maxToRenderPerBatch={4}
          windowSize={5}
          contentContainerStyle={pagePadding}
        />
      ) : (
        <Spinner />
      )}
    </PageFrame>
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: space.s },
});
