import { startTestStores } from '../testing/startTestStores';
import { watchToasts } from '../testing/watchToasts';
import { addFavourite, editFavourite, flipStar, removeFavourite, useFavourites } from './favouritesStore';
import { resetAllProgress } from './resetStore';

const shown = () => useFavourites.getState().favourites;
const ids = () => shown().map(({ itemId }) => itemId);
let repository, toasts, elapsed;

beforeEach(async () => {
  elapsed = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsed);
  toasts = watchToasts();
  repository = await startTestStores();
  for (const id of ['p1', 'p2', 'p3']) await addFavourite('point', id);
  await editFavourite('point', 'p2', { name: '顶点式', note: '括号里是减号' });
});

test('Starring twice keeps one favourite, with its place and note', async () => {
  const before = shown();
  expect(await addFavourite('point', 'p2')).toBe(true);
  expect(shown()).toEqual(before);
});

test.each([1, 2, 3, 4])('%i taps that do not wait for each other end in the state shown', async (taps) => {
  await Promise.all(Array.from({ length: taps }, () => flipStar('formula', 'f1', '公式')));
  expect(ids().includes('f1')).toBe(taps % 2 === 1);
  expect(await repository.readRows('favourites')).toHaveLength(3 + (taps % 2));
});

test('A star shows only once it is written', async () => {
  let finish;
  jest.spyOn(repository, 'write').mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  const starring = addFavourite('formula', 'f1');
  await new Promise((resume) => setTimeout(resume));
  expect(ids()).not.toContain('f1');
  finish();
  await starring;
  expect(ids()).toContain('f1');
});

test('One Undo takes back several quick removals, with their places, names and notes', async () => {
  const before = shown();
  await removeFavourite('point', 'p2', '顶点式');
  elapsed += 6000;
  await removeFavourite('point', 'p3', '');
  elapsed += 6000;
  await removeFavourite('point', 'p1', '');
  expect(toasts.messages()).toEqual(['Removed 顶点式', 'Removed 2 favourites', 'Removed 3 favourites']);
  await toasts.pressAction();
  expect(shown()).toEqual(before);
  await startTestStores({ repository });
  expect(shown()).toEqual(before);
});

test('Undo leaves a removal whose toast had gone', async () => {
  await removeFavourite('point', 'p1', '');
  elapsed += 8000;
  await removeFavourite('point', 'p2', '');
  await toasts.pressAction();
  expect(ids()).toEqual(['p3', 'p2']);
});

test('A star tapped off and on again is as it was, and later it still has its note', async () => {
  const before = shown();
  await Promise.all([flipStar('point', 'p2', ''), flipStar('point', 'p2', '')]);
  expect(shown()).toEqual(before);
  await flipStar('point', 'p2', '');
  elapsed += 60_000;
  await flipStar('point', 'p2', '');
  expect(shown()[0]).toMatchObject({ itemId: 'p2', name: '顶点式', note: '括号里是减号' });
});

test('Undo does not write over a note that was edited after starring again', async () => {
  await flipStar('point', 'p2', '');
  await flipStar('point', 'p2', '');
  await editFavourite('point', 'p2', { note: '新笔记' });
  await toasts.pressAction();
  expect(shown()[1].note).toBe('新笔记');
});

test('An Undo that cannot be written is offered again', async () => {
  const before = shown();
  await removeFavourite('point', 'p2', '');
  jest.spyOn(repository, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  await toasts.pressAction();
  expect(ids()).toEqual(['p3', 'p1']);
  await toasts.pressAction();
  expect(shown()).toEqual(before);
});

test('Nothing comes back after a reset', async () => {
  await removeFavourite('point', 'p2', '');
  await resetAllProgress();
  await toasts.pressAction();
  await addFavourite('point', 'p2');
  expect(shown()).toMatchObject([{ itemId: 'p2', name: '', note: '' }]);
});

test('A name holds 40 characters and a note 500, counting an emoji as one', async () => {
  const full = { name: '😀'.repeat(40), note: '😀'.repeat(500) };
  expect(await editFavourite('point', 'p3', full)).toBe(true);
  expect(await editFavourite('point', 'p3', { name: '名'.repeat(41), note: '' })).toBe(false);
  expect(await editFavourite('point', 'p3', { note: '记'.repeat(501) })).toBe(false);
  expect(await editFavourite('formula', 'f1', { note: '记' })).toBe(false);
  expect(shown()[0]).toMatchObject(full);
  expect(toasts.messages()).toEqual([
    'A name can have at most 40 characters.',
    'A note can have at most 500 characters.',
    'Star this item first.',
  ]);
});

test('Pasted text loses only what cannot be stored or seen', async () => {
  await editFavourite('point', 'p3', { name: '\u3000第 3\r\n题 ', note: '\ufeff一\r\n二\0三\ud83d' });
  expect(shown()[0]).toMatchObject({ name: '第 3 题', note: '一\n二三' });
});
