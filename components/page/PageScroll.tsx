import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { pagePadding, space } from '../../utils/theme';

interface Props {
  children: ReactNode;
}

export default function PageScroll({ children }: Props): ReactElement {
  return (
    // Focusable, so that a keyboard can scroll a page that has no control on it.
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...pagePadding, flexGrow: 1, gap: space.s },
});
