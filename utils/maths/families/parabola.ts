'worklet';

import type { Polynomial } from '../exact/polynomial';
import { ratio } from '../exact/ratio';
import { negated, over, plus, type Real, signOf, times } from '../exact/real';
import type { Notation } from '../notation/notation';
import { quantityOf, realText, sumText, term } from '../notation/numberText';
import { exactColumn, interceptMarks } from './algebraic';
import type { Algebraic, Marks, TableColumn } from './types';

export function vertexOf({ a, b, c }: Polynomial): { h: Real; k: Real } {
  const h = negated(over(b, plus(a, a)));
  return { h, k: plus(c, times(times(b, h), ratio(1, 2))) };
}

/** x − root, in brackets unless the root is 0. */
export function linearFactor(root: Real, decimals: boolean, tone: number): Notation {
  return signOf(root) === 0
    ? 'x'
    : `(${sumText([term('1', 'x'), term(realText(negated(root), decimals), '', tone)])})`;
}

export function generalForm({ a, b, c }: Polynomial, decimals: boolean): Notation {
  return sumText([
    term(realText(a, decimals), 'x²', 1),
    term(realText(b, decimals), 'x', 2),
    term(realText(c, decimals), '', 3),
  ]);
}

export function vertexForm(polynomial: Polynomial, decimals: boolean): Notation {
  const { h, k } = vertexOf(polynomial);
  return sumText([
    term(realText(polynomial.a, decimals), `${linearFactor(h, decimals, 2)}²`, 1),
    term(realText(k, decimals), '', 3),
  ]);
}

export function parabolaMarks(polynomial: Polynomial, decimals: boolean): Marks {
  const { h, k } = vertexOf(polynomial);
  const x = quantityOf(h, decimals);
  return {
    ...interceptMarks(polynomial, decimals),
    vertex: { x, y: quantityOf(k, decimals) },
    guides: [{ axis: 'x', at: x }],
  };
}

export function parabolaTable(form: Algebraic, decimals: boolean): TableColumn[] {
  const { h } = vertexOf(form);
  return [-3, -2, -1, 0, 1, 2, 3].map((offset) => exactColumn(form, plus(h, ratio(offset)), decimals));
}
