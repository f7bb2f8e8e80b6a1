import type { FamilyId } from '../../../Types';
import { isRational, signOf } from '../exact/real';
import type { Curve } from '../exact/values';
import { expand, WAVE } from './expand';
import { refuse } from './faults';
import type { Expression, WaveName } from './parse';
import { coefficientOf, opposite, powersOf, type Sum, symbolsIn } from './sums';
import { valueOf } from './sumValues';

export const WAVE_FAMILIES: Record<WaveName, FamilyId> = { sin: 'sine', cos: 'cosine', tan: 'tangent' };

/** A letter's slider must keep A and ω within their ranges, which it can only do if it is all of them. */
function isNumberOrBareLetter(sum: Sum): boolean {
  if (symbolsIn(sum).every((name) => name === 'π')) return true;
  const [{ coefficient, powers }] = sum;
  const isOne = isRational(coefficient) && coefficient.n === 1n && coefficient.d === 1n;
  return sum.length === 1 && isOne && Object.values(powers).join() === '1';
}

/** `sum` is A·WAVE + k, and `parts` hold the one wave in it. */
export function readWave(sum: Sum, parts: Expression[], variable: string): Curve {
  const waves = parts.flatMap((part) =>
    'of' in part && part.kind in WAVE_FAMILIES ? [{ name: part.kind as WaveName, of: part.of }] : [],
  );
  const isLinear = (inner: Sum, name: string): boolean =>
    powersOf(inner, name).includes(1) && powersOf(inner, name).every((power) => power === 0 || power === 1);
  if (waves.length > 1 || !isLinear(sum, WAVE) || symbolsIn(sum).includes(variable)) refuse('otherKind');
  const [{ name, of }] = waves;
  const typedAngle = expand(of, [variable]);
  if (!isLinear(typedAngle, variable)) refuse('otherKind');

  // sin(−2x) is −sin(2x), and cos(−2x) is cos(2x).
  const isBackwards = signOf(coefficientOf(typedAngle, variable, 1)[0].coefficient) < 0;
  const angle = isBackwards ? opposite(typedAngle) : typedAngle;
  const typedAmplitude = coefficientOf(sum, WAVE, 1);
  const amplitude = isBackwards && name !== 'cos' ? opposite(typedAmplitude) : typedAmplitude;
  const omega = coefficientOf(angle, variable, 1);
  const hasRoot = angle.some(({ coefficient }) => coefficient.root);
  if (hasRoot || !isNumberOrBareLetter(amplitude) || !isNumberOrBareLetter(omega)) refuse('waveForm');
  return {
    family: WAVE_FAMILIES[name],
    params: {
      A: valueOf(amplitude),
      omega: valueOf(omega),
      phi: valueOf(coefficientOf(angle, variable, 0), true),
      k: valueOf(coefficientOf(sum, WAVE, 0)),
    },
  };
}
