import fc from 'fast-check';

import { project } from './camera';
import { fitted } from './fit';
import { isOutOfView } from './outOfView';
import { curve, graphOf, numbersIn, PHONE, QUADRATICS, stages, typedCurves } from '../testing/curves';

function unseen(graph, stage, places) {
  const { xMin, xMax, yMin, yMax } = project(graph.first.preset, fitted(graph, stage, stage.safeTop), stage);
  return places.filter(([x, y]) => !(x > xMin && x < xMax && y > yMin && y < yMax));
}

test('Fit shows the top, the launch and the landing of h = 30t − 5t²', () => {
  const graph = graphOf(curve('quadratic-general', { a: '-5', b: '30', c: '0' }));
  expect(
    unseen(graph, PHONE, [
      [3, 45],
      [0, 0],
      [6, 0],
    ]),
  ).toEqual([]);
});

test('Fit shows where two curves meet, and a whole period of a wave', () => {
  const lines = graphOf(curve('linear', { k: '1' }), { second: curve('linear', { k: '0.9', b: '4' }) });
  expect(
    unseen(lines, PHONE, [
      [40, 40],
      [0, 0],
    ]),
  ).toEqual([]);
  const wave = graphOf(curve('sine', { A: '3', omega: '0.1', k: '5' }));
  expect(
    unseen(wave, PHONE, [
      [0, 8],
      [20 * Math.PI, 2],
    ]),
  ).toEqual([]);
});

test('Fit shows both branches of y = 1000/x, and never leaves any curve off the screen', () => {
  const corners = [Math.sqrt(1000), -Math.sqrt(1000)].map((x) => [x, 1000 / x]);
  expect(unseen(graphOf(curve('inverse', { k: '1000' })), PHONE, corners)).toEqual([]);
  fc.assert(
    fc.property(typedCurves(), stages, (spec, stage) => {
      const graph = graphOf(curve(...spec));
      const camera = fitted(graph, stage, stage.safeTop);
      fc.pre(camera !== null);
      expect(isOutOfView(graph, project(graph.first.preset, camera, stage))).toBe(false);
    }),
    { numRuns: 1000 },
  );
});

test('Fit shows any vertex that panning can reach, and says so of any other', () => {
  fc.assert(
    fc.property(typedCurves(QUADRATICS), stages, (spec, stage) => {
      const { a, b, c, h = -b / (2 * a), k = c - (b * b) / (4 * a) } = numbersIn(spec);
      const graph = graphOf(curve(...spec));
      if (Math.abs(k) > 1e6) expect(fitted(graph, stage, stage.safeTop)).toBeNull();
      else expect(unseen(graph, stage, [[h, k]])).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
