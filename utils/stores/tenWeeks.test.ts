import { runInThisContext } from 'node:vm';

import * as fc from 'fast-check';

import { syllabusOf } from '../content/syllabus';
import { temporaryDevice } from '../storage/testing/nodeConnection';
import { dayOf, weekdayOf } from '../study/days';
import { historyOf, weekOf, weekSpan } from '../study/studyHistory';
import { oftenMissed } from '../study/weakSpots';
import { fixtureContent, fixtureFormula, fixtureMistake, fixturePoint } from '../testing/fixtureContent';
import { launchOn } from '../testing/launchOn';
import { giveAnswer, takeBack } from './answers';
import { checksDue, useStudyRows, watchForSetBack } from './checksStore';
import { useContentStore } from './contentStore';
import { flipStar } from './favouritesStore';
import { markRead, setMastered, useProgress } from './progressStore';
import { readLog } from './studyLog';
import { dayNumber, revisionModel } from './testing/revisionModel';

const HOUR = 3_600_000;
const ZONES = ['Asia/Shanghai', 'America/New_York', 'Pacific/Kiritimati'];
const TYPES = { p: 'point', f: 'formula', m: 'mistake' };
const some = (letter, count, make) => Array.from({ length: count }, (_, n) => make(`${letter}${n}`));
const content = fixtureContent({
  points: some('p', 12, fixturePoint),
  formulas: some('f', 12, fixtureFormula),
  mistakes: some('m', 60, fixtureMistake),
});
const itemOf = (id) => ({ itemType: TYPES[id[0]], itemId: id });

/** Jest hands a test a copy of the environment, and only the real one sets the time zone. */
const { env } = runInThisContext('process');
const homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const deed = fc.record({
  kind: fc.constantFrom('read', 'star', 'master', 'master', 'master', 'again', 'slip', 'undone', 'unmaster'),
  n: fc.nat(59),
});
const rarely = (value, usual) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 9 }, { arbitrary: value, weight: 1 });
const pupilsDay = fc.record({
  daysAway: rarely(fc.constantFrom(1, 2, 6, 30), 0),
  /** How many days the clock is wrong by, from now on. */
  clockError: rarely(fc.constantFrom(0, 0, 0, -1, -9, -4000, 2, 400), null),
  zone: rarely(fc.constantFrom(...ZONES), null),
  hour: fc.nat(23),
  deeds: fc.array(deed, { maxLength: 8, size: 'max' }),
  /** Whether each check is remembered, until the pupil stops. */
  checks: fc.array(fc.nat(4).map(Boolean), { maxLength: 30, size: 'max' }),
});

const syllabus = () => syllabusOf(useContentStore.getState().catalogue);
const due = () =>
  checksDue(syllabus(), useStudyRows.getState(), dayOf(Date.now())).map(({ itemId }) => itemId);

async function act(model, { kind, n }) {
  const mistake = `m${n}`;
  const mastered = model.isKeptUp(mistake);
  if (kind === 'read') {
    await markRead(`p${n % 12}`);
    model.read(`p${n % 12}`);
  } else if (kind === 'star') {
    const id = `${'pf'[n % 2]}${n % 12}`;
    await flipStar(TYPES[id[0]], id, '');
    model.add(id, model.isKeptUp(id) ? 'unstar' : 'star');
    jest.advanceTimersByTime(8000);
  } else if (kind === 'undone') {
    await takeBack(await giveAnswer(itemOf(mistake), mastered ? 'forgot' : 'mastered'));
  } else if (kind === 'master' || kind === 'again') {
    const answer = kind === 'master' ? 'mastered' : 'again';
    await giveAnswer(itemOf(mistake), answer);
    if (!mastered) model.add(mistake, answer);
  } else if (
    !model.events.some(({ id, time }) => id === mistake && dayNumber(time) === dayNumber(Date.now()))
  ) {
    await setMastered(mistake, kind === 'slip' && !mastered);
    if (kind === 'slip') await setMastered(mistake, mastered);
    else if (mastered) model.add(mistake, 'unmastered');
  }
}

async function expectWeek(model, day) {
  const monday = day - weekdayOf(day);
  const week = [0, 1, 2, 3, 4, 5, 6].map((weekday) => model.countsOn(monday + weekday));
  expect(weekOf(monday, await readLog(weekSpan(monday)))).toEqual(week);
}

async function live(days, device, seen) {
  const model = revisionModel();
  let [date, error] = [0, 0];
  env.TZ = ZONES[0];
  for (const { daysAway, clockError, zone, hour, deeds, checks } of days) {
    [date, error, env.TZ] = [date + 1 + daysAway, clockError ?? error, zone ?? env.TZ];
    jest.setSystemTime(Date.UTC(2027, 1, date + error) + hour * HOUR);
    await launchOn(device, content);
    await watchForSetBack();
    model.lookAtClock();
    seen.offsets.add(new Date().getTimezoneOffset());
    seen.longest = Math.max(seen.longest, due().length);
    for (const remembered of checks) {
      const list = model.due();
      expect(due()).toEqual(list);
      if (list.length === 0) break;
      await giveAnswer(itemOf(list[0]), remembered ? 'remembered' : 'forgot');
      model.add(list[0], remembered ? 'remembered' : 'forgot');
      seen.checks++;
    }
    for (const one of deeds) await act(model, one);

    const mastered = [...useProgress.getState().mastery.values()].filter((row) => row.mastered);
    expect(mastered.map(({ mistakeId }) => mistakeId).sort()).toEqual(model.mastered().sort());
    expect(due()).toEqual(model.due());
    const missed = oftenMissed(syllabus(), useStudyRows.getState());
    expect(missed.map(({ itemId, count }) => [itemId, count])).toEqual(model.missed());
    await expectWeek(model, dayOf(Date.now()));
  }
  for (const day of new Set(model.events.map(({ time }) => dayNumber(time)))) await expectWeek(model, day);
  const history = historyOf(await readLog({ latest: 99_999 }), 0, true).flatMap(({ items }) => items);
  expect(history.map(({ itemId, deed }) => `${itemId} ${deed}`)).toEqual(model.history());
}

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'nextTick', 'setImmediate', 'queueMicrotask'] }),
);
afterEach(() => {
  env.TZ = homeZone;
  jest.useRealTimers();
});

test('Ten weeks of days, with gaps, wrong clocks and journeys, give the counts and due lists of a plain model', async () => {
  const seen = { longest: 0, checks: 0, offsets: new Set() };
  await fc.assert(
    fc.asyncProperty(fc.array(pupilsDay, { minLength: 70, maxLength: 70 }), async (days) => {
      const device = temporaryDevice();
      await live(days, device, seen).finally(device.discard);
    }),
    { numRuns: process.env.STRESS ? 60 : 2, unbiased: true, endOnFailure: true },
  );
  expect(seen.offsets.size).toBeGreaterThan(2);
  expect(seen.longest).toBe(20);
  expect(seen.checks).toBeGreaterThan(200);
}, 900_000);
