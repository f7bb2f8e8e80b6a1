import type { FunctionPreset } from '../../../Types';
import { compare } from '../answers/compare';
import { type Curve, defaultCurve } from '../exact/params';
import { negated } from '../exact/ratio';

/** The family's default curve, turned over if it would hide behind the first. */
export function startingSecondCurve(first: Curve, preset: FunctionPreset): Curve {
  const curve = defaultCurve(preset);
  if (compare(first, curve)?.relation !== 'identical') return curve;
  const [{ key }] = preset.params;
  return { preset, params: { ...curve.params, [key]: negated(curve.params[key]) } };
}
