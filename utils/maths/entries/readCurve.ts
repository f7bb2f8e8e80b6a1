import type { FamilyId, FunctionPreset } from '../../../Types';
import { ratio } from '../exact/ratio';
import type { Curve } from '../exact/values';
import { presetOf } from '../graph/presets';
import { expand, WAVE } from './expand';
import { refuse } from './faults';
import type { Expression } from './parse';
import { readWave } from './readWave';
import {
  coefficientOf,
  constant,
  multiplied,
  powersOf,
  reciprocal,
  substituted,
  type Sum,
  symbolsIn,
} from './sums';
import { valueOf } from './sumValues';
import { isWithinLimits } from './typedValue';

export interface CurveSetting {
  variable: string;
  presets: FunctionPreset[];
  /** The family to give a curve that can be written in more than one. */
  preferred: FamilyId | null;
}

/** The h of an equation whose only x is in one (x − h)². */
function typedAxis(parts: Expression[], variable: string): Sum | null {
  if (parts.filter((part) => part.kind === 'symbol' && part.name === variable).length !== 1) return null;
  for (const part of parts) {
    if (part.kind !== '^') continue;
    const base = expand(part.left, [variable]);
    const [slope, shift] = [1, 0].map((power) => coefficientOf(base, variable, power));
    if (slope.length !== 1 || shift.length === 0 || symbolsIn(slope).length > 0) continue;
    const { n, d, root } = slope[0].coefficient;
    if (!root && d === 1n && n * n === 1n) return multiplied(shift, constant({ n: -n, d }));
  }
  return null;
}

function readParabola(sum: Sum, parts: Expression[], { variable, presets, preferred }: CurveSetting): Curve {
  const [a, b, c] = [2, 1, 0].map((power) => coefficientOf(sum, variable, power));
  const leading = valueOf(a);
  const limits = presetOf(presets, 'quadratic-vertex')?.params[0];
  const fits = leading.inLetters !== undefined || !limits || isWithinLimits(limits, leading);
  let axis = fits && preferred !== 'quadratic-general' ? typedAxis(parts, variable) : null;
  if (!axis && fits && preferred === 'quadratic-vertex' && (!leading.inLetters || b.length === 0))
    axis = b.length === 0 ? [] : multiplied(b, reciprocal(multiplied(constant(ratio(-2)), a)));
  if (!axis) return { family: 'quadratic-general', params: { a: leading, b: valueOf(b), c: valueOf(c) } };
  const k = valueOf(substituted(sum, variable, axis));
  return { family: 'quadratic-vertex', params: { a: leading, h: valueOf(axis), k } };
}

/** `sum` is a function's value multiplied out, and `parts` are those of the equation as it was typed. */
export function readCurve(sum: Sum, parts: Expression[], setting: CurveSetting): Curve {
  const { variable, preferred } = setting;
  if (symbolsIn(sum).includes(WAVE)) return readWave(sum, parts, variable);
  const powers = powersOf(sum, variable);
  const at = (power: number): Sum => coefficientOf(sum, variable, power);
  if (powers.join() === '-1') return { family: 'inverse', params: { k: valueOf(at(-1)) } };
  if (powers.some((power) => power < 0 || power > 2)) refuse('otherKind');
  if (powers.includes(2)) return readParabola(sum, parts, setting);
  const k = valueOf(at(1));
  if (powers.join() === '1' && preferred !== 'linear') return { family: 'direct', params: { k } };
  return { family: 'linear', params: { k, b: valueOf(at(0)) } };
}
