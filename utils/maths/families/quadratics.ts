'worklet';

import type { Notation } from '../notation/notation';
import { type Numbers, type Params, usesDecimals } from '../exact/params';
import { plus, ratio, times, ZERO } from '../exact/ratio';
import type { Polynomial } from '../exact/surd';
import {
  generalForm,
  parabolaFeatures,
  parabolaMarks,
  parabolaTable,
  rootCount,
  vertexForm,
} from './parabola';
import type { Algebraic, Family, Handle } from './types';

type Form = (polynomial: Polynomial, decimals: boolean) => Notation;

function quadratic(
  template: Notation,
  expand: (params: Params) => Algebraic,
  form: Form,
  otherForm: Form,
  handle: Handle,
): Family {
  return {
    template,
    algebraic: expand,
    handle,
    shape: (values) => {
      'worklet';
      const { a } = values;
      const { x: h, y: k } = handle.at(values);
      return { at: (x) => a * (x - h) * (x - h) + k, vertexX: h };
    },
    expression: (params) => {
      'worklet';
      return form(expand(params), true);
    },
    marks: (params) => {
      'worklet';
      return parabolaMarks(expand(params), usesDecimals(params));
    },
    table: (params) => {
      'worklet';
      return parabolaTable(expand(params), usesDecimals(params));
    },
    features: (params, words) => {
      const decimals = usesDecimals(params);
      return parabolaFeatures(expand(params), otherForm(expand(params), decimals), decimals, words);
    },
  };
}

function fromGeneral({ a, b, c }: Params): Algebraic {
  return { a, b, c, overX: ZERO };
}

function fromVertex({ a, h, k }: Params): Algebraic {
  return { a, b: times(ratio(-2), times(a, h)), c: plus(times(a, times(h, h)), k), overX: ZERO };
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
  ...quadratic('ax² + bx + c', fromGeneral, generalForm, vertexForm, generalVertex),
  caption: (params, words) => rootCount(fromGeneral(params), usesDecimals(params), words),
};
export const quadraticVertex = quadratic('a(x − h)² + k', fromVertex, vertexForm, generalForm, statedVertex);
