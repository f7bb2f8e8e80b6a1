import { curveOf } from '../curveSpec';
import { isOutOfView } from './outOfView';

const VIEW = { xMin: -6, xMax: 6, yMin: -6, yMax: 6 };

test.each([
  ['quadratic-general', { a: '1', b: '-2', c: '-3' }, false],
  ['quadratic-general', { a: '-5', b: '30', c: '0' }, true],
  ['linear', { k: '1', b: '20' }, true],
  ['inverse', { k: '-12' }, false],
  ['inverse', { k: '100' }, true],
  ['sine', { k: '5' }, false],
  ['sine', { k: '8' }, true],
  ['tangent', { k: '50' }, false],
])('Whether %s with %j is out of the default view: %s', (presetId, paramValues, expected) => {
  const graph = { first: curveOf({ presetId, paramValues }), second: null, pinned: null, overlay: false };
  expect(isOutOfView(graph, VIEW)).toBe(expected);
});
