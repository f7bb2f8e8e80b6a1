import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Card from '../../components/cards/Card';
import Icon from '../../components/controls/Icon';
import { useStack } from '../../utils/screen/navigation';
import { useProgress } from '../../utils/stores/progressStore';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { homeStrings } from '../../utils/strings/home';
import { colours, typography } from '../../utils/theme';
import { useWhileShown } from '../../utils/screen/useWhileShown';

export default function ContinueReading(): ReactElement | null {
  const stack = useStack();
  const syllabus = useSyllabus();
  const lastPointId = useWhileShown(useProgress, (state) => state.lastPointId);
  const point = lastPointId && syllabus?.points.get(lastPointId);
  if (!point) return null;
  return (
    <Card style={styles.card} onPress={() => stack.navigate('Point', { id: point.id })}>
      <View style={styles.words}>
        <Text style={typography.caption}>{homeStrings.continueReading}</Text>
        <Text style={typography.body}>{point.title}</Text>
      </View>
      <Icon name="chevron-right" size={20} colour={colours.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
});
