import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeWhole } from '../writeWhole';

/** The results of typesetting, drawing and checking, by their input. */
export interface Cache {
  /** The glyph table that the cached typesets point into. */
  outlines: string[];
  results: Record<string, string>;
}

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url').slice(0, 22);
}

const SHARED_CODE = ['typeset/richText', 'typeset/latexSigns', 'content/exampleParts'].map(
  (name) => `../../utils/${name}.ts`,
);

function codeDigest(): string {
  const code = readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.ts$/.test(name))
    .sort();
  const files = [...code, ...SHARED_CODE, '../../package-lock.json'];
  return digestOf(files.map((name) => readFileSync(join(__dirname, name), 'utf8')).join(''));
}

export function emptyCache(): Cache {
  return { outlines: [], results: {} };
}

/** Empty if the pipeline's code or libraries changed since it was saved. */
export function loadCache(file: string): Cache {
  const [digest, saved] = existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
  return digest === codeDigest() ? JSON.parse(saved) : emptyCache();
}

export function saveCache(file: string, cache: Cache): void {
  writeWhole(file, `${codeDigest()}\n${JSON.stringify(cache)}`);
}

/** Each call gives a fresh copy. A computation that throws is not remembered. */
export function cached<Result>(cache: Cache, input: unknown[], compute: () => Result): Result {
  return JSON.parse((cache.results[digestOf(JSON.stringify(input))] ??= JSON.stringify(compute())));
}
