import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, space } from '../../utils/theme';
import { FooterPresence } from './footerPresence';
import ToastRoom from './ToastRoom';

interface Props {
  /** Buttons, which stay in reach below the scrolling part of a page. */
  children: ReactNode;
}

export default function PageFooter({ children }: Props): ReactElement {
  const tellFrame = use(FooterPresence);
  useEffect(() => {
    tellFrame(true);
    return () => tellFrame(false);
  }, [tellFrame]);
  return (
    <>
      <ToastRoom />
      <View style={styles.footer}>{children}</View>
    </>
  );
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
