import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryRepository } from '../../utils/storage/memoryRepository';
import { fixtureContent, fixtureFormula, fixtureGraph } from '../../utils/testing/fixtureContent';
import { openApp, press } from '../testing/openApp';

const content = fixtureContent({ formulas: [fixtureFormula('f1', { latex: '\\Delta=b^2-4ac' })] });
const daysAgo = (days) => new Date(new Date().setDate(new Date().getDate() - days)).toISOString();

/** Newest first. */
async function openFavourites(rows) {
  const favourites = rows.map((row, index) => ({
    name: '',
    note: '',
    createdAt: daysAgo(0),
    sequence: rows.length - index,
    ...row,
  }));
  const repository = createMemoryRepository({ favourites });
  await openApp({ repository, content });
  await press(/^\d+ saved$/);
  return repository;
}

const point = (itemId, fields) => ({ itemType: 'point', itemId, ...fields });
const graph = (k, fields) => ({ itemType: 'graph', itemId: k, graph: fixtureGraph(k), ...fields });
const titles = () =>
  screen.queryAllByRole('button', { name: /^Remove / }).map(({ props }) => props.accessibilityLabel.slice(7));
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('The filter reads titles, names, notes and equations, however they are typed', async () => {
  await openFavourites([
    point('p1', { note: 'Ask in class' }),
    { itemType: 'formula', itemId: 'f1' },
    { itemType: 'mistake', itemId: 'm1' },
    graph('-2', { name: '作业第 3 题' }),
  ]);
  const cases = [
    ['ＡＳＫ　ｃｌａｓｓ', ['知识点 p1']],
    ['point P1', ['知识点 p1']],
    ['△=b²－4ac', ['公式 f1']],
    ['符号错误', ['易错题 m1']],
    ['第3题', ['作业第 3 题']],
    ['Y = -2X', ['作业第 3 题']],
    ['.*', []],
    ['p'.repeat(101), []],
    ['  ', ['知识点 p1', '公式 f1', '易错题 m1', '作业第 3 题']],
  ];
  for (const [typed, found] of cases) {
    await type('Filter favourites', typed);
    expect([typed, titles()]).toEqual([typed, found]);
  }
});

test('The filter shows its matches in a day that was folded, with the part of a long note that matched', async () => {
  await openFavourites([point('p1', { note: `${'先读题。'.repeat(100)}别忘了检验` }), point('p2')]);
  await press(/^Today/);
  expect(titles()).toEqual([]);
  await type('Filter favourites', '检验');
  expect(titles()).toEqual(['知识点 p1']);
  expect(screen.getByText(/^Note: ….{0,24}别忘了检验$/)).toBeOnTheScreen();
  expect(screen.getByTestId('match')).toHaveTextContent('检验');
});

test('A graph that cannot be read is listed as unreadable, with its name, and stays stored', async () => {
  const repository = await openFavourites([
    graph('1', {
      name: '作业',
      graph: JSON.parse(JSON.stringify(fixtureGraph()).replaceAll('linear', 'cubic')),
    }),
    graph('2', { graph: {} }),
    graph('3', { graph: undefined, garbledGraph: '{' }),
  ]);
  await press('By chapter');
  await type('Filter favourites', 'unreadable');
  expect(titles()).toEqual(['作业', 'Graph', 'Graph']);
  expect(screen.getAllByText(/^Unreadable/)).toHaveLength(3);
  expect(await repository.readRows('favourites')).toHaveLength(3);
});

test('Recently removed puts a favourite back in its place, with its note', async () => {
  await openFavourites([point('p3'), point('p2', { note: '先配方' }), point('p1')]);
  expect(screen.queryByText('Recently removed')).toBeNull();
  await press('Remove 知识点 p2');
  await press('Recently removed');
  expect(screen.getByTestId('removed-row')).toHaveTextContent(/30 more days.*先配方/);
  await press('Restore 知识点 p2');
  await press('Back');
  expect(titles()).toEqual(['知识点 p3', '知识点 p2', '知识点 p1']);
  expect(screen.getByText('Note: 先配方')).toBeOnTheScreen();
});

test('A clock that was set back leaves the newest first', async () => {
  await openFavourites([
    point('p3', { createdAt: daysAgo(1) }),
    point('p2'),
    point('p1', { createdAt: daysAgo(1) }),
  ]);
  expect(titles()).toEqual(['知识点 p3', '知识点 p2', '知识点 p1']);
  expect(screen.getAllByText('Yesterday')).toHaveLength(2);
});

test('Of 5,000 favourites all are counted, and only a screenful is drawn', async () => {
  await openFavourites(Array.from({ length: 5000 }, (_, index) => graph(`${index + 1}/7`)));
  expect(screen.getByRole('tab', { name: 'Graphs 5000' })).toBeOnTheScreen();
  expect(screen.getAllByTestId('favourite-row').length).toBeLessThan(20);
});

test('A note that could not be saved stays in its field, with the reason', async () => {
  const repository = await openFavourites([point('p1')]);
  jest.spyOn(repository, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Edit note on 知识点 p1');
  await type('Note', '先配方');
  await press('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('先配方');
  await press('Save');
  expect(screen.getByText('Note: 先配方')).toBeOnTheScreen();
});
