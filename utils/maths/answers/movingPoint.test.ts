import fc from 'fast-check';

import { featureWords } from '../../strings/features';
import { read } from '../entries/testing/read';
import { ratio } from '../exact/ratio';
import { plainSentence } from '../notation/notation';
import { comparedRows } from '../testing/shown';
import { givenAreaRow, movingTriangleOf } from './givenArea';
import { lines, numberIn, placesIn, PROBES, rules } from './testing/functions';

function withTriangle(text, x) {
  const fixed = read(text);
  const moving = { name: 'P', place: { kind: 'moving', owner: 0, x: ratio(x) } };
  return { ...fixed, points: [...fixed.points, moving], figures: ['PAB'] };
}

const corner = fc.tuple(fc.integer({ min: -5, max: 5 }), fc.integer({ min: -5, max: 5 }));
/** Checks triangles PAB with P at x = 1 on a curve. */
const holds = (curves, check) =>
  fc.assert(
    fc.property(curves, corner, corner, fc.integer({ min: 1, max: 12 }), (rule, [ax, ay], [bx, by], size) => {
      fc.pre(ax !== bx || ay !== by);
      const graph = withTriangle(`y=${rule.text};A(${ax},${ay});B(${bx},${by})`, 1);
      const areaAt = (x) => Math.abs((ax - x) * (by - rule.at(x)) - (bx - x) * (ay - rule.at(x))) / 2;
      check({ graph, rows: comparedRows(graph), rule, ax, ay, bx, by, size, areaAt });
    }),
    { numRuns: 200 },
  );
const leading = (line) => numberIn(line.split(' from')[0]);
const statedIn = (line) => {
  const [, value, places] = /(?:greatest|least) (.+) at (.+)/.exec(line) ?? [];
  return (
    value && {
      value: numberIn(value),
      xs: placesIn(places.replace(/P/g, '').replace(/ or /g, ', ')).map(([x]) => x),
    }
  );
};

test('A triangle has the stated area, gap and height, and no place between its corners gives more', () => {
  holds(rules, ({ rows, rule, ax, ay, bx, by, areaAt }) => {
    fc.pre(ax !== bx);
    expect(numberIn(rows.Area[0].replace('S△PAB = ', ''))).toBeCloseTo(areaAt(1), 9);
    expect((leading(rows['Vertical gap'][0]) * Math.abs(bx - ax)) / 2).toBeCloseTo(areaAt(1), 9);
    expect((leading(rows.Distance[0]) * Math.hypot(bx - ax, by - ay)) / 2).toBeCloseTo(areaAt(1), 9);

    const areas = Array.from({ length: 601 }, (_, step) => areaAt(ax + ((bx - ax) * step) / 600));
    const greatest = statedIn(rows.Area.at(-1));
    if (rows.Area.at(-1).includes('the same'))
      expect(Math.max(...areas) - Math.min(...areas)).toBeLessThan(1e-9);
    else if (!greatest) expect([rule.text.endsWith('/x'), ax * bx <= 0]).toEqual([true, true]);
    else {
      expect(greatest.value).toBeCloseTo(Math.max(...areas), 1.9);
      expect(greatest.value).toBeGreaterThan(Math.max(...areas) - 1e-9);
      for (const x of greatest.xs) expect(areaAt(x)).toBeCloseTo(greatest.value, 8);
    }
  });
});

test('The places for a given area have that area, and none is missed', () => {
  holds(rules, ({ graph, size, areaAt }) => {
    const { lines: stated, shows } = givenAreaRow(movingTriangleOf(graph), ratio(size), 'x', featureWords);
    fc.pre(!stated[0].includes('every'));
    const xs = (shows?.points ?? []).map(({ x }) => x.value);
    for (const x of xs) expect(areaAt(x)).toBeCloseTo(size, 7);
    const crossed = PROBES.slice(1).flatMap((to, index) =>
      (areaAt(PROBES[index]) - size) * (areaAt(to) - size) <= 0 ? [[PROBES[index], to]] : [],
    );
    expect(crossed.filter(([from, to]) => !xs.some((x) => x >= from && x <= to))).toEqual([]);
  });
});

test('No place on a line makes PA + PB less than the stated least', () => {
  holds(lines, ({ rows, rule, ax, ay, bx, by }) => {
    fc.pre(rule.at(ax) !== ay || rule.at(bx) !== by);
    const pathAt = (x) => Math.hypot(x - ax, rule.at(x) - ay) + Math.hypot(x - bx, rule.at(x) - by);
    const { value, xs } = statedIn(rows['PA + PB'][0]);
    expect(pathAt(xs[0])).toBeCloseTo(value, 8);
    expect(Math.min(...PROBES.map(pathAt))).toBeGreaterThan(value - 1e-8);
  });
});

test('Under −x² + 2x + 3, the triangle on (3, 0) and (0, 3) is greatest at P(3/2, 15/4)', () => {
  expect(comparedRows(withTriangle('y=−x²+2x+3;A(3,0);B(0,3)', 1))).toMatchObject({
    Area: ['S△PAB = 3', 'with P between A and B, greatest 27/8 at P(3/2, 15/4)'],
    'Vertical gap': ['2 from P to the line AB', '9/4 where the area is greatest'],
    Distance: [expect.stringMatching(/^√2 /), '9√2/8 ≈ 1.59 where the area is greatest'],
  });
});

test('On x² − 2x − 3, three places give the triangle on the roots an area of 8', () => {
  const triangle = movingTriangleOf(withTriangle('y=x²−2x−3;A(−1,0);B(3,0)', 0));
  expect(givenAreaRow(triangle, ratio(8), 'x', featureWords).lines.map(plainSentence)).toEqual([
    'P(1 − 2√2, 4) ≈ (−1.83, 4)',
    'P(1, −4)',
    'P(1 + 2√2, 4) ≈ (3.83, 4)',
  ]);
});
