import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colours, COLUMN_WIDTH, space, TOUCH_SIZE, typography } from '../../utils/theme';
import BackButton from '../controls/BackButton';
import { FooterPresence } from './footerPresence';
import ToastRoom from './ToastRoom';

interface Props {
  title: string;
  /** A button at the right of the header. */
  action?: ReactNode;
  /** Ends the page above the keyboard, which Android does not do for an edge-to-edge app. */
  hasField?: boolean;
  children: ReactNode;
}

export default function PageFrame({ title, action, hasField = false, children }: Props): ReactElement {
  const [hasFooter, setHasFooter] = useState(false);
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" enabled={hasField} style={styles.column}>
        <View style={styles.header}>
          <BackButton />
          <Text role="heading" style={styles.title} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <View style={styles.action}>{action}</View>
        </View>
        <FooterPresence value={setHasFooter}>{children}</FooterPresence>
        {!hasFooter && <ToastRoom />}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.ground },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s },
  title: { ...typography.title, flex: 1, textAlign: 'center' },
  action: { minWidth: TOUCH_SIZE },
});
