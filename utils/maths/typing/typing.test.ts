import fc from 'fast-check';

import { mathsFont } from '../../typeset/liveMaths';
import { equations, read, typed } from '../entries/testing/read';
import { mashed } from '../entries/testing/texts';
import { EMPTY_GRAPH } from '../graph/graph';
import { caretAt, retyped } from './draft';
import { formDraft, FORMS } from './forms';
import { pressKey } from './pressKey';
import { likelyVariable } from './reading';
import { soFar, withoutBlanks, withPiece, withPoints, withRange, withWholeToggled } from './templates';
import { caretPlace, lineLayout, tappedAt, typedCells } from './typedLines';

const BUTTONS = {
  range: ({ text }) => withRange(text, 'x'),
  piece: ({ text }) => withPiece(text, 'x'),
  point: ({ text }) => withPoints(text, 1, []),
  whole: (draft) => withWholeToggled(draft, 'x is whole'),
};
const press = (draft, key) => BUTTONS[key]?.(draft) ?? pressKey(draft, key, 'x');
const pressed = (keys, start = caretAt('', 0)) => keys.split(' ').reduce(press, start);
const formOf = (id) => FORMS.find((form) => form.id === id);

test.each([
  ['y = 3 x² + x x²', 'y=3x²+x²'],
  ['y = 2 x ‹ ‹ 1 › › + 5', 'y=12x+5'],
  ['y = sin ⌫ ⌫ cos x )', 'y=cos(x)'],
  ['y = x range 4 5 › 6 0', 'y=x(45≤x≤60)'],
  ['y = x range 4 5 < x < 6 0 )', 'y=x(45<x<60)'],
  ['y = x range < 0 › < 9', 'y=x(0<x<9)'],
  ['y = x range 0', 'y=x(0≤x)'],
  ['y = x range x ≥ 0', 'y=x(x≥0)'],
  ['y = x range › 5', 'y=x(x≤5)'],
  ['y = x range 1 ⌫ 2 › 5', 'y=x(2≤x≤5)'],
  ['y = x range', 'y=x'],
  ['y = x range ⌫ + 1', 'y=x+1'],
  ['y = x ( 9 − x range 1 whole › 8', 'y=x(9−x)(1≤x≤8,x is whole)'],
  ['y = x range whole', 'y=x(x is whole)'],
  ['y = x range 1 whole whole', 'y=x(1≤x)'],
  ['y = x , 0 ≤ x whole', 'y=x,0≤x,x is whole'],
  ['y = 8 range 0 < › 3 piece 1 . 5 x + 3 . 5', 'y=8(0<x≤3),1.5x+3.5(3<x)'],
  ['y = 8 range › 3 piece 2 ( x − 1 ) › 9 piece x', 'y=8(x≤3),2(x−1)(3<x≤9),x(9<x)'],
  ['y = 8 piece › 3 › 2 ( x ) › 3', 'y=8(x≤3),2(x)(3<x)'],
  ['y = 8 piece › 3 › 2 x › 3', 'y=8(x≤3),2x(3<x)'],
  ['point − 1 , 0 point 3 › 0 point', 'A(−1,0);B(3,0)'],
])('The keys %s give %s, which can be read', (keys, text) => {
  expect(withoutBlanks(pressed(keys).text)).toBe(text);
  expect(typed(text).fault).toBeUndefined();
});

test('A form asks for just what it needs, in letters and names that the graph has not used', () => {
  expect(pressed('1 › 4 › 3 , 0', formDraft(formOf('vertex'), EMPTY_GRAPH)).text).toBe(
    'y=a(x−h)²+k;h=1;k=4;A(3,0)',
  );
  expect(formDraft(formOf('line'), read('y=ax²+bx;A(1,1)')).text).toBe('y=mx+n;B(□,□);C(□,□)');
});

test.each([
  ['w=(x−40)(900−10x', 'w = −10x² + 1300x − 36000'],
  ['y=2x+', 'y = 2x'],
  ['y=8(0<x≤3),□(3<x≤□)', 'y = 8'],
  ['y=a(x−h)²+k;h=2;k=□;A(1,□)', 'y = (x − 2)² + 1'],
])('Half-typed, %s is drawn as %s', (text, equation) => {
  expect(equations(read(soFar(text)))).toEqual([equation]);
});

test('A letter that stands where the variable should is pointed out', () => {
  const texts = ['w=20m−m²', 'I=220/R', 'y=m', 'y=mx', 'y=3'];
  expect(texts.map((text) => likelyVariable(typed(text).entries))).toEqual(['m', 'R', null, null, null]);
});

test('The caret follows what a keyboard types or deletes in the middle', () => {
  expect(retyped(caretAt('y=2x', 3), 'y=22x').from).toBe(4);
  expect(retyped(caretAt('y=22x', 4), 'y=2x').from).toBe(3);
  expect(retyped(caretAt('(□≤x)', 1), '(45≤x)').from).toBe(3);
});

test('A long entry breaks before its range, and a root’s bar covers only what it takes', () => {
  const cells = typedCells('w=(x−40)(900−10x)(45≤x≤60)', mathsFont, 13_000);
  expect(
    cells
      .filter(({ line }) => line === 1)
      .map(({ text }) => text)
      .join(''),
  ).toBe('(45≤x≤60)');
  const root = typedCells('√12x', mathsFont, 13_000);
  expect(lineLayout(root).bars).toMatchObject([{ x: root[1].x, width: root[3].x - root[1].x }]);
});

test('Whatever is pressed, the caret stays in the text, and a tap where it is drawn leaves it there', () => {
  const keys = fc.constantFrom(...'x 1 ( ) , ≤ < − √ x² sin ⌫ ⌫ ‹ › range piece point'.split(' '));
  fc.assert(
    fc.property(mashed, fc.array(keys, { maxLength: 20 }), (start, pushes) => {
      const { text, from, to } = pushes.reduce(press, caretAt(start, start.length));
      expect(from >= 0 && from <= to && to <= text.length).toBe(true);
      typed(soFar(text));
      const cells = typedCells(text, mathsFont, 12_000);
      expect(cells.every(({ x, width }) => x + width <= 12_000)).toBe(true);
      fc.pre(!text.includes('□') && cells.some((cell) => cell.start === from));
      const { line, x } = caretPlace(cells, from);
      expect(tappedAt(text, cells, line, x).from).toBe(from);
    }),
    { numRuns: 200 },
  );
});
