import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours, space, typography } from '../../utils/theme';
import Icon, { type IconName } from '../controls/Icon';

interface Props {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

export default function EmptyNotice({ icon, message, children }: Props): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={56} colour={colours.cell} />
      <Text style={styles.message}>{message}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: space.l, paddingHorizontal: space.xl, paddingVertical: 64 },
  message: { ...typography.body, color: colours.muted, textAlign: 'center' },
});
