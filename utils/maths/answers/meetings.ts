'worklet';

import { cubicRoots } from '../exact/cubic';
import type { ExactPoint } from '../exact/points';
import { rootsOf } from '../exact/polynomial';
import { ZERO } from '../exact/ratio';
import { absolute, minus, order, over, type Real, signOf, toNumber } from '../exact/real';
import { valueReal } from '../exact/values';
import { hasPole } from '../families/algebraic';
import type { Algebraic } from '../families/types';
import { isInRange } from '../graph/ranges';
import { type Quantity, quantityOf } from '../notation/numberText';
import { type Part, pointAt } from './parts';
import { repeatsIn } from './wavePoints';

export function difference(first: Algebraic, second: Algebraic): Algebraic {
  return {
    a: minus(first.a, second.a),
    b: minus(first.b, second.b),
    c: minus(first.c, second.c),
    overX: minus(first.overX, second.overX),
  };
}

export function isConstant(form: Algebraic): boolean {
  return signOf(form.a) === 0 && signOf(form.b) === 0 && !hasPole(form);
}

export function isZero(form: Algebraic): boolean {
  return isConstant(form) && signOf(form.c) === 0;
}

/** In ascending order. A constant has none, not even 0. */
export function zerosOfForm(form: Algebraic): Real[] {
  return hasPole(form) ? cubicRoots(form, form.overX) : rootsOf(form);
}

export function constantForm(c: Real): Algebraic {
  return { a: ZERO, b: ZERO, c, overX: ZERO };
}

/** The x in its range at which a part has a height. A constant part has none. */
export function xsAtHeight(part: Part, y: Real, decimals = false): Quantity[] {
  if (part.form) {
    return zerosOfForm(difference(part.form, constantForm(y)))
      .filter((x) => isInRange(part.range, x))
      .map((x) => quantityOf(x, decimals || part.decimals));
  }
  const { wave, params, range } = part;
  const value = over(minus(y, params.k), params.A);
  const beyond = wave.hasPoles ? -1 : order(absolute(value), 1);
  if (beyond > 0) return [];
  // At a crest or a trough the two are one.
  const angles = beyond === 0 ? wave.anglesWith(signOf(value)).slice(0, 1) : wave.anglesWith(toNumber(value));
  return repeatsIn(range, params, angles, wave.hasPoles ? Math.PI : 2 * Math.PI);
}

/** Where one range ends and the other starts. */
function joints(first: Part, second: Part): Real[] {
  const end = first.range?.to;
  const start = second.range?.from;
  return end && start && order(valueReal(end.at), valueReal(start.at)) === 0 ? [valueReal(end.at)] : [];
}

/** The single points that two functions share, from the left. Those of a wave are not worked out. */
export function intersectionsOf(first: Part[], second: Part[]): ExactPoint[] {
  const points: ExactPoint[] = [];
  for (const one of first) {
    for (const other of second) {
      if (!one.form || !other.form) continue;
      const gap = difference(one.form, other.form);
      // A line gives y with less work, and with no division by a root.
      const simpler = hasPole(one.form) || signOf(one.form.a) !== 0 ? other : one;
      for (const x of isZero(gap) ? joints(one, other).concat(joints(other, one)) : zerosOfForm(gap)) {
        const isShared = isInRange((simpler === one ? other : one).range, x);
        const point = isShared && pointAt([simpler], x, one.decimals || other.decimals);
        if (point) points.push(point);
      }
    }
  }
  return points.sort((a, b) => a.x.value - b.x.value);
}
