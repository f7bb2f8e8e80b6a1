import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colours, gradients, space, typography } from '../utils/theme';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** The ways on from here. */
  children: ReactNode;
}

export default function NoticeScreen({ icon, title, hint, children }: Props): ReactElement {
  return (
    <LinearGradient colors={gradients.sky} style={styles.screen}>
      <Icon name={icon} size={56} colour={colours.primary} />
      <Text role="heading" style={[typography.title, styles.centred]}>
        {title}
      </Text>
      <Text style={[typography.body, styles.centred]}>{hint}</Text>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.l, padding: space.xl },
  centred: { textAlign: 'center' },
});
