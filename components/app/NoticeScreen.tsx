import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colours, COLUMN_WIDTH, gradients, space, typography } from '../../utils/theme';
import Icon, { type IconName } from '../controls/Icon';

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
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <Icon name={icon} size={56} colour={colours.primary} />
          <Text role="heading" style={[typography.title, styles.centred]}>
            {title}
          </Text>
          <Text style={[typography.body, styles.centred]}>{hint}</Text>
          {children}
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: space.xl,
  },
  centred: { maxWidth: '100%', textAlign: 'center' },
});
