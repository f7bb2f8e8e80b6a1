import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, space } from '../../utils/theme';

interface Props {
  /** Buttons, which stay in reach below the scrolling part of a page. */
  children: ReactNode;
}

export default function PageFooter({ children }: Props): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.m,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
});
