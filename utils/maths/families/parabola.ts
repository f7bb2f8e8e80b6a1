'worklet';

import { pointText } from '../exact/points';
import { discriminant, type Polynomial, rootsOf } from '../exact/polynomial';
import { ratio } from '../exact/ratio';
import { isRational, negated, over, plus, type Real, signOf, times, toNumber } from '../exact/real';
import { maths, type Notation, type Sentence, untoned } from '../notation/notation';
import { quantityOf, realText, roundedText, sumText, term } from '../notation/numberText';
import { exactColumn, interceptMarks, move, pointList, yAxisFeature } from './algebraic';
import type { FeatureWords } from './featureWords';
import type { Algebraic, Feature, Marks, TableColumn } from './types';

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

/** Only for two rational roots: with a double root, the vertex form is the factored one. */
function factoredForms(polynomial: Polynomial, decimals: boolean): Notation[] {
  const roots = rootsOf(polynomial);
  if (roots.length < 2 || !roots.every(isRational)) return [];
  const factors = roots.map((root) => linearFactor(root, decimals, 0));
  const product = factors[1] === 'x' ? factors[1] + factors[0] : factors[0] + factors[1];
  return [sumText([term(realText(polynomial.a, decimals), product)])];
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

export function rootCount(polynomial: Polynomial, decimals: boolean, words: FeatureWords): Sentence[] {
  const delta = discriminant(polynomial);
  const comparison = [' < 0', '', ' > 0'][signOf(delta) + 1];
  return [maths(`Δ = ${realText(delta, decimals)}${comparison}`), words.rootCounts[signOf(delta) + 1]];
}

function rootLines(roots: Real[], decimals: boolean, words: FeatureWords): Sentence[] {
  if (roots.length === 0) return [];
  if (roots.length === 1) return [maths(`x₁ = x₂ = ${realText(roots[0], decimals)}`)];
  const named = roots.map((root, index) => `x${'₁₂'[index]} = ${realText(root, decimals)}`);
  if (roots.every(isRational)) return [named.map(maths).join(words.comma)];
  return named.map((text, index) => maths(`${text} ≈ ${roundedText(toNumber(roots[index]))}`));
}

export function parabolaFeatures(
  polynomial: Polynomial,
  otherForm: Notation,
  decimals: boolean,
  words: FeatureWords,
): Feature[] {
  const { headings } = words;
  const { h, k } = vertexOf(polynomial);
  const marks = parabolaMarks(polynomial, decimals);
  const vertex = { x: quantityOf(h, decimals), y: quantityOf(k, decimals) };
  const axis = maths(`x = ${vertex.x.text}`);
  const upwards = signOf(polynomial.a) > 0;
  const forms = [untoned(otherForm), ...factoredForms(polynomial, decimals)];
  const unshifted = maths(`y = ${sumText([term(realText(polynomial.a, decimals), 'x²')])}`);
  const moves = [...move(h, 'right', 'left', decimals), ...move(k, 'up', 'down', decimals)];
  return [
    {
      heading: headings.vertex,
      lines: [maths(pointText(vertex)), words.extreme(upwards, maths(vertex.y.text), axis)],
    },
    { heading: headings.otherForm, lines: forms.map((form) => maths(`y = ${form}`)) },
    {
      heading: headings.roots,
      lines: [
        rootCount(polynomial, decimals, words).join(words.comma),
        ...rootLines(rootsOf(polynomial), decimals, words),
      ],
    },
    {
      heading: headings.trend,
      lines: [
        words.trendWhere(maths(`x < ${vertex.x.text}`), !upwards),
        words.trendWhere(maths(`x > ${vertex.x.text}`), upwards),
      ],
    },
    { heading: headings.shift, lines: [moves.length > 0 ? words.shift(unshifted, moves) : words.none] },
    { heading: headings.opening, lines: [words.opening(upwards)] },
    { heading: headings.axis, lines: [words.line(axis)] },
    { heading: headings.xAxis, lines: [pointList(marks.xIntercepts, words)] },
    yAxisFeature(marks, words),
  ];
}
