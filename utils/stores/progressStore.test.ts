import { allRows } from '../storage/testing/fixtureRows';
import { startTestStores } from '../testing/startTestStores';
import { giveAnswer, takeBack } from './answers';
import { markRead, resetMastery, setMastered, useProgress } from './progressStore';
import { readLog } from './studyLog';

const M1 = { itemType: 'mistake', itemId: 'm1' };
const onDay = (date) => jest.setSystemTime(new Date(2027, 0, date, 12));
const deeds = async () =>
  (await readLog({ latest: 99 })).map(({ deed, at }) => `${new Date(at).getDate()} ${deed}`);
let repository;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 1, 12), doNotFake: ['setTimeout', 'nextTick'] });
  repository = await startTestStores();
  await setMastered('m1', true);
  onDay(8);
});
afterEach(() => jest.useRealTimers());

test.each([
  ['m1', false],
  ['m2', true],
])('Switching %s to %s and back leaves every row as it was, across a relaunch too', async (id, mastered) => {
  await giveAnswer(M1, 'remembered');
  const before = await allRows(repository);
  await setMastered(id, mastered);
  await startTestStores({ repository });
  await setMastered(id, !mastered);
  expect(await allRows(repository)).toEqual(before);
});

test('A slip of the switch is taken back across midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 59, 59));
  await setMastered('m1', false);
  jest.advanceTimersByTime(2000);
  await setMastered('m1', true);
  expect(await deeds()).toEqual(['1 mastered']);
});

test('A mastery that is taken off and won again on a later day, or after a reset, is a new one', async () => {
  await setMastered('m1', false);
  onDay(9);
  await setMastered('m1', true);
  await resetMastery(['m1']);
  await setMastered('m1', true);
  expect(await deeds()).toEqual(['9 mastered', '9 reset', '9 mastered', '8 unmastered', '1 mastered']);
});

test.each([
  ['m2', 'mastered'],
  ['m2', 'again'],
  ['m1', 'remembered'],
  ['m1', 'forgot'],
])('Undoing %s %s leaves every row as it was', async (itemId, answer) => {
  await giveAnswer({ ...M1, itemId: 'm2' }, 'again');
  await giveAnswer(M1, 'remembered');
  const before = await allRows(repository);
  const given = await giveAnswer({ ...M1, itemId }, answer);
  expect(await allRows(repository)).not.toEqual(before);
  await takeBack(given);
  expect(await allRows(repository)).toEqual(before);
});

test('An Undo does not overrule a later decision', async () => {
  const given = await giveAnswer(M1, 'remembered');
  await setMastered('m1', false);
  await takeBack(given);
  expect(useProgress.getState().mastery.get('m1').mastered).toBe(false);
  expect(await deeds()).toEqual(['8 unmastered', '8 remembered', '1 mastered']);
});

test('A point is logged once on each day that it is opened', async () => {
  for (const date of [8, 8, 9, 9]) {
    onDay(date);
    await markRead('p1');
  }
  expect(await deeds()).toEqual(['9 reread', '8 read', '1 mastered']);
});
