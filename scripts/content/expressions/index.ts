import { z } from 'zod';

import * as geometry from './geometry';
import * as numbers from './numbers';
import * as solving from './solving';

/** JavaScript source. YAML reads `3` and `[a, 2]` as data before they get here. */
export type Expression = string | number | boolean | Expression[];
export type Bindings = Record<string, unknown>;

export const expressionSchema: z.ZodType<Expression> = z.lazy(() =>
  z.union([z.string(), z.number(), z.boolean(), z.array(expressionSchema)]),
);
export const definitionsSchema = z.record(z.string(), expressionSchema);

const { abs, sqrt, cbrt, floor, ceil, round, sign, pow, hypot, PI } = Math;
const HELPERS = new Map<string, unknown>([
  ...Object.entries({ abs, sqrt, cbrt, floor, ceil, round, sign, pow, hypot, PI }),
  ...Object.entries(numbers),
  ...Object.entries(geometry),
  ...Object.entries(solving),
]);

export const sourceOf = (expression: Expression): string =>
  Array.isArray(expression) ? `[${expression.map(sourceOf).join(', ')}]` : String(expression);

const namesBySource = new Map<string, string[]>();
const compiled = new Map<string, Function>();

export function namesIn(source: string): string[] {
  if (!namesBySource.has(source)) namesBySource.set(source, [...new Set(source.match(/[A-Za-z_]\w*/g))]);
  return namesBySource.get(source)!;
}

function compile(source: string, names: string[]): Function {
  const key = `${names} ${source}`;
  if (!compiled.has(key)) {
    if (source.includes('^')) throw new SyntaxError('write a power with **, not ^');
    if (source.includes('Math.random')) throw new SyntaxError('use real(lo, hi), which is seeded');
    compiled.set(key, new Function(...names, `'use strict'; return (${source}\n);`));
  }
  return compiled.get(key)!;
}

export const messageOf = (error: unknown): string => (error as Error).message;

/** Content is part of the repository, so its expressions are trusted like the scripts that run them. */
export function evaluate(expression: Expression, bindings: Bindings, extras: Bindings = {}): unknown {
  const source = sourceOf(expression);
  const find = (name: string): unknown =>
    Object.hasOwn(bindings, name)
      ? bindings[name]
      : Object.hasOwn(extras, name)
        ? extras[name]
        : HELPERS.get(name);
  const names = namesIn(source).filter((name) => Object.hasOwn(bindings, name) || find(name) !== undefined);
  try {
    return compile(source, names)(...names.map(find));
  } catch (error) {
    throw new Error(`${messageOf(error)} in "${source}"`, { cause: error });
  }
}

/** Adds each definition to `bindings` in order. A key such as `A B C` unpacks a list. */
export function bind(
  definitions: Record<string, Expression>,
  bindings: Bindings,
  extras?: Bindings,
): Bindings {
  for (const [key, expression] of Object.entries(definitions)) {
    const names = key.trim().split(/[\s,]+/);
    const value = evaluate(expression, bindings, extras);
    if (names.length > 1 && !(Array.isArray(value) && value.length >= names.length)) {
      throw new Error(`"${key}" needs a list of ${names.length}, not ${JSON.stringify(value)}`);
    }
    names.forEach((name, i) => (bindings[name] = names.length > 1 ? (value as unknown[])[i] : value));
  }
  return bindings;
}
