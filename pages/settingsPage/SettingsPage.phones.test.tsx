import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createMemoryRepository } from '../../utils/storage/memoryRepository';
import { allRows, NO_USER_ROWS, SOME_ROWS } from '../../utils/storage/testing/fixtureRows';
import { startTestStores } from '../../utils/testing/startTestStores';
import { watchToasts } from '../../utils/testing/watchToasts';
import SettingsPage from './SettingsPage';

jest.mock('../../components/controls/Icon', () => () => null);

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const facts = () =>
  screen.getAllByTestId('fact').map((row) =>
    row
      .findAllByType('Text')
      .map(({ children }) => children)
      .join(': '),
  );
let repository, toasts;

beforeEach(async () => {
  toasts = watchToasts();
  repository = await startTestStores({ repository: createMemoryRepository(SOME_ROWS) });
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <NavigationContainer>
        <SettingsPage />
      </NavigationContainer>
    </SafeAreaProvider>,
  );
});

test('The reset lists what it would delete, and Cancel deletes nothing', async () => {
  await press('Reset all progress');
  expect(facts()).toEqual([
    'Content version: 1.0',
    'Textbook: 人教版',
    'Favourites: 4',
    'Notes on favourites: 1',
    'Knowledge points read: 2',
    'Mistakes mastered: 1',
    'Graph settings: 1',
    'Recent searches: 1',
    'Recently removed: 1',
  ]);
  await press('Cancel');
  expect(await allRows(repository)).toEqual(SOME_ROWS);
});

test('A confirmed reset deletes every row, and says that it did only when it did', async () => {
  jest.spyOn(repository, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
  for (const left of [SOME_ROWS, NO_USER_ROWS]) {
    await press('Reset all progress');
    await press('Reset');
    expect(await allRows(repository)).toEqual(left);
  }
  expect(toasts.messages()).toEqual([expect.stringMatching(/^Could not save/), 'All progress was reset']);
});

test('Clearing the search history leaves the rest', async () => {
  await press('Clear search history');
  expect(await allRows(repository)).toEqual({ ...SOME_ROWS, queries: [] });
  expect(toasts.messages()).toEqual(['Search history cleared']);
});

test('Nothing can be cleared while the database is out of reach', async () => {
  jest.spyOn(repository, 'write').mockRejectedValueOnce(new Error('database disk image is malformed'));
  await press('Clear search history');
  expect(screen.getByRole('button', { name: 'Clear search history' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reset all progress' })).toBeDisabled();
});
