import fc from 'fast-check';

import { mathsFont } from '../../typeset/liveMaths';
import { pointOn } from '../answers/keyPoints';
import { pointText } from '../exact/points';
import { ratio } from '../exact/ratio';
import { plain } from '../notation/notation';
import { arrange } from '../scene/arrangement';
import { freshMemory } from '../scene/memory';
import { numbersIn, QUADRATICS, typedCurves } from '../testing/curves';
import { cameraAt, familyGraph, nearCameras, PHONE, problems, sceneOf, typedGraph } from '../testing/scenes';
import { project } from './camera';
import { framing } from './framing';
import { hidesKeyPoints, revealing } from './hiddenPoints';

const HOME = cameraAt(0, 0, 12);

/** The page's buttons, its caption and the 1 : 1 button, over the canvas that the sheet leaves free. */
function withControls(width, height, safeTop) {
  const top = safeTop + 26;
  const foot = height - 26;
  const covered = [
    { left: 0, top, right: 56, bottom: top + 104 },
    { left: width - 56, top, right: width, bottom: top + 208 },
    { left: 0, top: foot - 26, right: 190, bottom: foot },
  ];
  const scaleButton = { left: width - 112, top: foot - 44, right: width - 56, bottom: foot };
  return { ...PHONE, width, height, safeTop, legendWidth: width - 112, covered, scaleButton };
}
const LARGE = withControls(390, 500, 47);
const SMALL = withControls(320, 284, 20);
const screens = fc.constantFrom(LARGE, SMALL);

const frame = (graph, stage) => framing(graph, stage, freshMemory(mathsFont), HOME);
const names = ({ framed }) => framed.map((point) => plain(pointText(point)));
const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
const gap = ({ left, top, right, bottom }, { x, y }) =>
  Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));

describe.each([
  ['390×844', LARGE],
  ['320×568', SMALL],
])('At %s,', (_, stage) => {
  test.each([
    ['w=(x-40)(900-10x)(45≤x≤60)', ['(45, 2250)', '(60, 6000)']],
    ['y=-10x²+100x+6000', ['(5, 6250)', '(−20, 0)', '(30, 0)']],
    ['h=30t-5t²', ['(3, 45)', '(0, 0)', '(6, 0)']],
    ['y=-2x²+8x-3', ['(2, 5)', '((4 − √10)/2, 0)', '((4 + √10)/2, 0)']],
    ['y=x²-2x-3;y=x+1', ['(−1, 0)', '(4, 5)', '(1, −4)']],
    ['y=10x+20', ['(−2, 0)', '(0, 20)']],
    ['y=20x(x≥0);y=10x+150(x≥0);y=600(x≥0)', ['(15, 300)', '(30, 600)', '(45, 600)']],
    ['y=0.1x+30(x≥0);y=0.2x(x≥0)', ['(300, 60)']],
    ['w=-20x²+100x+6000(1≤x≤20，x为整数)', ['(1, 6080)', '(20, 0)']],
    ['y=-1/80x²+2x', ['(80, 80)']],
  ])('%s is framed on %j', (entries, points) => {
    expect(names(frame(typedGraph(entries), stage))).toEqual(expect.arrayContaining(points));
  });
});

test('The usual view stays if it shows all, and y takes its own scale only when it must', () => {
  expect(frame(typedGraph('y=x²-2x-3'), LARGE).camera).toBe(HOME);
  const stretches = ['y=-6x+5', 'y=x²-8x+7', 'y=100/x', 'y=-10x²+100x+6000', 'y=60x', 'y=50x²'].map(
    (entries) => frame(typedGraph(entries), LARGE).camera.stretch === 1,
  );
  expect(stretches).toEqual([true, true, true, false, false, false]);
});

test('The y-intercept and the origin are left out rather than squeeze a parabola’s roots', () => {
  const framed = frame(typedGraph('y=(x-100)(x-104)'), LARGE);
  expect(names(framed)).toEqual(['(102, −4)', '(100, 0)', '(104, 0)']);
  expect(framed.camera.width).toBeLessThanOrEqual(24);
});

