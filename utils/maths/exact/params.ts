'worklet';

import type { FunctionPreset, PresetParam } from '../../../Types';
import type { Notation } from '../notation/notation';
import { multipleText, ratioText } from '../notation/numberText';
import { endsWithinTwoPlaces, type Ratio, ratio, toNumber } from './ratio';

/** A parameter's exact value. With `pi`, the fraction is a multiple of π. */
export interface ParamValue extends Ratio {
  pi?: true;
}

export type Params = Record<string, ParamValue>;
export type Numbers = Record<string, number>;

export interface Curve {
  preset: FunctionPreset;
  params: Params;
}

/** How far a typed value may pass its slider's ends. */
export const LARGEST_VALUE = 1000;

export function paramNumber(value: ParamValue): number {
  return toNumber(value) * (value.pi ? Math.PI : 1);
}

export function numbersOf(params: Params): Numbers {
  const numbers: Numbers = {};
  for (const key of Object.keys(params)) numbers[key] = paramNumber(params[key]);
  return numbers;
}

export function paramText(value: ParamValue): Notation {
  return value.pi ? multipleText(value, 'π') : ratioText(value, true);
}

/** Computed values follow the equation: they are decimals only if it has one. */
export function usesDecimals(params: Params): boolean {
  return Object.values(params).some((value) => !value.pi && value.d > 1n && endsWithinTwoPlaces(value));
}

export function limitsOf(param: PresetParam): { min: number; max: number } {
  return param.bounded ? param : { min: -LARGEST_VALUE, max: LARGEST_VALUE };
}

/** The value that lies a whole number of the slider's steps from 0. */
export function valueAtStep(param: PresetParam, steps: number): ParamValue {
  if (param.takesPi && steps !== 0) return { ...ratio(steps, Math.round(Math.PI / param.step)), pi: true };
  return ratio(steps, Math.round(1 / param.step));
}

export function defaultCurve(preset: FunctionPreset): Curve {
  const params: Params = {};
  for (const param of preset.params)
    params[param.key] = valueAtStep(param, Math.round(param.default / param.step));
  return { preset, params };
}
