import { isOutOfView } from './outOfView';
import { curve, graphOf } from '../testing/curves';

const VIEW = { xMin: -6, xMax: 6, yMin: -8, yMax: 8 };

test.each([
  ['quadratic-vertex', { h: '5.9', k: '-7.9' }, false],
  ['quadratic-general', { a: '-5', b: '30', c: '0' }, true],
  ['direct', { k: '1000' }, false],
  ['inverse', { k: '47' }, false],
  ['inverse', { k: '49' }, true],
  ['sine', { A: '3', k: '10' }, false],
  ['sine', { A: '3', k: '12' }, true],
])('In the default view, %s %j has lost its main point or its curve: %s', (id, values, lost) => {
  expect(isOutOfView(graphOf(curve(id, values)), VIEW)).toBe(lost);
});
