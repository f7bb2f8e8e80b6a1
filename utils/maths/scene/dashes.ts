'worklet';

import type { ScreenPoint } from '../view/screen';
import { stroke } from './lettering';
import type { Ink, Stroke } from './types';

/** For each function in order, the lengths of ink and of gap in turn: solid, dashed, dotted, dash and dot. */
export const FUNCTION_DASHES: number[][] = [[], [9, 6], [0.5, 6], [11, 5, 0.5, 5]];

/** The patterns that Skia can lay along one line by itself. */
const STRAIGHTS: Record<string, Stroke['kind']> = {
  [FUNCTION_DASHES[1].join()]: 'dashedStraight',
  [FUNCTION_DASHES[2].join()]: 'dottedStraight',
};

/** Cuts line pairs into dashes that run on across the joins. */
function dashed(ends: ScreenPoint[], pattern: number[]): ScreenPoint[] {
  if (pattern.length === 0) return ends;
  const dashes: ScreenPoint[] = [];
  let part = 0;
  let left = pattern[0];
  for (let i = 0; i < ends.length; i += 2) {
    const { x, y } = ends[i];
    const dx = ends[i + 1].x - x;
    const dy = ends[i + 1].y - y;
    const length = Math.sqrt(dx * dx + dy * dy);
    for (let done = 0; done < length;) {
      const until = done + left < length ? done + left : length;
      if (part % 2 === 0) {
        const from = done / length;
        const to = until / length;
        dashes.push({ x: x + dx * from, y: y + dy * from }, { x: x + dx * to, y: y + dy * to });
      }
      left -= until - done;
      done = until;
      if (left < 1e-6) {
        part = (part + 1) % pattern.length;
        left = pattern[part];
      }
    }
  }
  return dashes;
}

export function dashedStroke(ends: ScreenPoint[], pattern: number[], ink: Ink, width: number): Stroke {
  const straight = ends.length === 2 && STRAIGHTS[pattern.join()];
  return straight
    ? stroke(straight, ends, ink, width)
    : stroke('squareLines', dashed(ends, pattern), ink, width);
}
