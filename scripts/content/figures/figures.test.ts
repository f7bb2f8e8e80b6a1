import fc from 'fast-check';
import svgpath from 'svgpath';

import { drawFigure } from '.';

/** Every label is one glyph, 0.7 em square. */
const typeset = () => ({ box: [700, 700, 0], glyphs: [0, 0, 0, 100] });
const points = { B: [0, 0], C: [4, 0], A: [0, 3], M: 'mid(A, C)' };
const draw = (commands, more = {}) => drawFigure({ about: '图', points, draw: commands, ...more }, typeset);

function cornersOf(figure, style) {
  const corners = [];
  svgpath(figure.shapes.find((shape) => shape.style === style).path).iterate(([command, x, y]) => {
    if (command !== 'Z') corners.push([x, y]);
  });
  return corners;
}

test('a figure keeps its proportions, with y pointing up', () => {
  const [a, b, c] = cornersOf(draw(['polygon A B C']), 'line');
  expect((b[1] - a[1]) / (c[0] - b[0])).toBeCloseTo(3 / 4, 2);
});

test('true marks, labels and facts are accepted', () => {
  const marks = ['right A B C', 'ticks A M 1', 'ticks B M 1', 'length A B "6"', 'length A C "10"'];
  const figure = draw(['polygon A B C', ...marks, 'angle A C B "37^\\circ"'], { facts: ['AC=2BM'] });
  expect(figure.labels.glyphs).toHaveLength(7 * 4);
});

test.each([
  [['right B A C'], {}, /'right B A C' is drawn as 53.13/],
  [['angle A C B "30^\\circ"'], {}, /is drawn as 36.8/],
  [['ticks A B 1', 'ticks B C 1'], {}, /disagree/],
  [['length A B "3"', 'length B C "2\\sqrt5"'], {}, /disagree/],
  [['segment A B'], { facts: ['BM\\perp AC'] }, /is false/],
  [['segment A Q'], {}, /Q is not defined/],
  [['segment A'], {}, /more arguments/],
  [['square A B'], {}, /the commands are/],
  [['segment A B'], { points: { ...points, P: 'apex(A, B, 1, 1)' } }, /P does not exist/],
])('%j is refused', (commands, more, reason) => {
  expect(() => draw(commands, more)).toThrow(reason);
});

test('a hyperbola is cut at the axes and never joined across its pole', () => {
  const figure = draw(['axes -4 4 -4 4', 'plot "2/x" -4 4 accent'], { points: {} });
  const { path } = figure.shapes.find((shape) => shape.style === 'accent');
  expect(path.match(/M/g)).toHaveLength(2);
  expect(path.length).toBeLessThan(700);
});

test('any triangle fits, with each name outside it and by its own vertex', () => {
  fc.assert(
    fc.property(fc.integer({ min: -6, max: 10 }), fc.integer({ min: 2, max: 12 }), (x, y) => {
      const figure = draw(['polygon A B C'], { points: { A: [x, y], B: [0, 0], C: [5, 0] } });
      expect(figure.width).toBeLessThanOrEqual(280);
      expect(figure.height).toBeLessThanOrEqual(200);
      const corners = cornersOf(figure, 'line');
      corners.forEach((corner, i) => {
        const [left, baseline] = figure.labels.glyphs.slice(4 * i + 1, 4 * i + 3);
        const [cx, cy] = [left + 350, baseline - 350].map((length) => (length * figure.labelSize) / 1000);
        const sides = corners.map(([px, py], k) => {
          const [qx, qy] = corners[(k + 1) % 3];
          return Math.sign((qx - px) * (cy - py) - (qy - py) * (cx - px));
        });
        expect(new Set(sides).size).toBeGreaterThan(1);
        expect(Math.hypot(cx - corner[0], cy - corner[1])).toBeLessThan(16);
      });
    }),
    { numRuns: 30 },
  );
});
