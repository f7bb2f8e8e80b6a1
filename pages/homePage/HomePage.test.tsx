import { act, screen } from '@testing-library/react-native';

import { withdrawContent } from '../../utils/stores/contentStore';
import { markRead } from '../../utils/stores/progressStore';
import { openApp, press } from '../testing/openApp';

const stripLabel = () =>
  screen.getByTestId('progress-strip', { includeHiddenElements: true }).props['aria-label'];

test('Home can be used before the catalogue has loaded', async () => {
  await openApp();
  act(withdrawContent);
  expect(stripLabel()).toBe('Progress: – points read, – mastered, 0 starred');
  expect(screen.getAllByText('–')).toHaveLength(2);
  await press('Chapters');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByRole('button', { name: 'Function Graphs' })).toBeOnTheScreen();
});

test('Home does no work while it is covered, and is up to date when it is back on top', async () => {
  await openApp();
  await press('Chapters');
  await act(() => markRead('p2'));
  expect(stripLabel()).toBe('Progress: 0 of 3 points read, 0 of 3 mastered, 0 starred');
  await press('Back');
  expect(stripLabel()).toBe('Progress: 1 of 3 points read, 0 of 3 mastered, 0 starred');
  expect(screen.getByRole('button', { name: 'Continue reading' })).toHaveTextContent(/知识点 p2/);
});

test("The strip's count of favourites opens Favourites", async () => {
  await openApp();
  await press('0 starred');
  expect(screen.getByText('Star items to keep them here.')).toBeOnTheScreen();
});
