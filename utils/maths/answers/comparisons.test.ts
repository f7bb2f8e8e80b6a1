import fc from 'fast-check';

import { read } from '../entries/testing/read';
import { ratio } from '../exact/ratio';
import { graphOf } from '../graph/graph';
import { withLetters } from '../graph/letters';
import { plain } from '../notation/notation';
import { ALGEBRAIC, curve, typedCurves } from '../testing/curves';
import { COMPARE_EXERCISES, RELATIONS } from '../testing/exercises';
import { liesOn, withoutDecimals } from '../testing/readBack';
import { comparedRows } from '../testing/shown';
import { keyFeaturesOf } from './keyPoints';
import { conditionIn } from './testing/functions';

const rows = (text) => comparedRows(read(text));
const pair = (text) => rows(text)['y₁ and y₂'];
const intersections = (graph) =>
  keyFeaturesOf(graph).points.filter(({ place }) => place.kind === 'intersection');

test.each(COMPARE_EXERCISES)(
  'y₁ > y₂ for $firstAbove when a $first.preset curve meets a $second.preset one',
  ({ first, second, relation, intersections: points, firstAbove }) => {
    const graph = graphOf(curve(first.preset, first.values), curve(second.preset, second.values));
    const lines = comparedRows(graph)['y₁ and y₂'].map(withoutDecimals);
    expect(lines[0]).toBe(points.length > 0 ? `meet at ${points.join(', ')}` : RELATIONS[relation]);
    expect(lines[1]).toBe(`y₁ > y₂ for ${firstAbove}`);
    expect(lines.includes(RELATIONS.tangent)).toBe(relation === 'tangent');
  },
);

test('An intersection that is not rounded lies exactly on both curves, out to the limits of typing', () => {
  fc.assert(
    fc.property(typedCurves(ALGEBRAIC), typedCurves(ALGEBRAIC), (first, second) => {
      for (const { x, y } of intersections(graphOf(curve(...first), curve(...second))).filter(
        (point) => point.x.exact,
      ))
        expect([first, second].map((spec) => liesOn(spec, [plain(x.text), plain(y.text)]))).toEqual([
          true,
          true,
        ]);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['y=8(0<x≤3)，1.5x+3.5(x>3);y=2.2x', 'meet at (5, 11)', '0 < x < 5', 'x > 5'],
  ['y=60x(x≥0);y=100x−100(x≥0)', 'meet at (5/2, 150)', '0 ≤ x < 5/2', 'x > 5/2'],
  [
    'y=20x(x≥0，x为整数);y=7x+150',
    'They do not meet within their ranges',
    'x ≥ 12 (whole x)',
    '0 ≤ x ≤ 11 (whole x)',
  ],
  ['y=x²;y=2x−1', 'meet at (1, 1)', 'x ≠ 1', 'no x'],
  [
    'y=x²−7;y=−6/x',
    'meet at (−3, 2), (1, −6), (2, −3)',
    'x < −3 or 0 < x < 1 or x > 2',
    '−3 < x < 0 or 1 < x < 2',
  ],
  ['y=x²−3;y=2/x', 'meet at (−1, −2), (2, 1)', 'x < −1 or −1 < x < 0 or x > 2', '0 < x < 2'],
  ['y=x²+1;y=3/x', 'meet at ≈ (1.21, 2.47)', 'x < 0 or x > 1.21 (rounded)', '0 < x < 1.21 (rounded)'],
  ['y=x(x≤2)，2(x>2);y=x', 'y₁ = y₂ for x ≤ 2', 'no x', 'x > 2'],
])('For %s, Compare says "%s", with y₁ above for %s and below for %s', (text, meeting, above, below) => {
  expect(pair(text).slice(0, 3)).toEqual([meeting, `y₁ > y₂ for ${above}`, `y₁ < y₂ for ${below}`]);
});

test('A pair with a wave is only drawn, unless it is the same wave', () => {
  expect([pair('y=sin(x);y=x'), pair('y=sin(x);y=sin(x)')]).toEqual([
    [expect.stringContaining('only drawn')],
    [RELATIONS.identical],
  ]);
});

test('Of three plans, each stretch has its cheapest and its dearest', () => {
  expect(rows('y=20x(x≥0);y=10x+150(x≥0);y=600(x≥0)')).toMatchObject({
    Least: ['y₁ for 0 ≤ x < 15', 'y₂ for 15 < x < 45', 'y₃ for x > 45'],
    Greatest: ['y₃ for 0 ≤ x < 30', 'y₁ for x > 30'],
  });
});

test('An upright line meets a function within its range, in the pupil’s letters', () => {
  expect(rows('s=60t(0≤t≤4);t=3;t=5')).toEqual({
    's and t = 3': ['meet at (3, 180)'],
    's and t = 5': [RELATIONS.apart],
  });
});

test.each([
  ['y=x²−2x−3;y=x+m', 'm = −21/4'],
  ['y=k/x;y=−x+4', 'k = 4'],
  ['y=4/x;y=−x+b', 'b = −4 or b = 4'],
  ['y=x²+2;y=kx', 'k = −2√2 or k = 2√2'],
  ['y=4/x(x>0);y=−x+b', 'b = 4'],
  ['y=x²;y=2mx−m²', 'every m'],
])('%s touch for %s', (text, values) => {
  expect(pair(text)).toContain(`touching at one point for ${values}`);
});

test('Two graphs share as many points at each value of their letter as Compare says', () => {
  const small = fc.integer({ min: -3, max: 3 });
  const inLetter = fc.tuple(small, small).map(([times, rest]) => `((${times})m+(${rest}))`);
  const curves = fc.oneof(
    fc.tuple(inLetter, inLetter).map(([a, b]) => `${a}x²+${b}x+1`),
    inLetter.map((k) => `${k}/x`),
  );
  const COUNTS = { touching: 1, crossing: 1, two: 2, no: 0 };
  fc.assert(
    fc.property(curves, inLetter, small, (first, slope, intercept) => {
      const graph = read(`y=${first};y=${slope}x+(${intercept})`);
      for (const [, word, where] of comparedRows(graph)['y₁ and y₂'].flatMap((line) => [
        ...line.matchAll(/^(\w+) .*points? for (.+)/g),
      ]))
        for (const m of [-3, -2, -1, 0, 1, 2, 3].filter(conditionIn(where)))
          expect([m, intersections(withLetters(graph, { m: ratio(m) })).length]).toEqual([
            m,
            COUNTS[word] ?? +word,
          ]);
    }),
    { numRuns: 150 },
  );
});

test('A segment has its length, midpoint and line, and a triangle its area, sides and kind', () => {
  expect(rows('A(−1,0);B(3,0);C(1,2);△ABC;BC')).toEqual({
    Area: ['S△ABC = 4'],
    Sides: ['AB = 4', 'BC = 2√2 ≈ 2.83', 'AC = 2√2 ≈ 2.83', 'right-angled at C', 'isosceles: BC = AC'],
    BC: ['BC = 2√2 ≈ 2.83', 'midpoint (2, 1)', 'the line y = −x + 3'],
    'PB + PC': ['with P on the y-axis, least 2√5 ≈ 4.47 at P(0, 3/2)'],
  });
  expect(rows('A(2,0);B(1,√3);△OAB').Sides).toContain('equilateral');
  expect(rows('A(1,1);B(2,2);△OAB')).toEqual({ Area: ['S△OAB = 0', 'the three points are in a line'] });
});
