import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryRepository } from '../../utils/storage/memoryRepository';
import { openApp, press } from '../testing/openApp';

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const current = () => screen.getByRole('heading', { name: /^易错题/ }).props.children;

async function answer(name) {
  await press(name);
  await settle();
}

async function startReview(options) {
  await openApp(options);
  await press('Common Mistakes');
  await press(/符号错误/);
  await press('Review unmastered');
}

test('Acceptance check 9: 3 left become 2, the Again item comes last, and the category shows 1 / 3', async () => {
  await startReview();
  expect(screen.getByText('3 left')).toBeOnTheScreen();
  await answer('Mastered');
  expect(screen.getByText('2 left')).toBeOnTheScreen();
  expect(current()).toBe('易错题 m2');
  await answer('Again');
  expect(screen.getByText('2 left')).toBeOnTheScreen();
  expect(current()).toBe('易错题 m3');
  await answer('Again');
  expect(current()).toBe('易错题 m2');
  await press('Back');
  expect(screen.getByText('1 / 3 mastered')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
});

test('The solution is hidden until asked for, and hidden again even when an item follows itself', async () => {
  await startReview();
  for (const name of ['Mastered', 'Mastered', 'Again', 'Mastered']) {
    expect(screen.queryByText('正确的答案')).toBeNull();
    await press('Show solution');
    expect(screen.getByText('正确的答案')).toBeOnTheScreen();
    await answer(name);
  }
  expect(screen.getByText('All items in this scope mastered')).toBeOnTheScreen();
});

test('A double tap acts on one item, whether or not the next has appeared', async () => {
  await startReview();
  const mastered = screen.getByRole('button', { name: 'Mastered' });
  const tap = (control, timeStamp) =>
    fireEvent.press(control, { timeStamp, nativeEvent: { pageX: 200, pageY: 780 } });
  await act(async () => [0, 120].forEach((time) => tap(mastered, time)));
  await act(async () => tap(mastered, 300));
  for (const time of [1000, 1200])
    await act(async () => tap(screen.getByRole('button', { name: 'Again' }), time));
  expect(screen.getByText('2 left')).toBeOnTheScreen();
  expect(current()).toBe('易错题 m3');
});

test('Reset mastery asks first, and starts again in item order', async () => {
  await startReview();
  for (const name of ['Again', 'Mastered', 'Mastered', 'Mastered']) await answer(name);
  await press('Reset mastery');
  await press('Cancel');
  await press('Reset mastery');
  await press('Reset');
  expect(screen.getByText('3 left')).toBeOnTheScreen();
  expect(current()).toBe('易错题 m1');
});

test('Turning mastery off returns an item to the queue', async () => {
  await startReview();
  await answer('Mastered');
  await press('Back');
  await press(/易错题 m1/);
  expect(screen.getByRole('switch', { name: 'Mastered' })).toBeChecked();
  await press('Mastered', 'switch');
  await press('Back');
  await press('Review unmastered');
  expect(screen.getByText('3 left')).toBeOnTheScreen();
  expect(current()).toBe('易错题 m1');
});

test('When mastery cannot be saved, the same item stays', async () => {
  const repository = createMemoryRepository();
  await startReview({ repository });
  repository.write = () => Promise.reject(new Error('database or disk is full'));
  await answer('Mastered');
  expect(screen.getByText('3 left')).toBeOnTheScreen();
  expect(current()).toBe('易错题 m1');
  expect(screen.getByRole('button', { name: 'Mastered' })).toBeEnabled();
});

test('Undo takes back the answers one by one, from the end screen too', async () => {
  await startReview();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  for (const name of ['Again', 'Mastered', 'Mastered', 'Mastered']) await press(name);
  for (const id of ['m1', 'm3', 'm2', 'm1']) {
    await press('Undo');
    expect(current()).toBe(`易错题 ${id}`);
  }
  expect(screen.getByText('3 left')).toBeOnTheScreen();
});

test('A mistake can be starred in Review', async () => {
  await startReview();
  await press('Favourite: 易错题 m1', 'switch');
  expect(screen.getByTestId('star')).toBeChecked();
});

test('A question takes one answer, however slow the disk is', async () => {
  await startReview();
  const buttons = ['Again', 'Mastered'].map((name) => screen.getByRole('button', { name }));
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  expect(screen.getByText('3 left')).toBeOnTheScreen();
  expect(current()).toBe('易错题 m2');
});
