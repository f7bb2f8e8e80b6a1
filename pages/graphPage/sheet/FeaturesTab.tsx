import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentSummary } from '../../../utils/content/bundledContent';
import { featuresOf } from '../../../utils/maths/answers/features';
import { selectedFunction } from '../../../utils/maths/graph/graph';
import { presetOf } from '../../../utils/maths/graph/presets';
import { useStack } from '../../../utils/screen/navigation';
import { useCatalogue } from '../../../utils/stores/contentStore';
import { featureWords } from '../../../utils/strings/features';
import { toolStrings } from '../../../utils/strings/graphTools';
import WorksheetButton from '../saving/WorksheetButton';
import { useSessionState } from '../session/session';
import ChipRow from './ChipRow';
import FactList from './FactList';
import FitButton from './FitButton';
import GivenNumber from './GivenNumber';
import { extremeQuestion } from './numberQuestions';
import SheetNote from './SheetNote';
import ToolButton from './tools/ToolButton';

export default function FeaturesTab(): ReactElement {
  const stack = useStack();
  const graph = useSessionState((state) => state.graph);
  const features = useMemo(() => featuresOf(graph, featureWords), [graph]);
  const piece = selectedFunction(graph)?.pieces[0];
  const pointId = piece && presetOf(contentSummary.presets, piece.family)?.pointId;
  const point = useCatalogue()?.points.find(({ id }) => id === pointId);
  if (!piece) return <SheetNote>{toolStrings.noFunction}</SheetNote>;
  return (
    <View testID="graph-features" style={styles.tab}>
      <GivenNumber questionOf={extremeQuestion} />
      <FactList features={features} />
      <ChipRow>
        <FitButton />
        <WorksheetButton />
        {point && (
          <ToolButton
            icon="book-open-variant"
            label={point.title}
            onPress={() => stack.push('Point', { id: point.id })}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { gap: 6 },
});
