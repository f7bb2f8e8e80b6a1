import fc from 'fast-check';

import { layOutProse } from './proseLayout';

/** Maths is drawn 1.1 times as large as prose. */
const piece = (ems) => ({ box: [(ems * 1000) / 1.1, 700, 200], glyphs: [] });
const INLINE = { x: [piece(1)], sum: [piece(2), piece(2), piece(2)], wide: [piece(20)] };

const shown = (run) => (run.kind === 'maths' ? `[${+run.width.toFixed(1)}]` : run.text);
const lines = (text, width) =>
  layOutProse(text, INLINE, width)
    .flat()
    .map((line) => line.map(shown).join(''));

test('Words fill a line, and a line break starts a paragraph', () => {
  expect(lines('一二三四五六七', 3)).toEqual(['一二三', '四五六', '七']);
  expect(layOutProse('一\n\n二', INLINE, 9)).toHaveLength(2);
});

test('Punctuation takes its neighbour to the next line, be it a word or maths', () => {
  expect(lines('一二三。四', 3)).toEqual(['一二', '三。四']);
  expect(lines('一二 $x$，四', 3.5)).toEqual(['一二', '[1]，四']);
  expect(lines('一二（三）', 3)).toEqual(['一二', '（三）']);
});

test('A Latin word stays whole', () => {
  expect(lines('简称 SAS 定理', 4)).toEqual(['简称', 'SAS 定', '理']);
});

test('Long maths breaks between its pieces, and a piece wider than the line shrinks to leave room for its full stop', () => {
  expect(lines('得 $sum$', 5.5)).toEqual(['得[2][2]', '[2]']);
  expect(lines('得 $wide$。', 10)).toEqual(['得', '[9]。']);
});

test('Maths is set off from words, but not from punctuation, however it was typed', () => {
  const gaps = (text) => layOutProse(text, INLINE, 20)[0][0].map(({ gap }) => gap);
  expect(gaps('当 $x$ 时，$x$。')).toEqual([0, 0.25, 0.25, 0, 0]);
  expect(gaps('当$x$时， $x$ 。')).toEqual([0, 0.25, 0.25, 0, 0]);
});

test('Maths that was not typeset is kept as its source', () => {
  expect(layOutProse('$constructor$', INLINE, 20)).toMatchObject([
    [[{ kind: 'source', text: 'constructor' }]],
  ]);
});

test('At any width nothing is lost, no line overflows, and none starts or ends on the wrong punctuation', () => {
  const phrase = fc.constantFrom(
    '函数',
    '的',
    '图象，',
    '（甲）',
    '$x$',
    '$x$。',
    '（$sum$）',
    '$wide$，',
    ' cm ',
  );
  fc.assert(
    fc.property(
      fc.array(phrase, { minLength: 1 }),
      fc.double({ min: 7, max: 40, noNaN: true }),
      (phrases, width) => {
        const text = phrases.join('');
        const all = layOutProse(text, INLINE, width).flat();
        const content = all.flat().map((run) => run.text ?? (run.latex ? `$${run.latex}$` : ''));
        expect(content.join('').replace(/ /g, '')).toBe(text.replace(/ /g, ''));
        for (const line of all) {
          expect(line.reduce((sum, run) => sum + run.gap + run.width, 0)).toBeLessThanOrEqual(width + 1e-9);
          expect(line.map(shown).join('')).not.toMatch(/^[，。）]|（$/);
        }
      },
    ),
  );
});
