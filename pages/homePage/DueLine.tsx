import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Card from '../../components/cards/Card';
import Icon from '../../components/controls/Icon';
import { useStack } from '../../utils/screen/navigation';
import { useDueChecks } from '../../utils/stores/studyHooks';
import { reviewStrings } from '../../utils/strings/review';
import { colours, space, typography } from '../../utils/theme';

export default function DueLine(): ReactElement | null {
  const stack = useStack();
  const due = useDueChecks();
  if (due.length === 0) return null;
  return (
    <Card style={styles.line} onPress={() => stack.navigate('Review', { scope: 'due' })}>
      <Icon name="calendar-check" size={20} colour={colours.primary} />
      <Text style={styles.words}>{reviewStrings.dueToday(due.length)}</Text>
      <Icon name="chevron-right" size={20} colour={colours.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.s },
  words: { ...typography.heading, flex: 1, color: colours.primary },
});
