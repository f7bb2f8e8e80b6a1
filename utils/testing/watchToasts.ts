import Toast from 'react-native-toast-message';

/** Records the toasts from now on. */
export function watchToasts() {
  const show = jest.spyOn(Toast, 'show').mockImplementation(() => {});
  show.mockClear();
  return {
    messages: () => show.mock.calls.map(([toast]) => toast.text1),
    pressAction: () => show.mock.lastCall[0].props.action.onPress(),
  };
}
