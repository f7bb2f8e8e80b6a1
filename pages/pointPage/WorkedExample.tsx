import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/cards/Card';
import FigureView from '../../components/typeset/FigureView';
import RichTextView from '../../components/typeset/RichTextView';
import type { KnowledgePoint, Typesetting } from '../../Types';
import { colours, space } from '../../utils/theme';

interface Props {
  point: KnowledgePoint;
  typesetting: Typesetting;
}

export default function WorkedExample({ point, typesetting }: Props): ReactElement {
  const [problem, ...steps] = point.example.split('\n');
  return (
    <Card style={styles.card}>
      <RichTextView text={problem} typesetting={typesetting} />
      {point.exampleFigure && <FigureView figure={point.exampleFigure} outlines={typesetting.outlines} />}
      {steps.length > 0 && (
        <View style={styles.steps}>
          <RichTextView text={steps.join('\n')} typesetting={typesetting} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  steps: { paddingTop: space.s, borderTopWidth: 1, borderTopColor: colours.divider },
});
