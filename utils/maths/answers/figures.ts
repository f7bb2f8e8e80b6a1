'worklet';

import { type ExactPoint, isWrittenAsDecimal } from '../exact/points';
import { ratio } from '../exact/ratio';
import { absolute, minus, over, plus, type Real, signOf, squareRoot, times } from '../exact/real';
import { quantityOf } from '../notation/numberText';
import type { KeyPoint, PlacedFigure } from './types';

export function squaredLength(from: ExactPoint, to: ExactPoint): Real {
  const across = minus(to.x.real, from.x.real);
  const up = minus(to.y.real, from.y.real);
  return plus(times(across, across), times(up, up));
}

export function lengthOf(from: ExactPoint, to: ExactPoint): Real {
  const across = minus(to.x.real, from.x.real);
  const up = minus(to.y.real, from.y.real);
  if (signOf(across) === 0 || signOf(up) === 0) return absolute(plus(across, up));
  return squareRoot(squaredLength(from, to));
}

/** Twice the area, and negative if the corners go clockwise. */
function doubleArea([first, second, third]: ExactPoint[]): Real {
  return minus(
    times(minus(second.x.real, first.x.real), minus(third.y.real, first.y.real)),
    times(minus(third.x.real, first.x.real), minus(second.y.real, first.y.real)),
  );
}

/** A figure is written in decimals if one of its corners is. */
export function hasDecimals(corners: ExactPoint[]): boolean {
  return corners.some(({ x, y }) => isWrittenAsDecimal(x) || isWrittenAsDecimal(y));
}

/** The corner that moves, if exactly one does. */
export function movingCorner(corners: KeyPoint[]): KeyPoint | undefined {
  const moving = corners.filter(({ place }) => place.kind === 'moving');
  return moving.length === 1 ? moving[0] : undefined;
}

function gapOf(corners: KeyPoint[], decimals: boolean): PlacedFigure['gap'] {
  const from = movingCorner(corners);
  if (!from) return undefined;
  const [left, right] = corners.filter((corner) => corner !== from);
  const width = minus(right.x.real, left.x.real);
  if (signOf(width) === 0) return undefined;
  const above = over(doubleArea([left, right, from]), width);
  const to = { x: from.x, y: quantityOf(minus(from.y.real, above), decimals) };
  return { from, to, length: quantityOf(absolute(above), decimals) };
}

/** Null while a corner has no place. */
export function placedFigure(name: string, named: KeyPoint[]): PlacedFigure | null {
  const corners = name.split('').flatMap((letter) => named.filter((point) => point.name === letter));
  if (corners.length !== name.length) return null;
  const decimals = hasDecimals(corners);
  if (corners.length === 2)
    return { name, corners, size: quantityOf(lengthOf(corners[0], corners[1]), decimals) };
  const size = quantityOf(times(absolute(doubleArea(corners)), ratio(1, 2)), decimals);
  return { name, corners, size, gap: gapOf(corners, decimals) };
}
