import { fixtureContent, fixturePoint } from '../testing/fixtureContent';
import { startTestStores } from '../testing/startTestStores';
import {
  addFavourite,
  editFavourite,
  removeFavourite,
  restoreFavourite,
  useFavourites,
} from './favouritesStore';
import { useRemovedFavourites } from './removedFavourites';
import { useStorage } from './storageStore';

const WORDS = { name: '顶点式', note: '括号里是减号' };
let repository;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 1, 20), doNotFake: ['setTimeout', 'nextTick'] });
  repository = await startTestStores();
  await addFavourite('point', 'p1');
  await editFavourite('point', 'p1', WORDS);
});
afterEach(() => jest.useRealTimers());

test.each([
  [30, WORDS],
  [31, { name: '', note: '' }],
  [-400, WORDS],
])('Starring again after a relaunch %i days later gives %j', async (days, words) => {
  await removeFavourite('point', 'p1', '');
  jest.setSystemTime(new Date(2027, 0, 1 + days, 23));
  await startTestStores({ repository });
  await addFavourite('point', 'p1');
  expect(useFavourites.getState().favourites).toMatchObject([words]);
  expect(await repository.readRows('removed')).toEqual([]);
});

test('The note of a retired item is kept under its old title, and the pupil is told once', async () => {
  const content = fixtureContent({ contentVersion: '2', points: [fixturePoint('p2')] });
  await startTestStores({ repository, content });
  expect(useStorage.getState().notice).toMatch(/withdrew an item.*Recently removed/);
  expect(await restoreFavourite('point', 'p1')).toBe(false);
  await startTestStores({ repository, content: { ...content, contentVersion: '3' } });
  expect(useStorage.getState().notice).toBeNull();
  expect(useFavourites.getState().favourites).toEqual([]);
  expect(useRemovedFavourites.getState().removed).toMatchObject([{ retiredTitle: '知识点 p1', ...WORDS }]);
});
