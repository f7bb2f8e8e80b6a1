'worklet';

import type { FeatureWords, ShiftStep } from '../answers/words';
import { type ExactPoint, isWrittenAsDecimal, pointFact } from '../exact/points';
import { type Polynomial, polynomialAt, rootsOf } from '../exact/polynomial';
import { ZERO } from '../exact/ratio';
import { absolute, over, plus, type Real, signOf } from '../exact/real';
import { maths, MINUS, type Sentence } from '../notation/notation';
import { type Quantity, quantityOf, realText } from '../notation/numberText';
import type { Algebraic, Marks, TableColumn } from './types';

export function hasPole({ overX }: Algebraic): boolean {
  return signOf(overX) !== 0;
}

/** Null at a pole. */
export function algebraicAt(form: Algebraic, x: Real): Real | null {
  if (!hasPole(form)) return polynomialAt(form, x);
  return signOf(x) === 0 ? null : plus(polynomialAt(form, x), over(form.overX, x));
}

export function exactColumn(form: Algebraic, x: Real, decimals: boolean): TableColumn {
  const y = algebraicAt(form, x);
  return { x: quantityOf(x, decimals), y: y === null ? null : quantityOf(y, decimals) };
}

export function interceptMarks(polynomial: Polynomial, decimals: boolean): Marks {
  const zero = quantityOf(ZERO, false);
  return {
    xIntercepts: rootsOf(polynomial).map((root) => ({ x: quantityOf(root, decimals), y: zero })),
    yIntercept: { x: zero, y: quantityOf(polynomial.c, decimals) },
    guides: [],
  };
}

export function pointList(points: ExactPoint[], words: FeatureWords): Sentence {
  return points.map((point) => maths(pointFact(point))).join(words.comma) || words.none;
}

/** A shift in words: none, or one across and one up or down. */
export function movesOf(across: Quantity, up: Quantity): ShiftStep[] {
  const along = (
    by: Quantity,
    forwards: ShiftStep['direction'],
    backwards: ShiftStep['direction'],
  ): ShiftStep[] => {
    if (by.value === 0) return [];
    // A multiple of π has only its text.
    const size =
      by.exact && typeof by.real === 'number'
        ? by.text.replace(MINUS, '')
        : realText(absolute(by.real), isWrittenAsDecimal(by));
    return [
      { direction: by.value > 0 ? forwards : backwards, distance: maths(by.exact ? size : `≈ ${size}`) },
    ];
  };
  return along(across, 'right', 'left').concat(along(up, 'up', 'down'));
}
