'worklet';

import type { Polynomial } from '../exact/polynomial';
import { ratio, ZERO } from '../exact/ratio';
import { plus, times } from '../exact/real';
import { type Numbers, type Params, usesDecimals, valueText } from '../exact/values';
import type { Notation } from '../notation/notation';
import { sumText, term } from '../notation/numberText';
import { generalForm, linearFactor, parabolaMarks, parabolaTable, vertexForm } from './parabola';
import { parabolaFacts, rootCount } from './parabolaFacts';
import type { Algebraic, Family, Handle, Shape } from './types';

type Form = (polynomial: Polynomial, decimals: boolean) => Notation;

function quadratic(
  template: Notation,
  expand: (params: Params) => Algebraic,
  shape: Family['shape'],
  expression: Family['expression'],
  otherForm: Form,
  handle: Handle,
): Family {
  return {
    template,
    leading: 'a',
    algebraic: expand,
    handle,
    shape,
    expression,
    marks: (params) => {
      'worklet';
      return parabolaMarks(expand(params), usesDecimals(params));
    },
    table: (params) => {
      'worklet';
      return parabolaTable(expand(params), usesDecimals(params));
    },
    facts: (params, words) => {
      const decimals = usesDecimals(params);
      return parabolaFacts(expand(params), otherForm(expand(params), decimals), decimals, words);
    },
  };
}

function fromGeneral({ a, b, c }: Params): Algebraic {
  return { a, b, c, overX: ZERO };
}

function fromVertex({ a, h, k }: Params): Algebraic {
  return { a, b: times(ratio(-2), times(a, h)), c: plus(times(a, times(h, h)), k), overX: ZERO };
}

function generalShape({ a, b, c }: Numbers): Shape {
  return { at: (x) => (a * x + b) * x + c, vertexX: a === 0 ? undefined : -b / (2 * a) };
}

function vertexShape({ a, h, k }: Numbers): Shape {
  return { at: (x) => a * (x - h) * (x - h) + k, vertexX: h };
}

function generalExpression({ a, b, c }: Params): Notation {
  return sumText([term(valueText(a), 'x²', 1), term(valueText(b), 'x', 2), term(valueText(c), '', 3)]);
}

function vertexExpression({ a, h, k }: Params): Notation {
  const squared = `${linearFactor(h, !h.asFraction, 2)}²`;
  return sumText([term(valueText(a), squared, 1), term(valueText(k), '', 3)]);
}

const generalVertex: Handle = {
  at: ({ a, b, c }) => ({ x: -b / (2 * a), y: c - (b * b) / (4 * a) }),
  moveTo: (x, y, { a }, snap): Numbers => {
    const b = snap('b', -2 * a * x);
    return { b, c: y + (b * b) / (4 * a) };
  },
};

const statedVertex: Handle = {
  at: ({ h, k }) => ({ x: h, y: k }),
  moveTo: (x, y): Numbers => ({ h: x, k: y }),
};

export const quadraticGeneral: Family = {
  ...quadratic('ax² + bx + c', fromGeneral, generalShape, generalExpression, vertexForm, generalVertex),
  caption: (params, words) => rootCount(fromGeneral(params), usesDecimals(params), words),
};
export const quadraticVertex = quadratic(
  'a(x − h)² + k',
  fromVertex,
  vertexShape,
  vertexExpression,
  generalForm,
  statedVertex,
);
