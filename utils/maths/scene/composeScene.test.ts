import fc from 'fast-check';

import { mathsFont } from '../../typeset/liveMaths';
import { project } from '../view/camera';
import { numbersOf } from '../exact/params';
import { sample } from '../sample';
import { curve, graphOf, nearCameras, PHONE, slidCurves, stages, typedCurves } from '../testing/curves';
import { sceneOf, scenes } from '../testing/scenes';
import { composeScene, freshMemory } from './composeScene';

const compose = (scene) => composeScene(scene, freshMemory(mathsFont));
const strokesIn = (layers, ink) =>
  layers.flatMap(({ card, strokes }) => (card ? [] : strokes)).filter((stroke) => stroke.ink === ink);
const GLYPHS = new Map(
  Object.entries(mathsFont).map(([key, glyph]) => [
    `${glyph.italic}${glyph.id}`,
    { ...glyph, character: key.at(-1) },
  ]),
);

/** The glyphs on the paper, each with a box that its ink fills for certain. */
function glyphsIn(layers) {
  return layers.flatMap(({ card, halo, text }) =>
    (card || halo ? [] : text).flatMap(({ ids, positions, italic, size, ink }) =>
      ids.map((id, index) => {
        const { advance, character } = GLYPHS.get(`${italic}${id}`);
        const { x, y } = positions[index];
        return {
          character,
          ink,
          left: x + 0.01,
          right: x + (advance * size) / 1000 - 0.01,
          top: y - 0.6 * size,
          bottom: y,
        };
      }),
    ),
  );
}

/** Glyphs that touch on one baseline, as words. */
function wordsIn(layers, ink) {
  const words = [];
  for (const glyph of glyphsIn(layers).filter((glyph) => glyph.ink === ink)) {
    const word = words.find(
      ({ bottom, right }) => bottom === glyph.bottom && Math.abs(glyph.left - right) < 0.1,
    );
    if (word) Object.assign(word, { text: word.text + glyph.character, right: glyph.right });
    else words.push({ ...glyph, text: glyph.character });
  }
  return words;
}

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const originInCorner = sceneOf(graphOf(curve('direct')), { x: -5.42, y: -6.6, width: 12 }, PHONE);
// With the y-axis out of view, only the longest number is wide enough to reach under the equations.
const widestNumberUnderCard = sceneOf(
  graphOf(curve('tangent', { phi: '1', k: '1' }), { overlay: true }),
  { x: -1, y: 999_999.920314, width: 0.5 },
  { ...PHONE, width: 320, height: 284, safeTop: 20, legendWidth: 208 },
);

