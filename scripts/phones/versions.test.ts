import { readFileSync } from 'node:fs';

const json = (path) => JSON.parse(readFileSync(path, 'utf8'));

test.each([
  ['react-native-reanimated', '4.5.5', 'drops a settled style, so the sheet jumps back after a pause'],
  ['react-native-worklets', '0.10.5', 'keeps its frame loop running in Android’s background'],
])('%s is at least %s, and `expo install` will not put back the one that %s', (name, least) => {
  const { version } = json(`node_modules/${name}/package.json`);
  expect(version.localeCompare(least, 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  expect(json('package.json').expo.install.exclude).toContain(name);
});
