import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Card from '../../../components/cards/Card';
import PillButton from '../../../components/controls/PillButton';
import type { ItemRef } from '../../../Types';
import { useStack } from '../../../utils/screen/navigation';
import { reviewStrings } from '../../../utils/strings/review';
import { colours, space, typography } from '../../../utils/theme';

interface Props {
  due: ItemRef[];
}

export default function DueCard({ due }: Props): ReactElement {
  const stack = useStack();
  if (due.length === 0) {
    return (
      <Card style={styles.quiet}>
        <Text style={typography.heading}>{reviewStrings.nothingDue}</Text>
        <Text style={typography.caption}>{reviewStrings.nothingDueHint}</Text>
      </Card>
    );
  }
  const kinds = Object.entries(reviewStrings.dueKinds).flatMap(([type, say]) => {
    const count = due.filter(({ itemType }) => itemType === type).length;
    return count > 0 ? say(count) : [];
  });
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text style={styles.title}>{reviewStrings.dueToday(due.length)}</Text>
        <Text style={styles.kinds}>{kinds.join(reviewStrings.comma)}</Text>
      </View>
      <PillButton
        label={reviewStrings.start}
        tone="white"
        onPress={() => stack.navigate('Review', { scope: 'due' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  quiet: { gap: 2, marginTop: space.s },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    marginTop: space.s,
    backgroundColor: colours.primary,
  },
  words: { flexGrow: 1, flexBasis: 160, gap: 2 },
  title: { ...typography.title, fontSize: 18, color: colours.card },
  kinds: { ...typography.caption, color: colours.card },
});
