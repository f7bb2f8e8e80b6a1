'worklet';

import type { PresetParam } from '../../../Types';
import { clamp } from '../clamp';
import { decimalRatio, ratio } from '../exact/ratio';
import { times } from '../exact/real';
import { LARGEST_VALUE, limitsOf, type Value, valueNumber } from '../exact/values';
import { niceStep } from '../view/ticks';

/** How far a finger travels, in points, while a value holds at a whole number. */
const HOLD_LENGTH = 8;
const LARGEST_HOLD_SHARE = 0.3;
/** The steps from 0 to either end of a track that a typed value has widened. */
const WIDE_STEPS = 100;
/** A nudge of a typed value that is smaller than one step. */
const FINE_STEP = 0.01;

/** A slider's ends and step, which are its preset's unless it has a `reach`. */
export interface Track extends PresetParam {
  reach?: number;
}

export interface SliderMove {
  value: Value;
  skippedZero: boolean;
}

/** The round half-length of a track that holds a value. Undefined while the preset's own does. */
export function reachFor(param: PresetParam, value: Value): number | undefined {
  const number = valueNumber(value);
  if (number >= param.min - 1e-9 && number <= param.max + 1e-9) return value.reach;
  const needed = param.takesPi
    ? Math.ceil(Math.abs(number) / Math.PI) * Math.PI
    : niceStep(Math.abs(number) * 1.1);
  return value.reach !== undefined && value.reach >= Math.abs(number) - 1e-9
    ? value.reach
    : Math.min(needed, Math.max(LARGEST_VALUE, Math.abs(number)));
}

export function trackOf(param: PresetParam, reach: number | undefined): Track {
  if (reach === undefined || param.bounded) return param;
  const step = param.takesPi ? param.step : Math.max(param.step, niceStep(reach / WIDE_STEPS));
  return { ...param, min: -reach, max: reach, step, reach };
}

/** The value that lies a whole number of the slider's steps from 0. */
export function valueAtStep(track: Track, steps: number): Value {
  const value: Value =
    track.takesPi && steps !== 0
      ? { ...ratio(steps, Math.round(Math.PI / track.step)), pi: true }
      : times(ratio(steps), decimalRatio(track.step, 6));
  return track.reach === undefined ? value : { ...value, reach: track.reach };
}

/** The nearest step. Whole numbers get a wider share of the way, and the other steps share the rest. */
export function heldStep(track: Track, position: number, pointsPerUnit: number): number {
  if (track.takesPi || track.step >= LARGEST_HOLD_SHARE) return Math.round(position / track.step);
  const hold = clamp(HOLD_LENGTH / pointsPerUnit, track.step, LARGEST_HOLD_SHARE);
  const whole = Math.round(position);
  const beyond = Math.abs(position - whole) - hold / 2;
  const offset = beyond <= 0 ? 0 : track.step / 2 + (beyond * (1 - track.step)) / (1 - hold);
  return Math.round((whole + Math.sign(position - whole) * offset) / track.step);
}

function clampedStep({ step }: Track, steps: number, range: { min: number; max: number }): number {
  return clamp(steps, Math.ceil(range.min / step - 1e-6), Math.floor(range.max / step + 1e-6));
}

/** The step under a finger that is `x` points along a track of `length` points. */
export function stepOnTrack(track: Track, x: number, length: number): number {
  const pointsPerUnit = length / (track.max - track.min);
  return clampedStep(track, heldStep(track, track.min + x / pointsPerUnit, pointsPerUnit), track);
}

/** A forbidden 0 is skipped in the direction of travel. */
export function moveToStep(track: Track, from: Value, steps: number): SliderMove {
  const skippedZero = steps === 0 && track.nonZero === true;
  const allowed = skippedZero
    ? -Math.sign(valueNumber(from)) || 1
    : clampedStep(track, steps, limitsOf(track));
  return { value: valueAtStep(track, allowed), skippedZero };
}

/** The next step up or down. It stops at the end of the track. */
export function nudged(wide: Track, from: Value, direction: number): SliderMove {
  const size = Math.abs(valueNumber(from));
  const isFine =
    !wide.takesPi && !wide.bounded && wide.reach === undefined && size > 0 && size < wide.step - 1e-9;
  const track = isFine ? { ...wide, step: FINE_STEP } : wide;
  const position = valueNumber(from) / track.step;
  const next = direction > 0 ? Math.floor(position + 1e-6) + 1 : Math.ceil(position - 1e-6) - 1;
  return clampedStep(track, next, track) === next
    ? moveToStep(track, from, next)
    : { value: from, skippedZero: false };
}

/** A larger change is a quick finger, and easing would only lag behind it. Nothing eases through a forbidden 0. */
export function isOneStep(track: Track, from: Value, to: Value): boolean {
  const before = valueNumber(from);
  const after = valueNumber(to);
  return Math.abs(after - before) < 1.5 * track.step && !(track.nonZero && before * after < 0);
}

/** One trip from end to end takes this long. */
const SWEEP_MS = 4000;

/** The step of a back-and-forth sweep that left `start` upwards `elapsed` ms ago. */
export function sweepStep(track: Track, start: number, elapsed: number): number {
  const range = track.max - track.min;
  const trips = (clamp((start - track.min) / range, 0, 1) + elapsed / SWEEP_MS) % 2;
  return Math.round((track.min + range * (trips < 1 ? trips : 2 - trips)) / track.step);
}
