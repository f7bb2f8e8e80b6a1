import fc from 'fast-check';

import { contentSummary } from '../../content/bundledContent';
import { presetById } from '../../graphs/graphSetup';
import { readTypedValue } from '../entries/typedValue';
import { graphOf as graphOfCurves } from '../graph/graph';
import { defaultCurve } from '../graph/presets';

export const PRESET_IDS = contentSummary.presets.map(({ id }) => id);
export const QUADRATICS = ['quadratic-general', 'quadratic-vertex'];
export const POLYNOMIALS = ['linear', 'direct', ...QUADRATICS];
export const ALGEBRAIC = [...POLYNOMIALS, 'inverse'];
export const WAVES = ['sine', 'cosine', 'tangent'];

export const paramOf = (presetId, key) => presetById(presetId).params.find((param) => param.key === key);

/** A curve from typed values. The others keep their defaults. */
export function curve(presetId, paramValues = {}) {
  const { family, params } = defaultCurve(presetById(presetId));
  for (const [key, text] of Object.entries(paramValues)) {
    const read = readTypedValue(paramOf(presetId, key), text);
    if (read.fault) throw new Error(`${presetId} refuses ${key} = ${text}: ${read.fault}`);
    params[key] = read.value;
  }
  return { family, params };
}

export const graphOf = (first, fields = {}) => ({ ...graphOfCurves(first), ...fields });

/** Every whole number of steps that a slider can rest on. */
export function stepsOf({ min, max, step, nonZero }) {
  const first = Math.round(min / step);
  const steps = Array.from({ length: Math.round(max / step) - first + 1 }, (_, index) => first + index);
  return steps.filter((steps) => steps !== 0 || !nonZero);
}

const slid = (param) =>
  fc.constantFrom(...stepsOf(param)).map((steps) => (param.takesPi ? `${steps}π/12` : `${steps / 10}`));

/** Slider steps, small whole numbers, and fractions out to the limits of typing. */
function typed(param) {
  const [min, max] = param.bounded ? [param.min, param.max] : [-1000, 1000];
  const over = (bottoms, reach) =>
    bottoms.chain((d) => {
      const least = Math.ceil(Math.max(min, -reach) * d);
      const most = Math.floor(Math.min(max, reach) * d);
      const tops = fc.oneof(
        fc.integer({ min: least, max: most }),
        fc.constantFrom(least, most, Math.max(least, 1)),
      );
      return tops.filter((n) => n !== 0 || !param.nonZero).map((n) => `${n}/${d}`);
    });
  return fc.oneof(
    slid(param),
    over(fc.constant(1), 2),
    over(fc.integer({ min: 1, max: 12 }), 12),
    over(fc.integer({ min: 1, max: 1000 }), 1000),
  );
}

/** `[presetId, values]`, which reads well in a failure's report. Pass it to `curve`. */
const specs = (ids, values) =>
  fc
    .constantFrom(...ids)
    .chain((id) =>
      fc.tuple(
        fc.constant(id),
        fc.record(Object.fromEntries(presetById(id).params.map((param) => [param.key, values(param)]))),
      ),
    );
export const slidCurves = (ids = PRESET_IDS) => specs(ids, slid);
export const typedCurves = (ids = PRESET_IDS) => specs(ids, typed);

/** The values of a spec in floating point. */
export function numbersIn([, values]) {
  return Object.fromEntries(
    Object.entries(values).map(([key, text]) => {
      const [top, bottom = 1] = text.split('/');
      return [key, (parseFloat(top) * (top.includes('π') ? Math.PI : 1)) / bottom];
    }),
  );
}

/** The eight equations, written out apart from the app's. */
export const FORMULAS = {
  linear: ({ k, b }, x) => k * x + b,
  direct: ({ k }, x) => k * x,
  'quadratic-general': ({ a, b, c }, x) => a * x * x + b * x + c,
  'quadratic-vertex': ({ a, h, k }, x) => a * (x - h) ** 2 + k,
  inverse: ({ k }, x) => k / x,
  sine: ({ A, omega, phi, k }, x) => A * Math.sin(omega * x + phi) + k,
  cosine: ({ A, omega, phi, k }, x) => A * Math.cos(omega * x + phi) + k,
  tangent: ({ A, omega, phi, k }, x) => A * Math.tan(omega * x + phi) + k,
};

export const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((part) => min + ((max - min) * part) / 1e6);
