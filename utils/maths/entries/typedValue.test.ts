import fc from 'fast-check';

import { entryStrings } from '../../strings/valueEntry';
import { plain } from '../notation/notation';
import { paramText } from '../exact/params';
import { curve, paramOf, typedCurves } from '../testing/curves';
import { readTypedValue, readValue, storedText } from './typedValue';

const PHI = paramOf('sine', 'phi');

test.each([
  ['2', ['2', '+2', '2.', '2.000', '002', '4/2', '２', ' 2\r\n', '\ufeff2', '\u30002']],
  [
    '-3/4',
    [
      '-0.75',
      '-.75',
      '−3/4',
      '－３／４',
      '- 3 / 4',
      '3/-4',
      '-(3/4)',
      '(-3/4)',
      '-3÷4',
      '－０。７５',
      '-1.5/2',
    ],
  ],
  ['0', ['0', '-0', '-0.0', '0/7', '0π']],
  ['1π/3', ['π/3', 'pi/3', 'PI / 3', 'ｐｉ／３', '2π/6', '2*π/6', '2×π/6']],
  ['-1000', ['-1000']],
  ['1/1000', ['0.001', '1/1000', '2/2000']],
])('%s is kept exactly, however it is typed', (stored, spellings) => {
  for (const typed of spellings)
    expect([typed, storedText(readTypedValue(PHI, typed).value)]).toEqual([typed, stored]);
});

test.each([
  ['linear', 'b', ['', '  '], /Type a number/],
  ['linear', 'b', ['1.00000000000', '9'.repeat(100_000)], /at most 12 characters/],
  [
    'linear',
    'b',
    ['abc', '-', '.', '/2', '1/', '1..2', '--1', '1/2/3', '1e3', '2²', '1½', '1 2', '1,5', 'NaN', '二'],
    /Not a number/,
  ],
  ['linear', 'b', ['1 1/2'], /mixed number/],
  ['linear', 'b', ['1/0', '0/0', '1/0.0'], /denominator cannot be 0/],
  ['linear', 'b', ['1/1001', '0.0001'], /at most 1000/],
  ['linear', 'b', ['π', '2pi'], /Only φ/],
  ['linear', 'b', ['1000.001', '-1001'], /^b must be between −1000 and 1000$/],
  ['linear', 'k', ['5.001', '-6'], /^k must be between −5 and 5$/],
  ['quadratic-vertex', 'a', ['6'], /^a must be between −5 and 5$/],
  ['sine', 'A', ['3.1'], /^A must be between −3 and 3$/],
  ['sine', 'omega', ['0', '0.099', '4.1'], /^ω must be between 0.1 and 4$/],
  ['sine', 'phi', ['319π'], /^φ must be between/],
  ['quadratic-general', 'a', ['0', '-0', '0/3'], /^a cannot be 0$/],
  ['inverse', 'k', ['0.0'], /^k cannot be 0$/],
])('In %s, a bad %s is refused with its cause (case %#)', (id, key, texts, cause) => {
  const param = paramOf(id, key);
  for (const text of texts)
    expect(entryStrings.faults[readTypedValue(param, text).fault](param)).toMatch(cause);
});

test('A value comes back the same from its stored text and from its shown text', () => {
  fc.assert(
    fc.property(typedCurves(), (spec) => {
      const { preset, params } = curve(...spec);
      for (const param of preset.params) {
        const value = params[param.key];
        expect(readValue(param, storedText(value))).toEqual({ value });
        expect(readTypedValue(param, plain(paramText(value)))).toEqual({ value });
      }
    }),
    { numRuns: 300 },
  );
});

test('Any text from the keypad gives a value within the limits, or a fault that has a message', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0019./−π() '), maxLength: 14 });
  fc.assert(
    fc.property(texts, (text) => {
      const { value, fault } = readTypedValue(PHI, text);
      if (fault) expect(entryStrings.faults).toHaveProperty(fault);
      else
        expect([
          value.d > 0n,
          value.d <= 1000n,
          value.n * value.n <= 1_000_000n * value.d * value.d,
        ]).not.toContain(false);
    }),
    { numRuns: 2000 },
  );
});
