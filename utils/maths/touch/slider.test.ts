import fc from 'fast-check';

import { presetById } from '../../graphs/graphSetup';
import { plain } from '../notation/notation';
import { valueNumber, valueText } from '../exact/values';
import {
  isOneStep,
  moveToStep,
  nudged,
  reachFor,
  stepOnTrack,
  sweepStep,
  trackOf,
  valueAtStep,
} from './slider';
import { curve, paramOf, PRESET_IDS, stepsOf, typedCurves } from '../testing/curves';

const SLIDERS = PRESET_IDS.flatMap((id) => presetById(id).params.map((param) => [param.key, id, param]));
const text = ({ value }) => plain(valueText(value));
const trackFor = (param, value) => trackOf(param, reachFor(param, value));
const valueOf = (id, key, typed) => curve(id, { [key]: typed }).params[key];

/** The steps under a finger that crosses the whole track and a little more, a third of a point at a time. */
const crossing = (param, length) =>
  Array.from({ length: 3 * (length + 20) }, (_, index) => stepOnTrack(param, index / 3 - 10, length) + 0);

test.each(SLIDERS)('A finger reaches every step of %s in %s, in order, and none beyond', (_, __, param) => {
  for (const length of [110, 134, 266, 400]) {
    expect([...new Set(crossing(param, length))]).toEqual(stepsOf({ ...param, nonZero: false }));
  }
});

test.each(SLIDERS)(
  'Each step of %s in %s is its exact value, shown to at most 2 places',
  (key, id, param) => {
    for (const steps of stepsOf(param)) {
      const move = moveToStep(param, curve(id).params[key], steps);
      expect(valueNumber(move.value)).toBeCloseTo(steps * param.step, 12);
      expect(text(move)).toMatch(
        param.takesPi ? /^(0|−?([2-9]|11)?π(\/(2|3|4|6|12))?)$/ : /^−?\d+(\.[1-9])?$/,
      );
    }
  },
);

test('A whole number holds the finger for longer than the steps beside it', () => {
  const steps = crossing(paramOf('linear', 'k'), 266);
  const pointsAt = (step) => steps.filter((other) => other === step).length / 3;
  for (const whole of [-30, 0, 20]) {
    expect(pointsAt(whole)).toBeGreaterThan(7);
    expect(Math.max(pointsAt(whole - 1), pointsAt(whole + 1))).toBeLessThan(3);
  }
});

test('A forbidden 0 is skipped in the direction of travel, and an allowed one is not', () => {
  for (const [key, id, param] of SLIDERS.filter(([, , { min }]) => min < 0)) {
    const forbidden = ['direct.k', 'quadratic-general.a', 'quadratic-vertex.a', 'inverse.k'].includes(
      `${id}.${key}`,
    );
    const moves = ['0.1', '-0.1'].map((from) => moveToStep(param, valueOf(id, key, from), 0));
    expect(moves.map(text)).toEqual(forbidden ? ['−0.1', '0.1'] : ['0', '0']);
    expect(moves.map(({ skippedZero }) => skippedZero)).toEqual([forbidden, forbidden]);
  }
});

test.each([
  ['linear', 'k', '1/3', '0.3', '0.4'],
  ['linear', 'k', '5', '4.9', '5'],
  ['linear', 'b', '-10', '−10', '−9.9'],
  ['linear', 'b', '-12', '−12.2', '−11.8'],
  ['linear', 'b', '80', '79', '81'],
  ['quadratic-general', 'c', '-36000', '−36500', '−35500'],
  ['linear', 'b', '1000000', '990000', '1000000'],
  ['inverse', 'k', '0.05', '0.04', '0.06'],
  ['inverse', 'k', '-0.1', '−0.2', '0.1'],
  ['sine', 'omega', '0.1', '0.1', '0.2'],
  ['sine', 'phi', '1', 'π/4', 'π/3'],
  ['sine', 'phi', 'π', '11π/12', 'π'],
  ['sine', 'phi', '1000', '1273π/4', '955π/3'],
])('In %s, %s = %s steps down to %s and up to %s', (id, key, typed, down, up) => {
  expect(
    [-1, 1].map((direction) =>
      text(nudged(trackFor(paramOf(id, key), valueOf(id, key, typed)), valueOf(id, key, typed), direction)),
    ),
  ).toEqual([down, up]);
});

test('A step from any typed value goes the right way, by little, and never to a forbidden 0', () => {
  fc.assert(
    fc.property(typedCurves(), fc.constantFrom(-1, 1), (spec, direction) => {
      const { params } = curve(...spec);
      for (const usual of presetById(spec[0]).params) {
        const param = trackFor(usual, params[usual.key]);
        const to = valueNumber(nudged(param, params[param.key], direction).value);
        const steps = ((to - valueNumber(params[param.key])) * direction) / param.step;
        expect([steps >= 0, steps < (param.nonZero ? 2.001 : 1.001), to !== 0 || !param.nonZero]).toEqual([
          true,
          true,
          true,
        ]);
      }
    }),
    { numRuns: 500 },
  );
});

test('A sweep goes up to the end, down to the other and back, in 8 seconds', () => {
  const steps = [0, 1600, 3600, 5600, 8000].map(
    (elapsed) => sweepStep(paramOf('linear', 'k'), 1, elapsed) + 0,
  );
  expect(steps).toEqual([10, 50, 0, -50, 10]);
});

test('Steps of 2, 5 and 0.25 are exact', () => {
  const valueAt = (step) => plain(valueText(valueAtStep({ step }, 3)));
  expect([2, 5, 0.25].map(valueAt)).toEqual(['6', '15', '0.75']);
});

test('A track is widened only by a value past its ends, and stays wide while its slider moves', () => {
  const b = paramOf('linear', 'b');
  expect(
    ['10', '80', '1300', '-36000'].map((typed) => trackFor(b, valueOf('linear', 'b', typed)).max),
  ).toEqual([10, 100, 2000, 50000]);
  const wide = trackFor(b, valueOf('linear', 'b', '80'));
  expect(trackFor(b, valueAtStep(wide, 2))).toEqual(wide);
});

test('Only one step is eased, and never across a forbidden 0', () => {
  const eases = (from, to) =>
    isOneStep(paramOf('direct', 'k'), valueOf('direct', 'k', from), valueOf('direct', 'k', to));
  expect([eases('1', '1.1'), eases('1', '1.2'), eases('0.1', '-0.1'), eases('0.01', '-0.03')]).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
