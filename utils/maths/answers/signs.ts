import { equalsText, exactPoint } from '../exact/points';
import { type Polynomial, polynomialAt } from '../exact/polynomial';
import { ONE, ratio } from '../exact/ratio';
import { negated, order, plus, type Real, signOf, times } from '../exact/real';
import { vertexOf } from '../families/parabola';
import { maths, type Notation, type Sentence } from '../notation/notation';
import { quantityOf, realText } from '../notation/numberText';
import type { Fact, Highlight } from './types';
import type { FeatureWords } from './words';

type Reading = [name: Notation, value: Real, how: Sentence, shows: Highlight];

const RELATIONS = ['<', '=', '>'];
const SIDES = ['left', 'on', 'right'] as const;

/** The signs that exams ask to be read from a parabola, each with the place where it is read. */
export function signsFact(
  polynomial: Polynomial,
  owner: number,
  decimals: boolean,
  words: FeatureWords,
): Fact {
  const { a, b, c } = polynomial;
  const upwards = signOf(a) > 0;
  const axis = quantityOf(vertexOf(polynomial).h, decimals);
  const whole = [{ owner, from: -Infinity, to: Infinity }];
  const atHeight = (name: Notation, x: number): Reading => {
    const point = exactPoint(ratio(x), polynomialAt(polynomial, ratio(x)), decimals);
    const how = words.signs.height(
      maths(equalsText('x', point.x)),
      maths(equalsText(`y = ${name}`, point.y)),
    );
    return [name, point.y.real, how, { points: [point], uprights: x === 0 ? [] : [point.x] }];
  };
  const againstAxis = (name: Notation, x: Real): Reading => {
    const against = `−{b|2a} ${RELATIONS[order(axis.real, x) + 1]} ${realText(x, false)}`;
    const value = plus(times(ratio(2), a), times(x, b));
    const uprights = order(axis.real, x) === 0 ? [axis] : [axis, quantityOf(x, false)];
    return [name, value, words.signs.axisAgainst(maths(against), upwards), { uprights }];
  };
  const ofC = atHeight('c', 0);
  const readings: Reading[] = [
    ['a', a, words.opening(upwards), { stretches: whole }],
    [
      'b',
      b,
      words.signs.axis(maths(equalsText('x', axis)), SIDES[signOf(axis.real) + 1]),
      { uprights: [axis] },
    ],
    ofC,
    ['abc', times(a, times(b, c)), words.signs.product, { ...ofC[3], uprights: [axis], stretches: whole }],
    againstAxis('2a + b', ONE),
    againstAxis('2a − b', negated(ONE)),
    atHeight('a + b + c', 1),
    atHeight('a − b + c', -1),
    atHeight('4a + 2b + c', 2),
    atHeight('4a − 2b + c', -2),
  ];
  return {
    lines: readings.map(([name, value]) => maths(`${name} ${RELATIONS[signOf(value) + 1]} 0`)),
    readings: readings.map(([, , how, shows]) => ({ how, shows })),
    note: words.signs.note,
  };
}
