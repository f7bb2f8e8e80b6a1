// Works from a given step until it is killed, and prints the number of each step that was acknowledged.
import { writeSync } from 'node:fs';
import { join } from 'node:path';

import { databaseFiles } from '../../../utils/storage/sqlite/databaseFiles';
import { nodeConnection } from '../../../utils/storage/testing/nodeConnection';
import { doStep } from './crashSteps';

async function work(folder, firstStep) {
  nodeConnection().raw.close();
  writeSync(1, 'loaded\n');
  const repository = await databaseFiles(async (fileName) => nodeConnection(join(folder, fileName))).open();
  for (let step = firstStep; ; step++) {
    await doStep(repository, step);
    writeSync(1, `${step}\n`);
  }
}

work(process.argv[2], Number(process.argv[3]));
