import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import Tappable from '../../components/controls/Tappable';
import GraphThumbnail from '../../components/graphs/GraphThumbnail';
import { usualCamera } from '../../utils/graphs/graphSetup';
import { ratio } from '../../utils/maths/exact/ratio';
import { graphOf } from '../../utils/maths/graph/graph';
import { useStack } from '../../utils/screen/navigation';
import { homeStrings } from '../../utils/strings/home';
import { colours, gradients, NARROW_WIDTH, radius, space, typography } from '../../utils/theme';

const PARABOLA = graphOf({ family: 'quadratic-vertex', params: { a: ratio(1), h: ratio(1), k: ratio(-2) } });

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
        <GraphThumbnail
          graph={PARABOLA}
          camera={usualCamera(PARABOLA)}
          size={width < NARROW_WIDTH ? 72 : 104}
        />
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
