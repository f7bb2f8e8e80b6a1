import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const READING_MS = 3000;
export const DECIDING_MS = 7000;

export function showToast(message: string, action?: ToastAction): void {
  // Android's keyboard would cover the button, and VoiceOver has no live regions.
  if (action) Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? DECIDING_MS : READING_MS,
  });
}
