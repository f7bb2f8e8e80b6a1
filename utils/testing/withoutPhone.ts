// All that the stores ask of a phone. The rest of React Native is undefined in plain Node.
jest.mock('react-native-toast-message', () => ({ show() {}, hide() {} }));
jest.mock('react-native', () => ({
  AccessibilityInfo: { announceForAccessibility() {} },
  Keyboard: { dismiss() {} },
}));
