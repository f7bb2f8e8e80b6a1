import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useToastPlace } from '../../utils/screen/toastPlace';
import ToastMessage from './ToastMessage';

const CONFIG: ToastConfig = {
  message: ({ isVisible, text1, props, hide }) =>
    isVisible && <ToastMessage message={text1} action={props.action} onHide={hide} />,
};

/** Draws the toast over the page's `ToastRoom`, or at the foot of a page that has none. */
export default function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const room = useToastPlace((state) => state.room);
  return (
    <View style={[styles.above, room ? { height: room.foot, right: room.clearRight } : { bottom }]}>
      <Toast config={CONFIG} type="message" position="bottom" bottomOffset={0} avoidKeyboard={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clipped, so that the toast does not slide in over the controls below its room.
  above: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
