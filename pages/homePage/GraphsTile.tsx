import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Tappable from '../../components/Tappable';
import { useStack } from '../../utils/navigation';
import { homeStrings } from '../../utils/strings/home';
import { colours, gradients, radius, space, typography } from '../../utils/theme';

export default function GraphsTile(): ReactElement {
  const stack = useStack();
  return (
    <Tappable
      aria-label={homeStrings.graphs}
      accessibilityHint={homeStrings.graphsHint}
      onPress={() => stack.navigate('Graphs')}
    >
      <LinearGradient colors={gradients.tile} start={[0, 0.3]} end={[1, 0.7]} style={styles.tile}>
        <View style={styles.words}>
          <Text style={styles.title} maxFontSizeMultiplier={1.5}>
            {homeStrings.graphs}
          </Text>
          <Text style={styles.hint}>{homeStrings.graphsHint}</Text>
        </View>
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
