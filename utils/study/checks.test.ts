import { allChecks, dueChecks, setBackOf } from './checks';
import { dayOf } from './days';
import { FIRST_MEMORY, memoryAfter } from './spacing';

const on = (date) => new Date(2027, 0, date, 12).toISOString();
const masteredOn = (dates) =>
  allChecks({
    favourites: new Map(),
    recalls: new Map(),
    mastery: new Map(dates.map((date, n) => [`m${n}`, { mastered: true, updatedAt: on(date), sequence: n }])),
  });
const dueOn = (date, checks, setBack, recalls = []) =>
  dueChecks(checks, recalls, dayOf(on(date)), setBack).map(({ itemId }) => itemId);

test('Checks that are passed on time come after 3, 14, 57 and 196 days, and a failed one comes soon', () => {
  const memories = [FIRST_MEMORY];
  for (const n of [0, 1, 2]) memories.push(memoryAfter(memories[n], memories[n].gap, true));
  expect(memories.map(({ gap }) => gap)).toEqual([3, 14, 57, 196]);
  expect(memoryAfter(memories[2], 57, false).gap).toBeLessThan(5);
});

test('A clock that jumps ten years earns no longer gap than a month away', () => {
  expect(memoryAfter(FIRST_MEMORY, 3650, true)).toEqual(memoryAfter(FIRST_MEMORY, 33, true));
});

test('Nothing is due until the third day after it was mastered', () => {
  expect([1, 2, 3, 4].map((date) => dueOn(date, masteredOn([1])))).toEqual([[], [], [], ['m0']]);
});

test('After a month away 20 are due, the most overdue first, less those done today', () => {
  const checks = masteredOn(Array.from({ length: 25 }, (_, n) => 25 - n));
  const oldest = Array.from({ length: 20 }, (_, n) => `m${24 - n}`);
  expect(dueOn(60, checks)).toEqual(oldest);
  const done = [60, 60, 59].map((date) => ({ checkedAt: on(date) }));
  expect(dueOn(60, checks, undefined, done)).toEqual(oldest.slice(0, 18));
});

test('What was mastered in the future comes back one gap after the clock was set back, and not at once', () => {
  const checks = masteredOn([4000]);
  const noted = setBackOf(checks, dayOf(on(10)), undefined);
  expect(setBackOf(checks, dayOf(on(13)), noted)).toBe(noted);
  expect([10, 12, 13].map((date) => dueOn(date, checks, noted))).toEqual([[], [], ['m0']]);
  expect([4001, 4003].map((date) => dueOn(date, checks, noted))).toEqual([[], ['m0']]);
  expect(setBackOf(checks, dayOf(on(4001)), noted)).toBeUndefined();
});
