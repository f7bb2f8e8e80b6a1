import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { commonStrings } from '../../utils/strings/common';
import { colours, gradients } from '../../utils/theme';

export default function WaitingScreen(): ReactElement {
  return (
    <LinearGradient colors={gradients.sky} style={styles.screen}>
      <ActivityIndicator size="large" color={colours.primary} aria-label={commonStrings.loading} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
