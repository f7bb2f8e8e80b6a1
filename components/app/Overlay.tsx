import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackButton } from '../../utils/screen/useBackButton';
import { colours } from '../../utils/theme';

interface Props {
  label: string;
  onBack: () => void;
  children: ReactNode;
}

/** Covers the whole app. It is no Modal, since iOS drops one that is shown while another is open. */
export default function Overlay({ label, onBack, children }: Props): ReactElement {
  useBackButton(onBack);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View role="dialog" aria-modal aria-label={label} style={styles.overlay}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colours.ground },
});
