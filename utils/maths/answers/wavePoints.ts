'worklet';

import { type Ratio, ratio } from '../exact/ratio';
import { type Real, toNumber } from '../exact/real';
import { type Params, valueNumber } from '../exact/values';
import { heightAt, type Wave, xAtAngle } from '../families/waveValues';
import type { Range } from '../graph/graph';
import { isInRange, spanOf } from '../graph/ranges';
import type { Sentence } from '../notation/notation';
import { type Quantity, roundedQuantity } from '../notation/numberText';

/** How many of a wave's repeating points are worked out. A list that is this long may go on. */
export const MOST_REPEATS = 8;

function angleAt({ omega, phi }: Params, x: number): number {
  return valueNumber(omega) * x + valueNumber(phi);
}

/** The angle as a multiple of π, if it is a whole number of twelfths. */
function specialAngle(angle: number): Ratio | null {
  const twelfths = (12 * angle) / Math.PI;
  return Math.abs(twelfths - Math.round(twelfths)) < 1e-8 ? ratio(Math.round(twelfths), 12) : null;
}

export function waveHeight(wave: Wave, params: Params, x: Real): Quantity | null {
  const angle = angleAt(params, toNumber(x));
  return heightAt(wave, params, angle, specialAngle(angle));
}

/** A double, written in π if the wave has a special angle there. */
export function waveX(params: Params, x: number): Quantity {
  const special = specialAngle(angleAt(params, x));
  return special ? xAtAngle(params, special) : roundedQuantity(x);
}

/** The x in a range at which the angle is one of `angles` plus a multiple of `spacing`, from the left. */
export function repeatsIn(
  range: Range | null,
  params: Params,
  angles: number[],
  spacing: number,
): Quantity[] {
  const { from, to } = spanOf(range);
  const rounds = MOST_REPEATS + 2;
  const fromLeft = from > -Infinity || to === Infinity;
  const start = angleAt(params, fromLeft ? (from > -Infinity ? from : 0) : to);
  const first = Math.floor(start / spacing) - (fromLeft ? 1 : rounds - 2);
  const xs: Quantity[] = [];
  for (let round = first; round <= first + rounds; round++) {
    for (const angle of angles) {
      const x = (angle + round * spacing - valueNumber(params.phi)) / valueNumber(params.omega);
      const written = x > from - 1e-6 && x < to + 1e-6 ? waveX(params, x) : null;
      if (written && isInRange(range, written.real)) xs.push(written);
    }
  }
  return fromLeft ? xs.slice(0, MOST_REPEATS) : xs.slice(-MOST_REPEATS);
}

/** A list that may have been cut short loses its last item, so that the dots after it are always true. */
export function listed(items: Sentence[], separator: string): Sentence {
  return items.length < MOST_REPEATS ? items.join(separator) : `${items.slice(0, -1).join(separator)} …`;
}
