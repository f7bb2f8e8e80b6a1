import fc from 'fast-check';

import { pointOn } from '../answers/keyPoints';
import { functions, PROBES } from '../answers/testing/functions';
import { read } from '../entries/testing/read';
import { respell } from '../entries/spelling';
import { readNumber } from '../entries/sumValues';
import { decimalRatio, ratio } from '../exact/ratio';
import { shownEquation, shownRows } from '../testing/shown';
import { withLetters } from './letters';
import { withReflection, withShift } from './transforms';

const number = (text) => readNumber(respell(text), true);
const shift = (text, right, up, family) => withShift(read(text), number(right), number(up), family);
const heightAt = (graph, x) => pointOn(graph, 0, decimalRatio(x, 3))?.y.value;
const near = (y) => (y === undefined ? y : expect.closeTo(y, 6));
const XS = PROBES.slice(1, -1).filter((_, index) => index % 4 === 0);
const waves = fc.constantFrom('sin', 'cos', 'tan').map((name) => ({
  text: `y=2${name}(3x+1)−1`,
  at: (x) => 2 * Math[name](3 * x + 1) - 1,
}));

test('A shift or a reflection takes each point of a function along, and Features names it', () => {
  const MIRRORS = {
    xAxis: [1, -1, 'the x-axis'],
    yAxis: [-1, 1, 'the y-axis'],
    origin: [-1, -1, 'the origin'],
  };
  const step = fc.integer({ min: -4, max: 4 });
  fc.assert(
    fc.property(
      fc.oneof(functions, functions, waves),
      step,
      step,
      fc.constantFrom(...Object.keys(MIRRORS)),
      (one, right, up, mirror) => {
        const [across, upwards, name] = MIRRORS[mirror];
        const reflected = withReflection(read(one.text), mirror);
        const images = XS.map((x) => one.at(across * x)).map((y) => y && upwards * y);
        expect(XS.map((x) => heightAt(reflected, x))).toEqual(images.map(near));
        if (images.some((y, index) => y !== one.at(XS[index]) && y + 0 !== one.at(XS[index])))
          expect(shownRows(reflected)['From the original'].join()).toContain(`reflected in ${name}`);

        const shifted = shift(one.text, `${right}`, `${up}`);
        if (one.text.includes('/x')) return void expect(shifted).toEqual({ fault: 'inverse' });
        expect(XS.map((x) => heightAt(shifted, x + right))).toEqual(
          XS.map(one.at).map((y) => near(y === undefined ? y : y + up)),
        );
      },
    ),
    { numRuns: 150 },
  );
});

test.each([
  ['y=x²', '−2', '3', 'y = x² + 4x + 7', ['y = x² moved left 2, up 3']],
  ['y=2(x−1)²+1', '1/2', '−1', 'y = 2(x − 3/2)²', ['y = 2(x − 1)² + 1 moved right 1/2, down 1']],
  ['y=2x', '−2', '3', 'y = 2x + 7', ['y = 2x moved up 7', 'or y = 2x moved left 7/2']],
  ['y=2x(0≤x≤1)', '−2', '3', 'y = 2x + 7', ['y = 2x moved left 2, up 3']],
  ['y=sin(2x)', '−π/6', '0', 'y = sin(2x + π/3)', ['y = sin(2x) moved left π/6']],
])('%s moved by (%s, %s) is %s', (text, right, up, equation, words) => {
  const shifted = shift(text, right, up);
  expect([shownEquation(shifted), shownRows(shifted)['From the original']]).toEqual([equation, words]);
});

test('A shifted function still follows its letter, and its ghost does not', () => {
  const moved = withLetters(shift('y=ax²+1;a=1', '1', '0'), { a: ratio(2) });
  expect(shownEquation(moved)).toBe('y = 2x² − 4x + 3');
  expect(shownRows(moved)['From the original']).toBeUndefined();
});

test('On the page of y = kx, a shift keeps the line and adds its image', () => {
  const { functions: both, selected } = shift('y=2x', '0', '3', 'direct');
  expect([both.length, selected, both[1].pieces[0].family]).toEqual([2, 1, 'linear']);
});

test.each([
  ['y=x(x为整数)', '1/2', 'notWhole'],
  ['y=sin(x+π/3)', '1', 'mixedPi'],
  ['y=√2x', '√3', 'twoRoots'],
  ['y=x²', '5000', 'outOfRange'],
])('%s cannot be moved right by %s', (text, right, fault) => {
  expect(shift(text, right, '0')).toEqual({ fault });
});
