// Works from a given step until it is killed, and prints the number of each step that was acknowledged.
import { writeSync } from 'node:fs';
import { join } from 'node:path';

import { databaseFiles } from '../../../utils/storage/sqlite/databaseFiles';
import { nodeConnection } from '../../../utils/storage/testing/nodeConnection';
import { doStep } from './crashSteps';

async function work(folder, firstStep, statementsToLive) {
  const mortal =
    (call) =>
    async (...args) => {
      if (statementsToLive-- === 0) process.kill(process.pid, 'SIGKILL');
      return call(...args);
    };
  const connect = async (fileName) => {
    const { exec, run, all, discard } = nodeConnection(join(folder, fileName));
    return { exec: mortal(exec), run: mortal(run), all: mortal(all), discard };
  };
  // Loads the driver, so that the parent's clock starts with the real work.
  nodeConnection().raw.close();
  writeSync(1, 'loaded\n');
  const repository = await databaseFiles(connect).open();
  for (let step = firstStep; ; step++) {
    await doStep(repository, step);
    writeSync(1, `${step}\n`);
  }
}

work(process.argv[2], Number(process.argv[3]), Number(process.argv[4]));
