import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { Linter } from 'eslint';

import config from '../../eslint.config';
import { appSources } from '../phones/testing/appSources';
import { OFFLINE } from './bans';

const linter = new Linter();
/** Comments cannot switch a rule off here. */
const messages = (file, code, rules = /no-restricted|return-type/) =>
  linter
    .verify(code, config, {
      filename: resolve(file),
      allowInlineConfig: false,
      ruleFilter: ({ ruleId }) => rules.test(ruleId),
    })
    .map(({ message }) => message);

test('the app’s source makes no network call', () => {
  expect(appSources).toContain('App.tsx');
  const calls = appSources.filter((file) =>
    messages(file, readFileSync(file, 'utf8'), /^no-restricted/).some((message) => message.includes(OFFLINE)),
  );
  expect(calls).toEqual([]);
});

test.each([
  'fetch(address);',
  '// eslint-disable-next-line\nnew WebSocket(address);',
  'globalThis.fetch(address);',
  'const { fetch: get } = globalThis;',
  'new XMLHttpRequest();',
  'File.downloadFileAsync(address, folder);',
  "const source = { uri: 'https://example.org/a.png' };",
  "import { fetch } from 'expo/fetch';",
])('%s counts as a network call, on the web too', (code) => {
  for (const file of ['utils/any.ts', 'utils/any.web.ts'])
    expect(messages(file, code).join()).toContain(OFFLINE);
});

test.each([
  'document.title;',
  'list.toSorted();',
  'Object.groupBy(list, key);',
  'map.values().map(String);',
  'new Intl.Segmenter();',
  '/[a]/v.test(text);',
  'StyleSheet.absoluteFillObject;',
])('%s is refused where a phone would run it', (code) => {
  expect(messages('utils/any.ts', code)).toHaveLength(1);
  expect(messages('utils/any.web.ts', code)).toEqual([]);
  expect(messages('scripts/any.ts', code)).toEqual([]);
});

test.each([
  ['pages/homePage/Any.tsx', '../../utils/storage/repository', 1],
  ['pages/homePage/Any.tsx', '../ChapterPage', 1],
  ['pages/homePage/Any.tsx', '../../utils/stores/progressStore', 0],
  ['components/cards/Card.tsx', '../../pages/ChapterPage', 1],
  ['components/routes/Routes.tsx', '../../pages/ChapterPage', 0],
  ['components/Plot/Any.tsx', '../../utils/stores/graphStore', 1],
  ['utils/maths/any.ts', 'react', 1],
  ['utils/maths/any.ts', '../theme', 1],
  ['utils/storage/any.ts', 'expo-sqlite', 1],
  ['utils/storage/any.ts', '../stores/graphStore', 1],
  ['utils/theme.ts', '../components/cards/Card', 1],
  ['utils/study/any.ts', '../stores/graphStore', 1],
  ['App.tsx', './scripts/browser/serve', 1],
])('%s importing %s breaks %i rules', (file, path, count) => {
  expect(messages(file, `import * as it from '${path}';`)).toHaveLength(count);
});

test('a function in the source states its return type, and one in a test need not', () => {
  const code = 'export function one() { return 1; }';
  expect(messages('utils/any.ts', code)).toHaveLength(1);
  expect(messages('utils/any.test.ts', code)).toEqual([]);
});
