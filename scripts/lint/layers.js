const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '../..');
const inside = (folder) => readdirSync(join(ROOT, folder)).map((name) => `${folder}/${name}`);
const allBut = (paths, ...kept) => paths.filter((path) => !kept.includes(path));

const BUILD_TIME = ['scripts', 'plugins', 'e2e', 'content'];
const SCREENS = ['App.tsx', 'pages', 'components'];
const PLAIN_UTILS = allBut(inside('utils'), 'utils/storage', 'utils/stores', 'utils/testing');

/** Each layer, and what it must not import. */
const LAYERS = [
  [['Types.ts'], [...SCREENS, 'utils', 'node_modules']],
  ...inside('pages').map((page) => [[page], ['App.tsx', 'utils/storage', ...allBut(inside('pages'), page)]]),
  [['components'], ['App.tsx', 'utils/storage']],
  [allBut(inside('components'), 'components/routes'), ['pages']],
  [['components/Plot'], ['utils/stores', ...allBut(inside('components'), 'components/Plot')]],
  [['utils'], SCREENS],
  [['utils/maths'], ['node_modules', ...allBut(inside('utils'), 'utils/maths')]],
  [['utils/storage'], ['utils/stores']],
  [PLAIN_UTILS, ['utils/storage', 'utils/stores']],
  [['index.ts', 'utils', ...SCREENS], BUILD_TIME],
  [['scripts'], SCREENS],
];

/** For `import/no-restricted-paths`. */
module.exports = {
  basePath: ROOT,
  zones: LAYERS.map(([target, from]) => ({
    target,
    from,
    message: 'The layers are in scripts/lint/layers.js.',
  })),
};
