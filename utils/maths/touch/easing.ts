'worklet';

import { type Curve, type Numbers, numbersOf, paramNumber } from '../exact/params';

const EASE_MS = 80;

/** A curve on its way to its parameters. */
export interface Eased {
  curve: Curve;
  shown: Numbers;
  /** The time still to go, in ms. */
  remaining: number;
}

/** A larger change is a typed value or a quick finger, and easing would only lag behind it. */
function isOneStep(from: Curve, to: Curve): boolean {
  return (
    from.preset.id === to.preset.id &&
    to.preset.params.every(({ key, step, nonZero }) => {
      const before = paramNumber(from.params[key]);
      const after = paramNumber(to.params[key]);
      return Math.abs(after - before) < 1.5 * step && !(nonZero && before * after < 0);
    })
  );
}

/** The curve `elapsed` ms later. It eases from one slider step to the next, and never through a forbidden 0. */
export function eased(before: Eased | null, curve: Curve, elapsed: number): Eased {
  if (before?.curve === curve && before.remaining === 0) return before;
  const target = numbersOf(curve.params);
  const duration = before?.curve === curve ? before.remaining : EASE_MS;
  if (!before || elapsed >= duration || !isOneStep(before.curve, curve))
    return { curve, shown: target, remaining: 0 };

  const shown: Numbers = {};
  for (const { key } of curve.preset.params) {
    shown[key] = before.shown[key] + ((target[key] - before.shown[key]) * elapsed) / duration;
  }
  return { curve, shown, remaining: duration - elapsed };
}
