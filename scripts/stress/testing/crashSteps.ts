import {
  favourite,
  logEntry,
  mastery,
  missCount,
  readMark,
  recall,
  recentQuery,
  removed,
} from '../../../utils/storage/testing/fixtureRows';
import { USER_TABLES } from '../../../utils/storage/userRows';
import { fixtureContent, fixturePoint } from '../../../utils/testing/fixtureContent';

const POINTS = 60;
const CYCLE = 8;
const pointId = (version, n) => `v${version}-${n % POINTS}`;

/** Each version renames every point, so an import that was half done could not pass for a whole one. */
function contentOf(version) {
  const numbers = Array.from({ length: POINTS }, (_, n) => n);
  return fixtureContent({
    contentVersion: `${version}`,
    points: numbers.map((n) => fixturePoint(pointId(version, n), { example: `${version} `.repeat(300) })),
    retired: numbers.map((n) => ({
      type: 'point',
      id: pointId(version - 1, n),
      successor: pointId(version, n),
    })),
  });
}

export function kindOfStep(step) {
  if (step % CYCLE === 0) return 'import';
  return step % (2 * CYCLE) === 5 ? 'reset' : 'write';
}

/** An endless, fixed run of work. Every step leaves a state unlike the one before it. */
export function doStep(repository, step) {
  const version = Math.floor(step / CYCLE) + 1;
  const id = pointId(version, step);
  return {
    import: () => repository.importContent(contentOf(version)),
    reset: () => repository.write({ clear: USER_TABLES }).then(repository.wipeTraces),
    write: () =>
      repository.write({
        remove: { queries: [recentQuery(`${step - 1}`, 0)] },
        put: {
          favourites: [favourite('point', id, step, { note: '笔记'.repeat(step % 250) })],
          reads: [readMark(id, step)],
          mastery: [mastery('m1', step, step % 2 === 0)],
          queries: [recentQuery(`${step}`, step)],
          removed: [removed('point', pointId(version, step + 1), step, { note: `${step}` })],
          log: [logEntry('point', id, 'forgot', step)],
          recalls: [recall('point', id, step)],
          misses: [missCount('point', id, step, step)],
          settings: [{ key: 'reachedChapter', value: `${step}` }],
        },
      }),
  }[kindOfStep(step)]();
}
