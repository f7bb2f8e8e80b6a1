import fc from 'fast-check';

import { readStoredGraph, storedGraph } from '../../graphs/storedGraph';
import { obstacleText, workingRows } from '../../strings/solving';
import { fixtureGraph } from '../../testing/fixtureContent';
import { equations, read } from '../entries/testing/read';
import { numbersOf } from '../exact/values';
import { withLetters } from '../graph/letters';
import { plain, plainSentence } from '../notation/notation';
import { givenPoints, likelyPoints } from './problem';
import { solve } from './solve';
import { workingOf } from './working';

const solved = (graph) => solve(graph, likelyPoints(graph, givenPoints(graph)));
const rows = (working) =>
  workingRows(working).map(({ lines, system = [] }) =>
    [...lines.map(plainSentence), ...system.map(plain)].join(' | '),
  );

test.each([
  ['y=kx+b;(−2,2);(0,1)', 'y = −(1/2)x + 1'],
  ['y=x²+bx+c;(1,0);(0,3)', 'y = x² − 4x + 3'],
  ['y=ax²+bx+c;(−1,10);(1,4);(2,7)', 'y = 2x² − 3x + 5'],
  ['y=a(x−1)²+4;(3,0)', 'y = −(x − 1)² + 4'],
  ['y=k/x;(−3,4)', 'y = −12/x'],
  ['y=a(x+1)(x−3);(0,3)', 'y = −x² + 2x + 3'],
  ['y=a(x−h)²+k;h=−2;k=1;(0,9)', 'y = 2(x + 2)² + 1'],
  ['y=kx+b;k=2;(1,5)', 'y = 2x + 3'],
  ['y=kx+b;(1,2);(2,4);(3,6)', 'y = 2x'],
  ['y=kx+b;(1,2);(5,2)', 'y = 2'],
  ['y=kx+b;(0,√3);(3,0)', 'y = −(√3/3)x + √3'],
  ['s=kt+b;(1,2.5);(3,3.5)', 's = 0.5t + 2'],
  ['y=x/k;(6,2)', 'y = (1/3)x'],
  ['y=k/x;(m+1,2);(3,m)', 'y = 6/x'],
  ['y=8(0<x≤3),kx+b(x>3);(5,11);(7,14)', 'y = 8 (0 < x ≤ 3), (3/2)x + 7/2 (x > 3)'],
])('%s is solved as %s, and its working comes back from the stored graph', (text, equation) => {
  const before = read(text);
  const { graph, working } = solved(before);
  expect(equations(graph)).toEqual([equation]);
  expect([
    workingOf(before),
    workingOf(readStoredGraph({ ...fixtureGraph(), graph: storedGraph(graph) })),
  ]).toEqual([null, working]);
});

test('The working substitutes, gives the system, solves it and states the equation', () => {
  expect(rows(solved(read('y=kx+b;A(−2,2);B(0,1)')).working)).toEqual([
    'Substitute A(−2, 2), B(0, 1) into y = kx + b.',
    '−2k + b = 2 | b = 1',
    'Solving gives k = −1/2, b = 1.',
    'So the equation is y = −(1/2)x + 1.',
  ]);
  expect(rows(solved(read('y=a(x−h)²+k;h=1;k=4;(3,0)')).working).slice(0, 2)).toEqual([
    'It is known that h = 1, k = 4. | Substitute (3, 0) into y = a(x − 1)² + 4.',
    '4a + 4 = 0',
  ]);
  expect(rows(solved(read('y=2x+1;P(m,7);(0,0)')).working).slice(1)).toEqual([
    '2m + 1 = 7',
    'Solving gives m = 3.',
  ]);
});

test.each([
  ['y=ax²+bx+c;(1,0)', /Too few points: 2 more are/],
  ['y=kx+b;(1,2);(1,2)', /Too few points: 1 more is/],
  ['y=kx;(0,0)', /Too few/],
  ['y=kx+b;(1,2);(1,3)', /contradict/],
  ['y=kx+b;(0,0);(1,1);(2,5)', /contradict/],
  ['y=ax²+bx+c;(0,1);(1,2);(2,3)', /one straight line/],
  ['y=x²−2mx+m²−1;(1,0)', /^m does not enter linearly/],
  ['y=a(x−h)²+k;(0,1);(1,2);(2,7)', /^h does not enter linearly/],
  ['y=k/x;(3,0)', /its k would be 0/],
  ['y=a(x−1)²+4;(3,4)', /its a would be 0/],
  ['y=k/x;A(0,3)', /no value at the x of A\(0, 3\)/],
  ['y=kx(x>0);(−1,3)', /no value at the x/],
  ['y=kx;(0.001,9999)', /between −1000000 and 1000000/],
  ['y=asinx;(1,1)', /wave/],
])('%s cannot be solved, and a sentence says why', (text, sentence) => {
  expect(obstacleText(solved(read(text)).obstacle)).toMatch(sentence);
});

test('A hyperbola fixes a point’s letter, which a line through that point then keeps', () => {
  const hyperbola = solved({ ...read('y=m/x;y=kx+b;A(1,4);B(n,−2)'), selected: 0 }).graph;
  const both = solved({ ...hyperbola, selected: 1 }).graph;
  expect(equations(both)).toEqual(['y₁ = 4/x', 'y₂ = 2x + 2']);
  expect(rows(workingOf({ ...both, selected: 0 }))[2]).toBe('Solving gives m = 4, n = −2.');
  expect(rows(workingOf(both))[0]).toMatch('Substitute A(1, 4), B(−2, −2)');
  expect(workingOf(withLetters(both, { k: { n: 3n, d: 1n } }))).toBeNull();
});

test('A line is found through the named intercepts of a parabola', () => {
  const points = [
    { name: 'B', place: { kind: 'xIntercept', owner: 0, index: 1 } },
    { name: 'C', place: { kind: 'yIntercept', owner: 0, index: 0 } },
  ];
  expect(equations(solved({ ...read('y=−x²+2x+3;y=kx+b'), points }).graph)[1]).toBe('y₂ = −x + 3');
});

test('Each solved equation passes through its points', () => {
  const FORMS = [
    ['y=kx+b', 2, ({ k, b }, x) => k * x + b],
    ['y=k/x', 1, ({ k }, x) => k / x],
    ['y=ax²+bx+c', 3, ({ a, b, c }, x) => a * x * x + b * x + c],
    ['y=a(x−2)²+k', 2, ({ a, k }, x) => a * (x - 2) ** 2 + k],
    ['y=(m−1)x²+2mx+n', 2, ({ m, n }, x) => (m - 1) * x * x + 2 * m * x + n],
  ];
  const halves = fc.integer({ min: -20, max: 20 });
  const places = fc.uniqueArray(fc.tuple(halves, halves), {
    minLength: 3,
    maxLength: 3,
    selector: ([x]) => x,
  });
  fc.assert(
    fc.property(fc.constantFrom(...FORMS), places, ([form, count, at], all) => {
      const points = all.slice(0, count);
      const { graph } = solved(read([form, ...points.map(([x, y]) => `(${x}/2,${y}/2)`)].join(';')));
      fc.pre(graph !== undefined);
      for (const [x, y] of points) expect(at(numbersOf(graph.letters), x / 2)).toBeCloseTo(y / 2, 8);
    }),
    { numRuns: 400 },
  );
});
