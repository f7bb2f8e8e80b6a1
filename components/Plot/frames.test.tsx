import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';
import { makeMutable } from 'react-native-reanimated';

import { mathsFont } from '../../utils/typeset/liveMaths';
import { contentSummary } from '../../utils/content/bundledContent';
import { equationOf } from '../../utils/maths/graph/equations';
import { letterParam } from '../../utils/maths/graph/presets';
import { plain } from '../../utils/maths/notation/notation';
import { curve, paramOf, PRESET_IDS } from '../../utils/maths/testing/curves';
import { BUSY_GRAPH, cameraAt, familyGraph, PHONE, sceneOf, scenes } from '../../utils/maths/testing/scenes';
import { graphOf } from '../../utils/maths/graph/graph';
import { functionNear, handleMoves } from '../../utils/maths/touch/grabbing';
import { slideMoves, tracedPoint } from '../../utils/maths/touch/tracing';
import { makeBrushes } from './brushes';
import { drawFrame, freshFrameState } from './frames';
import { slideTo, viewOf } from './plot';
import { recorded } from './recorded';
import { onUi, toJs, toUi } from './testing/uiRuntime';

const brushes = makeBrushes();
const HOME = cameraAt(0, 0, 12);
const { presets } = contentSummary;
const shared = ({ graph, camera, stage, tableShown, traced }, sweep) =>
  Object.fromEntries(
    Object.entries({
      graph,
      camera,
      stage,
      tableShown,
      traced,
      sweep,
      draft: null,
      step: null,
      highlight: null,
    }).map(([key, value]) => [key, makeMutable(toUi(value))]),
  );

