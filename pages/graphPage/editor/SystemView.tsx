import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import SentenceView from '../../../components/typeset/SentenceView';
import { maths, type Notation } from '../../../utils/maths/notation/notation';
import { solvingStrings } from '../../../utils/strings/solving';
import { colours, space, typography } from '../../../utils/theme';

interface Props {
  equations: Notation[];
}

const BRACE = 'M9 1Q5 1 5 9V42Q5 50 1 50Q5 50 5 58V91Q5 99 9 99';

/** The equations that the points give, under one brace as in print. */
export default function SystemView({ equations }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text style={styles.word}>{solvingStrings.gives}</Text>
      {equations.length > 1 && (
        <View aria-hidden style={styles.brace}>
          <Svg
            style={StyleSheet.absoluteFill}
            width="100%"
            height="100%"
            viewBox="0 0 10 100"
            preserveAspectRatio="none"
          >
            <Path d={BRACE} fill="none" stroke={colours.ink} strokeWidth={1.2} />
          </Svg>
        </View>
      )}
      <View style={styles.equations}>
        {equations.map((equation, index) => (
          <SentenceView key={index} sentence={maths(equation)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  word: { ...typography.body, fontSize: 15 },
  brace: { width: 10, alignSelf: 'stretch' },
  equations: { flex: 1, gap: 2 },
});
