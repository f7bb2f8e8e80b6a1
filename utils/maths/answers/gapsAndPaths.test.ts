import fc from 'fast-check';

import { featureWords } from '../../strings/features';
import { read } from '../entries/testing/read';
import { ratio } from '../exact/ratio';
import { plainSentence } from '../notation/notation';
import { comparisonsOf } from './comparisons';
import { gapPairsOf, givenGapRow } from './givenGap';
import { disagreements, functions } from './testing/functions';

const gapLines = (text, gap) => givenGapRow(read(text), ratio(gap), featureWords).lines.map(plainSentence);
const paths = (text) =>
  comparisonsOf(read(text), featureWords).filter(({ heading }) => heading === 'PA + PB');

test('Two travellers are a typed distance apart before and after one overtakes', () => {
  // 60t − 100(t − 1.5) = ±40, and 19/4 is past the end of the second range.
  expect(gapLines('s=60t(0≤t≤5);s=100(t−1.5)(1.5≤t≤4.5)', 40)).toEqual([
    's₁ − s₂ = 40 for t = 11/4',
    's₂ − s₁ = 40 for no t',
  ]);
  expect(gapLines('s=60t;s=100t−150', 40)).toEqual([
    's₁ − s₂ = 40 for t = 11/4',
    's₂ − s₁ = 40 for t = 19/4',
  ]);
});

test('A gap is not asked of one function, or of a wave', () => {
  expect(['y=x', 'y=x;y=sin(x)'].flatMap((text) => gapPairsOf(read(text)))).toEqual([]);
});

test('Two functions differ by a typed gap exactly where plain evaluation says so', () => {
  fc.assert(
    fc.property(functions, functions, fc.integer({ min: 1, max: 4 }), (one, other, gap) => {
      const [, where] = gapLines(`${one.text};${other.text}`, gap)[0].split(' for ');
      expect(disagreements(where, (x) => Math.abs(one.at(x) - other.at(x) - gap) < 1e-9)).toEqual([]);
    }),
    { numRuns: 80 },
  );
});

test('A segment has its shortest path by way of a parabola’s axis', () => {
  // A's mirror image is (3, 0), and the line from there to B is y = x − 3.
  expect(paths('y=x²−2x−3;A(−1,0);B(0,−3);AB').flatMap(({ lines }) => lines.map(plainSentence))).toEqual([
    'with P on the axis x = 1, least 3√2 ≈ 4.24 at P(1, −2)',
  ]);
});

test('No point beside a stated one, along either coordinate axis, gives a shorter path', () => {
  const off = fc.integer({ min: -6, max: 6 }).filter(Boolean);
  fc.assert(
    fc.property(off, off, off, off, (ax, ay, bx, by) => {
      const length = (x, y) => Math.hypot(x - ax, y - ay) + Math.hypot(x - bx, y - by);
      const [[x, zero], [, y]] = paths(`A(${ax},${ay});B(${bx},${by});AB`).map(({ shows }) => [
        shows.points[0].x.value,
        shows.points[0].y.value,
      ]);
      expect(zero).toBe(0);
      for (const step of [-0.01, 0.01]) {
        expect(length(x + step, 0)).toBeGreaterThan(length(x, 0));
        expect(length(0, y + step)).toBeGreaterThan(length(0, y));
      }
    }),
    { numRuns: 50 },
  );
});
