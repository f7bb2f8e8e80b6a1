'worklet';

import { maths, MINUS, type Notation } from '../notation';
import {
  multipleText,
  type Quantity,
  ratioQuantity,
  ratioText,
  roundedQuantity,
  sumText,
  surdQuantity,
  term,
} from '../numberText';
import { numbersOf, paramNumber, type Params, paramText, usesDecimals } from '../params';
import { absolute, minus, negated, over, plus, type Ratio, ratio, signOf, toNumber, ZERO } from '../ratio';
import { scaledSurd } from '../surd';
import { yAxisFeature } from './algebraic';
import type { FeatureWords } from './featureWords';
import type { SpecialValue } from './specialAngles';
import type { Feature, Marks, TableColumn } from './types';

/** The f of y = A·f(ωx + φ) + k. */
export interface Wave {
  name: string;
  approximate: (angle: number) => number;
  exact: (piMultiple: Ratio) => SpecialValue;
  /** With poles the period is π, from −π/2; without, it is 2π, from 0. */
  hasPoles: boolean;
}

/** The x at which ωx + φ is the given multiple of π. */
function xAtAngle(params: Params, piMultiple: Ratio): Quantity {
  const { omega, phi } = params;
  const ofPi = over(phi.pi ? minus(piMultiple, phi) : piMultiple, omega);
  const rest = phi.pi ? ZERO : negated(over(phi, omega));
  return {
    value: toNumber(ofPi) * Math.PI + toNumber(rest),
    text: sumText([term(multipleText(ofPi, 'π')), term(ratioText(rest, usesDecimals(params)))]),
    exact: true,
  };
}

/** `angle` is in radians, and `piMultiple` is the same angle if it is a rational multiple of π. */
function heightAt(wave: Wave, params: Params, angle: number, piMultiple: Ratio | null): Quantity | null {
  const { A, k } = params;
  if (signOf(A) === 0) return ratioQuantity(k, true);
  const special = piMultiple && wave.exact(piMultiple);
  if (special === 'pole') return null;
  if (special) return surdQuantity(scaledSurd(special, A, k), usesDecimals(params));
  return roundedQuantity(toNumber(A) * wave.approximate(angle) + toNumber(k));
}

function periodOf(wave: Wave, { omega }: Params): Quantity {
  const ofPi = over(ratio(wave.hasPoles ? 1 : 2), omega);
  return { value: toNumber(ofPi) * Math.PI, text: multipleText(ofPi, 'π'), exact: true };
}

export function waveExpression(wave: Wave, { A, omega, phi, k }: Params): Notation {
  const angle = sumText([term(paramText(omega), 'x', 2), term(paramText(phi), '', 3)]);
  const applied = angle === 'x' ? `${wave.name} x` : `${wave.name}(${angle})`;
  return sumText([term(paramText(A), applied, 1), term(paramText(k), '', 4)]);
}

/** The textbook's five points: the ends and the quarters of one period. */
export function waveTable(wave: Wave, params: Params, nearX?: number): TableColumn[] {
  const { omega, phi } = numbersOf(params);
  const partsOfPi = wave.hasPoles ? 4 : 2;
  const first = wave.hasPoles ? -2 : 0;
  const periods =
    nearX === undefined ? 0 : Math.floor((((omega * nearX + phi) / Math.PI) * partsOfPi - first) / 4);
  return [0, 1, 2, 3, 4].map((quarter) => {
    const angle = ratio(4 * periods + first + quarter, partsOfPi);
    return { x: xAtAngle(params, angle), y: heightAt(wave, params, toNumber(angle) * Math.PI, angle) };
  });
}

export function waveMarks(wave: Wave, params: Params): Marks {
  const { A, phi, k } = params;
  const y = heightAt(wave, params, paramNumber(phi), phi.pi || signOf(phi) === 0 ? phi : null);
  const marks: Marks = {
    xIntercepts: [],
    yIntercept: y ? { x: ratioQuantity(ZERO, false), y } : undefined,
    guides: [],
  };
  if (signOf(A) === 0) return marks;
  // The bracket starts in the period that lies nearest to the origin, however large φ is.
  const halfTurns = 2 * Math.round(paramNumber(phi) / (2 * Math.PI));
  const start = xAtAngle(params, wave.hasPoles ? ratio(2 * halfTurns + 1, 2) : ratio(halfTurns));
  const length = periodOf(wave, params);
  const crest = toNumber(plus(k, absolute(A)));
  return {
    ...marks,
    guides: wave.hasPoles ? [{ axis: 'x', at: start, repeats: true }] : [],
    period: { from: start.value, y: crest, length },
    landmarks: [
      { x: start.value, y: crest },
      { x: start.value + length.value, y: toNumber(minus(k, absolute(A))) },
    ],
  };
}

function phaseShiftFeature(wave: Wave, params: Params, words: FeatureWords): Feature {
  const heading = words.headings.phaseShift;
  if (signOf(params.phi) === 0) return { heading, lines: [words.none] };
  const shift = xAtAngle(params, ZERO);
  const unshifted = maths(`y = ${waveExpression(wave, { ...params, phi: ZERO })}`);
  const distance = maths(shift.text.replace(MINUS, ''));
  const moved = words.shift(unshifted, [{ direction: shift.value > 0 ? 'right' : 'left', distance }]);
  return { heading, lines: [maths(`${MINUS}{φ|ω} = ${shift.text}`), moved] };
}

export function waveFeatures(wave: Wave, params: Params, words: FeatureWords): Feature[] {
  const { headings } = words;
  const { A, omega, k } = params;
  const intercept = yAxisFeature(waveMarks(wave, params), words);
  if (signOf(A) === 0) return [{ heading: headings.kind, lines: [words.constant] }, intercept];

  const size = absolute(A);
  const decimals = usesDecimals(params);
  const range = `${ratioText(minus(k, size), decimals)} ≤ y ≤ ${ratioText(plus(k, size), decimals)}`;
  const poles = sumText([
    term(xAtAngle(params, ratio(1, 2)).text),
    term(multipleText(over(ratio(1), omega), 'nπ')),
  ]);
  return [
    wave.hasPoles
      ? { heading: headings.asymptotes, lines: [words.everyInteger(maths(`x = ${poles}`))] }
      : { heading: headings.amplitude, lines: [maths(paramText(size))] },
    { heading: headings.period, lines: [maths(`T = ${periodOf(wave, params).text}`)] },
    { heading: headings.range, lines: [wave.hasPoles ? words.allNumbers : maths(range)] },
    phaseShiftFeature(wave, params, words),
    intercept,
    { heading: headings.unit, lines: [words.radians] },
  ];
}
