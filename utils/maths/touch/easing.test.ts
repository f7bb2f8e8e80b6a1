import { familyGraph } from '../testing/scenes';
import { eased } from './easing';

const piecesOf = (...spec) => familyGraph(...spec).functions[0].pieces;
const resting = (pieces) => eased(undefined, pieces, false, 0);

test('A curve moves evenly to the next step in 80 ms', () => {
  let state = resting(piecesOf('linear', { k: '1' }));
  const next = piecesOf('linear', { k: '1.1' });
  const shown = Array.from({ length: 5 }, () => (state = eased(state, next, true, 20)).shown[0].values.k);
  expect(shown).toEqual([1.025, 1.05, 1.075, 1.1, 1.1].map((k) => expect.closeTo(k, 9)));
});

test('A change that is no slider’s step, or is to another family, is shown at once', () => {
  const before = resting(piecesOf('direct', { k: '1' }));
  expect(eased(before, piecesOf('direct', { k: '1.1' }), false, 20)).toMatchObject({
    shown: [{ values: { k: 1.1 } }],
    remaining: 0,
  });
  expect(eased(before, piecesOf('inverse'), true, 20).shown).toEqual([
    { family: 'inverse', values: { k: 2 } },
  ]);
});

test('A change in mid-ease starts from where the curve is', () => {
  const halfway = eased(resting(piecesOf('direct', { k: '1' })), piecesOf('direct', { k: '1.1' }), true, 40);
  expect(eased(halfway, piecesOf('direct', { k: '1' }), true, 20).shown[0].values.k).toBeCloseTo(1.0375, 9);
});
