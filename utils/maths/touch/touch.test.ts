import fc from 'fast-check';

import { project } from '../view/camera';
import { plain } from '../notation/notation';
import { pointText } from '../exact/points';
import { between, curve, FORMULAS, graphOf, nearCameras, numbersIn, slidCurves } from '../testing/curves';
import { shownEquation } from '../testing/shown';
import { curveNear, handleNear, tracedPoint, withHandleAt } from './touch';

// 30 points to a unit, with the origin at (180, 300).
const AREA = { width: 360, height: 600 };
const view = project(curve('linear').preset, { x: 0, y: 0, width: 12 }, AREA);
const at = (x, y = 0) => [180 + 30 * x, 300 - 30 * y];

function readout(graph, x, slot = 'first') {
  const point = tracedPoint(graph, slot, view, at(x)[0]);
  return point && plain(pointText(point));
}

test.each([
  ['a whole x', curve('inverse', { k: '-12' }), -3.1, '(−3, 4)'],
  ['a whole x with a fraction for y', curve('inverse', { k: '2' }), 2.9, '(3, 2/3)'],
  ['a vertex', curve('quadratic-general', { b: '-1', c: '-1' }), 0.6, '(1/2, −5/4)'],
  ['a root', curve('quadratic-general', { b: '-1', c: '-1' }), 1.55, '((1 + √5)/2, 0)'],
  ['a tenth', curve('linear', { k: '2', b: '1' }), 2.52, '(2.5, 6)'],
  ['a tenth with a rounded y', curve('inverse', { k: '2' }), 1.5, '≈ (1.5, 1.33)'],
  ['a crest of a later period', curve('sine'), -4.65, '(−3π/2, 1)'],
  ['a whole x of a wave', curve('sine'), 1.02, '≈ (1, 0.84)'],
  ['nothing at the pole of k/x', curve('inverse'), 0.05, null],
  ['nothing at a tangent’s pole on the y-axis', curve('tangent', { phi: 'π/2' }), 0.05, null],
])('Tracing snaps to %s', (_, traced, x, point) => {
  expect(readout(graphOf(traced), x)).toBe(point);
});

test('Tracing the second curve reads that curve, and snaps to where the two meet', () => {
  const graph = graphOf(curve('linear', { k: '2', b: '-1' }), {
    second: curve('linear', { k: '-1', b: '3' }),
  });
  expect([readout(graph, -2, 'second'), readout(graph, 1.4, 'second')]).toEqual(['(−2, 5)', '(4/3, 5/3)']);
  expect([at(-2, 5), at(2, 3), at(4, 3)].map((finger) => curveNear(graph, view, ...finger))).toEqual([
    'second',
    'first',
    null,
  ]);
});

test('A steep curve can be held, though no sample of it is near the finger', () => {
  const steep = graphOf(curve('direct', { k: '1000' }));
  expect([curveNear(steep, view, ...at(0.31, 5)), curveNear(steep, view, ...at(1, 5))]).toEqual([
    'first',
    null,
  ]);
});

test('A traced point is on the curve and near the finger', () => {
  fc.assert(
    fc.property(slidCurves(), nearCameras, between(0, 360), (spec, camera, finger) => {
      const traced = curve(...spec);
      const point = tracedPoint(graphOf(traced), 'first', project(traced.preset, camera, AREA), finger);
      fc.pre(point !== null);
      const y = FORMULAS[spec[0]](numbersIn(spec), point.x.value);
      expect(Math.abs(point.y.value - y)).toBeLessThan(1e-6 * (1 + Math.abs(y)));
      expect(Math.abs(180 + ((point.x.value - camera.x) * 360) / camera.width - finger)).toBeLessThan(7.001);
    }),
    { numRuns: 500 },
  );
});

test('A vertex or a y-intercept is taken hold of within a thumb’s reach, and other curves have no handle', () => {
  expect(handleNear(curve('quadratic-general'), view, ...at(1.5, -4.3))).toEqual({ x: 210, y: 420 });
  expect(handleNear(curve('quadratic-general'), view, ...at(2, -4))).toBeNull();
  expect(handleNear(curve('linear', { b: '2' }), view, ...at(0, 2))).toEqual({ x: 180, y: 240 });
  for (const id of ['direct', 'inverse', 'sine']) expect(handleNear(curve(id), view, ...at(0, 0))).toBeNull();
});

test.each([
  ['quadratic-vertex', { a: '2' }, 'y = 2(x + 3)² − 1'],
  ['quadratic-general', { a: '2' }, 'y = 2x² + 12x + 17'],
  ['quadratic-general', { a: '-1/3' }, 'y = −(1/3)x² − 2x − 4'],
  ['linear', { k: '1/3' }, 'y = (1/3)x − 1'],
])('Dragging the handle of %s %j to about (−3, −1) gives %s', (id, values, equation) => {
  expect(shownEquation(withHandleAt(graphOf(curve(id, values)), view, ...at(-3.02, -0.95)).first)).toBe(
    equation,
  );
});
