'worklet';

import type { Fact, Facts } from '../answers/types';
import type { FeatureWords } from '../answers/words';
import { equalsText, quantityFact } from '../exact/points';
import { ratio, ZERO } from '../exact/ratio';
import { absolute, minus, over, plus, signOf } from '../exact/real';
import { type Params, usesDecimals } from '../exact/values';
import { maths, MINUS, type Sentence } from '../notation/notation';
import { multipleText, type Quantity, quantityOf, realText, sumText, term } from '../notation/numberText';
import { movesOf } from './algebraic';
import { waveExpression } from './wave';
import { angleOf, periodOf, type Wave, xAtAngle, zerosOf } from './waveValues';

function phaseShiftFact(wave: Wave, params: Params, words: FeatureWords): Fact {
  if (signOf(params.phi) === 0) return { lines: [words.none] };
  const shift = xAtAngle(params, ZERO);
  const unshifted = maths(`y = ${waveExpression(wave, { ...params, phi: ZERO })}`);
  const moved = words.shift(unshifted, movesOf(shift, quantityOf(ZERO, false)));
  return { lines: [maths(`${MINUS}{φ|ω} = ${shift.text}`), moved] };
}

/** x = first + n · halfTurns · π/ω */
function repeating(first: Quantity, halfTurns: number, params: Params, words: FeatureWords): Sentence {
  const text = sumText([
    term(first.text),
    term(multipleText(over(ratio(halfTurns), angleOf(params).omega), 'nπ')),
  ]);
  return words.everyInteger(maths(equalsText('x', { ...first, text })));
}

/** Every x at which a wave that is not flat meets the x-axis. */
export function waveZerosFact(wave: Wave, params: Params, words: FeatureWords): Fact {
  const zeros = zerosOf(wave, params);
  if (zeros.length === 0) return { lines: [words.none] };
  const shows = { points: zeros.map((x) => ({ x, y: quantityOf(ZERO, false) })) };
  if (signOf(params.k) === 0 || wave.hasPoles)
    return { lines: [repeating(zeros[0], 1, params, words)], shows };
  return { lines: zeros.map((zero) => repeating(zero, 2, params, words)), shows };
}

export function waveFacts(wave: Wave, params: Params, words: FeatureWords): Facts {
  const { A, k } = params;
  if (signOf(A) === 0) return { kind: { lines: [words.constant] } };
  const facts: Facts = {
    period: { lines: [maths(`T = ${periodOf(wave, params).text}`)] },
    phaseShift: phaseShiftFact(wave, params, words),
    xAxis: waveZerosFact(wave, params, words),
    unit: { lines: [words.radians] },
  };
  if (wave.hasPoles) {
    const pole = xAtAngle(params, ratio(1, 2));
    const asymptotes = { lines: [repeating(pole, 1, params, words)], shows: { uprights: [pole] } };
    return { ...facts, asymptotes, range: { lines: [words.allNumbers] } };
  }
  const size = absolute(A);
  const decimals = usesDecimals(params);
  return {
    ...facts,
    amplitude: { lines: [maths(quantityFact(quantityOf(size, decimals)))] },
    range: {
      lines: [maths(`${realText(minus(k, size), decimals)} ≤ y ≤ ${realText(plus(k, size), decimals)}`)],
    },
  };
}
