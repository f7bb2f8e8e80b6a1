import fc from 'fast-check';

import { featureWords } from '../../strings/features';
import { read } from '../entries/testing/read';
import { ratio } from '../exact/ratio';
import { plainSentence } from '../notation/notation';
import { withoutDecimals } from '../testing/readBack';
import { comparedRows, shownRows } from '../testing/shown';
import { keyFeaturesOf, tablePointsOf } from './keyPoints';
import { lookUp } from './lookUp';
import { conditionIn, disagreements, functions, numberIn, placesIn, PROBES } from './testing/functions';

const holds = (numRuns, ...parts) => {
  const check = parts.pop();
  fc.assert(
    fc.property(...parts, (...values) => void check(...values)),
    { numRuns },
  );
};
const graphOf = (...some) => read(some.map(({ text }) => text).join(';'));
const after = (lines, start) => lines.find((line) => line.startsWith(start))?.slice(start.length);
const NEAR = PROBES.flatMap((x) => [x - 1e-7, x, x + 1e-7]);

test('A stated greatest or least value is reached just where it is said to be, and never passed', () => {
  holds(300, functions, (one) => {
    const lines = shownRows(graphOf(one))['Greatest and least'];
    fc.pre(lines !== undefined);
    const values = [...NEAR, ...PROBES.map((x) => x / 3)].map(one.at).filter((y) => y !== undefined);
    [1, -1].forEach((side, index) => {
      const best = side * Math.max(...values.map((y) => side * y));
      const [, value, where] = /^m\w+ (.+) (?:at|for) (.+)$/.exec(lines[index]) ?? [];
      const [, neared] = /close to (.+), which/.exec(lines[index]) ?? [];
      if (value) {
        expect(numberIn(value)).toBeCloseTo(best, 9);
        expect(disagreements(where, (x) => Math.abs(one.at(x) - best) < 1e-9)).toEqual([]);
      } else if (neared) {
        expect(side * (numberIn(neared) - best)).toBeGreaterThan(0);
        expect(numberIn(neared)).toBeCloseTo(best, 4);
      } else expect(side * best).toBeGreaterThan(1e5);
    });
  });
});

test('The range of y holds the heights that have an x, and a typed y gives each such x', () => {
  holds(200, functions, fc.integer({ min: -12, max: 12 }), (one, halves) => {
    const graph = graphOf(one);
    const { lines, shows } = lookUp(
      graph,
      { given: 'y', value: { ...ratio(halves, 2), asFraction: true } },
      featureWords,
    );
    const stated = withoutDecimals(plainSentence(lines[0])).replace(/^y = .* for /, '');
    expect(disagreements(stated, (x) => one.at(x) === halves / 2)).toEqual([]);
    for (const { x } of shows?.points ?? []) expect(one.at(x.value)).toBeCloseTo(halves / 2, 8);
    const range = shownRows(graph).Range?.[0].replace('all real numbers', 'every y');
    if (range) expect(conditionIn(range)(halves / 2)).toBe(stated !== 'no x');
  });
});

test('The signs, quadrants and trend of a function are those that probing finds', () => {
  holds(200, functions, (one) => {
    const rows = shownRows(graphOf(one));
    expect(disagreements(after(rows['Sign of y'], 'y > 0 for '), (x) => one.at(x) > 0)).toEqual([]);
    expect(disagreements(after(rows['Sign of y'], 'y < 0 for '), (x) => one.at(x) < 0)).toEqual([]);
    const found = NEAR.filter((x) => x !== 0 && one.at(x)).map((x) =>
      one.at(x) > 0 ? (x > 0 ? 'I' : 'II') : x > 0 ? 'IV' : 'III',
    );
    expect(rows.Quadrants).toEqual([[...new Set(found)].sort().join(', ') || 'none']);
    for (const [, way, where] of (rows.Trend ?? []).flatMap((line) => [
      ...line.matchAll(/^(\w+) for (.+)/g),
    ])) {
      const ys = PROBES.filter(conditionIn(where)).map(one.at);
      const sign = { rises: 1, constant: 0, falls: -1 }[way];
      expect(ys.slice(1).filter((y, index) => Math.sign(y - ys[index]) !== sign)).toEqual([]);
    }
  });
});

test('Each dot and each column of the table is on the function, and a hollow dot is not', () => {
  holds(200, functions, (one) => {
    const graph = graphOf(one);
    for (const { x, y, hollow, outside } of [...keyFeaturesOf(graph).points, ...tablePointsOf(graph)])
      expect(Math.abs(one.at(x.value) - y.value) < 1e-8).toBe(!hollow && !outside);
  });
});

test('Two functions meet where it is said, and each is above the other just where it is said', () => {
  holds(400, functions, functions, (first, second) => {
    const lines = comparedRows(graphOf(first, second))['y₁ and y₂'];
    const gap = (x) => first.at(x) - second.at(x);
    for (const [relation, sign] of [
      ['>', 1],
      ['<', -1],
    ]) {
      const where = after(lines, `y₁ ${relation} y₂ for `);
      expect(disagreements(where, (x) => Math.sign(gap(x)) === sign)).toEqual([]);
    }
    const listed = placesIn(after(lines, 'meet at ') ?? '');
    const dots = keyFeaturesOf(graphOf(first, second)).points.filter(
      ({ place }) => place.kind === 'intersection',
    );
    for (const { x, y } of dots)
      expect([first.at(x.value), second.at(x.value)]).toEqual(Array(2).fill(expect.closeTo(y.value, 7)));
    if (/identical|y₁ = y₂/.test(lines[0]) || first.text.startsWith(second.text)) return;
    expect(listed).toEqual(
      dots.map(({ x, y }) => [expect.closeTo(x.value, 1.99), expect.closeTo(y.value, 1.99)]),
    );
    expect(PROBES.filter((x) => gap(x) === 0 && !listed.some(([own]) => own === x))).toEqual([]);
  });
});

test('Of three functions, the one that is said to be least or greatest is so', () => {
  holds(100, functions, functions, functions, (...three) => {
    const rows = comparedRows(graphOf(...three));
    const wholeOnly = three.some(({ text }) => text.includes('整数'));
    for (const [heading, best] of [
      ['Least', Math.min],
      ['Greatest', Math.max],
    ]) {
      const stated = (rows[heading] ?? [])
        .map((line) => line.split(' for '))
        .map(([names, where]) => [names, conditionIn(where)]);
      for (const x of PROBES.filter((probe) => !wholeOnly || Number.isInteger(probe))) {
        const ys = three.map(({ at }) => at(x));
        const present = ys.filter((y) => y !== undefined);
        const leaders = ['y₁', 'y₂', 'y₃'].filter(
          (_, index) => present.length > 1 && ys[index] === best(...present),
        );
        const said = stated.filter(([, isStated]) => isStated(x)).map(([names]) => names);
        const isUnsure =
          stated.some(([, isStated]) => isStated(x) === null) || (leaders.length > 1 && said.length === 0);
        if (!isUnsure) expect([x, said]).toEqual([x, leaders.length > 0 ? [leaders.join(' = ')] : []]);
      }
    }
  });
});
