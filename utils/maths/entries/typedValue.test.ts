import fc from 'fast-check';

import { entryStrings } from '../../strings/valueEntry';
import { valueNumber, valueText } from '../exact/values';
import { plain } from '../notation/notation';
import { presets } from './testing/read';
import { readTypedValue } from './typedValue';

const paramOf = (id, key) =>
  presets.find((preset) => preset.id === id).params.find((param) => param.key === key);
const PHI = paramOf('sine', 'phi');
const B = paramOf('linear', 'b');

test.each([
  ['2', ['2', '+2', '2.', '2.000', '002', '4/2', '２', ' 2\r\n', '\ufeff2', '\u30002', '√4']],
  ['−3/4', ['−3/4', '－３／４', '- 3 / 4', '3/-4', '-(3/4)', '(-3/4)', '-3÷4']],
  ['−0.75', ['-0.75', '-.75', '－０。７５', '-1.5/2']],
  ['0', ['0', '-0', '-0.0', '0/7', '0π']],
  ['π/3', ['π/3', 'pi/3', 'PI / 3', 'ｐｉ／３', '2π/6', '2*π/6', '2×π/6']],
  ['−1000000', ['-1000000']],
  ['1/1000000', ['0.000001', '2/2000000']],
  ['2 − √3', ['2-√3', '2 - sqrt(3)']],
])('%s is kept exactly, however it is typed', (shown, spellings) => {
  const param = shown.includes('√') ? B : PHI;
  for (const text of spellings)
    expect([text, plain(valueText(readTypedValue(param, text).value))]).toEqual([text, shown]);
});

test.each([
  ['linear', 'b', ['', '  '], /Type a number/],
  ['linear', 'b', ['9'.repeat(100_000)], /at most 32 characters/],
  [
    'linear',
    'b',
    ['abc', 'x', '-', '/2', '1/', '1..2', '--1', '1e3', '1 2', '1,5', 'NaN', '二'],
    /Not a number/,
  ],
  ['linear', 'b', ['1 1/2', '1½'], /mixed number/],
  ['linear', 'b', ['1/0', '0/0', '1/0.0'], /denominator cannot be 0/],
  ['linear', 'b', ['1/1000001', '0.0000001'], /at most 1000000/],
  ['linear', 'b', ['π', '2pi'], /Only φ/],
  ['linear', 'k', ['1000000.5', '-1000001'], /^k must be between −1000000 and 1000000$/],
  ['linear', 'k', ['√2+√3'], /one kind of square root/],
  ['quadratic-vertex', 'a', ['6'], /^a must be between −5 and 5$/],
  ['sine', 'A', ['3.1'], /^A must be between −3 and 3$/],
  ['sine', 'omega', ['0', '0.099', '4.1'], /^ω must be between 0.1 and 4$/],
  ['sine', 'omega', ['√2'], /^ω cannot contain a square root$/],
  ['sine', 'phi', ['319000π'], /^φ must be between/],
  ['quadratic-general', 'a', ['0', '-0', '0/3'], /^a cannot be 0$/],
  ['inverse', 'k', ['0.0'], /^k cannot be 0$/],
])('In %s, a bad %s is refused with its cause (case %#)', (id, key, texts, cause) => {
  const param = paramOf(id, key);
  for (const text of texts)
    expect(entryStrings.faults[readTypedValue(param, text).fault](param)).toMatch(cause);
});

test('Any text from the keypad gives a value within the limits that reads back, or a fault with a message', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'00139./−√+'), maxLength: 10 });
  fc.assert(
    fc.property(texts, (text) => {
      const { value, fault } = readTypedValue(B, text);
      if (fault) return void expect(entryStrings.faults).toHaveProperty(fault);
      expect(Math.abs(valueNumber(value))).toBeLessThanOrEqual(1e6);
      expect(valueNumber(readTypedValue(B, plain(valueText(value))).value)).toBe(valueNumber(value));
    }),
    { numRuns: 2000 },
  );
});