test('The y-intercept is left out rather than flatten the arch of a profit', () => {
  expect(names(frame(typedGraph('w=(x-40)(900-10x)'), LARGE))).toEqual(['(65, 6250)', '(40, 0)', '(90, 0)']);
});

test('Both branches of y = 1000/x are in view', () => {
  const { xMin, xMax, yMin, yMax } = project(frame(typedGraph('y=1000/x'), LARGE).camera, LARGE);
  expect([-xMin, xMax, -yMin, yMax].map((reach) => reach > Math.sqrt(1000))).not.toContain(false);
});

test('Nothing covers a framed key point or its label, and then no key points are offered', () => {
  fc.assert(
    fc.property(problems, screens, (entries, stage) => {
      const graph = typedGraph(entries);
      const framed = frame(graph, stage);
      const { dots, legend, features } = arrange(
        sceneOf(graph, framed.camera, stage),
        freshMemory(mathsFont),
      );
      const covers = [
        ...stage.covered,
        legend.card,
        ...(framed.camera.stretch === 1 ? [] : [stage.scaleButton]),
      ];
      const first = features.points.find(({ outside }) => !outside);
      if (first) expect(names(framed)[0]).toBe(plain(pointText(first)));
      for (const name of names(framed)) {
        const { x, y, label } = dots.find(({ point }) => plain(pointText(point)) === name);
        const boxes = [
          { left: x - 4, top: y - 4, right: x + 4, bottom: y + 4 },
          ...(name === '(0, 0)' ? [] : [label]),
        ];
        for (const box of boxes) expect(covers.filter((cover) => overlap(box, cover))).toEqual([]);
        expect(
          boxes.filter(({ top, bottom }) => top < stage.safeTop - 4 || bottom > stage.height + 4),
        ).toEqual([]);
      }
      expect(hidesKeyPoints(graph, framed.camera, stage, freshMemory(mathsFont))).toBe(false);
    }),
    { numRuns: 250 },
  );
});

test('In any view a label is nearest to its own dot, and key points are offered if the first is not labelled', () => {
  fc.assert(
    fc.property(problems, nearCameras, screens, (entries, near, stage) => {
      const graph = typedGraph(entries);
      const camera = { ...near, forWaves: false };
      const { dots, features } = arrange(sceneOf(graph, camera, stage), freshMemory(mathsFont));
      for (const dot of dots.filter(({ label }) => label))
        expect(dots.filter((other) => other !== dot && gap(dot.label, other) <= gap(dot.label, dot))).toEqual(
          [],
        );
      const first = features.points.find(({ outside }) => !outside);
      const isShown = dots.some(
        ({ point, label, covered }) =>
          point === first && !covered && (label || plain(pointText(point)) === '(0, 0)'),
      );
      if (first && !isShown) expect(hidesKeyPoints(graph, camera, stage, freshMemory(mathsFont))).toBe(true);
    }),
    { numRuns: 250 },
  );
});

test('Any vertex that panning can reach is framed', () => {
  fc.assert(
    fc.property(typedCurves(QUADRATICS), screens, (spec, stage) => {
      const { a, b, c, h = -b / (2 * a), k = c - (b * b) / (4 * a) } = numbersIn(spec);
      fc.pre(Math.abs(h) < 1e6);
      const { xMin, xMax, yMin, yMax } = project(frame(familyGraph(...spec), stage).camera, stage);
      expect([h > xMin, h < xMax, k > yMin, k < yMax]).not.toContain(false);
    }),
    { numRuns: 250 },
  );
});

test('A lit point is brought into view only if it is hidden', () => {
  const graph = typedGraph('y=1.5x+3.5');
  const viewWith = (x) =>
    revealing(graph, [pointOn(graph, 0, ratio(x))], HOME, LARGE, freshMemory(mathsFont));
  expect(viewWith(-1)).toBe(HOME);
  const { xMax, yMax } = project(viewWith(11), LARGE);
  expect([xMax > 11, yMax > 20]).toEqual([true, true]);
});

test('A wave is offered again only once all of it is out of view', () => {
  const hides = (y) =>
    hidesKeyPoints(familyGraph('sine'), cameraAt(500, y, 14, true), LARGE, freshMemory(mathsFont));
  expect([hides(0), hides(40)]).toEqual([false, true]);
});
