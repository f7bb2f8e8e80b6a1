'worklet';

import type { Numbers } from '../exact/values';
import type { Piece } from '../graph/graph';
import { drawnCurve } from '../scene/curves';
import type { DrawnCurve } from '../view/outline';

const EASE_MS = 80;

/** A function's curves on their way to its parameters. */
export interface Eased {
  pieces: Piece[];
  shown: DrawnCurve[];
  /** The time still to go, in ms. */
  remaining: number;
}

function between(from: DrawnCurve, to: DrawnCurve, share: number): DrawnCurve {
  if (from.family !== to.family) return to;
  const values: Numbers = {};
  for (const key of Object.keys(to.values))
    values[key] = from.values[key] + (to.values[key] - from.values[key]) * share;
  return { family: to.family, values };
}

/** The curves `elapsed` ms later. A change is jumped to, unless it `eases`: it is one step of a slider. */
export function eased(before: Eased | undefined, pieces: Piece[], eases: boolean, elapsed: number): Eased {
  const isSame = before?.pieces === pieces;
  if (isSame && before.remaining === 0) return before;
  const target = pieces.map(drawnCurve);
  const duration = isSame ? before.remaining : eases ? EASE_MS : 0;
  if (elapsed >= duration || before?.shown.length !== target.length)
    return { pieces, shown: target, remaining: 0 };
  const shown = target.map((curve, index) => between(before.shown[index], curve, elapsed / duration));
  return { pieces, shown, remaining: duration - elapsed };
}
