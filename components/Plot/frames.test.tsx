import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';
import { makeMutable } from 'react-native-reanimated';

import { mathsFont } from '../../utils/typeset/liveMaths';
import { curve, graphOf, PHONE, PRESET_IDS } from '../../utils/maths/testing/curves';
import { sceneOf, scenes } from '../../utils/maths/testing/scenes';
import { shownEquation } from '../../utils/maths/testing/shown';
import { curveNear, handleNear, tracedPoint, withHandleAt } from '../../utils/maths/touch/touch';
import { makeBrushes } from './brushes';
import { drawFrame, freshFrameState } from './frames';
import { viewOf } from './plot';
import { recorded } from './recorded';
import { onUi, toJs, toUi } from './testing/uiRuntime';

const brushes = makeBrushes();
const HOME = { x: 0, y: 0, width: 12 };
const shared = ({ graph, camera, stage, tableShown, traced }, sweep) =>
  Object.fromEntries(
    Object.entries({ graph, camera, stage, tableShown, traced, sweep }).map(([key, value]) => [
      key,
      makeMutable(toUi(value)),
    ]),
  );

/** A canvas whose frames are drawn by worklets that went through `runtime`. */
function canvasOf(scene, { sweep = null, runtime = toUi, paints = brushes, reducedMotion = false } = {}) {
  const plot = shared(scene, sweep);
  const state = runtime(freshFrameState)(runtime(mathsFont));
  let picture;
  let now = 0;
  const present = (paint) => {
    picture?.dispose();
    picture = runtime(recorded)(paint);
  };
  const painter = { plot, brushes: runtime(paints), reducedMotion, present };
  return {
    plot,
    state,
    frame: (ms = 16) => runtime(drawFrame)(painter, state, (now += ms)),
    pixels: () => pixelsOf(picture),
  };
}

function pixelsOf(picture) {
  const surface = Skia.Surface.Make(PHONE.width, PHONE.height);
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const pixels = Buffer.from(image.readPixels());
  [image, surface].forEach((used) => used.dispose());
  return pixels;
}

const firstSweep = ({ first }) => ({ slot: 'first', key: first.preset.params[0].key });

describe('In a second runtime, as on a phone,', () => {
  test.each(PRESET_IDS)(
    'a playing %s graph with everything on is drawn pixel for pixel as it is here',
    (id) => {
      const graph = graphOf(curve(id), { second: curve('linear', { k: '-1/3', b: '2' }), overlay: true });
      const scene = sceneOf(graph, HOME, PHONE, { tableShown: true });
      const canvases = [toUi, (same) => same].map((runtime) =>
        canvasOf(scene, { sweep: firstSweep(graph), runtime }),
      );
      const pictures = [1, 20].map((frames) => {
        for (let frame = 0; frame < frames; frame++) canvases.forEach((canvas) => canvas.frame(50));
        const [there, here] = canvases.map((canvas) => canvas.pixels());
        expect(there.equals(here)).toBe(true);
        return there;
      });
      expect(pictures[0].equals(pictures[1])).toBe(false);
    },
  );

  test('any scene can be drawn, traced and dragged', () => {
    fc.assert(
      fc.property(scenes, fc.nat(320), (scene, x) => {
        const { graph } = scene;
        const canvas = canvasOf(scene);
        const view = toJs(onUi(viewOf)(canvas.plot));
        for (const [worklet, ...args] of [
          [tracedPoint, graph, 'first', view, x],
          [tracedPoint, graph, 'second', view, x],
          [curveNear, graph, view, x, 200],
          [handleNear, graph.first, view, x, 200],
          [withHandleAt, graph, view, x, 200],
        ]) {
          expect(toJs(onUi(worklet)(...args))).toEqual(worklet(...args));
        }
        canvas.plot.traced.set(onUi(tracedPoint)(graph, 'first', view, x));
        expect(canvas.frame()).toBe(false);
      }),
      { numRuns: 200 },
    );
  });

  const LIMIT = 9;
  const plainHelper = () => LIMIT;
  const table = { helper: plainHelper };
  const instance = new (class Fraction {
    top = LIMIT;
  })();
  const tally = { count: 0 };
  // prettier-ignore
  test.each([
    ['calls a function that is no worklet', () => { 'worklet'; return plainHelper(); }, /not a worklet/],
    ['calls a table’s entry that is no worklet', () => { 'worklet'; return table.helper(); }, /not a worklet/],
    ['names an outer value in a default parameter', (max = LIMIT) => { 'worklet'; return max; }, /LIMIT is not defined/],
    ['captures an instance of a class', () => { 'worklet'; return instance.top; }, /cannot copy/],
    ['uses a global of the JS thread', () => { 'worklet'; return structuredClone(LIMIT); }, /not a worklet|not defined/],
    ['changes a captured object', () => { 'worklet'; return Object.assign(tally, { count: LIMIT }).count; }, /read only/],
  ])('a worklet that %s fails, though it works here', (_, faulty, error) => {
    expect(faulty()).toBe(LIMIT);
    expect(onUi(faulty)).toThrow(error);
  });
});

