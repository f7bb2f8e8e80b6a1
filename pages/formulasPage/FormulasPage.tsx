import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import UnderlineTabs from '../../components/controls/UnderlineTabs';
import PageFrame from '../../components/page/PageFrame';
import Spinner from '../../components/page/Spinner';
import type { FormulaCategory } from '../../Types';
import { useFormulasIn } from '../../utils/stores/contentStore';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { readingStrings } from '../../utils/strings/reading';
import { space } from '../../utils/theme';
import FormulaList, { FIRST_CARDS } from './FormulaList';
import { ALL_TERMS, formulaRows, termTabs } from './formulaRows';
import SegmentedControl from './SegmentedControl';

export default function FormulasPage(): ReactElement {
  const [category, setCategory] = useState<FormulaCategory>('algebra');
  const [chosenTerm, setChosenTerm] = useState(ALL_TERMS);
  const syllabus = useSyllabus();
  const tabs = syllabus ? termTabs(syllabus, category) : [];
  const term = tabs.some(({ key }) => key === chosenTerm) ? chosenTerm : ALL_TERMS;
  // The first cards are shown while the rest of the category is read.
  const opening = useFormulasIn(category, FIRST_CARDS);
  const loaded = useFormulasIn(category) ?? opening;
  return (
    <PageFrame title={readingStrings.formulas}>
      <SegmentedControl labels={readingStrings.formulaCategories} current={category} onSelect={setCategory} />
      {tabs.length > 1 && (
        <View style={styles.terms}>
          <UnderlineTabs
            tabs={[{ key: ALL_TERMS, label: readingStrings.allTerms }, ...tabs]}
            current={term}
            onSelect={setChosenTerm}
          />
        </View>
      )}
      {loaded && syllabus ? (
        <FormulaList
          key={`${category} ${term}`}
          rows={formulaRows(syllabus, loaded.formulas, term)}
          typesetting={loaded.typesetting}
        />
      ) : (
        <Spinner />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  terms: { marginTop: -space.xs },
});
