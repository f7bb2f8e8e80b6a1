'worklet';

import { equationOf, familyOf } from '../families';
import type { Algebraic } from '../families/types';
import { type Notation, untoned } from '../notation/notation';
import { surdQuantity, surdText } from '../notation/numberText';
import { type Curve, usesDecimals } from '../exact/params';
import type { ExactPoint } from '../exact/points';
import { minus, signOf, ZERO } from '../exact/ratio';
import { type Polynomial, polynomialAt, rational, rootsOf, type Surd, surdSign } from '../exact/surd';

export interface Comparison {
  relation: 'identical' | 'parallel' | 'apart' | 'tangent' | 'crossing';
  intersections: ExactPoint[];
  /** Where y₁ > y₂, as inequalities that are joined by "or". */
  firstAbove: Notation[] | 'everywhere';
}

/** A place where y₁ − y₂ is 0 or undefined. */
interface Boundary {
  x: Surd;
  changesSign: boolean;
}

function whereAbove(
  boundaries: Boundary[],
  signFarRight: number,
  decimals: boolean,
): Comparison['firstAbove'] {
  if (boundaries.length === 0) return signFarRight > 0 ? 'everywhere' : [];
  const texts = boundaries.map(({ x }) => surdText(x, decimals));
  const inequalities: Notation[] = [];
  let sign = signFarRight;
  for (let i = texts.length; i >= 0; i--) {
    if (sign > 0 && i === texts.length) inequalities.unshift(`x > ${texts[i - 1]}`);
    else if (sign > 0) inequalities.unshift(`${i > 0 ? `${texts[i - 1]} < ` : ''}x < ${texts[i]}`);
    if (i > 0 && boundaries[i - 1].changesSign) sign = -sign;
  }
  return inequalities;
}

function compareForms(first: Algebraic, second: Algebraic, decimals: boolean): Comparison | null {
  const a = minus(first.a, second.a);
  const b = minus(first.b, second.b);
  const c = minus(first.c, second.c);
  const overX = minus(first.overX, second.overX);
  const hasPole = signOf(overX) !== 0;
  if (hasPole && signOf(a) !== 0) return null;

  // With a pole, y₁ − y₂ is this polynomial divided by x.
  const difference: Polynomial = hasPole ? { a: b, b: c, c: overX } : { a, b, c };
  const signFarRight = signOf(difference.a) || signOf(difference.b) || signOf(difference.c);
  const roots = rootsOf(difference);
  const touches = roots.length === 1 && signOf(difference.a) !== 0;
  const boundaries: Boundary[] = roots.map((x) => ({ x, changesSign: !touches }));
  if (hasPole) {
    boundaries.splice(roots.filter((x) => surdSign(x) < 0).length, 0, {
      x: rational(ZERO),
      changesSign: true,
    });
  }

  const poleFree = signOf(first.overX) === 0 ? first : second;
  const bothLines = !hasPole && signOf(first.a) === 0 && signOf(second.a) === 0;
  const unmet = signFarRight === 0 ? 'identical' : bothLines ? 'parallel' : 'apart';
  return {
    relation: roots.length === 0 ? unmet : touches ? 'tangent' : 'crossing',
    intersections: roots.map((x) => ({
      x: surdQuantity(x, decimals),
      y: surdQuantity(polynomialAt(poleFree, x), decimals),
    })),
    firstAbove: whereAbove(boundaries, signFarRight, decimals),
  };
}

/** Null when the pair does not lead to a linear or quadratic equation. */
export function compare(first: Curve, second: Curve): Comparison | null {
  const firstForm = familyOf(first.preset).algebraic(first.params);
  const secondForm = familyOf(second.preset).algebraic(second.params);
  if (firstForm && secondForm) {
    return compareForms(firstForm, secondForm, usesDecimals(first.params) || usesDecimals(second.params));
  }
  const identical = untoned(equationOf(first)) === untoned(equationOf(second));
  return identical ? { relation: 'identical', intersections: [], firstAbove: [] } : null;
}
