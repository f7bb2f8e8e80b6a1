import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createMemoryRepository } from '../../utils/storage/memoryRepository';
import { fixtureContent, fixturePoint } from '../../utils/testing/fixtureContent';
import { startTestStores } from '../../utils/testing/startTestStores';
import SearchPage from './SearchPage';

const mockNavigate = jest.fn();
jest.mock('../../utils/screen/navigation', () => ({
  ...jest.requireActual('../../utils/screen/navigation'),
  useStack: () => ({ navigate: mockNavigate }),
}));
jest.mock('../../components/controls/Icon', () => () => null);

const field = () => screen.getByTestId('search-input');
const type = (text) => act(async () => fireEvent.changeText(field(), text));
const press = (element) => act(async () => fireEvent.press(element));
const rows = () => screen.queryAllByTestId(/^result-/).map(({ props }) => props.testID.slice(7));
const recentQueries = () =>
  screen.getAllByTestId('recent-query').map((row) => row.findByType('Text').props.children);

async function open(options) {
  await startTestStores(options);
  render(<SearchPage />);
  await act(async () => {});
}

test('A slow earlier query never replaces the results of a later one', async () => {
  const memory = createMemoryRepository();
  const answers = [];
  const search = (query) => new Promise((resolve) => answers.push(() => resolve(memory.search(query))));
  await open({ repository: { ...memory, search } });
  await type('p1');
  await type('m2');
  for (const answer of answers.reverse()) await act(async () => answer());
  expect(rows()).toEqual(['mistake-m2']);
});

test('A query is remembered when it is submitted, recalled or leads to an item, and not while it is typed', async () => {
  await open();
  await type('p');
  await type('p1');
  await act(async () => fireEvent(field(), 'submitEditing'));
  await type('f2');
  await press(screen.getByTestId('result-formula-f2'));
  expect(mockNavigate).toHaveBeenCalledWith('Formula', { id: 'f2' });

  await press(screen.getByRole('button', { name: 'Clear' }));
  expect(recentQueries()).toEqual(['f2', 'p1']);
  await press(screen.getAllByTestId('recent-query')[1]);
  // A formula is also found by the name of its point.
  expect([field().props.defaultValue, rows()]).toEqual(['p1', ['point-p1', 'formula-f1', 'formula-f2']]);

  await press(screen.getByRole('button', { name: 'Clear' }));
  expect(recentQueries()).toEqual(['p1', 'f2']);
});

test('The page never writes to the field while the pupil types', async () => {
  await open();
  await type("Ｅr'ci ");
  const { value, defaultValue, maxLength } = field().props;
  expect([value, defaultValue, maxLength]).toEqual([undefined, '', undefined]);
});

test('No match and too long a query each get their message', async () => {
  await open();
  await type('圆'.repeat(100));
  expect(screen.getByText('No matches — try fewer characters.')).toBeTruthy();
  await type('圆'.repeat(101));
  expect(screen.getByText('A search can have up to 100 characters.')).toBeTruthy();
});

test('A long group shows four rows, unfolds to 50, says that it is cut, and folds for the next query', async () => {
  const points = Array.from({ length: 55 }, (_, i) => fixturePoint(`p${i}`));
  await open({ content: fixtureContent({ points, formulas: [], mistakes: [] }) });
  await type('知识');
  expect(rows()).toHaveLength(4);
  await press(screen.getByRole('button', { name: 'Show 46 more' }));
  expect(rows()).toHaveLength(50);
  expect(screen.getByTestId('cut-point')).toHaveTextContent(/best 50 of 55/);
  await type('知识点');
  expect(rows()).toHaveLength(4);
});

test('When the index fails, the bundled content is scanned', async () => {
  await open({
    repository: { ...createMemoryRepository(), search: () => Promise.reject(new Error('disk I/O error')) },
  });
  await type('p2');
  expect(rows()).toEqual(['point-p2']);
});