test('In any scene, no text overlaps other text, the equations or the edge of the screen', () => {
  fc.assert(
    fc.property(scenes, (scene) => {
      const layers = compose(scene);
      const glyphs = glyphsIn(layers);
      const { card } = layers.find((layer) => layer.card);
      const { width, height } = scene.stage;
      expect(
        glyphs.filter((glyph, index) => glyphs.slice(0, index).some((other) => overlap(glyph, other))),
      ).toEqual([]);
      const labels = glyphs.filter(({ character }) => !'xyO'.includes(character));
      expect(
        labels.filter(
          (box) =>
            overlap(box, card) || box.left < 0 || box.right > width || box.top < 0 || box.bottom > height,
        ),
      ).toEqual([]);
      expect([card.left >= 0, card.right <= width]).toEqual([true, true]);
      const points = layers.flatMap(({ strokes }) => strokes.flatMap((stroke) => stroke.points));
      expect(points.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
    }),
    { numRuns: 600, examples: [[widestNumberUnderCard], [originInCorner]] },
  );
});

test.each([
  [0, 0, 12],
  [10_000, 10_000, 12],
  [10_000, 0, 0.5],
  [-9_999.9, 40, 200],
  [1e6, 1e6, 0.5],
  [-1e6, -1e6, 0.5],
  [1e6, 0, 200],
])(
  'Around (%d, %d) at width %d, 320 points wide, both axes have numbers where they belong',
  (x, y, width) => {
    const stage = { ...PHONE, width: 320, legendWidth: 208 };
    const words = wordsIn(
      compose(sceneOf(graphOf(curve('linear', { k: '0', b: '999' })), { x, y, width }, stage)),
      'axis',
    );
    const numbers = words.map((word) => ({ ...word, value: Number(word.text.replace('−', '-')) }));
    const scale = 320 / width;
    const onX = numbers.filter(
      ({ value, left, right }) => Math.abs(160 + (value - x) * scale - (left + right) / 2) < 0.5,
    );
    const onY = numbers.filter(
      ({ value, top, bottom }) => Math.abs(280 - (value - y) * scale - (top + bottom) / 2) < 2,
    );
    expect(numbers.filter((number) => !onX.includes(number) && !onY.includes(number))).toEqual([]);
    for (const axis of [onX, onY]) {
      expect(axis.length).toBeGreaterThanOrEqual(2);
      const step = Math.min(...axis.slice(1).map(({ value }, index) => Math.abs(value - axis[index].value)));
      expect(step.toExponential(3)).toMatch(/^[125]\.000e/);
    }
  },
);

test('A wave’s x-axis counts in multiples of π', () => {
  const glyphs = glyphsIn(
    compose(sceneOf(graphOf(curve('sine', { k: '5' })), { x: 0, y: 0, width: 30 }, PHONE)),
  );
  const places = glyphs
    .filter(({ character, ink }) => character === 'π' && ink === 'axis')
    .map(({ left }) => Math.round((left - 195) / 13 / Math.PI));
  expect(places).toEqual([-4, -3, -2, -1, 1, 2, 3, 4]);
});

test('The default parabola has its vertex, intercepts and axis marked and labelled', () => {
  const layers = compose(sceneOf(graphOf(curve('quadratic-general')), { x: 0, y: 0, width: 12 }, PHONE));
  const dots = (ink) =>
    strokesIn(layers, ink).flatMap(({ points }) =>
      points.map(({ x, y }) => [(x - 195) / 32.5, (280 - y) / 32.5]),
    );
  expect([dots('vertex'), dots('point')]).toEqual([
    [[1, -4]],
    [
      [-1, 0],
      [3, 0],
      [0, -3],
    ],
  ]);
  const said = (ink) =>
    glyphsIn(layers)
      .filter((glyph) => glyph.ink === ink && !'xyO'.includes(glyph.character))
      .map(({ character }) => character)
      .join('');
  expect([said('text'), said('guide')]).toEqual(['(1,−4)(−1,0)(3,0)(0,−3)', '=1']);
});

test('The numbers that a curve or an axis of symmetry runs through, and no others, have a halo', () => {
  const haloed = (...spec) => {
    const layers = compose(sceneOf(graphOf(curve(...spec)), { x: 0, y: 0, width: 12 }, PHONE));
    return wordsIn([{ text: layers.find(({ halo }) => halo).text }], 'axis').map(({ text }) => text);
  };
  expect(haloed('linear', { k: '0', b: '4' })).toEqual(['4']);
  expect(haloed('quadratic-vertex', { h: '3', k: '2' })).toEqual(['3']);
});

test('Crowded asymptotes fade away, and crowded branches are drawn thinner than their gaps', () => {
  const tangent = graphOf(curve('tangent', { omega: '4' }));
  const [near, far] = [4, 200].map((width) => compose(sceneOf(tangent, { x: 0, y: 0, width }, PHONE)));
  const dashes = (layers) =>
    strokesIn(layers, 'guide')
      .filter(({ kind, opacity }) => kind === 'dashedLines' && opacity > 0)
      .flatMap(({ points }) => points);
  // Poles at ±π/8, ±3π/8 and ±5π/8.
  expect([dashes(near).length / 2, dashes(far).length]).toEqual([6, 0]);
  expect(strokesIn(far, 'curve')[0].width).toBeLessThan(((Math.PI / 4) * 390) / 200 / 2);
});

test('A scene drawn after others is the same as one drawn afresh', () => {
  fc.assert(
    fc.property(
      scenes,
      scenes,
      fc.array(fc.constantFrom('camera', 'stage', 'tableShown', 'second', 'overlay', 'first'), {
        minLength: 3,
      }),
      (scene, other, changes) => {
        const memory = freshMemory(mathsFont);
        for (const change of changes) {
          composeScene(scene, memory);
          const part = change === 'first' ? curve(scene.graph.first.preset.id) : other.graph[change];
          const graph = { ...scene.graph, [change]: part };
          if (!(change in scene.graph)) scene = { ...scene, [change]: other[change] };
          else
            scene = {
              ...scene,
              graph,
              ...(change !== 'overlay' && { [change]: part && numbersOf(part.params) }),
            };
          expect(JSON.stringify(composeScene(scene, memory)) === JSON.stringify(compose(scene))).toBe(true);
        }
      },
    ),
    { numRuns: 60 },
  );
});

function distanceToLine({ x, y }, [from, to]) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const share = Math.min(1, Math.max(0, ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy) || 0));
  return Math.hypot(from.x + share * dx - x, from.y + share * dy - y);
}

/** How far the visible ends and middles of some lines are from the nearest of other lines, at the most. */
function strays(lines, others, height) {
  const byColumn = new Map();
  for (const line of others) {
    const xs = line.map(({ x }) => x);
    for (let column = Math.floor(Math.min(...xs)) - 1; column <= Math.max(...xs) + 1; column++) {
      byColumn.set(column, [...(byColumn.get(column) ?? []), line]);
    }
  }
  return lines
    .flatMap(([from, to]) =>
      [0, 0.25, 0.5, 1].map((share) => ({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    )
    .filter(({ y }) => y >= 0 && y <= height)
    .reduce(
      (most, point) =>
        Math.max(
          most,
          Math.min(...(byColumn.get(Math.floor(point.x)) ?? []).map((line) => distanceToLine(point, line))),
        ),
      0,
    );
}

test('The drawn curve and the line through all of sample’s points are within half a device pixel of each other', () => {
  const wide = { x: 0.3, y: 0.2, width: 200 };
  const crowded = ['sine', 'tangent'].map((id) => [[id, { A: '3', omega: '4' }], wide, PHONE]);
  fc.assert(
    fc.property(fc.oneof(slidCurves(), typedCurves()), nearCameras, stages, (spec, camera, stage) => {
      const scene = sceneOf(graphOf(curve(...spec)), camera, stage);
      const { preset } = scene.graph.first;
      const view = project(preset, camera, stage);
      const sampled = sample(preset, scene.first, view, Math.round(stage.width * stage.pixelRatio)).flatMap(
        (flat) => {
          const point = (index) => ({
            x: (flat[index] - view.xMin) * view.xScale,
            y: (view.yMax - flat[index + 1]) * view.yScale,
          });
          return Array.from({ length: flat.length / 2 - 1 }, (_, index) => [
            point(2 * index),
            point(2 * index + 2),
          ]);
        },
      );
      const ends = strokesIn(compose(scene), 'curve').flatMap(({ points }) => points);
      const drawn = ends.flatMap((end, index) => (index % 2 ? [] : [[end, ends[index + 1]]]));
      const worst = Math.max(strays(sampled, drawn, stage.height), strays(drawn, sampled, stage.height));
      expect(worst * stage.pixelRatio).toBeLessThanOrEqual(0.5);
    }),
    { numRuns: 250, examples: crowded },
  );
});
