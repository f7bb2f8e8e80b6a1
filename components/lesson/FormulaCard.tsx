import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Formula, Typesetting } from '../../Types';
import { useStack } from '../../utils/screen/navigation';
import { readingStrings } from '../../utils/strings/reading';
import { colours, space, typography } from '../../utils/theme';
import Card from '../cards/Card';
import Icon from '../controls/Icon';
import MathsBlock from '../typeset/MathsBlock';
import RichTextView from '../typeset/RichTextView';
import TagBadge from '../cards/TagBadge';

interface Props {
  formula: Formula;
  typesetting: Typesetting;
}

function FormulaCard({ formula, typesetting }: Props): ReactElement {
  const stack = useStack();
  return (
    <Card
      testID="formula-card"
      onPress={() => stack.navigate('Formula', { id: formula.id })}
      style={styles.card}
    >
      <View style={styles.line}>
        <Text style={styles.name}>{formula.name}</Text>
        {formula.tag && <TagBadge tag={formula.tag} />}
        <Icon name="chevron-right" size={20} colour={colours.muted} />
      </View>
      <MathsBlock formula={formula} outlines={typesetting.outlines} fit />
      <RichTextView
        text={readingStrings.beforeConditions + formula.conditions}
        typesetting={typesetting}
        size={typography.small.fontSize}
        colour={colours.muted}
      />
    </Card>
  );
}

export default memo(FormulaCard);

const styles = StyleSheet.create({
  card: { gap: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { ...typography.heading, flex: 1 },
});
