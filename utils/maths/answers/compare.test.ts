import fc from 'fast-check';

import { compare } from './compare';
import { plain } from '../notation/notation';
import { pointText } from '../exact/points';
import { startingSecondCurve } from '../graph/secondCurve';
import { ALGEBRAIC, curve, PRESET_IDS, QUADRATICS, typedCurves } from '../testing/curves';
import { COMPARE_EXERCISES } from '../testing/exercises';
import { approximately, exactly, heightOf, liesOn, order, pointsIn } from '../testing/readBack';

const isCubic = (ids) => ids.includes('inverse') && ids.some((id) => QUADRATICS.includes(id));
const pairs = fc
  .tuple(typedCurves(ALGEBRAIC), typedCurves(ALGEBRAIC))
  .filter(([[a], [b]]) => !isCubic([a, b]));
const holds = (check) =>
  fc.assert(
    fc.property(
      pairs,
      ([first, second]) => void check(first, second, compare(curve(...first), curve(...second))),
    ),
    {
      numRuns: 1000,
      examples: [
        [
          [
            ['quadratic-general', { a: '999/1000', b: '1000', c: '1' }],
            ['quadratic-general', { a: '998/999', b: '-1000', c: '2' }],
          ],
        ],
      ],
    },
  );

test.each(COMPARE_EXERCISES)(
  'y₁ > y₂ for $firstAbove when a $first.preset curve meets a $second.preset one',
  (exercise) => {
    const { first, second, ...answers } = exercise;
    const { relation, intersections, firstAbove } = compare(
      curve(first.preset, first.values),
      curve(second.preset, second.values),
    );
    expect({
      relation,
      intersections: intersections.map((point) => plain(pointText(point))),
      firstAbove: firstAbove === 'everywhere' ? 'every x' : firstAbove.map(plain).join(' or ') || 'no x',
    }).toEqual(answers);
  },
);

test('Each stated intersection lies exactly on both curves, and is marked there', () => {
  holds((first, second, { intersections }) => {
    for (const point of intersections) {
      const [texts] = pointsIn(plain(pointText(point)));
      expect([liesOn(first, texts), liesOn(second, texts)]).toEqual([true, true]);
      const miss = (value, text) => Math.abs(value - approximately(text)) / (1 + Math.abs(value));
      expect(Math.max(miss(point.x.value, texts[0]), miss(point.y.value, texts[1]))).toBeLessThan(1e-8);
    }
  });
});

test('y₁ > y₂ holds at a probe exactly when the stated inequalities do', () => {
  holds((first, second, { intersections, firstAbove }) => {
    const near = intersections
      .map(({ x }) => plain(x.text))
      .flatMap((x) => [x, `${x} − 1/10000000`, `${x} + 1/10000000`]);
    for (const x of [...near, '−99999999999', '−1', '−1/99999999', '0', '1/99999999', '1', '99999999999']) {
      const satisfies = (inequality) => {
        const [, from, to] = /^(?:(.+) < )?x(?: < (.+))?$/.exec(inequality.replace(/^x > (.+)/, '$1 < x'));
        return (!from || order(exactly(from), exactly(x)) < 0) && (!to || order(exactly(x), exactly(to)) < 0);
      };
      const atPole = order(exactly(x), exactly('0')) === 0 && [first[0], second[0]].includes('inverse');
      const above = !atPole && order(heightOf(first, x), heightOf(second, x)) > 0;
      expect([x, firstAbove === 'everywhere' || firstAbove.map(plain).some(satisfies)]).toEqual([x, above]);
    }
  });
});

test('A pair that leads to no linear or quadratic equation is only drawn', () => {
  expect(compare(curve('inverse'), curve('quadratic-vertex'))).toBeNull();
  expect(compare(curve('sine'), curve('linear'))).toBeNull();
  expect(compare(curve('sine'), curve('cosine'))).toBeNull();
  expect(compare(curve('sine'), curve('sine')).relation).toBe('identical');
});

test('A new second curve never hides behind the first', () => {
  for (const first of PRESET_IDS.map((id) => curve(id))) {
    for (const id of PRESET_IDS) {
      expect(compare(first, startingSecondCurve(first, curve(id).preset))?.relation).not.toBe('identical');
    }
  }
});
