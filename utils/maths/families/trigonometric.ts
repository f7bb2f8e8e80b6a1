'worklet';

import { ZERO } from '../exact/ratio';
import { signOf } from '../exact/real';
import type { Numbers } from '../exact/values';
import { exactCosine, exactSine, exactTangent } from './specialAngles';
import type { Family, Shape } from './types';
import { waveExpression, waveMarks, waveTable } from './wave';
import { waveFacts } from './waveFacts';
import type { Wave } from './waveValues';

function trigonometric(wave: Wave, shape: (values: Numbers) => Shape): Family {
  return {
    template: `A${wave.name}(ωx + φ) + k`,
    angular: true,
    wave,
    shape: (values) => {
      'worklet';
      const { A, k } = values;
      return A === 0 ? { at: () => k } : shape(values);
    },
    expression: (params) => {
      'worklet';
      return waveExpression(wave, params);
    },
    algebraic: ({ A, k }) => {
      'worklet';
      return signOf(A) === 0 ? { a: ZERO, b: ZERO, c: k, overX: ZERO } : null;
    },
    marks: (params) => {
      'worklet';
      return waveMarks(wave, params);
    },
    table: (params, nearX) => {
      'worklet';
      return waveTable(wave, params, nearX);
    },
    facts: (params, words) => waveFacts(wave, params, words),
    caption: ({ A }, words) => (signOf(A) === 0 ? [words.constant] : []),
  };
}

function sineShape({ A, omega, phi, k }: Numbers): Shape {
  const { sin, PI } = Math;
  return {
    at: (x) => A * sin(omega * x + phi) + k,
    turns: { first: (PI / 2 - phi) / omega, spacing: PI / omega },
  };
}

function cosineShape(values: Numbers): Shape {
  return sineShape({ ...values, phi: values.phi + Math.PI / 2 });
}

function tangentShape({ A, omega, phi, k }: Numbers): Shape {
  const { tan, PI } = Math;
  const spacing = PI / omega;
  return {
    at: (x) => A * tan(omega * x + phi) + k,
    poles: { first: (PI / 2 - phi) / omega, spacing },
    branches: (xMin, xMax, low, high) => {
      const atLow = (Math.atan((low - k) / A) - phi) / omega;
      const atHigh = (Math.atan((high - k) / A) - phi) / omega;
      const from = Math.min(atLow, atHigh);
      const to = Math.max(atLow, atHigh);
      const ends: number[] = [];
      for (let n = Math.ceil((xMin - to) / spacing); from + n * spacing < xMax; n++) {
        ends.push(from + n * spacing, to + n * spacing);
      }
      return ends;
    },
  };
}

const SINE: Wave = {
  name: 'sin',
  approximate: (angle) => Math.sin(angle),
  exact: exactSine,
  anglesWith: (value) => [Math.asin(value), Math.PI - Math.asin(value)],
  firstTurn: Math.PI / 2,
  hasPoles: false,
};
const COSINE: Wave = {
  name: 'cos',
  approximate: (angle) => Math.cos(angle),
  exact: exactCosine,
  anglesWith: (value) => [-Math.acos(value), Math.acos(value)],
  firstTurn: 0,
  hasPoles: false,
};
const TANGENT: Wave = {
  name: 'tan',
  approximate: (angle) => Math.tan(angle),
  exact: exactTangent,
  anglesWith: (value) => [Math.atan(value)],
  firstTurn: Math.PI / 2,
  hasPoles: true,
};

export const sine = trigonometric(SINE, sineShape);
export const cosine = trigonometric(COSINE, cosineShape);
export const tangent = trigonometric(TANGENT, tangentShape);
