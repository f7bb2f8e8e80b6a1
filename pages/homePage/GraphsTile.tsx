import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import GraphThumbnail from '../../components/graphs/GraphThumbnail';
import Tappable from '../../components/controls/Tappable';
import type { CurveSpec } from '../../Types';
import { useStack } from '../../utils/screen/navigation';
import { homeStrings } from '../../utils/strings/home';
import { colours, gradients, NARROW_WIDTH, radius, space, typography } from '../../utils/theme';

const PARABOLA: CurveSpec = { presetId: 'quadratic-vertex', paramValues: { a: '1', h: '1', k: '-2' } };

export default function GraphsTile(): ReactElement {
  const stack = useStack();
  const { width } = useWindowDimensions();
  return (
    <Tappable
      aria-label={homeStrings.graphs}
      accessibilityHint={homeStrings.graphsHint}
      onPress={() => stack.navigate('Graphs')}
    >
      <LinearGradient
        colors={gradients.tile}
        locations={[0, 0.62, 1]}
        start={[0, 0.3]}
        end={[1, 0.7]}
        style={styles.tile}
      >
        <View style={styles.words}>
          <Text style={styles.title} maxFontSizeMultiplier={1.5}>
            {homeStrings.graphs}
          </Text>
          <Text style={styles.hint}>{homeStrings.graphsHint}</Text>
        </View>
        <GraphThumbnail curve={PARABOLA} size={width < NARROW_WIDTH ? 72 : 104} />
      </LinearGradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: 14, borderRadius: radius.row },
  words: { flex: 1, gap: space.xs },
  title: { ...typography.title, fontSize: 22, color: colours.card },
  hint: { ...typography.small, color: colours.card },
});
