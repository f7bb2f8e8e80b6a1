import fc from 'fast-check';

import { mathsFont } from '../../typeset/liveMaths';
import { pointOn } from '../answers/keyPoints';
import { ratio } from '../exact/ratio';
import { numbersOf } from '../exact/values';
import { sample } from '../sample';
import { slidCurves, typedCurves } from '../testing/curves';
import {
  cameraAt,
  familyGraph,
  nearCameras,
  PHONE,
  sceneOf,
  scenes,
  stages,
  typedGraph,
} from '../testing/scenes';
import { project } from '../view/camera';
import { allLines } from '../view/outline';
import { composeScene, curvesOf } from './composeScene';
import { freshMemory } from './memory';

const HOME = cameraAt(0, 0, 12);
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

const originInCorner = sceneOf(familyGraph('direct'), cameraAt(-5.42, -6.6, 12), PHONE);
// With the y-axis out of view, only the longest number is wide enough to reach under the equations.
const widestNumberUnderCard = sceneOf(
  familyGraph('tangent', { phi: '1', k: '1' }),
  cameraAt(-1, 999_999.920314, 0.5, true),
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
      const labels = glyphs.filter(({ character }) => !'xytwO'.includes(character));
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
      compose(sceneOf(familyGraph('linear', { k: '0', b: '999' }), cameraAt(x, y, width), stage)),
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
  const glyphs = glyphsIn(compose(sceneOf(familyGraph('sine', { k: '5' }), cameraAt(0, 0, 30, true), PHONE)));
  const places = glyphs
    .filter(({ character, ink }) => character === 'π' && ink === 'axis')
    .map(({ left }) => Math.round((left - 195) / 13 / Math.PI));
  expect(places).toEqual([-4, -3, -2, -1, 1, 2, 3, 4]);
});

test.each([14, 30, 60, 100])(
  'At width %d, a period’s bracket runs through no label that lacks a backing',
  (width) => {
    const layers = compose(sceneOf(familyGraph('cosine'), cameraAt(0, 0, width, true), PHONE));
    const [from, to] = strokesIn(layers, 'guide').find(({ kind }) => kind === 'lines').points;
    const struck = glyphsIn(layers).filter(
      (glyph) =>
        glyph.ink === 'text' && overlap(glyph, { left: from.x, right: to.x, top: from.y, bottom: to.y }),
    );
    const backings = strokesIn(layers, 'paper').find(({ kind }) => kind === 'lines').points;
    expect(struck.filter(() => !backings.some(({ y }) => Math.abs(y - from.y) < 7))).toEqual([]);
  },
);

test('The default parabola has its vertex, intercepts and axis marked and labelled', () => {
  const layers = compose(sceneOf(familyGraph('quadratic-general'), HOME, PHONE));
  const dots = (ink) =>
    strokesIn(layers, ink).flatMap(({ points, opacity }) =>
      (opacity < 1 ? [] : points).map(({ x, y }) => [(x - 195) / 32.5, (280 - y) / 32.5]),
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
    const layers = compose(sceneOf(familyGraph(...spec), HOME, PHONE));
    return wordsIn([{ text: layers.find(({ halo }) => halo).text }], 'axis').map(({ text }) => text);
  };
  expect(haloed('linear', { k: '0', b: '4' })).toEqual(['4']);
  expect(haloed('quadratic-vertex', { h: '3', k: '2' })).toEqual(['3']);
});

test('Crowded asymptotes fade away, and crowded branches are drawn thinner than their gaps', () => {
  const tangent = familyGraph('tangent', { omega: '4' });
  const [near, far] = [4, 200].map((width) => compose(sceneOf(tangent, cameraAt(0, 0, width, true), PHONE)));
  const dashes = (layers) =>
    strokesIn(layers, 'guide')
      .filter(({ kind, opacity }) => kind === 'dashedLines' && opacity > 0)
      .flatMap(({ points }) => points);
  // Poles at ±π/8, ±3π/8 and ±5π/8.
  expect([dashes(near).length / 2, dashes(far).length]).toEqual([6, 0]);
  expect(strokesIn(far, 'function0')[0].width).toBeLessThan(((Math.PI / 4) * 390) / 200 / 2);
});

const asText = (layers) => JSON.stringify(layers, (_, part) => (typeof part === 'bigint' ? `${part}` : part));

