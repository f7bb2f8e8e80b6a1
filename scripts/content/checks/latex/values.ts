import type { Bindings } from '../../expressions';
import { angle, area, circumcentre, dist, isPoint, type Point } from '../../expressions/geometry';
import { near, sum } from '../../expressions/numbers';
import { bindingOf, spell, type Tokens } from './tokens';

/** All that LaTeX needs in order to have a value. */
export interface Setting {
  names: Bindings;
  /** The values of `means`, by their token. */
  means?: Map<string, unknown>;
  /** What `\pm` stands for. */
  sign?: number;
  tolerance?: number;
  /** Collects the cases that this draw met. */
  met?: Set<string>;
}

export type Term = (setting: Setting) => unknown;

export class UnboundName extends Error {
  constructor(name: string) {
    super(`${name} has no value: bind it in "let" or "means"`);
  }
}

export class Ratio {
  constructor(readonly parts: number[]) {}
}

/** A segment or a polygon. */
export const isShape = (value: unknown): value is Point[] =>
  Array.isArray(value) && value.length > 0 && value.every(isPoint);

export const show = (value: unknown): string =>
  JSON.stringify(value, (_, part) => {
    if (typeof part !== 'number') return part instanceof Ratio ? part.parts.join(':') : part;
    return Number.isFinite(part) ? Number(part.toPrecision(7)) : 'undefined';
  }) ?? 'undefined';

export function toNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  if (isShape(value) && value.length === 2) return dist(value[0], value[1]);
  if (value instanceof Ratio && value.parts.length === 2) return value.parts[0] / value.parts[1];
  throw new Error(`${show(value)} is not a number`);
}

export function areEqual(a: unknown, b: unknown, tolerance?: number, within: number = 0): boolean {
  const listOf = (value: unknown): unknown => (value instanceof Ratio ? value.parts : value);
  const [p, q] = [listOf(a), listOf(b)];
  if (Array.isArray(p) && Array.isArray(q) && !isShape(p) && !isShape(q)) {
    const scale = a instanceof Ratio || b instanceof Ratio ? q[0] / p[0] : 1;
    return p.length === q.length && p.every((part, i) => areEqual(part * scale, q[i], tolerance, within));
  }
  if (isPoint(a) || isPoint(b)) return false;
  const [x, y] = [toNumber(a), toNumber(b)];
  return near(x, y, tolerance) || Math.abs(x - y) <= within * (1 + 1e-9);
}

function pointsNamed(names: string[], setting: Setting): Point[] {
  const missing = names.find((name) => !isPoint(setting.names[name]));
  if (missing) throw new UnboundName(`the point ${missing}`);
  return names.map((name) => setting.names[name] as Point);
}

export const pointsOf = (tokens: Tokens, setting: Setting): Point[] =>
  pointsNamed(tokens.map(bindingOf), setting);

/** S and C of a polygon are its area and perimeter; x and y of a point are its coordinates. */
function measureBySubscript(token: string, setting: Setting): number {
  const [, letter, subscript = ''] = /^@([SCxy])_([^扇弓]*)$/.exec(token) ?? [];
  const names = subscript.match(/[A-Z]p*(_\d+)?/g)?.map((name) => name.replace('_', '')) ?? [];
  const isCoordinate = letter === 'x' || letter === 'y';
  if (isCoordinate ? names.length !== 1 : names.length < 3) throw new UnboundName(spell([token]));
  const points = pointsNamed(names, setting);
  if (isCoordinate) return points[0][letter === 'x' ? 0 : 1];
  return letter === 'S' ? area(...points) : sum(points.map((point, i) => dist(point, points.at(i - 1)!)));
}

export function valueOfName(token: string, setting: Setting): unknown {
  if (setting.means?.has(token)) return setting.means.get(token);
  const name = bindingOf(token);
  return Object.hasOwn(setting.names, name) ? setting.names[name] : measureBySubscript(token, setting);
}

/** `\angle ABC`, or `\angle A` where A is a number or where ABC is the only triangle there could be. */
export function angleNamed(tokens: Tokens, setting: Setting): number {
  if (tokens.length === 3) return angle(...(pointsOf(tokens, setting) as [Point, Point, Point]));
  const value = tokens.length === 1 ? valueOfName(tokens[0], setting) : undefined;
  if (typeof value === 'number') return value;
  const [, letter, primes] = /^@([ABC])(p*)$/.exec(tokens.join('')) ?? [];
  if (!letter || isPoint(setting.names[`D${primes}`])) throw new UnboundName(`\\angle ${spell(tokens)}`);
  const [first, last] = [...'ABC'.replace(letter, '')];
  return angleNamed(
    [first, letter, last].map((name) => `@${name}${primes}`),
    setting,
  );
}

/** The length of the minor arc AB of the circle about O, or of the arc ACB. */
export function arcNamed(tokens: Tokens, setting: Setting): number {
  const [start, second, end] = pointsOf(tokens, setting);
  const centre = end ? circumcentre(start, second, end) : pointsOf(['@O'], setting)[0];
  const degrees = end ? 360 - 2 * angle(start, second, end) : angle(start, centre, second);
  return (degrees * Math.PI * dist(centre, start)) / 180;
}
