import { readFileSync } from 'node:fs';

import { appSources } from './testing/appSources';
import { scanWorklets } from './testing/scanWorklets';

// The Babel plugin reads the file for its source map, so a planted fault borrows the name of a real one.
const scan = (source) => scanWorklets('components/cards/Card.tsx', source);

test('no worklet of the app has a fault that only a phone would show', () => {
  const scans = appSources
    .filter((file) => !file.includes('.web.'))
    .map((file) => ({ file, ...scanWorklets(file, readFileSync(file, 'utf8')) }));
  expect(scans.flatMap(({ file, faults }) => faults.map((fault) => `${file}: ${fault}`))).toEqual([]);
  expect(scans.find(({ file }) => /maths.sample\.ts$/.test(file))?.count).toBeGreaterThan(0);
});

test.each([
  [
    'a default parameter from outside',
    `const TOP = 9; function f(max = TOP) { 'worklet'; return max; }`,
    /cannot see TOP/,
  ],
  [
    'a default parameter that the body uses too',
    `const TOP = 9; function f(max = TOP) { 'worklet'; return max + TOP; }`,
    /cannot see TOP/,
  ],
  ['a class', `class Ratio {} function f() { 'worklet'; return new Ratio(); }`, /instance of Ratio/],
  [
    'a global of the other runtime',
    `function f(a) { 'worklet'; return setTimeout(a); }`,
    /cannot see setTimeout/,
  ],
  [
    'a function kept from a loop',
    `function f(kept) { 'worklet'; for (let i = 0; i < 3; i++) kept.push(() => i); }`,
    /loop's i/,
  ],
  [
    'a fault in a component’s callback',
    `import { useDerivedValue } from 'react-native-reanimated';
     export default function Any() {
       return useDerivedValue(() => { const kept = []; for (const a of [1, 2]) { const b = a; kept.push(() => b); } return kept; });
     }`,
    /loop's b/,
  ],
])('the scan finds %s', (_, source, fault) => {
  expect(scan(source).faults).toEqual([expect.stringMatching(fault)]);
});

test('the scan accepts captured constants, literal defaults and callbacks that end within their loop', () => {
  const source = `const TOP = 9;
    function f(rows, least = 1) {
      'worklet';
      for (let i = 0; i < TOP; i++) rows[i] = rows[i].map((cell) => Math.max(least, cell * i));
      return rows;
    }`;
  expect(scan(source)).toEqual({ count: 1, faults: [] });
});
