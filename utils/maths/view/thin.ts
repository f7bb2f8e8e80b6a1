'worklet';

import type { Segment } from '../sample';
import type { Projection } from './camera';
import type { ScreenPoint } from './screen';

/** Lines run this far past the top and the bottom, in points: under the sheet's round corners. */
export const OVERDRAW = 24;

/**
 * The visible part of the segments as pairs of line ends in points, within `tolerance` points of every sample.
 *
 * From each anchor it keeps the window of slopes that pass near all samples since, and starts a new line
 * when a sample falls outside that window or the curve turns.
 */
export function thin(segments: Segment[], view: Projection, tolerance: number): ScreenPoint[] {
  const { xMin, yMax, xScale, yScale } = view;
  const top = -OVERDRAW;
  const bottom = view.height + OVERDRAW;
  const highest = yMax - top / yScale;
  const lowest = yMax - bottom / yScale;
  const ends: ScreenPoint[] = [];
  let count = 0;

  // Clipped here, in doubles: Skia's floats lose the slope of a line that ends far off the screen.
  const addLine = (x0: number, y0: number, x1: number, y1: number): void => {
    const from = y0 < top ? top : y0 > bottom ? bottom : y0;
    const to = y1 < top ? top : y1 > bottom ? bottom : y1;
    if (from === to && from !== y0) return;
    ends[count++] = { x: from === y0 ? x0 : x0 + ((x1 - x0) * (from - y0)) / (y1 - y0), y: from };
    ends[count++] = { x: to === y1 ? x1 : x0 + ((x1 - x0) * (to - y0)) / (y1 - y0), y: to };
  };

  for (let s = 0; s < segments.length; s++) {
    const segment = segments[s];
    // Of the samples off the screen at either end, only the nearest matters.
    let first = 0;
    let last = segment.length - 2;
    if (segment[1] > highest) while (first + 2 < last && segment[first + 3] > highest) first += 2;
    else if (segment[1] < lowest) while (first + 2 < last && segment[first + 3] < lowest) first += 2;
    if (segment[last + 1] > highest) while (last - 2 > first && segment[last - 1] > highest) last -= 2;
    else if (segment[last + 1] < lowest) while (last - 2 > first && segment[last - 1] < lowest) last -= 2;

    let lastX = (segment[first] - xMin) * xScale;
    let lastY = (yMax - segment[first + 1]) * yScale;
    let anchorX = lastX;
    let anchorY = lastY;
    let direction = segment[first + 3] < segment[first + 1] ? 1 : -1;
    let least = -1;
    let most = Infinity;
    for (let i = first + 2; i <= last; i += 2) {
      const x = (segment[i] - xMin) * xScale;
      const y = (yMax - segment[i + 1]) * yScale;
      let run = x - anchorX;
      let rise = (y - anchorY) * direction;
      if (rise < least * run || rise > most * run || (y - lastY) * direction < 0) {
        addLine(anchorX, anchorY, lastX, lastY);
        anchorX = lastX;
        anchorY = lastY;
        direction = y > lastY ? 1 : -1;
        run = x - anchorX;
        rise = (y - anchorY) * direction;
        least = -1;
        most = Infinity;
      }
      // A steep line may miss a sample sideways, and a flat one up or down.
      const lower = rise > run ? rise / (run + tolerance) : (rise - tolerance) / run;
      if (lower > least) least = lower;
      if (run > tolerance) {
        const upper = rise > run ? rise / (run - tolerance) : (rise + tolerance) / run;
        if (upper < most) most = upper;
      }
      lastX = x;
      lastY = y;
    }
    addLine(anchorX, anchorY, lastX, lastY);
  }
  return ends;
}
