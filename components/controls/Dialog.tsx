import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '../../utils/strings/common';
import { colours, radius, space, typography } from '../../utils/theme';
import { DialogShown } from './dialogShown';
import PillButton from './PillButton';
import TapShield from './TapShield';

interface Props {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  /** Also called by Android's back button and the Escape key. */
  onCancel: () => void;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export default function Dialog(props: Props): ReactElement {
  const {
    title,
    confirmLabel,
    cancelLabel = commonStrings.cancel,
    destructive,
    onConfirm,
    onCancel,
    children,
  } = props;
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => setShown(true)}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.dialog, { marginTop: insets.top + space.l, marginBottom: insets.bottom + space.l }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" style={typography.title}>
              {title}
            </Text>
            <DialogShown value={shown}>{children}</DialogShown>
            <View style={styles.buttons}>
              <PillButton label={cancelLabel} tone="pale" style={styles.button} onPress={onCancel} />
              <PillButton
                label={confirmLabel}
                tone={destructive ? 'danger' : 'primary'}
                style={styles.button}
                onPress={onConfirm}
              />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.scrim },
  dialog: {
    width: '90%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radius.sheet,
    backgroundColor: colours.card,
  },
  content: { gap: space.m, padding: space.l },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
});
