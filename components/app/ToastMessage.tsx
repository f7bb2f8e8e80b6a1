import { type ReactElement, useEffect } from 'react';
import { type LayoutChangeEvent, StyleSheet, Text, View } from 'react-native';

import type { ToastAction } from '../../utils/screen/toast';
import { useToastPlace } from '../../utils/screen/toastPlace';
import { colours, COLUMN_WIDTH, radius, space, typography } from '../../utils/theme';
import Tappable from '../controls/Tappable';

interface Props {
  message?: string;
  action?: ToastAction;
  onHide: () => void;
}

export default function ToastMessage({ message, action, onHide }: Props): ReactElement {
  const askForRoom = ({ nativeEvent }: LayoutChangeEvent): void =>
    useToastPlace.setState({ height: nativeEvent.layout.height });
  useEffect(() => () => useToastPlace.setState({ height: 0, room: null }), []);
  return (
    <View style={styles.margins} onLayout={askForRoom}>
      <View testID="toast" role="alert" style={styles.toast}>
        <Text style={styles.message} maxFontSizeMultiplier={1.5}>
          {message}
        </Text>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              onHide();
              action.onPress();
            }}
          >
            <Text style={styles.actionLabel} maxFontSizeMultiplier={1.5}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { width: '100%', maxWidth: COLUMN_WIDTH, padding: space.s, pointerEvents: 'box-none' },
  toast: { flexDirection: 'row', borderRadius: radius.row, backgroundColor: colours.ink },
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
