import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Card from '../../../components/cards/Card';
import PillButton from '../../../components/controls/PillButton';
import { useStack } from '../../../utils/screen/navigation';
import { progressStrings } from '../../../utils/strings/progress';
import { space, typography } from '../../../utils/theme';

export default function HowToBegin(): ReactElement {
  const stack = useStack();
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} style={typography.heading}>
        {progressStrings.begin}
      </Text>
      <Text style={typography.small}>{progressStrings.beginHint}</Text>
      <PillButton label={progressStrings.beginReading} onPress={() => stack.navigate('Grades')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, marginTop: space.s },
});
