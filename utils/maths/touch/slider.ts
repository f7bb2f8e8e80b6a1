'worklet';

import type { PresetParam } from '../../../Types';
import { clamp } from '../clamp';
import { limitsOf, paramNumber, type ParamValue, valueAtStep } from '../exact/params';

/** How far a finger travels, in points, while a value holds at a whole number. */
const HOLD_LENGTH = 8;
const LARGEST_HOLD_SHARE = 0.3;

export interface SliderMove {
  value: ParamValue;
  skippedZero: boolean;
}

/** The nearest step. Whole numbers get a wider share of the way, and the other steps share the rest. */
export function heldStep(param: PresetParam, position: number, pointsPerUnit: number): number {
  if (param.takesPi) return Math.round(position / param.step);
  const hold = clamp(HOLD_LENGTH / pointsPerUnit, param.step, LARGEST_HOLD_SHARE);
  const whole = Math.round(position);
  const beyond = Math.abs(position - whole) - hold / 2;
  const offset = beyond <= 0 ? 0 : param.step / 2 + (beyond * (1 - param.step)) / (1 - hold);
  return Math.round((whole + Math.sign(position - whole) * offset) / param.step);
}

function clampedStep(param: PresetParam, steps: number, range: { min: number; max: number }): number {
  return clamp(steps, Math.ceil(range.min / param.step - 1e-6), Math.floor(range.max / param.step + 1e-6));
}

/** The step under a finger that is `x` points along a track of `length` points. */
export function stepOnTrack(param: PresetParam, x: number, length: number): number {
  const pointsPerUnit = length / (param.max - param.min);
  return clampedStep(param, heldStep(param, param.min + x / pointsPerUnit, pointsPerUnit), param);
}

/** A forbidden 0 is skipped in the direction of travel. */
export function moveToStep(param: PresetParam, from: ParamValue, steps: number): SliderMove {
  const skippedZero = steps === 0 && param.nonZero === true;
  const allowed = skippedZero ? -Math.sign(paramNumber(from)) : clampedStep(param, steps, limitsOf(param));
  return { value: valueAtStep(param, allowed), skippedZero };
}

/** The next step up or down. It stops at the slider's end, unless a typed value has already passed it. */
export function nudged(param: PresetParam, from: ParamValue, direction: number): SliderMove {
  const position = paramNumber(from) / param.step;
  const next = direction > 0 ? Math.floor(position + 1e-6) + 1 : Math.ceil(position - 1e-6) - 1;
  const onTrack = Math.abs(clampedStep(param, position, param) - position) < 1e-6;
  const steps = clampedStep(param, next, onTrack ? param : limitsOf(param));
  return steps === next ? moveToStep(param, from, next) : { value: from, skippedZero: false };
}

/** One trip from end to end takes this long. */
const SWEEP_MS = 4000;

/** The step of a back-and-forth sweep that left `start` upwards `elapsed` ms ago. */
export function sweepStep(param: PresetParam, start: number, elapsed: number): number {
  const range = param.max - param.min;
  const trips = (clamp((start - param.min) / range, 0, 1) + elapsed / SWEEP_MS) % 2;
  return Math.round((param.min + range * (trips < 1 ? trips : 2 - trips)) / param.step);
}
