import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { commonStrings } from '../../utils/strings/common';
import { colours } from '../../utils/theme';

export default function Spinner(): ReactElement {
  return (
    <ActivityIndicator color={colours.primary} aria-label={commonStrings.loading} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
