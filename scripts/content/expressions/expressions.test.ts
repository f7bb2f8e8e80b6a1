import fc from 'fast-check';

import { bind, evaluate } from '.';
import { seededDice } from './random';
import { roots } from './solving';

const triangle = { A: [0, 0], B: [4, 0], C: [0, 3] };

test.each([
  ['incentre(A, B, C)', [1, 1]],
  ['circumcentre(A, B, C)', [2, 1.5]],
  ['foot(A, B, C)', [1.44, 1.92]],
  ['reflect(A, B, C)', [2.88, 3.84]],
  ['apex(A, B, 3, 5)', [0, 3]],
  ['rotate(B, A, 90)', [0, 4]],
  ['meet(A, [1, 1], B, C)', [12 / 7, 12 / 7]],
  ['cut(C, [1, 3], A, 5).flat()', [-4, 3, 4, 3]],
  ['cut(C, [1, 3], A, 3).flat()', [0, 3, 0, 3]],
  ['[area(A, B, C), angle(B, A, C), dist(B, C)]', [6, 90, 5]],
  ['[median([4, 1, 10, 2]), mean([1, 2, 6])]', [3, 3]],
  ['[chance(pairs(range(1, 6), range(1, 6)), ([p, q]) => p + q === 7)]', [1 / 6]],
  [
    '[argmax(x => x * (1 - 3 * x), -9, 9), argmin(x => abs(x - PI), 0, 9), argmax(x => x, 0, 2)]',
    [1 / 6, Math.PI, 2],
  ],
  ['roots(x => 1 / (x - 1 / 3) - 3, -9, 9)', [2 / 3]],
])('%s is %j', (source, expected) => {
  expect(evaluate(source, triangle)).toEqual(expected.map((value) => expect.closeTo(value, 7)));
});

test('roots finds both roots of a quadratic however close they are, and a double root once', () => {
  const root = fc.integer({ min: -300, max: 300 }).map((n) => n / 70);
  fc.assert(
    fc.property(root, fc.integer({ min: 0, max: 9 }), (p, steps) => {
      const q = p + steps / 70;
      const expected = [...new Set([p, q])].map((value) => expect.closeTo(value, 7));
      expect(roots((x) => x * x - (p + q) * x + p * q, -100, 100)).toEqual(expected);
    }),
  );
});

test('names are bound in order, hide helpers, and unpack lists', () => {
  expect(bind({ 'a area': [1, 'a0 + 1'], c: 'a + area' }, { a0: 4 })).toEqual({ a0: 4, a: 1, area: 5, c: 6 });
});

test('a seed repeats its draws', () => {
  const draw = (seed) => evaluate('ints(9, 1, 99)', {}, seededDice(seed).helpers);
  expect(draw(1)).toEqual(draw(1));
  expect(draw(1)).not.toEqual(draw(2));
});

test.each([
  ['2^3', /\*\*/],
  ['Math.random()', /seeded/],
  ['Q + 1', /Q is not defined in "Q \+ 1"/],
])('%s is refused', (source, reason) => {
  expect(() => evaluate(source, {})).toThrow(reason);
});
