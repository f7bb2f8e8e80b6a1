'worklet';

import type { ScreenPoint } from '../view/screen';

/** The cosine of the sharpest turn that two lines can take with no visible notch between them. */
const GENTLE_TURN = 0.96;
/** Lines run this far into each other, in points, or smoothing would leave a pale seam. */
const OVERLAP = 0.25;

/**
 * Line pairs with flat ends, and dots for their free ends and sharp turns. Together they look like lines with round
 * ends, which Skia takes four times as long over.
 */
export function joined(ends: ScreenPoint[]): { lines: ScreenPoint[]; dots: ScreenPoint[] } {
  const lines: ScreenPoint[] = [];
  const dots: ScreenPoint[] = [];
  let lastDx = 0;
  let lastDy = 0;
  for (let i = 0; i < ends.length; i += 2) {
    const start = ends[i];
    const end = ends[i + 1];
    const run = end.x - start.x;
    const rise = end.y - start.y;
    const length = Math.sqrt(run * run + rise * rise) || 1;
    const dx = run / length;
    const dy = rise / length;
    const meets = i > 0 && ends[i - 1].x === start.x && ends[i - 1].y === start.y;
    const isGentle = meets && dx * lastDx + dy * lastDy > GENTLE_TURN;
    if (i > 0 && !meets) dots.push(ends[i - 1]);
    if (!isGentle) dots.push(start);
    lines[i] = isGentle ? { x: start.x - dx * OVERLAP, y: start.y - dy * OVERLAP } : start;
    lines[i + 1] = end;
    lastDx = dx;
    lastDy = dy;
  }
  if (ends.length > 0) dots.push(ends[ends.length - 1]);
  return { lines, dots };
}
