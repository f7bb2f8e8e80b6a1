import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import { contentSummary } from '../../../utils/content/bundledContent';
import { startingSecondCurve } from '../../../utils/maths/graph/secondCurve';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, space, typography } from '../../../utils/theme';
import { useSession } from '../session/session';
import ChipRow from './ChipRow';

export default function FamilyPicker(): ReactElement {
  const { edit } = useSession();
  return (
    <>
      <Text role="heading" style={styles.heading}>
        {graphStrings.addSecond}
      </Text>
      <ChipRow>
        {contentSummary.presets.map((preset) => (
          <PillButton
            key={preset.id}
            small
            tone="white"
            label={graphStrings.families[preset.family]}
            style={styles.choice}
            onPress={() => edit((graph) => ({ ...graph, second: startingSecondCurve(graph.first, preset) }))}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { ...typography.heading, color: colours.card, padding: space.xs },
  choice: { flexGrow: 1, flexBasis: '45%' },
});
