'worklet';

import { type Curve, type Numbers, numbersOf } from './params';

const EASE_MS = 80;

/** A curve on its way to its parameters. */
export interface Eased {
  curve: Curve;
  shown: Numbers;
  /** The time still to go, in ms. */
  remaining: number;
}

/** The curve `elapsed` ms later. It never eases through a forbidden 0, nor from another family. */
export function eased(before: Eased | null, curve: Curve, elapsed: number): Eased {
  if (before?.curve === curve && before.remaining === 0) return before;
  const target = numbersOf(curve.params);
  const duration = before?.curve === curve ? before.remaining : EASE_MS;
  if (before?.curve.preset.id !== curve.preset.id || elapsed >= duration)
    return { curve, shown: target, remaining: 0 };

  const shown: Numbers = {};
  for (const { key, nonZero } of curve.preset.params) {
    const from = before.shown[key];
    const jumps = nonZero && from * target[key] < 0;
    shown[key] = jumps ? target[key] : from + ((target[key] - from) * elapsed) / duration;
  }
  return { curve, shown, remaining: duration - elapsed };
}
