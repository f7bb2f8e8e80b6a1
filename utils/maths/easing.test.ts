import { eased } from './easing';
import { curve } from './testing/curves';

/** What is shown at each of the 20 ms frames that follow a change. */
function frames(from, to) {
  let state = eased(null, from, 20);
  return Array.from({ length: 5 }, () => (state = eased(state, to, 20)).shown);
}

test('A curve moves evenly to its new value in 80 ms', () => {
  const shown = frames(curve('linear', { k: '-1' }), curve('linear', { k: '3' }));
  expect(shown.map(({ k }) => k)).toEqual([0, 1, 2, 3, 3]);
});

test('A forbidden 0 is jumped, while the other parameters ease', () => {
  const [first] = frames(
    curve('quadratic-vertex', { a: '0.1', h: '0' }),
    curve('quadratic-vertex', { a: '-0.3', h: '4' }),
  );
  expect(first).toEqual({ a: -0.3, h: 1, k: -2 });
});

test('A change in mid-ease starts from where the curve is', () => {
  const halfway = eased(eased(null, curve('direct', { k: '1' }), 0), curve('direct', { k: '5' }), 40);
  expect(eased(halfway, curve('direct', { k: '1' }), 20).shown).toEqual({ k: 2.5 });
});

test('Another family, or a frame of reduced motion, arrives at once', () => {
  expect(frames(curve('direct', { k: '5' }), curve('inverse'))[0]).toEqual({ k: 2 });
  const before = eased(null, curve('direct'), 0);
  expect(eased(before, curve('direct', { k: '4' }), Infinity)).toMatchObject({
    shown: { k: 4 },
    remaining: 0,
  });
});
