import { join } from 'node:path';

import { PHONE } from '../../utils/maths/testing/scenes';
import { searchDocuments } from '../../utils/search/documents';
import { catalogueOf } from '../../utils/storage/bundleReader';
import { runOnHermes } from '../bench/runOnHermes';
import { shipped } from '../search/testing/shippedSearch';
import { inputs } from './testing/inputs';
import { outputsOf } from './testing/outputs';

let inNode, onHermes;

beforeAll(async () => {
  const setting = {
    documents: searchDocuments(shipped),
    catalogue: catalogueOf(shipped),
    tables: shipped.searchTables,
    stage: PHONE,
  };
  const job = JSON.stringify({ setting, inputs });
  const [line] = await runOnHermes(join(__dirname, 'testing/printOutputs.ts'), { JOB: JSON.stringify(job) });
  onHermes = JSON.parse(line);
  if (onHermes.error) throw new Error(onHermes.error);
  inNode = await outputsOf(JSON.parse(job));
});

test.each(Object.keys(inputs))('Hermes and Node agree on every output of %s', (kind) => {
  const differences = inputs[kind]
    .map((_, at) => ({ node: inNode[kind][at], hermes: onHermes[kind][at] }))
    .filter(({ node, hermes }) => node !== hermes);
  expect(differences.slice(0, 3)).toEqual([]);
});

test.each([
  ['reading', '"functions"'],
  ['answers', '√'],
  ['solving', 'Substitute'],
  ['framing', '"camera"'],
  ['search', '"groups":["'],
])('The inputs for %s get past the refusals, to outputs with %s', (kind, mark) => {
  const reached = inNode[kind].filter((line) => JSON.stringify(JSON.parse(line)[1]).includes(mark));
  expect(reached.length).toBeGreaterThan(inputs[kind].length / 4);
});
