'worklet';

import { equalsText } from '../exact/points';
import { ratio, ZERO } from '../exact/ratio';
import { absolute, minus, over, plus, signOf, toNumber } from '../exact/real';
import { numbersOf, type Params, usesDecimals, valueNumber, valueText } from '../exact/values';
import { maths, MINUS, type Notation, type Sentence } from '../notation/notation';
import { multipleText, type Quantity, quantityOf, realText, sumText, term } from '../notation/numberText';
import { yAxisFeature } from './algebraic';
import type { FeatureWords } from './featureWords';
import type { Feature, Marks, TableColumn } from './types';
import { angleOf, heightAt, periodOf, turnsIn, type Wave, xAtAngle, zerosOf } from './waveValues';

export function waveExpression(wave: Wave, { A, omega, phi, k }: Params): Notation {
  const angle = sumText([term(valueText(omega), 'x', 2), term(valueText(phi), '', 3)]);
  const applied = angle === 'x' ? `${wave.name} x` : `${wave.name}(${angle})`;
  return sumText([term(valueText(A), applied, 1), term(valueText(k), '', 4)]);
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
  const y = heightAt(
    wave,
    params,
    valueNumber(phi),
    phi.pi || signOf(phi) === 0 ? angleOf(params).phi : null,
  );
  const zero = quantityOf(ZERO, false);
  const marks: Marks = { xIntercepts: [], yIntercept: y ? { x: zero, y } : undefined, guides: [] };
  if (signOf(A) === 0) return marks;
  // The bracket starts in the period that lies nearest to the origin, however large φ is.
  const halfTurns = turnsIn(params);
  const start = xAtAngle(params, wave.hasPoles ? ratio(2 * halfTurns + 1, 2) : ratio(halfTurns));
  const length = periodOf(wave, params);
  const crest = toNumber(plus(k, absolute(A)));
  return {
    ...marks,
    xIntercepts: zerosOf(wave, params).map((x) => ({ x, y: zero })),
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

/** x = first + n · halfTurns · π/ω */
function repeating(first: Quantity, halfTurns: number, params: Params, words: FeatureWords): Sentence {
  const text = sumText([
    term(first.text),
    term(multipleText(over(ratio(halfTurns), angleOf(params).omega), 'nπ')),
  ]);
  return words.everyInteger(maths(equalsText('x', { ...first, text })));
}

function xAxisFeature(wave: Wave, params: Params, words: FeatureWords): Feature {
  const heading = words.headings.xAxis;
  const centred = signOf(params.k) === 0;
  if (signOf(params.A) === 0) return { heading, lines: [centred ? words.wholeAxis : words.none] };
  const zeros = zerosOf(wave, params);
  if (centred || wave.hasPoles) return { heading, lines: [repeating(zeros[0], 1, params, words)] };
  const lines = zeros.map((zero) => repeating(zero, 2, params, words));
  return { heading, lines: lines.length > 0 ? lines : [words.none] };
}

export function waveFeatures(wave: Wave, params: Params, words: FeatureWords): Feature[] {
  const { headings } = words;
  const { A, k } = params;
  const intercepts = [xAxisFeature(wave, params, words), yAxisFeature(waveMarks(wave, params), words)];
  if (signOf(A) === 0) return [{ heading: headings.kind, lines: [words.constant] }, ...intercepts];

  const size = absolute(A);
  const decimals = usesDecimals(params);
  const range = `${realText(minus(k, size), decimals)} ≤ y ≤ ${realText(plus(k, size), decimals)}`;
  return [
    wave.hasPoles
      ? { heading: headings.asymptotes, lines: [repeating(xAtAngle(params, ratio(1, 2)), 1, params, words)] }
      : { heading: headings.amplitude, lines: [maths(realText(size, decimals))] },
    { heading: headings.period, lines: [maths(`T = ${periodOf(wave, params).text}`)] },
    { heading: headings.range, lines: [wave.hasPoles ? words.allNumbers : maths(range)] },
    phaseShiftFeature(wave, params, words),
    ...intercepts,
    { heading: headings.unit, lines: [words.radians] },
  ];
}
