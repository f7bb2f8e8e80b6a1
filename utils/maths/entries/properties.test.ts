import fc from 'fast-check';

import { faultText } from '../../strings/entries';
import { numbersOf } from '../exact/values';
import { familyOf } from '../families';
import { curveOf } from '../graph/equations';
import { EMPTY_GRAPH } from '../graph/graph';
import { withLetters } from '../graph/letters';
import { withEntries } from './applyEntry';
import { respell } from './spelling';
import { equations, presets, read, typed } from './testing/read';
import { expressions, mashed, waves } from './testing/texts';
import { entryText } from './writeEntry';

const LETTERS = { m: { n: 7n, d: 3n }, k: { n: -5n, d: 4n } };
const VALUES = { m: 7 / 3, k: -5 / 4 };
const FIRST = { kind: 'function', index: 0 };

function heightAt(graph, x) {
  const curve = curveOf(withLetters(graph, LETTERS).functions[0].pieces[0]);
  return familyOf(curve).shape(numbersOf(curve.params)).at(x);
}

function expectToAgree(graph, at) {
  for (const x of [-2.3, 0.7, 11.1]) {
    const expected = at({ ...VALUES, x });
    expect(Math.abs(heightAt(graph, x) - expected)).toBeLessThan(1e-7 * Math.max(1, Math.abs(expected)));
  }
}

test('A function that is read agrees with plain evaluation of its text, and so does its written form', () => {
  fc.assert(
    fc.property(fc.oneof(expressions, expressions, waves), ({ text, at }) => {
      const { graph } = typed(`y=${text}`);
      fc.pre(graph !== undefined);
      expectToAgree(graph, at);
      const [{ name, pieces }] = graph.functions;
      const written = entryText({ ...graph, functions: [{ name, pieces }] }, FIRST);
      fc.pre(written.length <= 120);
      expectToAgree(read(written), at);
      expect(read(entryText(graph, FIRST))).toEqual(graph);
    }),
    { numRuns: 1500 },
  );
});

test('Any text gives a graph that can be written down, or a refusal with a sentence', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        mashed,
        mashed.map((text) => `y=${text}`),
        fc.string({ unit: 'binary' }),
      ),
      (text) => {
        const { graph, faults } = withEntries(EMPTY_GRAPH, text, presets);
        expect([...equations(graph), ...faults.map(faultText)].join()).not.toMatch(/undefined|NaN|Infinity/);
        for (const { typed: kept } of graph.functions) expect(respell(kept)).toBe(kept);
      },
    ),
    { numRuns: 10_000 },
  );
});