/** A canvas whose frames are drawn by worklets that went through `runtime`. */
function canvasOf(scene, { sweep = null, runtime = toUi, paints = brushes, reducedMotion = false } = {}) {
  const plot = { ...shared(scene, sweep), presets };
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

function firstSweep(graph) {
  const [letter] = Object.keys(graph.letters);
  if (letter) return { address: { letter }, track: letterParam(graph, presets, letter) };
  const [track] = presets.find(({ family }) => family === graph.functions[0].pieces[0].family).params;
  return { address: { owner: 0, piece: 0, key: track.key }, track };
}

const withGhost = (...curves) => ({ ...graphOf(...curves), overlay: true });

describe('In a second runtime, as on a phone,', () => {
  test.each(PRESET_IDS)(
    'a playing %s graph with everything on is drawn pixel for pixel as it is here',
    (id) => {
      const graph = withGhost(curve(id), curve('linear', { k: '-1/3', b: '2' }));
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
          [tracedPoint, graph, 0, view, x],
          [tracedPoint, graph, 1, view, x],
          [functionNear, graph, view, x, 200],
          [handleMoves, graph, presets, view, x, 200],
          [slideMoves, graph, graph.points.length - 1, view, x],
        ]) {
          expect(toJs(onUi(worklet)(...args))).toEqual(worklet(...args));
        }
        canvas.plot.traced.set(onUi(tracedPoint)(graph, 0, view, x));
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
  const graph = familyGraph('direct');
  const { plot, state, frame } = canvasOf(sceneOf(graph, HOME, PHONE), { sweep: firstSweep(graph) });
  const seen = new Set();
  for (let count = 0; count < 250; count++) {
    expect(frame(32)).toBe(true);
    seen.add(plain(equationOf(plot.graph.get(), 0)));
  }
  expect(
    ['y = 5x', 'y = −5x', 'y = 0.1x', 'y = −0.1x', 'y = 0'].map((equation) => seen.has(equation)),
  ).toEqual([true, true, true, true, false]);
  expect(state.playback.trail).toHaveLength(3);
});

test('A step eases for 80 ms and then asks for no more frames, or for none under reduced motion', () => {
  const movingFrames = (reducedMotion) => {
    const { plot, frame } = canvasOf(sceneOf(familyGraph('direct'), HOME, PHONE), { reducedMotion });
    frame();
    slideTo(plot, { address: { owner: 0, piece: 0, key: 'k' }, track: paramOf('direct', 'k') }, 11);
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

test('A slider frame makes at most 150 Skia calls with two functions, and 200 with more, also during play', () => {
  const count = jest.fn();
  const { PictureRecorder } = Skia;
  const recorders = jest.spyOn(Skia, 'PictureRecorder').mockImplementation(() => {
    count();
    return counted(PictureRecorder(), count);
  });
  const paints = counted(brushes, count);
  const fractions = { A: '7/3', omega: '11/3', phi: 'π/12', k: '1/3' };
  const surds = curve('quadratic-general', { a: '1/3', b: '1/3', c: '-4/3' });
  const busiest = [
    withGhost(surds, curve('quadratic-vertex', { a: '-1/3', h: '1/3', k: '7/3' })),
    withGhost(surds, curve('tangent', fractions)),
    withGhost(curve('sine', fractions), curve('tangent', fractions)),
    BUSY_GRAPH,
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
      expect(count.mock.calls.length).toBeLessThanOrEqual(
        scene.graph.functions.length > 2 || scene.graph.points.length > 0 ? 200 : 150,
      );
    }),
    { numRuns: 60, examples: busiest },
  );
  recorders.mockRestore();
});

test('Under a slider, the grid, its numbers and the other curves are not handed to Skia again', () => {
  const handed = [];
  const { PictureRecorder } = Skia;
  const recorders = jest.spyOn(Skia, 'PictureRecorder').mockImplementation(() => {
    const recorder = PictureRecorder();
    const canvas = recorder.beginRecording();
    jest.spyOn(canvas, 'drawPoints').mockImplementation((_mode, points) => handed.push(...points));
    jest.spyOn(canvas, 'drawGlyphs').mockImplementation((_ids, positions) => handed.push(...positions));
    return Object.assign(recorder, { beginRecording: () => canvas });
  });
  // Far from the axes, the moving line has no key point and hides no number.
  const graph = graphOf(curve('linear', { k: '0', b: '1' }), curve('quadratic-vertex', { h: '40', k: '2' }));
  const { plot, frame } = canvasOf(sceneOf(graph, cameraAt(40, 4, 12), PHONE), { runtime: (same) => same });
  const counts = [11, 12, 13, 14, 15, 16].map((step) => {
    handed.length = 0;
    slideTo(plot, { address: { owner: 0, piece: 0, key: 'b' }, track: paramOf('linear', 'b') }, step);
    frame();
    return handed.length;
  });
  recorders.mockRestore();
  expect(counts[0]).toBeGreaterThan(200);
  // The line, its ends, the equation and the pencil.
  expect(counts.at(-1)).toBeLessThan(35);
});

test('A scene has the same pixels once its parts are replayed, and their pictures are freed when it changes', () => {
  fc.assert(
    fc.property(scenes, (scene) => {
      const { plot, state, frame, pixels } = canvasOf(scene);
      frame();
      const first = pixels();
      for (let frames = 0; frames < 5; frames++) frame();
      expect(pixels().equals(first)).toBe(true);

      const { picture } = [...state.stills.last.values()][0];
      plot.camera.set({ ...scene.camera });
      frame();
      expect(picture.ref.isDeleted()).toBe(true);
    }),
    { numRuns: 15 },
  );
});

test.each([
  ['dashed', 1, 9, 6],
  ['dotted', 2, 0.5, 6],
])('A %s line is drawn along its slope, with the gaps of its pattern', (_, owner, ink, gap) => {
  const others = Array(owner).fill(curve('linear', { k: '0', b: '100' }));
  const graph = graphOf(...others, curve('linear', { k: '-3/4', b: '30' }));
  // The line crosses the middle of the view, and no key point or axis is in it.
  const { frame, pixels } = canvasOf(sceneOf(graph, cameraAt(20, 15, 12), PHONE));
  frame();
  const picture = pixels();
  const isInked = (along) => {
    const at = 4 * (Math.floor(280 + 0.6 * along) * PHONE.width + Math.floor(195 + 0.8 * along));
    return Math.min(...picture.subarray(at, at + 3)) < 140;
  };
  const marks = Array.from({ length: 195 }, (__, along) => isInked(along - 100));
  const dashes = marks.filter((inked, index) => inked && marks[index - 1] === false).length;
  expect(Math.abs(dashes - marks.length / (ink + gap))).toBeLessThanOrEqual(1);
});