test('A scene drawn after others is the same as one drawn afresh', () => {
  fc.assert(
    fc.property(
      scenes,
      scenes,
      fc.array(fc.constantFrom('camera', 'stage', 'tableShown', 'ghost', 'graph'), { minLength: 3 }),
      (scene, other, changes) => {
        const memory = freshMemory(mathsFont);
        for (const change of changes) {
          composeScene(scene, memory);
          scene = {
            ...scene,
            [change]: other[change],
            ...(change === 'graph' && { curves: curvesOf(other.graph) }),
          };
          expect(asText(composeScene(scene, memory)) === asText(compose(scene))).toBe(true);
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
function strays(lines, others, { width, height }) {
  const byColumn = new Map();
  for (const line of others) {
    const xs = line.map(({ x }) => x);
    for (let column = Math.floor(Math.min(...xs)) - 1; column <= Math.max(...xs) + 1; column++) {
      if (!byColumn.has(column)) byColumn.set(column, []);
      byColumn.get(column).push(line);
    }
  }
  return lines
    .flatMap(([from, to]) =>
      [0, 0.25, 0.5, 1].map((share) => ({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    )
    .filter(({ x, y }) => x >= 1 && x <= width - 1 && y >= 0 && y <= height)
    .reduce(
      (most, point) =>
        Math.max(
          most,
          Math.min(...(byColumn.get(Math.floor(point.x)) ?? []).map((line) => distanceToLine(point, line))),
        ),
      0,
    );
}

test('The drawn line passes within half a device pixel of each of sample’s points, and strays no farther from the curve', () => {
  const wide = cameraAt(0.3, 0.2, 200, true);
  const crowded = ['sine', 'tangent'].map((id) => [[id, { A: '3', omega: '4' }], wide, PHONE]);
  fc.assert(
    fc.property(fc.oneof(slidCurves(), typedCurves()), nearCameras, stages, (spec, camera, stage) => {
      const scene = sceneOf(familyGraph(...spec), camera, stage);
      const [piece] = scene.graph.functions[0].pieces;
      const view = project(camera, stage);
      const linesAt = (density) =>
        sample(
          piece,
          numbersOf(piece.params),
          view,
          Math.round(stage.width * stage.pixelRatio) * density,
        ).flatMap((flat) => {
          const point = (index) => ({
            x: (flat[index] - view.xMin) * view.xScale,
            y: (view.yMax - flat[index + 1]) * view.yScale,
          });
          return Array.from({ length: flat.length / 2 - 1 }, (_, index) => [
            point(2 * index),
            point(2 * index + 2),
          ]);
        });
      const sampled = linesAt(1);
      const ends = strokesIn(compose(scene), 'function0')
        .filter(({ kind }) => kind !== 'dots')
        .flatMap(({ points, copies, spacing }) => allLines({ ends: points, copies, spacing }));
      const drawn = ends.flatMap((end, index) => (index % 2 ? [] : [[end, ends[index + 1]]]));
      const worst = Math.max(
        strays(
          sampled.map(([from]) => [from, from]),
          drawn,
          stage,
        ),
        strays(drawn, sampled.concat(piece.params.omega ? linesAt(6) : []), stage),
      );
      expect(worst * stage.pixelRatio).toBeLessThanOrEqual(0.5);
    }),
    { numRuns: 150, examples: crowded },
  );
});

/** The ends of some lines in graph units, for the first view on the usual phone. */
const unitsOf = ({ points }) => points.map(({ x, y }) => [(x - 195) / 32.5, (280 - y) / 32.5]);

test('Outside its range a curve is faint, and an end that is left out is hollow', () => {
  const layers = compose(sceneOf(typedGraph('y=x(-2<x≤3)'), HOME, PHONE));
  const [rest, within] = strokesIn(layers, 'function0');
  expect([rest.opacity < 0.5, within.opacity]).toEqual([true, 1]);
  expect([unitsOf(within)[0], unitsOf(within).at(-1)]).toEqual([
    [-2, -2],
    [3, 3],
  ]);
  const holes = strokesIn(layers, 'paper').filter(({ kind, width }) => kind === 'dots' && width < 8);
  expect(holes.flatMap(unitsOf)).toEqual([[-2, -2]]);
});

test('A function of whole numbers only is drawn as dots', () => {
  const strokes = strokesIn(compose(sceneOf(typedGraph('y=2x(0<x≤3，x为整数)'), HOME, PHONE)), 'function0');
  expect(
    strokes
      .filter(({ opacity, points }) => opacity === 1 && points.length > 0)
      .map((stroke) => [stroke.kind, unitsOf(stroke)]),
  ).toEqual([
    [
      'dots',
      [
        [1, 2],
        [2, 4],
        [3, 6],
      ],
    ],
  ]);
});

test('A triangle is shaded between its corners, and a traced point of y = k/x has its rectangle', () => {
  const shaded = (scene) => strokesIn(compose(scene), 'shade').flatMap(unitsOf);
  expect(shaded(sceneOf(typedGraph('A(-1,0);B(3,0);C(1,4);△ABC'), HOME, PHONE))).toEqual([
    [-1, 0],
    [3, 0],
    [1, 4],
  ]);
  const graph = typedGraph('y=6/x');
  const traced = { ...pointOn(graph, 0, ratio(2)), owner: 0 };
  expect(shaded(sceneOf(graph, HOME, PHONE, { traced }))).toEqual([
    [2, 3],
    [2, 0],
    [0, 0],
    [0, 3],
  ]);
});

test('A worksheet has the names of points and axes, and no number', () => {
  const stage = { ...PHONE, legendWidth: 0, medium: 'worksheet' };
  const layers = compose(sceneOf(typedGraph('y=-x²+2x+3;x=2;A(-1,0);B(3,0);C(1,4);△ABC'), HOME, stage));
  expect(
    glyphsIn(layers)
      .map(({ character }) => character)
      .sort()
      .join(''),
  ).toBe('ABCOxy');
});
