import { dist, parallel, perpendicular, type Point } from '../../expressions/geometry';
import { near, sum } from '../../expressions/numbers';
import { parseTerm } from './terms';
import { isNumber, type Tokens } from './tokens';
import { areEqual, isShape, type Setting, show, toNumber } from './values';

export const hasBothSigns = (tokens: Tokens): boolean => tokens.includes('\\pm') || tokens.includes('\\mp');

const lastPlace = (digits: string): number =>
  digits.includes('.')
    ? 10 ** -digits.split('.')[1].length
    : 10 ** (/(?<=[1-9])0*$/.exec(digits)?.[0].length ?? 0);

/** How far a value may be from what follows ≈: half of the last place shown. */
function roundingSlack(rounded: Tokens, value: number): number {
  const shape = rounded.map((token) => (isNumber(token) ? '0' : token)).join('');
  const figures = rounded.filter(isNumber);
  const isPlain = /^(-|\\pm)?0(\\times0\^\{-?0\})?(\\%|°|"万|"亿)?$/.test(shape);
  if (isPlain && value === 0) return lastPlace(figures[0]) / 2;
  const inexact = isPlain ? [figures[0]] : figures.filter((digits) => digits.includes('.'));
  const share = inexact.length ? sum(inexact.map((digits) => lastPlace(digits) / 2 / Number(digits))) : 0.02;
  return Math.abs(value) * share;
}

function shapeOf(value: unknown): Point[] {
  if (!isShape(value)) throw new Error(`${show(value)} is not a segment or a polygon`);
  return value;
}

/** The ratio of similarity with vertices matched in order, or NaN. */
function similarity(first: Point[], second: Point[], tolerance?: number): number {
  if (first.length !== second.length) return NaN;
  const ratios = first.flatMap((a, i) =>
    first.slice(0, i).map((b, j) => dist(a, b) / dist(second[i], second[j])),
  );
  return ratios.every((ratio) => near(ratio, ratios[0], tolerance)) ? ratios[0] : NaN;
}

/** `rightTokens` is the LaTeX of `right`, whose digits say how close ≈ must be. */
export function relates(
  left: unknown,
  sign: string,
  right: unknown,
  rightTokens: Tokens,
  setting: Setting,
): boolean {
  const { tolerance } = setting;
  if (sign === '=') return areEqual(left, right, tolerance);
  if (sign === '\\cong') return near(similarity(shapeOf(left), shapeOf(right), tolerance), 1, tolerance);
  if (sign === '\\backsim') return similarity(shapeOf(left), shapeOf(right), tolerance) > 0;
  if (sign === '\\parallel' || sign === '\\nparallel' || sign === '\\perp') {
    const [[a, b], [c, d]] = [shapeOf(left), shapeOf(right)];
    if (sign === '\\perp') return perpendicular(a, b, c, d, tolerance);
    return parallel(a, b, c, d, tolerance) === (sign === '\\parallel');
  }
  const [x, y] = [toNumber(left), toNumber(right)];
  if (sign === '\\approx') return areEqual(x, y, tolerance, roundingSlack(rightTokens, y));
  if (near(x, y, tolerance)) return sign === '\\le' || sign === '\\ge';
  if (sign === '\\ne') return x < y || x > y;
  return sign === '<' || sign === '\\le' ? x < y : x > y;
}

export interface Chain {
  holds: (setting: Setting) => boolean;
  values: (setting: Setting) => unknown[];
}

/** A run such as a < b ⩽ c. */
export function parseChain(sides: Tokens[], signs: Tokens): Chain {
  const terms = sides.map(parseTerm);
  const values = (setting: Setting): unknown[] => terms.map((term) => term(setting));
  const holds = (setting: Setting): boolean => {
    const all = values(setting);
    return signs.every((sign, i) => relates(all[i], sign, all[i + 1], sides[i + 1], setting));
  };
  return { holds, values };
}
