import { eased } from './easing';
import { curve } from '../testing/curves';

/** What is shown at each of the 20 ms frames that follow a change. */
function frames(from, to) {
  let state = eased(null, from, 20);
  return Array.from({ length: 5 }, () => (state = eased(state, to, 20)).shown);
}

test('A curve moves evenly to the next step in 80 ms', () => {
  const shown = frames(curve('linear', { k: '1' }), curve('linear', { k: '1.1' }));
  expect(shown.map(({ k }) => k.toFixed(6))).toEqual([
    '1.025000',
    '1.050000',
    '1.075000',
    '1.100000',
    '1.100000',
  ]);
});

test('A forbidden 0 is jumped, also between typed values that are less than a step apart', () => {
  expect(frames(curve('direct', { k: '0.1' }), curve('direct', { k: '-0.1' }))[0]).toEqual({ k: -0.1 });
  expect(frames(curve('direct', { k: '0.01' }), curve('direct', { k: '-0.03' }))[0]).toEqual({ k: -0.03 });
});

test('A change of several steps is shown at once', () => {
  expect(frames(curve('linear', { k: '1' }), curve('linear', { k: '1.2' }))[0]).toEqual({ k: 1.2, b: 0 });
});

test('A change in mid-ease starts from where the curve is', () => {
  const halfway = eased(eased(null, curve('direct', { k: '1' }), 0), curve('direct', { k: '1.1' }), 40);
  expect(eased(halfway, curve('direct', { k: '1' }), 20).shown.k).toBeCloseTo(1.0375, 9);
});

test('Another family, or a frame of reduced motion, arrives at once', () => {
  expect(frames(curve('direct', { k: '5' }), curve('inverse'))[0]).toEqual({ k: 2 });
  const before = eased(null, curve('direct'), 0);
  expect(eased(before, curve('direct', { k: '1.1' }), Infinity)).toMatchObject({
    shown: { k: 1.1 },
    remaining: 0,
  });
});
