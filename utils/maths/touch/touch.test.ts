import fc from 'fast-check';

import { contentSummary } from '../../content/bundledContent';
import { mathsFont } from '../../typeset/liveMaths';
import { pointText } from '../exact/points';
import { valueText } from '../exact/values';
import { equationOf } from '../graph/equations';
import { graphOf } from '../graph/graph';
import { withMove } from '../graph/moves';
import { plain } from '../notation/notation';
import { arrange } from '../scene/arrangement';
import { freshMemory } from '../scene/memory';
import { between, curve, FORMULAS, numbersIn, slidCurves } from '../testing/curves';
import { cameraAt, nearCameras, PHONE, sceneOf, typedGraph, withMovingPoint } from '../testing/scenes';
import { project } from '../view/camera';
import { dotNear, functionNear, handleMoves } from './grabbing';
import { slideMoves, tracedPoint } from './tracing';

// 30 points to a unit, with the origin at (180, 300).
const AREA = { width: 360, height: 600 };
const view = project(cameraAt(0, 0, 12), AREA);
const at = (x, y = 0) => [180 + 30 * x, 300 - 30 * y];

function readout(graph, x, owner = 0) {
  const point = tracedPoint(graph, owner, view, at(x)[0]);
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
  const graph = typedGraph('y=2x-1;y=-x+3');
  expect([readout(graph, -2, 1), readout(graph, 1.4, 1)]).toEqual(['(−2, 5)', '(4/3, 5/3)']);
  expect([at(-2, 5), at(2, 3), at(4, 3)].map((finger) => functionNear(graph, view, ...finger))).toEqual([
    1,
    0,
    null,
  ]);
});

test('A steep curve can be held, though no sample of it is near the finger', () => {
  const steep = graphOf(curve('direct', { k: '1000' }));
  expect([functionNear(steep, view, ...at(0.31, 5)), functionNear(steep, view, ...at(1, 5))]).toEqual([
    0,
    null,
  ]);
});

test('A traced point is on the curve and near the finger', () => {
  fc.assert(
    fc.property(slidCurves(), nearCameras, between(0, 360), (spec, camera, finger) => {
      const traced = curve(...spec);
      const point = tracedPoint(graphOf(traced), 0, project(camera, AREA), finger);
      fc.pre(point !== null);
      const y = FORMULAS[spec[0]](numbersIn(spec), point.x.value);
      expect(Math.abs(point.y.value - y)).toBeLessThan(1e-6 * (1 + Math.abs(y)));
      expect(Math.abs(180 + ((point.x.value - camera.x) * 360) / camera.width - finger)).toBeLessThan(7.001);
    }),
    { numRuns: 500 },
  );
});

test('A trace keeps to the range, and to whole numbers where only they count', () => {
  expect([readout(typedGraph('y=2x(1≤x≤3)'), 4.4), readout(typedGraph('y=2x(x≥0，x为整数)'), 1.4)]).toEqual([
    '(3, 6)',
    '(1, 2)',
  ]);
});

function grabbed(entries, finger, covered = []) {
  const stage = { ...PHONE, ...AREA, safeTop: 0, covered };
  const { dots } = arrange(sceneOf(typedGraph(entries), cameraAt(0, 0, 12), stage), freshMemory(mathsFont));
  const dot = dotNear(
    dots.filter(({ draggable }) => draggable),
    ...finger,
  );
  return dot && [dot.x, dot.y];
}

test('A vertex or a y-intercept is taken hold of within a thumb’s reach, and other curves have no handle', () => {
  expect([grabbed('y=x²-2x-3', at(1.5, -4.3)), grabbed('y=x²-2x-3', at(2, -4))]).toEqual([[210, 420], null]);
  expect(grabbed('y=x+2', at(0, 2))).toEqual([180, 240]);
  for (const entries of ['y=2x', 'y=2/x', 'y=sinx', 'y=x²+bx']) expect(grabbed(entries, at(0, 0))).toBeNull();
});

test('A dot that is covered, or outside the range, cannot be taken hold of', () => {
  expect(grabbed('y=x+2', at(0, 2), [{ left: 170, top: 230, right: 220, bottom: 280 }])).toBeNull();
  expect(grabbed('y=x+2(x≥1)', at(0, 2))).toBeNull();
});

test.each([
  ['quadratic-vertex', { a: '2' }, 'y = 2(x + 3)² − 1'],
  ['quadratic-general', { a: '2' }, 'y = 2x² + 12x + 17'],
  ['quadratic-general', { a: '-1/3' }, 'y = −(1/3)x² − 2x − 4'],
  ['linear', { k: '1/3' }, 'y = (1/3)x − 1'],
])('Dragging the handle of %s %j to about (−3, −1) gives %s', (id, values, equation) => {
  const graph = graphOf(curve(id, values));
  const moves = handleMoves(graph, contentSummary.presets, view, ...at(-3.02, -0.95));
  expect(plain(equationOf(moves.reduce(withMove, graph), 0))).toBe(equation);
});

test('A moving point snaps to round x, and stays on its curve', () => {
  const slid = (entries, x) =>
    slideMoves(withMovingPoint(typedGraph(entries)), 0, view, at(x)[0]).map(({ value }) =>
      plain(valueText(value)),
    );
  expect([slid('y=x²', 1.55), slid('y=x²', 1.27), slid('y=x²(0≤x≤2)', 5), slid('y=2/x', 0.01)]).toEqual([
    ['1.5'],
    ['1.3'],
    ['2'],
    [],
  ]);
});
