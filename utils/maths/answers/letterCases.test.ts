import fc from 'fast-check';

import { featureWords } from '../../strings/features';
import { read } from '../entries/testing/read';
import { ratio } from '../exact/ratio';
import { plainSentence } from '../notation/notation';
import { comparedRows, shownRows } from '../testing/shown';
import { givenExtremeRow, withUnknownExtreme } from './givenExtreme';
import { conditionIn } from './testing/functions';

const pair = (text) => comparedRows(read(text))['y₁ and y₂'];
function extremeLines(text, value) {
  const graph = read(text);
  return givenExtremeRow(graph, withUnknownExtreme(graph), ratio(value), featureWords).lines.map(
    plainSentence,
  );
}
const small = fc.integer({ min: -3, max: 3 });
const HALVES = Array.from({ length: 25 }, (_, index) => index / 2 - 6);
const claims = (lines) =>
  lines
    .flatMap((line) => [...line.matchAll(/^(.*) for (.*m.*)$/g)])
    .map(([, what, where]) => [what, conditionIn(where)]);

test('A line with a letter says when it rises, and which quadrants it passes or misses', () => {
  const rows = shownRows(read('y=(2m+1)x+m−3'));
  expect(rows['As m varies']).toEqual([
    'y rises as x increases for m > −1/2',
    'y falls as x increases for m < −1/2',
    'a constant function for m = −1/2',
  ]);
  expect(rows['Quadrants by m']).toEqual([
    'through II, III, IV for m < −1/2',
    'through I, III, IV for −1/2 < m < 3',
    'through I, II, III for m > 3',
    'through the origin for m = 3',
    'not through I for m ≤ −1/2',
    'not through II for −1/2 ≤ m ≤ 3',
    'not through IV for m ≥ 3',
  ]);
});

test('The quadrants of a parabola leave out the value that makes it a line', () => {
  expect(shownRows(read('y=(m−1)x²+2x+1'))['Quadrants by m']).toContain('not through IV for m > 1');
});

test('A letter’s cases come first, until its value is known', () => {
  const headings = (text) => Object.keys(shownRows(read(text)));
  expect(headings('y=kx+2').slice(0, 4)).toEqual(['Fixed point', 'As k varies', 'Quadrants by k', 'k = 1']);
  expect(headings('y=kx+2;k=3').slice(-2)).toEqual(['As k varies', 'Quadrants by k']);
});

test.each([
  ['y=x²−2mx+m²−1', 'vertex (m, −1), axis x = m'],
  ['y=mx²−2mx−3m', 'vertex (1, −4m), axis x = 1'],
  ['y=x²+mx', 'vertex (−(1/2)m, −(1/4)m²), axis x = −(1/2)m'],
  ['y=x²−2mx+m²−1(x≤2)', 'all through the range, y falls as x increases for m ≥ 2'],
  ['y=x²−2x(m≤x≤m+1)', 'all through the range, y falls as x increases for m ≤ 0'],
  ['y=(m−2)x²+1', 'opens downward for m < 2'],
  ['y=(1−2m)/x', 'within each quadrant, y rises as x increases for m > 1/2'],
])('%s has %s', (text, line) => {
  expect(shownRows(read(text))['As m varies']).toContain(line);
});

test.each([
  ['y=(2m+1)x+m−3;y=3x−3', 'parallel for m = 1'],
  ['y=x²−2x−3(x≤−1),−x²+2x+3(−1<x<3),x²−2x−3(x≥3);y=x+b', '3 common points for b = 1 or b = 13/4'],
  ['y=ax²;y=2(1≤x≤2)', '1 common point for 1/2 ≤ a ≤ 2'],
  ['y=k/x;y=−x+6(1≤x≤4)', '2 common points for 8 ≤ k < 9'],
])('%s have %s', (text, line) => {
  expect(pair(text)).toContain(line);
});

test.each([
  ['y=x²−2mx+m²−1(1≤x≤3)', 3, 'minimum 3 for m = −1 or m = 5'],
  ['y=−(x−m)²+m²+1(−2≤x≤1)', 4, 'maximum 4 for m = −√3 or m = 2'],
  ['y=x²−2x+1(a≤x≤a+1)', 1, 'minimum 1 for a = −1 or a = 2'],
  ['y=x²−2x+3(0≤x≤m)', 3, 'maximum 3 for 0 ≤ m ≤ 2'],
  ['y=kx+3(−1≤x≤2)', 7, 'maximum 7 for k = −4 or k = 2'],
  ['y=x²−4x+c', 1, 'minimum 1 for c = 5'],
  ['y=x²+c(1<x≤2)', 1, 'minimum 1 for no c'],
  ['y=x²+m³x(1≤x≤2)', 1, 'This cannot be solved exactly here. Try the slider.'],
])('%s with the extreme %d has %s', (text, value, line) => {
  expect(extremeLines(text, value)).toContain(line);
});

test('The quadrants that a graph misses are those that plain evaluation misses', () => {
  const XS = [1e-4, 1e4, ...Array.from({ length: 800 }, (_, index) => (index + 1) / 16)];
  const SIDES = { I: [1, 1], II: [-1, 1], III: [-1, -1], IV: [1, -1] };
  fc.assert(
    fc.property(fc.constantFrom(-1, 0, 1), small, small, small, (a, b, c, d) => {
      const lines = shownRows(read(`y=(${a})x²+(m+(${b}))x+(${c})m+(${d})`))['Quadrants by m'] ?? [];
      for (const [what, holds] of claims(lines).filter(([own]) => own.startsWith('not'))) {
        const [across, up] = SIDES[what.split(' ').at(-1)];
        const misses = (m) => XS.every((x) => up * (a * x * x + (m + b) * across * x + c * m + d) <= 0);
        expect([what, HALVES.filter(holds)]).toEqual([what, HALVES.filter(misses)]);
      }
    }),
    { numRuns: 60 },
  );
});

test('A parabola and a segment share as many points as the quadratic formula gives', () => {
  fc.assert(
    fc.property(small, small, small, small, (b, c, k, from) => {
      const stated = claims(pair(`y=x²+(${b})mx+(${c});y=(${k})x+m(${from}<x≤${from + 3})`));
      for (const m of HALVES) {
        const root = Math.sqrt((b * m - k) ** 2 - 4 * (c - m));
        const xs = new Set([-root, root].map((own) => (k - b * m + own) / 2));
        const count = [...xs].filter((x) => x > from && x <= from + 3).length;
        const said = stated.filter(([what, holds]) => what.includes('common') && holds(m));
        expect([m, said.map(([what]) => parseInt(what) || 0)]).toEqual([m, [count]]);
      }
    }),
    { numRuns: 60 },
  );
});

test('A letter gives a typed extreme exactly where plain evaluation says so', () => {
  fc.assert(
    fc.property(fc.constantFrom(-1, 1), small, small, small, fc.boolean(), (a, c, from, value, slides) => {
      const range = slides ? `m+(${from})≤x≤m+(${from + 2})` : `${from}≤x≤${from + 2}`;
      const stated = claims(extremeLines(`y=(${a})(x−2m)²+(${c})(${range})`, value));
      const heights = (m) =>
        [0, 0.5, 1, 1.5, 2].map((step) => a * (from + step + (slides ? m : 0) - 2 * m) ** 2 + c);
      [Math.min, Math.max].forEach((extreme, index) =>
        expect(HALVES.filter(stated[index][1])).toEqual(
          HALVES.filter((m) => extreme(...heights(m)) === value),
        ),
      );
    }),
    { numRuns: 100 },
  );
});
