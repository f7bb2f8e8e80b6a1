import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sampleContent, writeProject } from './testing/sampleFolder';

let root;
beforeEach(() => (root = writeProject(sampleContent())));
afterEach(() => rmSync(root, { recursive: true }));

const build = (...args) =>
  spawnSync(process.execPath, [require.resolve('tsx/cli'), join(__dirname, 'build.ts'), ...args], {
    cwd: root,
    encoding: 'utf8',
  });
const read = (file) => readFileSync(join(root, file), 'utf8');

test('A release is recorded, and a later build that fails leaves the bundle as it was', () => {
  expect(build('--record')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('1 formulas (1 machine-checked), 1 mistakes (1 machine-checked)'),
  });
  expect(JSON.parse(read('content/released.json')).ids.point).toEqual(['direct', 'slope']);
  expect(Object.keys(JSON.parse(read('assets/content-summary.json')))).toEqual([
    'contentVersion',
    'edition',
    'presets',
  ]);

  const before = [read('assets/content.json'), read('content/released.json')];
  writeFileSync(join(root, 'content/mistakes/signs.yaml'), 'id: [');
  expect(build('--record')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('mistakes/signs.yaml'),
  });
  expect([read('assets/content.json'), read('content/released.json')]).toEqual(before);
});

test('--only writes nothing, and refuses a file that is not content', () => {
  expect(build('--only', 'content/chapters/23.yaml').status).toBe(0);
  expect(build('--only', 'chapters/99.yaml')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('chapters/99.yaml is not a file under content'),
  });
  expect(existsSync(join(root, 'assets'))).toBe(false);
});
