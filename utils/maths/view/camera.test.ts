import fc from 'fast-check';

import { usualCamera } from '../../graphs/graphSetup';
import { between, PRESET_IDS, WAVES } from '../testing/curves';
import { cameraAt, cameras, familyGraph, nearCameras, PHONE, stages } from '../testing/scenes';
import { cameraOf, graphPoint, panned, project, screenX, screenY, withStretch, zoomed } from './camera';

const factors = between(-7, 7).map(Math.exp);
const near = (value) => expect.closeTo(value, 4);

test('The default view is centred on the origin, 12 wide, or 14 for a wave', () => {
  for (const id of PRESET_IDS) {
    expect(usualCamera(familyGraph(id))).toMatchObject({
      stretch: 1,
      x: 0,
      y: 0,
      width: WAVES.includes(id) ? 14 : 12,
    });
  }
});

test('No run of pinches and pans takes the width past 0.5 or 200, or the centre past a million', () => {
  const moves = fc.array(
    fc.tuple(fc.oneof(factors, fc.constantFrom(0, -1, NaN, Infinity)), between(-1e7, 1e7)),
  );
  fc.assert(
    fc.property(cameras, stages, moves, (camera, stage, run) => {
      for (const [factor, distance] of run) {
        camera = panned(zoomed(camera, stage, factor, 40, 90), stage, distance, -distance);
        expect([
          camera.width >= 0.5,
          camera.width <= 200,
          Math.abs(camera.x) <= 1e6,
          Math.abs(camera.y) * Math.min(1, camera.stretch) <= 1e6 + 1e-3,
        ]).not.toContain(false);
      }
    }),
  );
});

test('The point between the fingers stays there, also when the zoom meets a limit', () => {
  fc.assert(
    fc.property(
      nearCameras,
      stages,
      factors,
      between(0, 320),
      between(0, 280),
      (camera, stage, factor, x, y) => {
        const held = graphPoint(project(camera, stage), x, y);
        const after = zoomed(camera, stage, factor, x, y);
        const view = project(after, stage);
        expect([screenX(view, held.x), screenY(view, held.y)]).toEqual([near(x), near(y)]);
        expect(after.width).toBe(Math.min(200, Math.max(0.5, camera.width / factor)));
      },
    ),
  );
});

test('The paper follows a dragging finger point for point', () => {
  fc.assert(
    fc.property(nearCameras, stages, between(-400, 400), between(-400, 400), (camera, stage, dx, dy) => {
      const held = graphPoint(project(camera, stage), 50, 70);
      const view = project(panned(camera, stage, dx, dy), stage);
      expect([screenX(view, held.x), screenY(view, held.y)]).toEqual([near(50 + dx), near(70 + dy)]);
    }),
  );
});

test('One unit is as long on y as on x', () => {
  fc.assert(
    fc.property(
      cameras.map(({ x, y, width }) => cameraAt(x, y, width)),
      stages,
      (camera, stage) => {
        const view = project(camera, stage);
        expect(screenY(view, 0) - screenY(view, 1)).toEqual(near(screenX(view, 1) - screenX(view, 0)));
      },
    ),
  );
});

test.each(WAVES)('Zooming out of %s widens x alone once 24 units of y are visible', (id) => {
  const heights = [3.9, 14, 20, 200].map((width) => {
    const { yMin, yMax } = project({ ...usualCamera(familyGraph(id)), width }, PHONE);
    return yMax - yMin;
  });
  expect(heights).toEqual([5.6, (14 * 560) / 390, 24, 24].map(near));
});

test('A stored view keeps its centre and width on a screen of another shape', () => {
  fc.assert(
    fc.property(cameras, stages, stages, (camera, before, after) => {
      const { xMin, xMax, yMin, yMax } = project(cameraOf(project(camera, before)), after);
      expect([(xMin + xMax) / 2, (yMin + yMax) / 2, xMax - xMin]).toEqual(
        [camera.x, camera.y, camera.width].map(near),
      );
    }),
  );
});

test('Stretching y leaves the x-axis and the width where they are, and snaps back to 1 : 1', () => {
  const camera = cameraAt(1, 3, 12);
  const [before, after] = [camera, withStretch(camera, PHONE, 0.01)].map((one) => project(one, PHONE));
  expect([screenY(after, 0), after.xScale, after.yScale]).toEqual(
    [screenY(before, 0), 32.5, 0.325].map(near),
  );
  expect(withStretch(camera, PHONE, 1.04).stretch).toBe(1);
});
