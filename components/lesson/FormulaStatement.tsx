import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Formula, Typesetting } from '../../Types';
import { readingStrings } from '../../utils/strings/reading';
import { space } from '../../utils/theme';
import Card from '../cards/Card';
import ProseCard from '../cards/ProseCard';
import SectionHeading from '../page/SectionHeading';
import FigureView from '../typeset/FigureView';
import MathsBlock from '../typeset/MathsBlock';
import RichTextView from '../typeset/RichTextView';

interface Props {
  formula: Formula;
  typesetting: Typesetting;
}

/** What there is to learn of a formula: its words, notation and conditions. */
export default function FormulaStatement({ formula, typesetting }: Props): ReactElement {
  const { outlines } = typesetting;
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, paddingVertical: space.l },
});
