'worklet';

import { ratio, ZERO } from '../exact/ratio';
import { absolute, minus, plus, signOf, toNumber } from '../exact/real';
import { numbersOf, type Params, valueNumber, valueText } from '../exact/values';
import type { Notation } from '../notation/notation';
import { quantityOf, sumText, term } from '../notation/numberText';
import type { Marks, TableColumn } from './types';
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