test('Play sweeps to both ends and over a forbidden 0, and leaves a few copies behind', () => {
  const graph = graphOf(curve('direct'));
  const { plot, state, frame } = canvasOf(sceneOf(graph, HOME, PHONE), { sweep: firstSweep(graph) });
  const seen = new Set();
  for (let count = 0; count < 250; count++) {
    expect(frame(32)).toBe(true);
    seen.add(shownEquation(plot.graph.get().first));
  }
  expect(
    ['y = 5x', 'y = −5x', 'y = 0.1x', 'y = −0.1x', 'y = 0'].map((equation) => seen.has(equation)),
  ).toEqual([true, true, true, true, false]);
  expect(state.playback.trail).toHaveLength(3);
});

test('A step eases for 80 ms and then asks for no more frames, or for none under reduced motion', () => {
  const movingFrames = (reducedMotion) => {
    const { plot, frame } = canvasOf(sceneOf(graphOf(curve('direct')), HOME, PHONE), { reducedMotion });
    frame();
    plot.graph.set(graphOf(curve('direct', { k: '1.1' })));
    return Array.from({ length: 10 }, () => frame(16)).filter(Boolean).length;
  };
  expect([movingFrames(false), movingFrames(true)]).toEqual([4, 0]);
});

/** Counts the calls of Skia's methods, and of the methods of what they return: on a phone each is a native call. */
function counted(target, count) {
  if (typeof target !== 'object' || !target || ArrayBuffer.isView(target)) return target;
  return new Proxy(target, {
    get(_, key) {
      const part = target[key];
      if (key === 'ref' || key === 'CanvasKit') return part;
      if (typeof part !== 'function') return counted(part, count);
      return (...args) => {
        count();
        return counted(part.apply(target, args), count);
      };
    },
  });
}

test('A slider frame makes at most 150 Skia calls in any scene, also during play', () => {
  const count = jest.fn();
  const { PictureRecorder } = Skia;
  const recorders = jest.spyOn(Skia, 'PictureRecorder').mockImplementation(() => {
    count();
    return counted(PictureRecorder(), count);
  });
  const paints = counted(brushes, count);
  const fractions = { A: '7/3', omega: '11/3', phi: 'π/12', k: '1/3' };
  const surds = graphOf(curve('quadratic-general', { a: '1/3', b: '1/3', c: '-4/3' }), {
    second: curve('quadratic-vertex', { a: '-1/3', h: '1/3', k: '7/3' }),
    overlay: true,
  });
  const busiest = [
    surds,
    { ...surds, second: curve('tangent', fractions) },
    graphOf(curve('sine', fractions), { second: curve('tangent', fractions), overlay: true }),
  ].flatMap((graph) =>
    [6, 14, 30].map((width) => [sceneOf(graph, { ...HOME, width }, PHONE, { tableShown: true })]),
  );
  fc.assert(
    fc.property(scenes, (scene) => {
      const { plot, frame } = canvasOf(scene, {
        sweep: firstSweep(scene.graph),
        runtime: (same) => same,
        paints,
      });
      for (let frames = 0; frames < 9; frames++) frame(100);
      // Back to the scene's own values, whose fractions need the most kinds of lettering.
      plot.graph.set({ ...scene.graph });
      count.mockClear();
      frame(0);
      expect(count.mock.calls.length).toBeGreaterThan(10);
      expect(count.mock.calls.length).toBeLessThanOrEqual(150);
    }),
    { numRuns: 60, examples: busiest },
  );
  recorders.mockRestore();
});
