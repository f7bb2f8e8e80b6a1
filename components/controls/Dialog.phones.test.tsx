import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, StyleSheet, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import Dialog from './Dialog';
import LimitedField from './LimitedField';
import PillButton from './PillButton';

jest.mock('./Icon', () => () => null);
jest.useFakeTimers();

const show = (children, onConfirm = () => {}) =>
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <Dialog title="Note" confirmLabel="Save" onConfirm={onConfirm} onCancel={() => {}}>
        {children}
      </Dialog>
    </SafeAreaInsetsContext>,
  );

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const tap = (name, pageX, pageY) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp: Date.now(),
    nativeEvent: { pageX, pageY },
  });

beforeEach(() => jest.advanceTimersByTime(1000));

test('A field takes the focus only once its dialog is shown, when Android can open the keyboard', () => {
  show(<LimitedField label="Note" limit={9} length={0} autoFocus />);
  const { instance, props } = screen.UNSAFE_getByType(TextInput);
  expect([props.autoFocus, instance.focus.mock.calls.length]).toEqual([undefined, 0]);
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(instance.focus).toHaveBeenCalledTimes(1);
});

test('A tap’s place is covered inside the dialog’s own window, by a patch that Android’s gestures see, and then freed', () => {
  show(null);
  tap('Save', 250, 500);
  wait(300);
  const { left, top, backgroundColor } = StyleSheet.flatten(screen.getByTestId('tap-shield').props.style);
  expect([left, top]).toEqual([250, 500]);
  expect(backgroundColor).toMatch(/^#\w{6}01$/);
  wait(100);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

test('Keys take every quick tap, and so does a button elsewhere, but not a key that has come under the finger', () => {
  const pressed = [];
  const keys = ['1', '2'].map((key) => (
    <PillButton key={key} repeats label={key} onPress={() => pressed.push(key)} />
  ));
  show(keys, () => pressed.push('Save'));
  for (const [name, x, y] of [
    ['1', 100, 400],
    ['1', 100, 400],
    ['2', 120, 400],
    ['Save', 125, 425],
    ['2', 130, 420],
    ['1', 81, 425],
  ]) {
    tap(name, x, y);
    wait(120);
  }
  expect(pressed).toEqual(['1', '1', '2', 'Save', '1']);
});
