import fc from 'fast-check';

import { cameraOf, graphPoint, panned, project, screenX, screenY, zoomed } from './camera';
import {
  ALGEBRAIC,
  between,
  cameras,
  curve,
  nearCameras,
  PHONE,
  PRESET_IDS,
  stages,
  WAVES,
} from '../testing/curves';

const presets = (ids = PRESET_IDS) => fc.constantFrom(...ids).map((id) => curve(id).preset);
const factors = between(-7, 7).map(Math.exp);
const near = (value) => expect.closeTo(value, 4);

test('The default view is centred on the origin, 12 wide, or 14 for a wave', () => {
  for (const id of PRESET_IDS) {
    expect(cameraOf(curve(id).preset.defaultViewport)).toEqual({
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
    fc.property(presets(), cameras, stages, moves, (preset, camera, stage, run) => {
      for (const [factor, distance] of run) {
        camera = panned(preset, zoomed(preset, camera, stage, factor, 40, 90), stage, distance, -distance);
        expect([
          camera.width >= 0.5,
          camera.width <= 200,
          Math.abs(camera.x) <= 1e6,
          Math.abs(camera.y) <= 1e6,
        ]).not.toContain(false);
      }
    }),
  );
});

test('The point between the fingers stays there, also when the zoom meets a limit', () => {
  fc.assert(
    fc.property(
      presets(),
      nearCameras,
      stages,
      factors,
      between(0, 320),
      between(0, 280),
      (preset, camera, stage, factor, x, y) => {
        const held = graphPoint(project(preset, camera, stage), x, y);
        const after = zoomed(preset, camera, stage, factor, x, y);
        const view = project(preset, after, stage);
        expect([screenX(view, held.x), screenY(view, held.y)]).toEqual([near(x), near(y)]);
        expect(after.width).toBe(Math.min(200, Math.max(0.5, camera.width / factor)));
      },
    ),
  );
});

test('The paper follows a dragging finger point for point', () => {
  fc.assert(
    fc.property(
      presets(),
      nearCameras,
      stages,
      between(-400, 400),
      between(-400, 400),
      (preset, camera, stage, dx, dy) => {
        const held = graphPoint(project(preset, camera, stage), 50, 70);
        const view = project(preset, panned(preset, camera, stage, dx, dy), stage);
        expect([screenX(view, held.x), screenY(view, held.y)]).toEqual([near(50 + dx), near(70 + dy)]);
      },
    ),
  );
});

test('One unit is as long on y as on x', () => {
  fc.assert(
    fc.property(presets(ALGEBRAIC), cameras, stages, (preset, camera, stage) => {
      const view = project(preset, camera, stage);
      expect(screenY(view, 0) - screenY(view, 1)).toEqual(near(screenX(view, 1) - screenX(view, 0)));
    }),
  );
});

test.each(WAVES)('Zooming out of %s widens x alone once 24 units of y are visible', (id) => {
  const heights = [3.9, 14, 20, 200].map((width) => {
    const { yMin, yMax } = project(curve(id).preset, { x: 0, y: 0, width }, PHONE);
    return yMax - yMin;
  });
  expect(heights).toEqual([5.6, (14 * 560) / 390, 24, 24].map(near));
});

test('A stored view keeps its centre and width on a screen of another shape', () => {
  fc.assert(
    fc.property(presets(), cameras, stages, stages, (preset, camera, before, after) => {
      const { xMin, xMax, yMin, yMax } = project(preset, cameraOf(project(preset, camera, before)), after);
      expect([(xMin + xMax) / 2, (yMin + yMax) / 2, xMax - xMin]).toEqual(
        [camera.x, camera.y, camera.width].map(near),
      );
    }),
  );
});
