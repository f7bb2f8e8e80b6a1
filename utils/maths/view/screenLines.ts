'worklet';

import type { Segment } from '../sample';
import type { Projection } from './camera';
import { OVERDRAW, type ScreenPoint } from './screen';

/** The visible part of the segments, as pairs of line ends in points. Lines that meet share the one point. */
export function screenLines(segments: Segment[], view: Projection): ScreenPoint[] {
  const { xMin, yMax, xScale, yScale } = view;
  const top = -OVERDRAW;
  const bottom = view.height + OVERDRAW;
  const ends: ScreenPoint[] = [];
  let count = 0;
  for (let s = 0; s < segments.length; s++) {
    const segment = segments[s];
    let start = { x: (segment[0] - xMin) * xScale, y: (yMax - segment[1]) * yScale };
    for (let i = 2; i < segment.length; i += 2) {
      const end = { x: (segment[i] - xMin) * xScale, y: (yMax - segment[i + 1]) * yScale };
      const y0 = start.y;
      const y1 = end.y;
      const from = y0 < top ? top : y0 > bottom ? bottom : y0;
      const to = y1 < top ? top : y1 > bottom ? bottom : y1;
      if (from !== to || from === y0) {
        // Clipped here, in doubles: Skia's floats lose the slope of a line that ends far off the screen.
        const runPerRise = (end.x - start.x) / (y1 - y0);
        ends[count++] = from === y0 ? start : { x: start.x + runPerRise * (from - y0), y: from };
        ends[count++] = to === y1 ? end : { x: start.x + runPerRise * (to - y0), y: to };
      }
      start = end;
    }
  }
  return ends;
}
