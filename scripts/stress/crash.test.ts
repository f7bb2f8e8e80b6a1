import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { buildSync } from 'esbuild';
import * as fc from 'fast-check';

import { createMemoryRepository } from '../../utils/storage/memoryRepository';
import { allRows } from '../../utils/storage/testing/fixtureRows';
import { temporaryDevice } from '../../utils/storage/testing/nodeConnection';
import { doStep, kindOfStep } from './testing/crashSteps';

const KILLS = process.env.STRESS ? 200 : 30;
const KILLS_PER_DEVICE = 10;
const CHILD = join(__dirname, '../../.cache/crashChild.js');

/**
 * Kills the child `delay` ms after its `lines`th line, which may be inside a statement, unless it has died
 * between two statements by then. Gives the first step that it did not acknowledge.
 */
async function runAndKill(folder, firstStep, { lines, delay, statements }) {
  const args = [CHILD, folder, `${firstStep}`, `${statements}`];
  const child = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const closed = once(child, 'close');
  let output = '';
  const printed = () => output.split('\n').length - 1;
  const reached = new Promise((resolve) =>
    child.stdout.on('data', (text) => {
      output += text;
      if (printed() >= lines) resolve();
    }),
  );
  await Promise.race([reached, closed]);
  await setTimeout(delay);
  child.kill('SIGKILL');
  expect(await closed).toEqual([null, 'SIGKILL']);
  return firstStep + printed() - 1;
}

async function everythingIn(repository) {
  const catalogue = await repository.readCatalogue();
  const points = await Promise.all(
    (catalogue?.points ?? []).map(({ id }) => repository.readItem('point', id)),
  );
  const hits = catalogue && (await repository.search('知识点'));
  return { catalogue, points, hits, rows: await allRows(repository) };
}

test(`A process killed at ${KILLS} random moments leaves each acknowledged step, and none half done`, async () => {
  buildSync({
    entryPoints: [join(__dirname, 'testing/crashChild.ts')],
    outfile: CHILD,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  const anyMoment = fc.record({
    lines: fc.integer({ min: 1, max: 40 }),
    delay: fc.nat(8),
    statements: fc.nat(200),
  });
  const moments = fc.sample(anyMoment, { numRuns: KILLS, unbiased: true });
  const interrupted = { write: 0, import: 0, reset: 0 };

  while (moments.length > 0) {
    const device = temporaryDevice();
    const twin = createMemoryRepository();
    let step = 0;
    try {
      // A device's first kill comes while its database is being made.
      for (const [index, moment] of moments.splice(0, KILLS_PER_DEVICE).entries()) {
        const unacknowledged = await runAndKill(
          device.folder,
          step,
          index === 0 ? { ...moment, lines: 1 } : moment,
        );
        interrupted[kindOfStep(unacknowledged)]++;
        while (step < unacknowledged) await doStep(twin, step++);

        const found = await everythingIn(await device.launch().open());
        expect(device.raw().pragma('integrity_check', { simple: true })).toBe('ok');
        device.quit();
        // The step under way may have been committed in the instant before its acknowledgement.
        if (!expect.objectContaining(await everythingIn(twin)).asymmetricMatch(found))
          await doStep(twin, step++);
        expect(found).toEqual(await everythingIn(twin));
      }
    } finally {
      device.discard();
    }
  }
  if (process.env.STRESS) {
    console.log('Kills by the step under way:', interrupted);
    expect(Math.min(...Object.values(interrupted))).toBeGreaterThan(0);
  }
}, 900_000);
