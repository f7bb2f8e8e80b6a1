import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryRepository } from '../../utils/storage/memoryRepository';
import { favourite, logEntry, mastery, missCount } from '../../utils/storage/testing/fixtureRows';
import { THREE_CHAPTERS } from '../../utils/testing/threeChapters';
import { openApp, press } from '../testing/openApp';

const daysAgo = (days) => new Date(new Date().setDate(new Date().getDate() - days)).toISOString();
const open = (rows) => openApp({ repository: createMemoryRepository(rows), content: THREE_CHAPTERS });
const openProgress = () => press(/^Progress:/);
const expectRows = (testID, patterns) => {
  const rows = screen.queryAllByTestId(testID);
  expect(rows).toHaveLength(patterns.length);
  rows.forEach((row, index) => expect(row).toHaveTextContent(patterns[index]));
};
const expectShown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

test('With no history Progress says how to begin, and choosing a chapter narrows the reviews until widened', async () => {
  await open();
  await openProgress();
  expectShown('How to begin');
  await press(/^I have reached/);
  await press('23 一次函数', 'radio');
  expectRows('weak-chapter', [/^23 一次函数0 \/ 1 mastered/, /^18 分式0 \/ 2 mastered/]);
  await press('Back');
  expectShown('Only up to 23 一次函数');
  await press('Review unmastered');
  expectShown('3 left');
  await press('Include all');
  expectShown('5 left');
});

test('Again is remembered, and the weak chapter and the missed item each lead to their review', async () => {
  await open({ misses: [missCount('mistake', 'u1', 3, 1)] });
  await press('Review unmastered');
  for (const answer of ['Again', 'Again', 'Mastered']) await press(answer);
  await press('Back');
  await openProgress();
  expectRows('weak-chapter', [
    /^26 二次函数4 missed · 0 \/ 2/,
    /^23 一次函数1 missed · 0 \/ 1/,
    /^18 分式1 \/ 2/,
  ]);
  expectRows('missed-item', [/^易错题 u13 times/, /^易错题 s2once/, /^易错题 s1once/]);
  for (const [row, left] of [
    [/^26 二次函数/, '2 left'],
    [/^易错题 u1/, '1 left'],
  ]) {
    await press(row);
    expectShown(left);
    await press('Back');
  }
});

test('A check hides a formula until asked, and "forgot" takes a mastery away unless it is undone', async () => {
  await open({
    favourites: [favourite('formula', 'f1', 1, { createdAt: daysAgo(9), note: '提示' })],
    mastery: [
      { ...mastery('s1', 2), updatedAt: daysAgo(3) },
      { ...mastery('s2', 3), updatedAt: daysAgo(0) },
    ],
  });
  await press('2 checks due today');
  expectShown('公式 f1');
  expect([screen.queryByTestId('formula-notation'), screen.queryByText(/对任意实数|提示/)]).toEqual([
    null,
    null,
  ]);
  await press('Show solution');
  expect(screen.getByTestId('formula-conditions')).toHaveTextContent(/对任意实数/);
  for (const answer of ['Remembered', 'Forgot', 'Undo']) await press(answer);
  expectShown('1 left');
  await press('Forgot');
  expectShown('Nothing is due');
  await press('Back');
  expect(screen.queryByText(/due today/)).toBeNull();
  expect(screen.getByRole('button', { name: /1 of 5 mastered$/ })).toBeOnTheScreen();
});

test('The chart pages back, and the history reads further into the log as it is scrolled, in whole days', async () => {
  const log = Array.from({ length: 400 }, (_, n) => ({
    ...logEntry('point', 'pa', n < 390 ? 'reread' : 'read', 400 - n),
    at: daysAgo(n < 2 ? 0 : 7),
  }));
  await open({ log });
  await openProgress();
  expectShown('2 revised');
  await press('Previous week');
  for (const text of ['Last week', '388 revised', '10 read']) expectShown(text);
  await press('History', 'tab');
  expectRows('history-row', [/Read again/, /Read again/]);
  await act(async () => fireEvent(screen.getAllByTestId('history-row')[0], 'endReached'));
  expectShown('398');
});

test('Favourites can be grouped by chapter, in textbook order', async () => {
  await open({
    favourites: [favourite('mistake', 's2', 3), favourite('point', 'pa', 1), favourite('formula', 'f1', 2)],
  });
  await press('3 starred');
  await press('By chapter');
  const headings = screen.getAllByRole('button', { expanded: true });
  ['18 分式', '23 一次函数', '26 二次函数'].forEach((title, n) =>
    expect(headings[n]).toHaveTextContent(RegExp(`^${title}1`)),
  );
  expectRows('favourite-row', [/知识点 pa/, /公式 f1/, /易错题 s2/]);
});
