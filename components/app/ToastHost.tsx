import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { colours, COLUMN_WIDTH, FOOTER_HEIGHT, radius, space, typography } from '../../utils/theme';
import type { ToastAction } from '../../utils/screen/toast';
import Tappable from '../controls/Tappable';

function Message({
  text1,
  props,
  hide,
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  const { action } = props;
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.toast}>
      <Text style={styles.message}>{text1}</Text>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text style={styles.actionLabel}>{action.label}</Text>
        </Tappable>
      )}
    </View>
  );
}

const CONFIG = { message: Message };

export default function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast config={CONFIG} type="message" position="bottom" bottomOffset={bottom + FOOTER_HEIGHT + space.s} />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: COLUMN_WIDTH,
    borderRadius: radius.row,
    backgroundColor: colours.ink,
  },
  message: {
    ...typography.body,
    flex: 1,
    color: colours.card,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  action: { justifyContent: 'center', paddingHorizontal: space.l },
  actionLabel: { ...typography.heading, color: colours.pale },
});
