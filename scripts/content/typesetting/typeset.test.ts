import fc from 'fast-check';

import { typesetLayers } from '../../../utils/typeset/typesetLayers';
import { boundsOf } from './paths';
import { typesetPieces, typesetWhole } from './typeset';

const outlines = [];
const whole = (latex) => typesetWhole(latex, outlines);
const placed = ({ glyphs }) =>
  Array.from({ length: glyphs.length / 4 }, (_, i) => glyphs.slice(4 * i, 4 * i + 4)).map(
    ([id, x, y, size]) => ({ id, x, y, size }),
  );
const bars = ({ rules }) => rules.split(/(?<=z)/).map((_, i, all) => all.slice(0, i + 1).join(''));
const glyphCounts = (latex) => typesetPieces(latex, outlines).map((piece) => placed(piece).length);

test('A letter that occurs again, also as a power, shares its outline', () => {
  const [base, power, , last] = placed(whole('x^x+x'));
  expect([power.id, last.id]).toEqual([base.id, base.id]);
  expect([base.y, base.size, power.size]).toEqual([0, 100, 71]);
  expect(power.y).toBeLessThan(-300);
});

test('A fraction keeps full-size digits above and below its bar, also in a system', () => {
  const fraction = whole('\\frac12');
  const [one, two] = placed(fraction);
  const bar = boundsOf(fraction.rules);
  expect(one.y).toBeLessThan(bar.top);
  expect(two.y - 666).toBeGreaterThan(bar.bottom);
  expect(
    placed(whole('\\begin{cases}x=\\frac12\\\\y=1\\end{cases}')).filter(({ size }) => size < 100),
  ).toEqual([]);
});

test('An overline is clipped to its letters', () => {
  const line = whole('\\overline{ABCD}');
  const { left, right, top, bottom } = boundsOf(line.rules);
  expect([left, right]).toEqual([0, line.box[0]]);
  expect(bottom).toBeLessThan(-716);
  expect(bottom - top).toBeLessThan(80);
});

test('A table has its frame and inner rules, and a tall brace its two stretched bars', () => {
  expect(bars(whole('\\begin{array}{|c|c|}\\hline a&b\\\\\\hline c&d\\\\\\hline\\end{array}'))).toHaveLength(
    6,
  );
  expect(bars(whole('\\begin{cases}a\\\\b\\\\c\\\\d\\end{cases}'))).toHaveLength(2);
});

test('Chinese and circled numbers are outlines, each a square wide', () => {
  expect(placed(whole('\\text{周长}①①')).map(({ x }) => x)).toEqual([0, 900, 1800, 2700]);
});

test('School signs differ from the TeX signs of the same name', () => {
  const id = (latex) => placed(whole(latex))[0].id;
  expect(id('\\le')).toBe(id('⩽'));
  const signs = ['\\le', '≤', '\\parallel', '∥', '\\cong', '≅', '\\backsim', '∼', '\\parallelogram'];
  expect(new Set(signs.map(id)).size).toBe(signs.length);
});

test('The minus of |-3| is a sign, and that of |a|-3 a subtraction', () => {
  const width = (latex) => whole(latex).box[0];
  expect(width('|-3|')).toBe(width('\\lvert-3\\rvert'));
  expect(width('|a|-3')).toBe(width('\\lvert a\\rvert-3'));
  expect(width('|a||-b|^2-1')).toBe(width('\\lvert a\\rvert\\lvert-b\\rvert^2-1'));
});

test('Short maths stays whole, and long maths breaks after relations before it breaks inside brackets', () => {
  expect(glyphCounts('y=kx+b')).toEqual([6]);
  expect(glyphCounts('(a+b)(a-b)=a^2-b^2')).toEqual([11, 5]);
  expect(glyphCounts('abcdefgh=-abcdefgh')).toEqual([9, 9]);
});

const term = fc.constantFrom(
  'x',
  '12',
  'f',
  'a^2',
  '\\frac{x+1}{2}',
  '\\sqrt{b}',
  '(x-1)^2',
  '\\overarc{AB}',
  'S_{\\text{侧}}',
);
const step = fc.tuple(fc.constantFrom('+', '-', '=', '\\le ', '\\times ', ','), term);
const expression = fc.tuple(term, fc.array(step, { maxLength: 12 })).map((parts) => parts.flat(2).join(''));

test('Pieces laid end to end are the whole, and each holds its ink', () => {
  fc.assert(
    fc.property(expression, (latex) => {
      const pieces = typesetPieces(latex, outlines);
      const expected = placed(whole(latex));
      let left = 0;
      for (const piece of pieces) {
        for (const { x, ...rest } of placed(piece)) {
          const { x: expectedX, ...expectedRest } = expected.shift();
          expect(rest).toEqual(expectedRest);
          expect(Math.abs(left + x - expectedX)).toBeLessThanOrEqual(pieces.length);
        }
        left += piece.box[0];
        for (const { path, scale } of typesetLayers(piece, outlines)) {
          const ink = boundsOf(path);
          expect(Math.max(-ink.top * scale - piece.box[1], ink.bottom * scale - piece.box[2])).toBeLessThan(
            5,
          );
          expect(Math.max(-ink.left * scale, ink.right * scale - piece.box[0])).toBeLessThan(120);
        }
      }
      expect(expected).toEqual([]);
    }),
    { numRuns: 40 },
  );
});
