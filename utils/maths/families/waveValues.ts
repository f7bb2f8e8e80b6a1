'worklet';

import { type Ratio, ratio, ZERO } from '../exact/ratio';
import { absolute, minus, negated, over, plus, signOf, times, toNumber } from '../exact/real';
import { numbersOf, type Params, usesDecimals, valueNumber } from '../exact/values';
import {
  multipleText,
  type Quantity,
  quantityOf,
  realText,
  roundedQuantity,
  sumText,
  term,
} from '../notation/numberText';
import type { SpecialValue } from './specialAngles';

/** The f of y = A·f(ωx + φ) + k. */
export interface Wave {
  name: string;
  approximate: (angle: number) => number;
  exact: (piMultiple: Ratio) => SpecialValue;
  /** The angles of one period, in ascending order, at which f has a value that it reaches. */
  anglesWith: (value: number) => number[];
  /** The angle of a crest or a pole. Another turn or pole follows after each π. */
  firstTurn: number;
  /** With poles the period is π, from −π/2; without, it is 2π, from 0. */
  hasPoles: boolean;
}

/** ω and φ, which never hold a square root. */
export function angleOf({ omega, phi }: Params): { omega: Ratio; phi: Ratio } {
  return { omega: { n: omega.n, d: omega.d }, phi: { n: phi.n, d: phi.d } };
}

/** The x at which ωx + φ is the given multiple of π. */
export function xAtAngle(params: Params, piMultiple: Ratio): Quantity {
  const { omega, phi } = angleOf(params);
  const ofPi = over(params.phi.pi ? minus(piMultiple, phi) : piMultiple, omega);
  const rest = params.phi.pi ? ZERO : negated(over(phi, omega));
  const value = toNumber(ofPi) * Math.PI + toNumber(rest);
  return {
    real: signOf(ofPi) === 0 ? rest : value,
    value,
    text: sumText([term(multipleText(ofPi, 'π')), term(realText(rest, usesDecimals(params)))]),
    exact: true,
  };
}

/** `angle` is in radians, and `piMultiple` is the same angle if it is a rational multiple of π. */
export function heightAt(
  wave: Wave,
  params: Params,
  angle: number,
  piMultiple: Ratio | null,
): Quantity | null {
  const { A, k } = params;
  if (signOf(A) === 0) return quantityOf(k, true);
  const special = piMultiple && wave.exact(piMultiple);
  if (special === 'pole') return null;
  if (special) return quantityOf(plus(times(special, A), k), usesDecimals(params));
  return roundedQuantity(toNumber(A) * wave.approximate(angle) + toNumber(k));
}

export function periodOf(wave: Wave, params: Params): Quantity {
  const ofPi = over(ratio(wave.hasPoles ? 1 : 2), angleOf(params).omega);
  const value = toNumber(ofPi) * Math.PI;
  return { real: value, value, text: multipleText(ofPi, 'π'), exact: true };
}

/** The whole turns in φ, as a multiple of π. Adding them to an angle brings its x near the origin. */
export function turnsIn({ phi }: Params): number {
  return 2 * Math.round(valueNumber(phi) / (2 * Math.PI));
}

/** Where one period of a wave that is not flat meets the x-axis: exactly, if that is at a special angle. */
export function zerosOf(wave: Wave, params: Params): Quantity[] {
  const { A, k } = params;
  const beyond = wave.hasPoles ? -1 : signOf(minus(absolute(k), absolute(A)));
  if (beyond > 0) return [];
  const { omega, phi } = numbersOf(params);
  const angles = wave.anglesWith(toNumber(negated(over(k, A))));
  // At a crest or a trough the two are one.
  return angles.slice(0, beyond === 0 ? 1 : 2).map((own) => {
    const angle = own + turnsIn(params) * Math.PI;
    const special = ratio(Math.round((12 * angle) / Math.PI), 12);
    const height = heightAt(wave, params, angle, special);
    const isExact = height !== null && height.exact && height.text === '0';
    return isExact ? xAtAngle(params, special) : roundedQuantity((angle - phi) / omega);
  });
}
