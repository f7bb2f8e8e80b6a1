import * as fc from 'fast-check';

import { createMemoryRepository } from '../storage/memoryRepository';
import { allRows } from '../storage/testing/fixtureRows';
import { temporaryDevice } from '../storage/testing/nodeConnection';
import {
  fixtureContent,
  fixtureFormula,
  fixtureGraph,
  fixtureMistake,
  fixturePoint,
} from '../testing/fixtureContent';
import { startTestStores } from '../testing/startTestStores';
import { watchToasts } from '../testing/watchToasts';
import { giveAnswer } from './answers';
import {
  addFavourite,
  editFavourite,
  flipStar,
  removeFavourite,
  restoreFavourite,
  useFavourites,
} from './favouritesStore';
import { storeGraphState, useGraphStates } from './graphStore';
import { markRead, resetMastery, setMastered, useProgress } from './progressStore';
import { forgetQueries, rememberQuery, useRecentQueries } from './recentQueriesStore';
import { resetAllProgress } from './resetStore';
import { readLog } from './studyLog';
import { studyModel } from './testing/studyModel';
import { useUserRows } from './userData';

const WEIGHTS = {
  add: 6,
  flip: 6,
  remove: 4,
  undo: 3,
  restore: 3,
  answer: 5,
  edit: 6,
  read: 4,
  master: 4,
  unmaster: 1,
  plot: 1,
  search: 6,
  forgetQueries: 1,
  reset: 1,
  wait: 2,
  setClock: 2,
  relaunch: 2,
  update: 2,
};
const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  type: fc.constantFrom('point', 'point', 'formula', 'mistake', 'graph'),
  a: fc.nat(59),
  b: fc.nat(59),
  /** The next step does not wait for this one's write. */
  hurried: fc.boolean(),
});

async function shownByStores() {
  const { removed, misses } = useUserRows.getState();
  const { reads, mastery, lastPointId } = useProgress.getState();
  const latestFirst = (rows) => [...rows.values()].sort((a, b) => b.sequence - a.sequence);
  return {
    favourites: useFavourites
      .getState()
      .favourites.map(({ itemType, itemId, name, note }) => ({ key: `${itemType}:${itemId}`, name, note })),
    reads: latestFirst(reads).map(({ pointId }) => pointId),
    lastPointId,
    removed: Object.fromEntries([...removed].map(([key, { name, note }]) => [key, { name, note }])),
    log: (await readLog({ latest: 999 })).map(({ itemId, deed }) => `${itemId} ${deed}`),
    misses: [...misses.values()].flatMap(({ itemId, count }) => Array(count).fill(itemId)).sort(),
    decisions: latestFirst(mastery).map(({ mistakeId, mastered }) => ({ id: mistakeId, mastered })),
    graph: useGraphStates.getState().states.get('linear'),
    queries: useRecentQueries.getState().queries,
  };
}

/** Plays the steps on the stores and on the model, and gives the rows that the repository ends with. */
async function play(steps, open) {
  const model = studyModel();
  let toasts = watchToasts();
  let live = [10, 11, 12];
  const retired = [];
  let repository, pending;
  const launch = async () => {
    await pending;
    const content = fixtureContent({
      contentVersion: `1.${retired.length}`,
      points: live.map((n) => fixturePoint(`p${n}`)),
      formulas: live.map((n) => fixtureFormula(`f${n}`)),
      mistakes: live.map((n) => fixtureMistake(`m${n}`)),
      retired,
    });
    repository = await startTestStores({ repository: await open(), content });
    model.relaunch();
  };
  const settled = async () => {
    await pending;
    expect(await shownByStores()).toEqual(model.shown());
  };
  await launch();

  for (const [index, { kind, type, a, b, hurried }] of steps.entries()) {
    const n = live[a % live.length];
    const id = `${type[0]}${type === 'graph' ? a % 3 : n}`;
    const key = `${type}:${id}`;
    const graph = type === 'graph' ? fixtureGraph(`${a % 3}`) : undefined;
    const texts = [{ name: `名${b}` }, { note: `记${index}` }, { name: '', note: '' }][b % 3];
    const answer = ['mastered', 'again', 'remembered', 'forgot'][b % 4];
    const both = (written, ...args) => {
      pending = written;
      model[kind](...args);
    };
    await {
      add: () => both(addFavourite(type, id, graph), key),
      flip: () => both(flipStar(type, id, id, graph), key),
      remove: () => both(removeFavourite(type, id, id), key),
      restore: () => both(restoreFavourite(type, id), key),
      answer: () => both(giveAnswer({ itemType: 'mistake', itemId: `m${n}` }, answer), `m${n}`, answer),
      edit: () => both(editFavourite(type, id, texts), key, texts),
      read: () => both(markRead(`p${n}`), `p${n}`),
      master: () => both(setMastered(`m${n}`, b % 3 > 0), `m${n}`, b % 3 > 0),
      unmaster: () => both(resetMastery([`m${n}`, 'm10']), [`m${n}`, 'm10']),
      plot: () => both(storeGraphState(fixtureGraph(`${b}`)), fixtureGraph(`${b}`)),
      search: () => both(rememberQuery(` 词${b % 14} `), `词${b % 14}`),
      forgetQueries: () => both(forgetQueries()),
      reset: () => both(resetAllProgress()),
      async undo() {
        await pending;
        if (toasts.messages().at(-1)?.startsWith('Removed')) both(toasts.pressAction());
      },
      async wait() {
        await pending;
        both(jest.advanceTimersByTime(8000));
        toasts = watchToasts();
      },
      async setClock() {
        await pending;
        jest.setSystemTime(Date.UTC(2000 + b, 0));
      },
      relaunch: launch,
      async update() {
        const added = 13 + retired.length / 3;
        live = [...live.filter((other) => other !== n), added];
        const successor = live[b % 4];
        for (const [type, letter] of [
          ['point', 'p'],
          ['formula', 'f'],
          ['mistake', 'm'],
        ]) {
          retired.push({ type, id: `${letter}${n}`, successor: successor && `${letter}${successor}` });
        }
        await pending;
        model.retire(n, successor);
        await launch();
      },
    }[kind]();
    if (!hurried) await settled();
  }
  await launch();
  await settled();
  return allRows(repository);
}

test('Any run of actions, relaunches, updates and clock changes shows what the model does, on SQLite as in memory', async () => {
  const startClock = () =>
    jest.useFakeTimers({
      now: Date.UTC(2030, 0),
      doNotFake: ['setTimeout', 'nextTick', 'setImmediate', 'queueMicrotask'],
    });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), async (steps) => {
      const memory = createMemoryRepository();
      const device = temporaryDevice();
      try {
        startClock();
        const inMemory = await play(steps, async () => memory);
        startClock();
        expect(await play(steps, () => device.launch().open())).toEqual(inMemory);
      } finally {
        device.discard();
      }
    }),
    { numRuns: process.env.STRESS ? 1000 : 60 },
  );
}, 900_000);
