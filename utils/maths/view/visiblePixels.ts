'worklet';

import type { Shape } from '../families/types';
import type { PixelPicker, Pixels } from '../sample';
import type { Projection } from './camera';
import { OVERDRAW } from './screen';

/** Between its quarter points, an arc leaves its chord by up to this many times as much as at them. */
const BULGE = 4 / 3;
/** A line is tried this much shorter than the last one suggests, so that few are tried twice. */
const CAUTION = 0.94;
const MOST_GROWTH = 3;

/** Between `off`, where the curve is past a height, and `on`, where it is not: the last x at which it is past. */
function lastPast(at: Shape['at'], off: number, on: number, height: number, { xMin, width }: Pixels): number {
  const { round } = Math;
  const side = at(off) - height;
  let past = off;
  let within = on;
  for (;;) {
    const x = xMin + round(((past + within) / 2 - xMin) / width) * width;
    if ((x - past) * (within - x) <= 0) return past;
    if ((at(x) - height) * side > 0) past = x;
    else within = x;
  }
}

/** Picks the pixels at which a line has to end, if it is to stay within `tolerance` points of the visible curve. */
export function visiblePixels({ xScale, yScale, yMin, yMax }: Projection, tolerance: number): PixelPicker {
  const highest = yMax + OVERDRAW / yScale;
  const lowest = yMin - OVERDRAW / yScale;
  const allowed = tolerance / (BULGE * yScale);
  const steepness = yScale / xScale;
  const { floor, sqrt } = Math;
  return (segment, at, from, to, pixels) => {
    const { xMin, width } = pixels;
    let { length } = segment;
    const yFrom = segment[length - 1];
    const yTo = at(to);
    if ((yFrom > highest && yTo > highest) || (yFrom < lowest && yTo < lowest)) return;
    const edgeNear = (y: number, end: number, other: number): number =>
      y > highest || y < lowest ? lastPast(at, end, other, y > highest ? highest : lowest, pixels) : end;
    let x0 = edgeNear(yFrom, from, to);
    let y0 = at(x0);
    const last = edgeNear(yTo, to, x0);
    let stride = last - x0;
    for (;;) {
      if (x0 > segment[length - 2] && x0 < to) {
        segment[length++] = x0;
        segment[length++] = y0;
      }
      if (!(x0 < last)) return;
      const isOnePixel = stride < 2 * width;
      let x1 = xMin + floor((x0 + (isOnePixel ? width : stride) - xMin) / width) * width;
      if (x1 <= x0) x1 += width;
      if (x1 > last || (!isOnePixel && stride >= last - x0)) x1 = last;
      const y1 = at(x1);
      const run = x1 - x0;
      const rise = y1 - y0;
      // Two places, since a wave crosses its chord in the middle.
      const near = at(x0 + run / 4) - y0 - rise / 4;
      const far = at(x1 - run / 4) - y1 + rise / 4;
      const slope = (rise / run) * steepness;
      const missSquared = (near * near > far * far ? near * near : far * far) / (1 + slope * slope);
      // The miss grows with the square of a line's length.
      const room = sqrt(allowed / sqrt(missSquared));
      stride = run * (room < MOST_GROWTH ? room * CAUTION : MOST_GROWTH);
      if (room < 1 && !isOnePixel) continue;
      x0 = x1;
      y0 = y1;
    }
  };
}
