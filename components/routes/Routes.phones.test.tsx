import '../Plot/testing/twoThreads';

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Modal } from 'react-native';

import { openGraph, press, wait } from '../../pages/graphPage/testing/openGraph';
import { openApp } from '../../pages/testing/openApp';
import { createMemoryRepository } from '../../utils/storage/memoryRepository';
import { mastery, SOME_ROWS } from '../../utils/storage/testing/fixtureRows';

jest.mock('../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => ({
  Asset: class {},
  Album: class {},
  Query: class {},
}));

const open = (rows) => openApp({ repository: createMemoryRepository({ ...SOME_ROWS, ...rows }) });
const navigation = () => screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route).at(-1);
const pressSystemBack = () => act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

async function go(...route) {
  await act(async () => navigation().props.navigation.navigate(...route));
  await wait(1000);
}

// The set-up fails a test that logs a warning. Each landmark is in the page's body, past its loading state.
test.each([
  ['Home', undefined, 'Continue reading'],
  ['Graphs', undefined, 'Inverse proportion'],
  ['Grades', undefined, 'Grade 9, term 1'],
  ['Term', { gradeId: 9, term: 1 }, 'Quadratic functions'],
  ['Chapter', { id: 'quadratic-functions' }, 'Point p3'],
  ['Point', { id: 'p1' }, 'Worked example'],
  ['Formulas', undefined, '公式 f2'],
  ['Formula', { id: 'f1' }, 'Variables'],
  ['MistakeCategories', undefined, 'Signs'],
  ['MistakeCategory', { id: 'signs' }, '易错题 m3'],
  ['Mistake', { id: 'm1' }, 'Correct solution'],
  ['Review', { scope: 'all' }, 'Show solution'],
  ['Review', { scope: 'favourites' }, 'All items in this scope mastered'],
  ['Search', undefined, 'Recent searches'],
  ['Favourites', undefined, '作业第 3 题'],
  ['Progress', undefined, 'This week'],
  ['Settings', undefined, 'Content version'],
  ['NotFound', undefined, 'Page not found'],
])('%s opens with %j and shows "%s"', async (name, params, landmark) => {
  await open();
  await go(name, params);
  expect(screen.getByText(landmark)).toBeOnTheScreen();
});

test('Progress speaks each day of the week, and its other tabs open', async () => {
  await open();
  await go('Progress');
  expect(screen.getAllByRole('img', { name: /day: \d+ read, \d+ mastered, \d+ revised$/ })).toHaveLength(7);
  await press('Chapters', 'tab');
  await press(/^Mistakes by category/);
  expect(screen.getByText('符号错误')).toBeOnTheScreen();
  await press('History', 'tab');
  expect(screen.getAllByTestId('history-row')[0]).toHaveTextContent(/公式 f1Remembered/);
});

test.each([
  ['Settings', undefined, 'Reset all progress'],
  ['Review', { scope: 'all' }, 'Reset mastery'],
  ['Formula', { id: 'f1' }, 'Add a note'],
])('The system’s Back closes the dialog on %s and leaves the page', async (name, params, opener) => {
  await open({ mastery: [1, 2, 3].map((order) => mastery(`m${order}`, order)) });
  await go(name, params);
  await press(opener);
  await pressSystemBack();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByRole('button', { name: opener })).toBeOnTheScreen();
});

test('The system’s Back closes the keypad and leaves the canvas', async () => {
  await openGraph('linear');
  await press('Type a value for k');
  await pressSystemBack();
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  expect(screen.getByTestId('graph-canvas')).toBeOnTheScreen();
});

test('An Undo toast is spoken, and is not left under the keyboard', async () => {
  await open();
  await go('Favourites');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Remove 作业第 3 题');
  expect(dismiss).toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Removed 作业第 3 题');
});

test.each(['Search', 'Favourites'])('%s ends above the keyboard', async (name) => {
  await open();
  await go(name);
  const [body] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  const layout = { x: 0, y: 47, width: 390, height: 763 };
  await act(async () => body.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  await act(async () => {
    for (const event of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 510, height: 334 } });
    }
  });
  expect(body).toHaveStyle({ paddingBottom: 300 });
});

test('A refused value is spoken', async () => {
  await openGraph('linear');
  await press('Type a value for k');
  await press('OK');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Type a number first');
});
