import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createMemoryRepository } from '../../utils/storage/memoryRepository';
import { NEWER_FORMAT } from '../../utils/storage/trouble';
import { startStores } from '../../utils/stores/startUp';
import { fixtureContent } from '../../utils/testing/fixtureContent';
import { startTestStores } from '../../utils/testing/startTestStores';
import StarButton from '../study/StarButton';
import StorageGate from './StorageGate';

jest.mock('../controls/Icon', () => () => null);

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const launch = (device) =>
  startStores({ contentVersion: '1.0', loadBundle: async () => fixtureContent(), ...device });
const failing = (message) => () => Promise.reject(new Error(message));
const renderGate = () =>
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <StorageGate>
        <StarButton itemType="point" itemId="p1" title="顶点式" />
        <StarButton itemType="point" itemId="p1" title="顶点式" />
      </StorageGate>
    </SafeAreaProvider>,
  );

test('Pages wait for the rows, and then a star is the same wherever it is shown', async () => {
  renderGate();
  expect(screen.queryByTestId('star')).toBeNull();
  await act(() => startTestStores());
  await act(async () => fireEvent.press(screen.getAllByRole('switch', { checked: false })[0]));
  expect(screen.getAllByRole('switch', { name: 'Favourite: 顶点式', checked: true })).toHaveLength(2);
  expect(screen.queryByText('Nothing is being saved')).toBeNull();
});

test('A failed update shows the banner until it is dismissed', async () => {
  const repository = await startTestStores();
  repository.importContent = failing('disk I/O error');
  await startTestStores({ repository, content: fixtureContent({ contentVersion: '1.1' }) });
  renderGate();
  expect(screen.getByText('Content update failed; using previous version')).toBeTruthy();
  await press('Dismiss');
  expect(screen.queryByText('Content update failed; using previous version')).toBeNull();
});

test('A newer database is explained, and a banner stays while the pupil goes on without saving', async () => {
  await launch({ open: failing(NEWER_FORMAT) });
  renderGate();
  expect(screen.queryByRole('button', { name: 'Start afresh' })).toBeNull();
  await press('Continue without saving');
  expect(screen.queryByText('Your data is from a newer version')).toBeNull();
  expect(screen.getByText('Nothing is being saved')).toBeTruthy();
  await press('Details');
  expect(screen.getByText('Your data is from a newer version')).toBeTruthy();
});

test('Trouble covers the pages without a Modal, which iOS would drop, and the back button leaves it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launch({ open: failing(NEWER_FORMAT) });
  renderGate();
  expect(screen.getByText('Your data is from a newer version')).toBeTruthy();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.queryAllByRole('switch')).toHaveLength(0);
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.getAllByRole('switch')).toHaveLength(2);
});

test('Starting afresh says so if it fails, and ends the warning when it works', async () => {
  const openAfresh = jest.fn(async (rows) => createMemoryRepository(rows));
  openAfresh.mockImplementationOnce(failing('database or disk is full'));
  await launch({ open: failing('file is not a database'), openAfresh });
  renderGate();
  await press('Start afresh');
  expect(await screen.findByText(/^Could not save/)).toBeTruthy();
  await press('Start afresh');
  await waitFor(() => expect(screen.queryByText(/damaged|Nothing is being saved/)).toBeNull());
  expect(screen.getByText('Brought over: 0 starred, 0 read, 0 mastered')).toBeTruthy();
  await press('Dismiss');
  expect(screen.queryByText(/^Brought over/)).toBeNull();
});
