import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Card from '../../../components/cards/Card';
import Icon from '../../../components/controls/Icon';
import type { Chapter } from '../../../Types';
import { chapterHeading } from '../../../utils/content/syllabus';
import { useStack } from '../../../utils/screen/navigation';
import { progressStrings } from '../../../utils/strings/progress';
import { colours, space, typography } from '../../../utils/theme';

interface Props {
  reached?: Chapter;
}

export default function ReachedRow({ reached }: Props): ReactElement {
  const stack = useStack();
  return (
    <Card style={styles.row} onPress={() => stack.navigate('Reached')}>
      <Text style={styles.label}>{progressStrings.reached}</Text>
      <Text style={styles.value}>{reached ? chapterHeading(reached) : progressStrings.notChosen}</Text>
      <Icon name="chevron-right" size={18} colour={colours.primary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { ...typography.body, maxWidth: '50%', marginRight: space.s },
  value: { ...typography.body, flex: 1, textAlign: 'right', color: colours.primary },
});
