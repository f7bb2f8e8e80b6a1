import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Card from '../../components/cards/Card';
import { space, typography } from '../../utils/theme';

interface Props {
  title: string;
  children: ReactNode;
}

export default function SettingsGroup({ title, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" style={typography.heading}>
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  card: { gap: space.m, paddingHorizontal: space.l },
});
